import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { serverUrl } from "../../api/client";
import { useOnline } from "../../api/queryClient";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import IconButton from "../IconButton";
import PinchZoom from "../PinchZoom";

const FILL = { width: "100%", height: "100%" };
const CLOSER = 1.6;
const MOST_OF_SCREEN_HEIGHT = 0.38;

function Video({ url, aspectRatio, playhead, onRetry, onFailed }) {
  const { t } = useTranslation();
  const online = useOnline();
  const player = useVideoPlayer(serverUrl(url), (created) => {
    created.muted = true;
    // The overlay is silent, so the user's music can play on.
    created.audioMixingMode = "mixWithOthers";
  });
  const [state, setState] = useState(player.status === "readyToPlay" ? "ready" : "loading");
  const picture = useRef(null);
  const [zoomed, setZoomed] = useState(false);
  const reportFailure = useEffectEvent(onFailed);

  useEffect(() => {
    const listener = player.addListener("statusChange", ({ status }) => {
      if (status === "readyToPlay") setState("ready");
      if (status !== "error") return;
      setState("failed");
      reportFailure();
    });
    return () => listener.remove();
  }, [player]);

  useEffect(() => (state === "ready" ? playhead.attach(player) : undefined), [state, playhead, player]);

  return (
    <>
      <PinchZoom ref={picture} aspectRatio={aspectRatio} onZoomed={setZoomed}>
        {/* Android's default surface cannot be scaled or clipped. */}
        <VideoView
          surfaceType="textureView"
          player={player}
          nativeControls={false}
          playsInline
          contentFit="contain"
          allowsVideoFrameAnalysis={false}
          style={FILL}
        />
      </PinchZoom>
      {state === "ready" ? (
        <IconButton
          icon={zoomed ? "contract" : "expand"}
          size={18}
          onDark
          className="absolute bottom-1 right-1 bg-night/60"
          label={t(zoomed ? "detail.zoomOut" : "detail.zoomIn")}
          onPress={() => picture.current.zoomBy(zoomed ? 0 : CLOSER)}
        />
      ) : (
        <View className="absolute inset-0 items-center justify-center gap-2 bg-night p-4">
          {state === "loading" && online ? (
            <ActivityIndicator size="large" color="white" aria-label={t("common.loading")} />
          ) : (
            <>
              <Icon name={online ? "alert-circle" : "cloud-offline"} size={28} colour="white" />
              <AppText className="text-center text-white">
                {t(online ? "detail.videoFailed" : "detail.videoOffline")}
              </AppText>
              {online && <Button variant="tinted" className="bg-white" label={t("common.retry")} onPress={onRetry} />}
            </>
          )}
        </View>
      )}
    </>
  );
}

/** The overlay's picture. If it fails, `renewLinks` is called, since the usual cause is a link that has expired. */
export default function OverlayVideo({ clip, playhead, renewLinks }) {
  const { height } = useWindowDimensions();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);
  const retry = () => {
    setFailed(false);
    setAttempt(attempt + 1);
  };
  // What failed offline gets another go when the connection returns.
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && failed) retry();
  }

  function onFailed() {
    setFailed(true);
    renewLinks();
  }

  return (
    <View
      className="w-full bg-night"
      style={{ aspectRatio: clip.width / clip.height, maxHeight: height * MOST_OF_SCREEN_HEIGHT, minWidth: "100%" }}
    >
      <Video
        key={`${attempt} ${clip.overlayUrl}`}
        url={clip.overlayUrl}
        aspectRatio={clip.width / clip.height}
        playhead={playhead}
        onRetry={retry}
        onFailed={onFailed}
      />
    </View>
  );
}
