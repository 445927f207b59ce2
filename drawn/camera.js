import { BODY } from "./motion/body.js";
import { atan2, clamp, cos, cross, dot, heading, move, scale, sin, sub, UP } from "./vector.js";

const LENS_HEIGHT = 1.25;
const MID_STRIDE_X = 0.8;
const WIDEST_PAN = 45;

/** Where the camera stands and which way it faces when it is not panning. */
function standpoint({ view, direction, arm, yaw, distance, pan, size, width, height }) {
  const seesBowlingSide = (direction === 1) === (arm === "right");
  // End-on cameras stand a little off the bowler's line, as they must.
  const facing = { side: seesBowlingSide ? -90 : 90, front: 184, back: 4 }[view] + yaw;
  // A still camera is set back along the run-up, leaving just enough room for the follow-through.
  const halfField = (BODY.stature / size) * (width / Math.max(width, height) / 2);
  const aimX = view === "side" && !pan && !yaw ? clamp(3.4 - halfField, -2.5, MID_STRIDE_X) : MID_STRIDE_X;
  return { facing, position: move([aimX, LENS_HEIGHT, 0], heading(facing), -distance) };
}

/**
 * A pinhole camera on a tripod. `followX(seconds)` is the place on the pitch that a panning camera points at.
 * The picture is mirrored for a left-arm bowler.
 */
export function setUpCamera(options, followX) {
  const { width, height, size, distance, roll, pan, feetCutOff } = options;
  const { facing, position } = standpoint(options);
  const pixelsPerMetre = (size * Math.max(width, height)) / BODY.stature;
  const focal = pixelsPerMetre * distance;
  const mirror = options.arm === "right" ? 1 : -1;
  const middleHeight = feetCutOff ? 0.42 + height / 2 / pixelsPerMetre : 1.2;
  const pitch = atan2(middleHeight - LENS_HEIGHT, distance);

  function panAt(seconds) {
    if (!pan) return 0;
    const toBowler = sub([followX(seconds), 0, 0], position);
    const ahead = heading(facing);
    return clamp(atan2(dot(toBowler, cross(ahead, UP)), dot(toBowler, ahead)), -WIDEST_PAN, WIDEST_PAN);
  }

  function viewAt(panAngle) {
    const level = heading(facing + panAngle);
    const forward = move(scale(level, cos(pitch)), UP, sin(pitch));
    const levelRight = scale(cross(level, UP), mirror);
    const levelUp = move(scale(UP, cos(pitch)), level, -sin(pitch));
    const right = move(scale(levelRight, cos(roll)), levelUp, sin(roll));
    const up = move(scale(levelUp, cos(roll)), levelRight, -sin(roll));
    return {
      /** A world point as `[x, y, depth]`, in pixels from the top left corner and metres from the lens. */
      project(point) {
        const ray = sub(point, position);
        const depth = dot(ray, forward);
        return [width / 2 + (focal * dot(ray, right)) / depth, height / 2 - (focal * dot(ray, up)) / depth, depth];
      },
      rayThrough: (x, y) => move(move(scale(forward, focal), right, x - width / 2), up, height / 2 - y),
    };
  }

  return { position, facing, focal, mirror, panAt, viewAt };
}
