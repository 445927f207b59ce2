import { CameraView } from "expo-camera";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

/**
 * Android and browsers give an app no high-speed recording, so here the camera only helps to line up the shot.
 * `onRate(0)` says so. Viewfinder.ios.js records.
 */
export default function Viewfinder({ active, onRate, onError }) {
  useEffect(() => onRate(0), [onRate]);
  // Unmounted when idle, so that the phone's own camera app can have the lens.
  return active ? <CameraView facing="back" mute onMountError={onError} style={StyleSheet.absoluteFill} /> : null;
}
