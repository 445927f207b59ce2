import { sum } from "../../maths/numbers.js";
import { ANKLES, skeletonHeat, wristLift } from "../landmarks.js";

/**
 * `swing`, with the side that most looks give the bowling arm. Any one look may have left and right exchanged, so each
 * votes with the arm that it has up and, side-on, with the foot that it has in front.
 */
export function nameBowlingArm(swing, sightings, timesMs) {
  const { upMs, downMs, top, direction, sideOn } = swing;
  const votes = sightings.map(({ frame, points, using }) => {
    const ms = timesMs[frame];
    if (using !== "heavy" || ms < upMs || ms > downMs) return 0;
    const rightArmUp = Math.sign(wristLift(points, 1) - wristLift(points, 0));
    const leftFootAhead =
      sideOn && ms <= top.ms ? Math.sign(direction * (points[ANKLES[0]][0] - points[ANKLES[1]][0])) : 0;
    return skeletonHeat(points) * (rightArmUp + leftFootAhead);
  });
  return sum(votes) ? { ...swing, side: sum(votes) > 0 ? 1 : 0 } : swing;
}
