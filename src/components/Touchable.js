import { Pressable } from "react-native";
import { classes } from "../utils/classes";
import { lightTap } from "../utils/haptics";

/** The base of every control: 44 pt or more, dimmed while pressed, with a haptic. */
export default function Touchable({ onPress, haptic = lightTap, disabled, className, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={classes("min-h-11 min-w-11 justify-center active:opacity-60", disabled && "opacity-40", className)}
      onPress={() => {
        haptic();
        onPress?.();
      }}
      {...props}
    />
  );
}
