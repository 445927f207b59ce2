import { classes } from "../utils/classes";
import Icon from "./Icon";
import ListRow from "./ListRow";

/** A large choice. With `selected` (true or false) it is a radio button; without, a plain button. */
export default function OptionCard({ selected, className, ...props }) {
  const radio = selected !== undefined && {
    role: "radio",
    "aria-checked": selected,
    right: (
      <Icon name={selected ? "checkmark-circle" : "ellipse-outline"} size={24} tone={selected ? "action" : "hint"} />
    ),
  };
  return (
    <ListRow
      className={classes(
        "rounded-card border-2 bg-white/70 p-3",
        selected ? "border-action" : "border-transparent",
        className,
      )}
      {...radio}
      {...props}
    />
  );
}
