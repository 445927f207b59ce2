import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { colours } from "../theme";
import { classes } from "../utils/classes";

const FILL = [StyleSheet.absoluteFill, { zIndex: -1 }];

/** The dark card that pictures of the bowler sit on. */
export default function NightCard({ className, children, ...props }) {
  return (
    <View className={classes("overflow-hidden rounded-card", className)} {...props}>
      <LinearGradient colors={[colours.night.DEFAULT, colours.night.soft]} style={FILL} />
      {children}
    </View>
  );
}
