import { View } from "react-native";
import Svg, { Ellipse, Path } from "react-native-svg";
import { colours } from "../../theme";
import BowlerFigure from "./BowlerFigure";

const BODY = "#5673B3";

/** The tracked bowler at the crease, for a night-blue card. */
export default function DeliveryArt({ height }) {
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 206">
        <Ellipse cx={160} cy={192} rx={150} ry={11} fill={colours.accent.green} opacity={0.22} />
        <Path
          d="M46 190V138M54 190V138M62 190V138M44 135H64"
          stroke={colours.night.text}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.55}
        />
        <Path d="M214 183l-12 18" stroke="white" strokeWidth={2} opacity={0.5} />
        <Path
          d="M84 96A100 100 0 0 1 168 14"
          stroke={colours.accent.amber}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M198 15Q256 24 306 70"
          stroke="white"
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
          fill="none"
          opacity={0.6}
        />
        <BowlerFigure colour={BODY} tracked transform="translate(60 4)" />
      </Svg>
    </View>
  );
}
