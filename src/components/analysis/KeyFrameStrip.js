import { View } from "react-native";
import { MOMENTS } from "../../../rules/measurementList";
import KeyFrameImage from "./KeyFrameImage";

/** The three moments side by side, from the clip that has most of them. `analysis` may still be loading. */
export default function KeyFrameStrip({ analysis }) {
  const [keyFrames = []] = (analysis?.clips ?? [])
    .map((clip) => clip.keyFrames ?? [])
    .sort((a, b) => b.length - a.length);
  return (
    <View className="flex-row gap-0.5">
      {MOMENTS.map((type) => (
        <View key={type} className="flex-1">
          <KeyFrameImage url={keyFrames.find(({ eventType }) => eventType === type)?.imageUrl} />
        </View>
      ))}
    </View>
  );
}
