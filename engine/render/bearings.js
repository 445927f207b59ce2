// A bearing is in degrees, clockwise on screen from +x.
import { toDegrees } from "../maths/geometry.js";

export const [RIGHT, DOWN, LEFT, UP] = [0, 90, 180, 270];

export const bearing = (from, to) => toDegrees(Math.atan2(to[1] - from[1], to[0] - from[0]));

export function pointAt([x, y], along, distance) {
  const radians = (along * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}
