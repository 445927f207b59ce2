import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../i18n/errorText";
import { useWorkspaceChange } from "../../state/workspaces";
import Button from "../Button";
import GlassCard from "../GlassCard";
import TextField from "../TextField";

/** Posts `{ [field]: text }` to a path under /workspaces. `errorTexts` has this form's own words for error codes. */
export default function OneFieldForm({ path, field, action, errorTexts, onDone, ...input }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { mutate, reset, isPending, error } = useWorkspaceChange({
    onSuccess(answer) {
      setText("");
      onDone(answer);
    },
  });
  const submit = () => isPending || mutate({ path, body: { [field]: text } });
  return (
    <GlassCard>
      <TextField
        value={text}
        readOnly={isPending}
        onChangeText={(typed) => {
          if (error) reset();
          setText(typed);
        }}
        onSubmitEditing={submit}
        error={error && (errorTexts[error.code] ?? errorText(error))}
        {...input}
      />
      <Button label={error?.temporary ? t("common.retry") : action} busy={isPending} onPress={submit} />
    </GlassCard>
  );
}
