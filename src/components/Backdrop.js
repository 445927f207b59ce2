import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { colours } from "../theme";

const STOPS = Object.values(colours.backdrop);

export default function Backdrop() {
  return (
    <LinearGradient colors={STOPS} start={{ x: 0.2, y: 0 }} end={{ x: 0.8, y: 1 }} style={StyleSheet.absoluteFill} />
  );
}
