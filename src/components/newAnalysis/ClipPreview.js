import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { openClip, playableAddress } from "../../utils/clips/clipFiles";

const FILL = { width: "100%", height: "100%" };

function Player({ uri }) {
  const player = useVideoPlayer(uri, (created) => {
    created.muted = true;
  });
  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={FILL} />;
}

/** Plays a kept clip, so that the user can see that it is the right one. */
export default function ClipPreview({ fileKey }) {
  const [uri, setUri] = useState(null);
  useEffect(() => {
    // A clip that has gone from the phone leaves the preview blank. Its upload reports it.
    const opening = openClip(fileKey)
      .then(playableAddress)
      .catch(() => null);
    opening.then((address) => setUri(address?.uri));
    return () => void opening.then((address) => address?.release());
  }, [fileKey]);
  return (
    <View className="aspect-video w-full overflow-hidden rounded-button bg-night">{uri && <Player uri={uri} />}</View>
  );
}
