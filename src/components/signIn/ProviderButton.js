import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { signInThrough } from "../../api/socialSignIn";
import { errorText } from "../../i18n/errorText";
import { signIn } from "../../state/account";
import Button from "../Button";
import Notice from "../Notice";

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
      {error && <Notice tone="error" text={errorText(error)} />}
    </>
  );
}
