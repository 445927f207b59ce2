import { File } from "expo-file-system";
import { useEffect, useImperativeHandle, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import { Camera, useCameraDevice, useVideoOutput } from "react-native-vision-camera";
import { CLIP_LIMITS } from "../../../rules/clipLimits";

const SLOW_MOTION_RATES = [240, 120];
// The combined cameras do not offer the high rates.
const MAIN_LENS = { physicalDevices: ["wide-angle"] };
const LIMITS = { maxDuration: CLIP_LIMITS.maxFilmedMs / 1000 - 1, maxFileSize: CLIP_LIMITS.maxBytes * 0.95 };

/**
 * The camera at its highest slow-motion rate. `onRate` gets the rate that the session really settled on, or 0 if that
 * is not slow motion. The ref has `record()`, which resolves with the file once recording ends, and `stop()`.
 */
export default function Viewfinder({ ref, active, onRate, onError }) {
  const device = useCameraDevice("back", MAIN_LENS);
  const output = useVideoOutput({ enableAudio: false, fileType: "mp4" });
  const recorder = useRef(null);
  const fps = SLOW_MOTION_RATES.find((rate) => device?.supportsFPS(rate));
  const constraints = useMemo(() => (fps ? [{ fps }] : []), [fps]);

  useEffect(() => {
    if (device && !fps) onRate(0);
  }, [device, fps, onRate]);

  useImperativeHandle(ref, () => ({
    record: () =>
      new Promise((resolve, reject) => {
        const start = async () => {
          const created = await output.createRecorder(LIMITS);
          await created.startRecording((path) => resolve(new File(`file://${path}`)), reject);
          return created;
        };
        // Kept as a promise, so that a stop pressed while it is starting still takes effect.
        recorder.current = start().catch(reject);
      }),
    async stop() {
      const running = await recorder.current;
      if (running?.isRecording) await running.stopRecording();
    },
  }));

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      device={device}
      isActive={active}
      outputs={[output]}
      constraints={constraints}
      enableNativeTapToFocusGesture
      onSessionConfigSelected={({ selectedFPS }) => onRate(selectedFPS >= CLIP_LIMITS.goodFps ? selectedFPS : 0)}
      onError={onError}
    />
  );
}
