import { useImperativeHandle, useState } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2;

/**
 * Fills its parent and fits `children`, of shape `aspectRatio`, inside: to pinch, double-tap and, once zoomed, drag.
 * The ref has `zoomBy(factor)`, for buttons. `onZoomed` hears whether it is zoomed in.
 */
export default function PinchZoom({ ref, aspectRatio, onZoomed, children }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const width = Math.min(area.width, Math.ceil(area.height * aspectRatio));
  const height = width / aspectRatio;
  const zoom = useSharedValue(1);
  // The point of the picture that is at the centre of the frame, from the picture's own centre and before zooming.
  const centre = useSharedValue({ x: 0, y: 0 });

  const inView = ({ x, y }, scale) => {
    "worklet";
    const spareX = Math.max(0, width - area.width / scale) / 2;
    const spareY = Math.max(0, height - area.height / scale) / 2;
    return { x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  function report(isZoomed) {
    setZoomed(isZoomed);
    onZoomed?.(isZoomed);
  }
  useAnimatedReaction(
    () => zoom.get() > 1,
    (isZoomed, was) => isZoomed !== Boolean(was) && scheduleOnRN(report, isZoomed),
  );
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => zoom.set(withTiming(clamp(zoom.get() * factor, 1, MOST_ZOOM))),
  }));

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      "worklet";
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM));
    },
  });
  // Until it is zoomed, a drag belongs to the scrolling screen around it.
  const pan = usePanGesture({
    enabled: zoomed,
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
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const moved = useAnimatedStyle(() => {
    const { x, y } = inView(centre.get(), zoom.get());
    return { transform: [{ scale: zoom.get() }, { translateX: -x }, { translateY: -y }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction={zoomed ? "none" : "pan-y"}>
      <View
        collapsable={false}
        className="flex-1 items-center justify-center overflow-hidden"
        onLayout={(event) => setArea(event.nativeEvent.layout)}
      >
        <Animated.View style={[{ width, height, pointerEvents: "none" }, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
