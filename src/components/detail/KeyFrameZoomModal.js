import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import KeyFrameImage, { KEY_FRAME_SHAPE } from "../analysis/KeyFrameImage";
import AppText from "../AppText";
import IconButton from "../IconButton";

const MOST_ZOOM = 5;
const ZOOM_STEP = 2;
const ON_NIGHT = { colour: "white", className: "bg-white/15" };

function Viewer({ url, title, note, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height * KEY_FRAME_SHAPE);
  const zoom = useSharedValue(1);
  // The point of the picture at the centre of the screen, from the picture's own centre and before zooming.
  const centre = useSharedValue({ x: 0, y: 0 });

  const inView = ({ x, y }, scale) => {
    "worklet";
    const spareX = Math.max(0, width - area.width / scale) / 2;
    const spareY = Math.max(0, width / KEY_FRAME_SHAPE - area.height / scale) / 2;
    return { x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      "worklet";
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      const { x, y } = inView(centre.get(), zoom.get());
      centre.set({ x: x - changeX / zoom.get(), y: y - changeY / zoom.get() });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      "worklet";
      if (zoom.get() === 1) centre.set({ x: x - area.width / 2, y: y - area.height / 2 });
      zoom.set(withTiming(zoom.get() > 1 ? 1 : ZOOM_STEP));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomBy = (factor) => zoom.set(withTiming(clamp(zoom.get() * factor, 1, MOST_ZOOM)));
  const moved = useAnimatedStyle(() => {
    const { x, y } = inView(centre.get(), zoom.get());
    return { transform: [{ scale: zoom.get() }, { translateX: -x }, { translateY: -y }] };
  });

  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <AppText variant="heading" className="flex-1 text-white">
          {title}
        </AppText>
        <IconButton {...ON_NIGHT} icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 items-center justify-center overflow-hidden"
          onLayout={(event) => setArea(event.nativeEvent.layout)}
        >
          <Animated.View style={[{ width, pointerEvents: "none" }, moved]}>
            <KeyFrameImage url={url} label={title} sharp />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row items-center gap-2 p-4">
        <AppText className="flex-1 text-night-text">{note}</AppText>
        <IconButton {...ON_NIGHT} icon="remove" label={t("detail.zoomOut")} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton {...ON_NIGHT} icon="add" label={t("detail.zoomIn")} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </View>
  );
}

/** A key frame on the whole screen, to pinch, drag and double-tap. */
export default function KeyFrameZoomModal(props) {
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      {/* On Android a modal is a window of its own, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <Viewer {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}
