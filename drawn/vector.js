// The drawn world, in metres: x toward the batter, y up, z toward the bowling arm's side. Angles are in degrees.
export const FORWARD = [1, 0, 0];
export const UP = [0, 1, 0];

export const RADIAN = 180 / Math.PI;
export const sin = (degrees) => Math.sin(degrees / RADIAN);
export const cos = (degrees) => Math.cos(degrees / RADIAN);
export const tan = (degrees) => Math.tan(degrees / RADIAN);
export const atan2 = (y, x) => Math.atan2(y, x) * RADIAN;
export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const sub = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a, k) => [a[0] * k, a[1] * k, a[2] * k];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
export const length = (a) => Math.sqrt(dot(a, a));
export const unit = (a) => scale(a, 1 / (length(a) || 1));

/** The point `distance` times `direction` away from `point`. */
export const move = (point, direction, distance) => [
  point[0] + direction[0] * distance,
  point[1] + direction[1] * distance,
  point[2] + direction[2] * distance,
];
export const mix = (a, b, share) => move(a, sub(b, a), share);

/** The unit vector square to `axis` that is nearest to `direction`. */
export const squareTo = (direction, axis) => unit(move(direction, axis, -dot(direction, axis)));

/** A level direction, turned `yaw` from the batter toward the bowling arm's side. */
export const heading = (yaw) => [cos(yaw), 0, sin(yaw)];

/** A body part's own axes. */
export function axes(origin, up, roughlyForward) {
  const forward = squareTo(roughlyForward, up);
  return { origin, forward, up, side: cross(forward, up) };
}

/** The world position of a point given in a part's own axes. */
export const place = ({ origin, forward, up, side }, [x, y, z]) => move(move(move(origin, forward, x), up, y), side, z);
