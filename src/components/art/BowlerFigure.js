import { Circle, G, Path, Polyline } from "react-native-svg";
import { GROUP_COLOURS } from "../../../rules/measurementList";
import { colours } from "../../theme";

// A bowler at release, in a 200 by 200 box with the ground at y = 188.
const POSES = {
  side: {
    head: [136, 58],
    ball: [125, 9],
    trunk: "96,112 117,69",
    arm: "117,69 119,42 122,17",
    frontLeg: "96,112 116,146 135,180",
    foot: "135,180 150,183",
    rest: ["96,112 76,146 45,158 39,172", "114,72 94,84 110,100"],
  },
  end: {
    head: [117, 51],
    ball: [97, 7],
    trunk: "99,114 107,70",
    arm: "100,66 97,40 97,16",
    frontLeg: "103,114 103,148 101,180",
    foot: "101,180 106,183",
    rest: ["94,114 87,146 89,168", "114,76 127,96 118,110"],
  },
};
const ROUND = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };
const jointsOf = (line) => line.split(" ").map((point) => point.split(",").map(Number));

function TrackedLines({ pose }) {
  const [shoulder, , wrist] = pose.arm.split(" ");
  const lines = { knee: pose.frontLeg, trunk: pose.trunk, arm: `${shoulder} ${wrist}`, feet: pose.foot };
  return (
    <G>
      {Object.entries(lines).map(([group, points]) => (
        <Polyline key={group} points={points} stroke={GROUP_COLOURS[group]} strokeWidth={4} {...ROUND} />
      ))}
      {jointsOf(Object.values(lines).join(" ")).map(([cx, cy], position) => (
        <Circle key={position} cx={cx} cy={cy} r={3.2} fill="white" />
      ))}
    </G>
  );
}

/** Goes inside an Svg. `tracked` adds the overlay's coloured lines. */
export default function BowlerFigure({ endOn, colour, tracked, ...placement }) {
  const pose = POSES[endOn ? "end" : "side"];
  return (
    <G {...placement}>
      {[...pose.rest, pose.arm, pose.foot].map((points) => (
        <Polyline key={points} points={points} stroke={colour} strokeWidth={11} {...ROUND} />
      ))}
      <Polyline points={pose.frontLeg} stroke={colour} strokeWidth={14} {...ROUND} />
      <Path d={`M${pose.trunk}`} stroke={colour} strokeWidth={24} {...ROUND} />
      <Circle cx={pose.head[0]} cy={pose.head[1]} r={11} fill={colour} />
      <Circle cx={pose.ball[0]} cy={pose.ball[1]} r={5} fill={colours.error.DEFAULT} />
      {tracked && <TrackedLines pose={pose} />}
    </G>
  );
}
