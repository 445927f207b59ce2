import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { colours } from "../../theme";
import { filmingHint, isSideways, LEVEL_WITHIN_DEGREES, nextAttitude } from "../../utils/level";
import { watchGravity } from "../../utils/watchGravity";
import AppText from "../AppText";
import BowlerFigure from "../art/BowlerFigure";
import Icon from "../Icon";

const HINT_ICONS = {
  upright: "phone-portrait",
  sideways: "phone-landscape",
  level: "swap-vertical",
  still: "hand-left",
  frame: "scan",
};

function Outline({ width, height, view, roll }) {
  const figure = Math.min(height * 0.52, width * 0.9);
  const ground = height / 2 + figure * 0.55;
  const level = Math.abs(roll) <= LEVEL_WITHIN_DEGREES;
  const [x, y] = [width / 2, height / 2];
  return (
    <Svg width={width} height={height}>
      <Rect
        x={12}
        y={12}
        width={width - 24}
        height={height - 24}
        rx={20}
        fill="none"
        stroke="white"
        strokeWidth={2}
        strokeDasharray="10 10"
        opacity={0.6}
      />
      <Line x1={28} x2={width - 28} y1={ground} y2={ground} stroke="white" strokeWidth={2} opacity={0.6} />
      <BowlerFigure
        endOn={view !== "side"}
        colour="white"
        opacity={0.35}
        transform={`translate(${x} ${ground}) scale(${figure / 188}) translate(-100 -188)`}
      />
      {roll !== undefined && (
        <>
          <Line x1={x - 120} x2={x - 96} y1={y} y2={y} stroke="white" strokeWidth={3} strokeLinecap="round" />
          <Line x1={x + 96} x2={x + 120} y1={y} y2={y} stroke="white" strokeWidth={3} strokeLinecap="round" />
          <Line
            x1={x - 88}
            x2={x + 88}
            y1={y}
            y2={y}
            stroke={colours[level ? "good" : "warning"].DEFAULT}
            strokeWidth={4}
            strokeLinecap="round"
            transform={`rotate(${roll} ${x} ${y})`}
          />
        </>
      )}
    </Svg>
  );
}

/** The outline, the level and one hint over the camera. The app stays in portrait, so they turn with the phone. */
export default function FramingOverlay({ view, countdown, quiet }) {
  const { t } = useTranslation();
  const [area, setArea] = useState(null);
  const [attitude, setAttitude] = useState(null);
  useEffect(() => watchGravity((reading) => setAttitude((previous) => nextAttitude(previous, reading))), []);

  const hint = filmingHint(attitude, view);
  const [width, height] = isSideways(attitude) ? [area?.height, area?.width] : [area?.width, area?.height];
  return (
    <View
      testID="framing"
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      {area && (
        <View style={{ width, height, transform: [{ rotate: `${attitude?.turn ?? 0}deg` }] }}>
          <Outline width={width} height={height} view={view} roll={attitude?.roll} />
          {!quiet && (
            <View className="absolute inset-x-6 top-6 items-center">
              <View aria-live="polite" className="flex-row items-center gap-2 rounded-card bg-night/80 px-4 py-2">
                <Icon
                  name={HINT_ICONS[hint]}
                  size={20}
                  colour={colours[hint === "frame" ? "good" : "warning"].DEFAULT}
                />
                <AppText variant="label" className="shrink text-white">
                  {t(`film.hints.${hint}`)}
                </AppText>
              </View>
            </View>
          )}
          {countdown > 0 && (
            <View className="absolute inset-0 items-center justify-center">
              <View className="h-28 w-28 items-center justify-center rounded-full bg-night/80">
                <AppText variant="display" aria-live="assertive" className="text-white">
                  {countdown}
                </AppText>
              </View>
            </View>
          )}
        </View>
      )}
    </View>
  );
}
