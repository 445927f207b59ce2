import AppText from "./AppText";

/** What goes under a form's field: its `error`, or else its `hint`. */
export default function FieldNote({ error, hint }) {
  if (!error) return hint ? <AppText variant="caption">{hint}</AppText> : null;
  return (
    <AppText role="alert" tone="error">
      {error}
    </AppText>
  );
}
