import { View } from "react-native";
import { TONES } from "../theme";
import { classes } from "../utils/classes";
import Icon from "./Icon";

/** An icon in a tinted circle. Give a `tone`, or a six-digit hex `colour`. */
export default function IconBadge({ name, tone = "action", colour, size = 44 }) {
  return (
    <View
      className={classes("items-center justify-center rounded-full", !colour && TONES[tone].tint)}
      style={[{ width: size, height: size }, colour && { backgroundColor: `${colour}22` }]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} colour={colour} />
    </View>
  );
}
