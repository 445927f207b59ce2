// Points are [x, y] in picture pixels, with y growing downward. Angles are in degrees.

export const toDegrees = (radians) => (radians * 180) / Math.PI;
export const distance = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
export const midpoint = (a, b) => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** The same direction as `angle`, within half a turn of `near`. */
export const unwrap = (angle, near = 0) => angle - 360 * Math.round((angle - near) / 360);

/** The turn at `corner` from `a` round to `b`, from -180 to 180; clockwise on screen is positive. */
export function turnAt(corner, a, b) {
  const bearing = (point) => toDegrees(Math.atan2(point[1] - corner[1], point[0] - corner[0]));
  return unwrap(bearing(b) - bearing(a));
}

/** How far the line from `from` to `to` leans from straight up; toward `direction` (1 or -1 along x) is positive. */
export const leanFromUp = (from, to, direction) =>
  toDegrees(Math.atan2(direction * (to[0] - from[0]), from[1] - to[1]));
