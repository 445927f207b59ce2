import { View } from "react-native";
import { TONES } from "../theme";
import { classes } from "../utils/classes";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Pill({ label, icon, tone = "action", className }) {
  return (
    <View
      className={classes(
        "shrink flex-row items-center gap-1 self-start rounded-full px-2.5 py-0.5",
        TONES[tone].tint,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </AppText>
    </View>
  );
}
