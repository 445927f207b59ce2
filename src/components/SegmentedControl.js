import { View } from "react-native";
import { shadows } from "../theme";
import { classes } from "../utils/classes";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** One of a few `options`, each `{ value, label }`. `label` names the group, and is shown unless `hideLabel`. */
export default function SegmentedControl({ label, hideLabel, options, value, onChange, className }) {
  return (
    <View className={classes("gap-1.5", className)}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-night/10 p-0.5">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={classes("flex-1 items-center rounded-control px-1", chosen && "bg-white")}
              style={chosen ? { boxShadow: shadows.control } : undefined}
            >
              <AppText variant="label" className={classes("text-center", chosen ? "text-action-ink" : "text-ink-soft")}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
