import { View } from "react-native";
import { classes } from "../utils/classes";
import AppText from "./AppText";

/** What each colour of a chart means. `items` are `{ label, colour }`. */
export default function Legend({ items, className }) {
  return (
    <View aria-hidden className={classes("flex-row flex-wrap gap-x-2.5", className)}>
      {items.map(({ label, colour }) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colour }} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
