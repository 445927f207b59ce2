import { View } from "react-native";
import { TONES } from "../theme";
import { classes } from "../utils/classes";
import AppText from "./AppText";
import Icon from "./Icon";

const ICONS = { good: "checkmark-circle", warning: "warning", error: "alert-circle" };

/** A tinted message in the flow of a screen. Screen readers announce an error. */
export default function Notice({ tone = "action", icon, title, text, className, children }) {
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      className={classes("flex-row gap-2.5 rounded-button p-3", TONES[tone].tint, className)}
    >
      <Icon name={icon ?? ICONS[tone] ?? "information-circle"} size={20} tone={tone} />
      <View className="flex-1 gap-1">
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {text ? <AppText>{text}</AppText> : null}
        {children}
      </View>
    </View>
  );
}
