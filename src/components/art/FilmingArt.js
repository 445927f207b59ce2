import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";
import { colours } from "../../theme";
import NightCard from "../NightCard";
import BowlerFigure from "./BowlerFigure";

const PITCH = "#D9C38F";
const BOWLER = { x: 86, y: 92 };

// Seen from above, the bowler runs up the page. Each camera's place, and the far corners of what it sees.
const CAMERAS = {
  side: { x: 22, y: 92, sees: "M22 92L104 56V128Z", turn: 90 },
  otherSide: { x: 150, y: 92, sees: "M150 92L68 56V128Z", turn: 90 },
  front: { x: 86, y: 13, sees: "M86 13L56 108H116Z", turn: 0 },
  back: { x: 86, y: 146, sees: "M86 146L56 72H116Z", turn: 0 },
};

function Ground({ camera }) {
  return (
    <G>
      <Rect x={8} y={4} width={156} height={152} rx={16} fill={colours.accent.green} opacity={0.2} />
      <Rect x={73} y={28} width={26} height={78} rx={2} fill={PITCH} opacity={0.75} />
      <Path d="M67 92H105M67 38H105" stroke="white" strokeWidth={1.5} />
      <Line
        x1={86}
        y1={134}
        x2={86}
        y2={104}
        stroke="white"
        strokeWidth={2}
        strokeDasharray="1 6"
        strokeLinecap="round"
      />
      <Path d={camera.sees} fill={colours.accent.cyan} opacity={0.35} />
      <Circle cx={BOWLER.x} cy={BOWLER.y} r={6} fill={colours.error.DEFAULT} stroke="white" strokeWidth={2} />
      <G transform={`translate(${camera.x} ${camera.y}) rotate(${camera.turn})`}>
        <Rect x={-11} y={-5} width={22} height={10} rx={3} fill="white" />
        <Circle r={2.5} fill={colours.action.DEFAULT} />
      </G>
    </G>
  );
}

function PhoneScreen({ endOn, mirrored }) {
  const [width, height] = endOn ? [84, 140] : [140, 92];
  const scale = endOn ? 0.5 : 0.34;
  const ground = height / 2 - 15;
  return (
    <G transform="translate(246 80)">
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={12}
        fill={colours.night.soft}
        stroke="white"
        strokeWidth={3}
      />
      <Line
        x1={-width / 2 + 8}
        x2={width / 2 - 8}
        y1={ground}
        y2={ground}
        stroke={colours.accent.green}
        strokeWidth={2}
      />
      <BowlerFigure
        endOn={endOn}
        colour={colours.night.text}
        transform={`translate(0 ${ground}) scale(${mirrored ? -scale : scale} ${scale}) translate(-100 -188)`}
      />
    </G>
  );
}

/** Where to stand for a slot's clip, seen from above, beside what the phone should then show. */
export default function FilmingArt({ slot, label }) {
  return (
    <NightCard role="img" accessible aria-label={label} className="items-center p-2">
      <View className="aspect-[2/1] w-full max-w-[420px]">
        <Svg width="100%" height="100%" viewBox="0 0 324 160">
          <Ground camera={CAMERAS[slot]} />
          <PhoneScreen endOn={slot === "front" || slot === "back"} mirrored={slot === "side" || slot === "back"} />
        </Svg>
      </View>
    </NightCard>
  );
}
