import { useTranslation } from "react-i18next";
import { errorText } from "../i18n/errorText";
import Button from "./Button";
import TextField from "./TextField";

export const EMAIL_INPUT = { inputMode: "email", autoCapitalize: "none", autoCorrect: false, enterKeyHint: "send" };

/**
 * A field, and the button that hands its `value` to a `mutation`. `errorTexts` has this form's own words for error
 * codes. Other props are TextField's.
 */
export default function OneFieldForm({ mutation, value, onChange, action, errorTexts, ...field }) {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = mutation;
  const submit = () => isPending || mutate(value);
  return (
    <>
      <TextField
        value={value}
        readOnly={isPending}
        onChangeText={(typed) => {
          if (error) reset();
          onChange(typed);
        }}
        onSubmitEditing={submit}
        error={error && (errorTexts[error.code] ?? errorText(error))}
        {...field}
      />
      <Button label={error?.temporary ? t("common.retry") : action} busy={isPending} onPress={submit} />
    </>
  );
}
