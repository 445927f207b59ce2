import { View } from "react-native";
import { classes } from "../utils/classes";
import AppText from "./AppText";
import Icon from "./Icon";
import IconBadge from "./IconBadge";
import Touchable from "./Touchable";

/** A row in a card. With `onPress` it is a button, and shows a chevron unless `right` replaces it. */
export default function ListRow({ icon, tone, colour, title, subtitle, right, className, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame className={classes("min-h-11 flex-row items-center gap-3", className)} {...props}>
      {icon && <IconBadge name={icon} tone={tone} colour={colour} size={40} />}
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {right ?? (props.onPress && <Icon name="chevron-forward" size={18} tone="hint" />)}
    </Frame>
  );
}
