import { FOOT, SIDE } from "./motion/body.js";
import { place } from "./vector.js";

/** BlazePose's 33 landmarks for a skeleton, in the world. A left-armer is seen in a mirror, so the labels swap. */
export function landmarksOf({ head, arms, legs }, arm) {
  const [left, right] = arm === "right" ? ["front", "back"] : ["back", "front"];
  const pair = (pointOn) => [pointOn(left), pointOn(right)];
  const face = (name, x, y, z) => place(head, [x, y, SIDE[name] * z]);
  const eye = (name) => [
    face(name, 0.088, 0.012, 0.018),
    face(name, 0.085, 0.012, 0.032),
    face(name, 0.077, 0.012, 0.046),
  ];
  return [
    place(head, [0.115, -0.025, 0]),
    ...pair(eye).flat(),
    ...pair((name) => face(name, -0.005, -0.005, 0.078)),
    ...pair((name) => face(name, 0.085, -0.06, 0.024)),
    ...pair((name) => arms[name].shoulder),
    ...pair((name) => arms[name].elbow),
    ...pair((name) => arms[name].wrist),
    ...pair((name) => place(arms[name].hand, [-0.03, 0.085, 0])),
    ...pair((name) => place(arms[name].hand, [0.025, 0.095, 0])),
    ...pair((name) => place(arms[name].hand, [0.04, 0.06, 0])),
    ...pair((name) => legs[name].hip),
    ...pair((name) => legs[name].knee),
    ...pair((name) => legs[name].ankle),
    ...pair((name) => place(legs[name].foot, FOOT.heel)),
    ...pair((name) => place(legs[name].foot, FOOT.toe)),
  ];
}
