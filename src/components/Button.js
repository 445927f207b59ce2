import { ActivityIndicator } from "react-native";
import { colours, TONES } from "../theme";
import { classes } from "../utils/classes";
import { firmTap } from "../utils/haptics";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `variant` is "filled" (a screen's main action), "tinted" or "plain". While `busy` it spins and takes no presses. */
export default function Button({
  label,
  icon,
  variant = "filled",
  tone = "action",
  busy,
  disabled,
  className,
  ...props
}) {
  const filled = variant === "filled";
  const colour = filled ? "white" : colours[tone].ink;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      haptic={filled ? firmTap : undefined}
      className={classes(
        "flex-row items-center gap-2 rounded-button px-4 py-2",
        filled && ["min-h-[52px]", TONES[tone].fill],
        variant === "tinted" && TONES[tone].tint,
        busy && "opacity-80",
        className,
      )}
      {...props}
    >
      {busy ? <ActivityIndicator color={colour} /> : icon && <Icon name={icon} size={20} colour={colour} />}
      <AppText
        variant={filled ? "subheading" : "label"}
        className={classes("shrink text-center", filled ? "font-semibold text-white" : TONES[tone].text)}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
