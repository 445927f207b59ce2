import { TextInput, View } from "react-native";
import { colours } from "../theme";
import { classes } from "../utils/classes";
import AppText from "./AppText";
import FieldNote from "./FieldNote";

/** A labelled input with its error beneath it. Other props go to TextInput. */
export default function TextField({ label, error, hint, className, inputClassName, ...props }) {
  return (
    <View className={classes("gap-1.5", className)}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.hint.ink}
        className={classes(
          "min-h-12 rounded-control border bg-white px-3.5 py-2 text-[18px] text-ink",
          error ? "border-error" : "border-hint/60",
          inputClassName,
        )}
        {...props}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
