import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { signInThrough } from "../../api/socialSignIn";
import { signIn } from "../../state/account";
import Button from "../Button";
import ErrorNotice from "../ErrorNotice";

export default function ProviderButton({ provider }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signInThrough(provider).then((answer) => answer && signIn(answer)),
  });
  return (
    <>
      <Button
        variant="tinted"
        icon={provider.icon}
        label={t("account.continueWith", { provider: provider.label })}
        busy={isPending}
        onPress={mutate}
      />
      <ErrorNotice error={error} />
    </>
  );
}
