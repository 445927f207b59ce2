import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client";
import { errorText } from "../../i18n/errorText";
import Button from "../Button";
import TextField from "../TextField";

export const requestCode = (email) => api("/auth/email-code", { method: "POST", body: { email: email.trim() } });

export default function EmailForm({ email, onChange, onSent }) {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: () => requestCode(email), onSuccess: onSent });
  const send = () => isPending || mutate();
  return (
    <>
      <TextField
        label={t("account.email")}
        value={email}
        onChangeText={(text) => {
          if (error) reset();
          onChange(text);
        }}
        onSubmitEditing={send}
        error={error && (error.code === "invalid_request" ? t("account.emailInvalid") : errorText(error))}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t(error?.temporary ? "common.retry" : "account.sendCode")} busy={isPending} onPress={send} />
    </>
  );
}
