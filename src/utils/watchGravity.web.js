const G = 9.81;

// In a browser expo-sensors' Accelerometer reports angles, not gravity.
export function watchGravity(listener) {
  const report = ({ accelerationIncludingGravity: up }) => {
    if (Number.isFinite(up?.x)) listener({ x: up.x / G, y: up.y / G, z: up.z / G });
  };
  window.addEventListener("devicemotion", report);
  return () => window.removeEventListener("devicemotion", report);
}
