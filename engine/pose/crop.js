// A crop is a square of the frame: { x, y, size, angle, mirrored }, with `angle` in radians clockwise from upright.
import { BODY_CENTRE, BODY_TOP } from "./landmarks.js";

// BlazePose was trained on crops centred on the hips, 1.25 times as wide as the circle that holds the body.
const MARGIN = 1.25;

/** The crop for a body whose hips are at `centre` and whose circle passes through `top`, beyond the head. */
export function cropAround(centre, top) {
  const [dx, dy] = [top[0] - centre[0], top[1] - centre[1]];
  return { x: centre[0], y: centre[1], size: 2 * MARGIN * Math.hypot(dx, dy), angle: Math.atan2(dx, -dy) };
}

export const cropFor = (points) => cropAround(points[BODY_CENTRE], points[BODY_TOP]);

/** Maps a position in the crop, each coordinate from 0 to 1, to the frame. */
export function toFrame({ x, y, size, angle, mirrored }, u, v) {
  const across = (mirrored ? 0.5 - u : u - 0.5) * size;
  const down = (v - 0.5) * size;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x + across * cos - down * sin, y + across * sin + down * cos];
}

/** How unlike two crops are: the distance between their centres as a share of their size, and any change of size. */
export function cropGap(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y) / Math.max(a.size, b.size) + Math.abs(Math.log(a.size / b.size)) / 6;
}

/** Two crops of one frame that are closer than this hold the same person. */
export const SAME_PERSON_GAP = 0.16;

/** A crop moved up and made `scale` times larger, since the usual one cuts off a wrist that is overhead. */
export function withHeadroom(crop, scale) {
  const [x, y] = toFrame(crop, 0.5, 0.45);
  return { ...crop, x, y, size: crop.size * scale };
}
