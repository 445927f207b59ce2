// The skeleton and the measured angles, as shapes. Points are in the picture being drawn.
import { bearing, distance, DOWN, LEFT, midpoint, pointAt, RIGHT, turnAt, unwrap, UP } from "../maths/geometry.js";
import { clamp } from "../maths/numbers.js";
import { ANKLES, EARS, ELBOWS, HEELS, HIPS, KNEES, middleOf, SHOULDERS, TOES, WRISTS } from "../pose/landmarks.js";
import { groupColour, WHITE } from "./colours.js";
import { arcLine, bar, dashes, disc, wedge } from "./paths.js";

// Below this the tracker is guessing, and a drawn guess would pass for a fact.
const LEAST_CONFIDENCE = 0.25;

const LIMBS = [
  [SHOULDERS, HIPS],
  [SHOULDERS, ELBOWS],
  [ELBOWS, WRISTS],
  [HIPS, KNEES],
  [KNEES, ANKLES],
  [ANKLES, HEELS],
  [HEELS, TOES],
  [ANKLES, TOES],
];
const BONES = [SHOULDERS, HIPS, ...[0, 1].flatMap((side) => LIMBS.map(([from, to]) => [from[side], to[side]]))];

/** How thick to draw on a bowler whose trunk is `trunk` pixels long, in a picture whose text is `textSize` high. */
export const penFor = (trunk, textSize) => ({ trunk, line: clamp(trunk / 20, textSize / 9, textSize / 3.6) });

/** The lines of the skeleton that were really seen. The bowling arm is one line, so no elbow angle is ever shown. */
export function skeletonLines(points, bowlingArm) {
  const elbow = ELBOWS[WRISTS.indexOf(bowlingArm?.[1])];
  const bones = bowlingArm ? [...BONES.filter((bone) => !bone.includes(elbow)), bowlingArm] : BONES;
  return bones.map((bone) => bone.map((joint) => points[joint])).filter((ends) => ends.every(isSeen));
}

const isSeen = (point) => point[2] >= LEAST_CONFIDENCE;

/** The neck and head, which labels keep clear of although they are not drawn. */
export function headLine(points) {
  const [neck, ears] = [middleOf(points, SHOULDERS), middleOf(points, EARS)];
  return [neck, pointAt(ears, bearing(neck, ears), distance(neck, ears) * 0.6)];
}

// What an angle's own line covers is left out. Each line is a shape of its own: drawing costs by the area of a shape's bounding box.
export function skeletonShapes(skeleton, angles, { line }) {
  const covered = (ends) => angles.some((angle) => ends.every((end) => angle.line.includes(end)));
  const lines = skeleton.filter((ends) => !covered(ends));
  const joints = [...new Set(lines.flat())].filter((joint) => !covered([joint]));
  // Without a dark edge it would vanish on cricket whites.
  const white = { colour: WHITE, edge: Math.max(1, Math.round(line / 5)) };
  return [
    ...lines.map((ends) => ({ path: bar(...ends, line * 0.4), ...white })),
    ...joints.map((joint) => ({ ...disc(joint, line * 0.62), ...white })),
  ];
}

// An angle is { group, line, corner, from, sweep, radius, guide?, anchor }: `line` is the body part, the arc turns
// `sweep` degrees about `corner` from the bearing `from`, `guide` is the length of a dashed line along that bearing,
// and a label points at `anchor`. Lengths are in trunk lengths.

function measuredFrom(from, corner, tip) {
  return { line: [corner, tip], corner, from, sweep: unwrap(bearing(corner, tip) - from) };
}

export function kneeAngle(points, leg) {
  const [hip, knee, ankle] = leg.map((joint) => points[joint]);
  const arc = { corner: knee, from: bearing(knee, hip), sweep: turnAt(knee, hip, ankle), radius: 0.27 };
  return { group: "knee", line: [hip, knee, ankle], ...arc, anchor: knee };
}

export function legPlantAngle(points, leg) {
  const [hip, , ankle] = leg.map((joint) => points[joint]);
  const anchor = pointAt(ankle, UP, distance(hip, ankle) * 0.22);
  return { group: "knee", ...measuredFrom(UP, ankle, hip), line: [], radius: 0.4, guide: 0.6, anchor };
}

export function trunkAngle(points) {
  const [hips, shoulders] = [middleOf(points, HIPS), middleOf(points, SHOULDERS)];
  const anchor = midpoint(hips, shoulders);
  return { group: "trunk", ...measuredFrom(UP, hips, shoulders), radius: 0.55, guide: 0.85, anchor };
}

/** The arc runs from straight down, back and over the top, so it can pass half a turn; `value` says how far. */
export function armAngle(points, arm, direction, value) {
  const [shoulder, wrist] = arm.map((joint) => points[joint]);
  const angle = measuredFrom(DOWN, shoulder, wrist);
  const sweep = unwrap(angle.sweep, direction * value);
  return { group: "arm", ...angle, sweep, radius: 0.22, guide: 0.34, anchor: midpoint(shoulder, wrist) };
}

export function footAngle(points, foot, direction) {
  const [heel, toe] = foot.map((joint) => points[joint]);
  const flat = direction > 0 ? RIGHT : LEFT;
  return { group: "feet", ...measuredFrom(flat, heel, toe), radius: 0.25, guide: 0.55, anchor: toe };
}

export function angleShapes({ group, line, corner, from, sweep, radius, guide }, pen) {
  const colour = groupColour(group);
  const arc = [corner, radius * pen.trunk, from, sweep];
  return [
    { path: wedge(...arc), colour, opacity: 0.35 },
    { path: arcLine(...arc, pen.line * 0.5), colour },
    ...(guide ? [{ path: dashes(corner, from, guide * pen.trunk, pen.line * 0.5), colour, edge: 1 }] : []),
    ...line.slice(1).map((point, i) => ({ path: bar(line[i], point, pen.line), colour })),
    ...line.flatMap((point) => [
      { ...disc(point, pen.line * 1.15), colour: WHITE },
      { ...disc(point, pen.line * 0.8), colour },
    ]),
  ];
}
