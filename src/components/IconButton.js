import { classes } from "../utils/classes";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round button with no text, so `label` is required for screen readers. */
export default function IconButton({ icon, label, tone, colour, size, className, ...props }) {
  return (
    <Touchable aria-label={label} className={classes("items-center rounded-full bg-white/60", className)} {...props}>
      <Icon name={icon} tone={tone} colour={colour} size={size} />
    </Touchable>
  );
}
