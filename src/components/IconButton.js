import { classes } from "../utils/classes";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round button with no text, so `label` is required for screen readers. `onDark` makes its icon white. */
export default function IconButton({ icon, label, tone, onDark, size, className, ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={classes("items-center rounded-full", onDark ? "bg-white/15" : "bg-white/60", className)}
      {...props}
    >
      <Icon name={icon} tone={tone} colour={onDark ? "white" : undefined} size={size} />
    </Touchable>
  );
}
