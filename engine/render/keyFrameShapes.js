// What a key frame shows: the skeleton, that moment's angles from the table, and a label for each.
import { distance, pointAt } from "../maths/geometry.js";
import { clamp, minBy, range, sum } from "../maths/numbers.js";
import { trunkLength } from "../pose/landmarks.js";
import { groupColour, MOMENT_COLOUR } from "./colours.js";
import {
  angleShapes,
  armAngle,
  footAngle,
  headLine,
  kneeAngle,
  legPlantAngle,
  penFor,
  skeletonLines,
  skeletonShapes,
  trunkAngle,
} from "./figure.js";
import { keepInside, overlaps, pillShapes, pillSize } from "./labels.js";
import { bar } from "./paths.js";

const TEXT_SIZE = 32;

const frontKnee = (points, { joints }) => kneeAngle(points, joints.frontLeg);
const arm = (points, { joints, direction }, value) => armAngle(points, joints.arm, direction, value);

const ANGLES_AT = {
  bfc: {
    back_knee_bfc: (points, { joints }) => kneeAngle(points, joints.backLeg),
    trunk_forward_bfc: trunkAngle,
  },
  ffc: {
    front_knee_ffc: frontKnee,
    trunk_forward_ffc: trunkAngle,
    arm_angle_ffc: arm,
    front_leg_plant: (points, { joints }) => legPlantAngle(points, joints.frontLeg),
    foot_strike: (points, { joints, direction }) => footAngle(points, joints.frontFoot, direction),
  },
  release: {
    front_knee_release: frontKnee,
    trunk_forward_release: trunkAngle,
    trunk_sideways_release: trunkAngle,
    arm_angle_release: arm,
  },
};

const nearestOn = (box, [x, y]) => [clamp(x, box.x, box.x + box.width), clamp(y, box.y, box.y + box.height)];

const pointsAlong = ([from, to]) =>
  range(0, 6).map((step) => [0, 1].map((axis) => from[axis] + ((to[axis] - from[axis]) * step) / 6));

/** The place near `anchor` that covers least of the body and none of the other labels. */
function clearPlace(size, anchor, { body, taken, trunk, picture }) {
  const places = range(0, 23).flatMap((turn) =>
    [0.3, 0.5, 0.75, 1, 1.4, 2].map((reach) => {
      const [x, y] = pointAt(anchor, turn * 15, reach * trunk);
      const [across, down] = pointAt([0, 0], turn * 15, 0.5);
      const box = { ...size, x: x + (across - 0.5) * size.width, y: y + (down - 0.5) * size.height };
      return keepInside(box, picture, TEXT_SIZE / 2);
    }),
  );
  return minBy(places, (box) => {
    const gapTo = (point) => distance(point, nearestOn(box, point)) / trunk;
    const covered = sum(body.map((point) => Math.max(0, 0.22 - gapTo(point))));
    const clashes = taken.filter((other) => overlaps(box, other, TEXT_SIZE / 3)).length;
    const leader = pointsAlong([anchor, nearestOn(box, anchor)]);
    const crossings = leader.filter(([x, y]) =>
      taken.some((other) => overlaps({ x, y, width: 0, height: 0 }, other)),
    ).length;
    const offLevel = Math.abs(box.y + box.height / 2 - anchor[1]) / trunk;
    return 100 * clashes + 5 * crossings + 3 * covered + 2 * gapTo(anchor) + 0.3 * offLevel;
  });
}

/** `points` are the landmarks in the key frame's own pixels, or undefined where the bowler was not tracked. */
export function keyFrameShapes({ reading, words }, type, points, picture) {
  const title = words.moment(type);
  const titleBox = { ...pillSize(title, TEXT_SIZE * 1.15), x: TEXT_SIZE * 0.8, y: TEXT_SIZE * 0.8 };
  const titleShapes = pillShapes(title, titleBox, MOMENT_COLOUR, TEXT_SIZE * 1.15);
  if (!points) return titleShapes;

  const pen = penFor(trunkLength(points), TEXT_SIZE);
  const lines = skeletonLines(points, reading.joints?.arm);
  const angles = Object.entries(ANGLES_AT[type]).flatMap(([code, angle]) => {
    const value = reading.rows.find((row) => row.code === code)?.value ?? null;
    if (value === null) return [];
    return { ...angle(points, reading, value), text: `${words.shortName(code)} ${words.value(value, "deg")}` };
  });

  const room = {
    body: [...lines, headLine(points)].flatMap(pointsAlong),
    taken: [titleBox],
    trunk: pen.trunk,
    picture,
  };
  const labels = angles.map(({ text, anchor, group }) => {
    const box = clearPlace(pillSize(text, TEXT_SIZE), anchor, room);
    room.taken.push(box);
    const colour = groupColour(group);
    const radius = box.height / 2;
    const spine = { x: box.x + radius, y: box.y + radius, width: box.width - 2 * radius, height: 0 };
    const leader = { path: bar(anchor, nearestOn(spine, anchor), 2.5), colour, edge: 1 };
    return { leader, pill: pillShapes(text, box, colour, TEXT_SIZE) };
  });
  return [
    ...skeletonShapes(lines, angles, pen),
    ...labels.map(({ leader }) => leader),
    ...angles.flatMap((angle) => angleShapes(angle, pen)),
    ...labels.flatMap(({ pill }) => pill),
    ...titleShapes,
  ];
}
