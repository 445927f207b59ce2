import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { radii, shadows } from "../theme";
import { classes } from "../utils/classes";
import Touchable from "./Touchable";

const BLUR = [StyleSheet.absoluteFill, { zIndex: -1, borderRadius: radii.card, overflow: "hidden" }];

/** With `onPress`, the whole card is a button. */
export default function GlassCard({ className, style, children, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      className={classes("gap-3 rounded-card border border-white/35 bg-white/50 p-4", className)}
      style={[{ boxShadow: shadows.card }, style]}
      {...props}
    >
      <BlurView intensity={40} tint="light" style={BLUR} />
      {children}
    </Frame>
  );
}
