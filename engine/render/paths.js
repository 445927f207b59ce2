// Closed outlines in the drawing language of ASS subtitles. Bearings are in degrees, clockwise on screen from +x.
import { bearing, pointAt } from "./bearings.js";

const at = ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Bézier curves along a circle, from a pen that is already at its start. */
function curves(centre, radius, from, sweep) {
  const pieces = Math.max(1, Math.ceil(Math.abs(sweep) / 90));
  const step = sweep / pieces;
  const handle = (4 / 3) * Math.tan((step * Math.PI) / 720) * radius;
  return Array.from({ length: pieces }, (_, piece) => {
    const [start, end] = [from + piece * step, from + (piece + 1) * step];
    const [first, last] = [pointAt(centre, start, radius), pointAt(centre, end, radius)];
    return `b ${at(pointAt(first, start + 90, handle))} ${at(pointAt(last, end - 90, handle))} ${at(last)}`;
  }).join(" ");
}

/** Arcs of `[centre, radius, from, sweep]`, joined by straight lines. */
const outline = (...arcs) =>
  arcs.map((arc, i) => `${i ? "l" : "m"} ${at(pointAt(arc[0], arc[2], arc[1]))} ${curves(...arc)}`).join(" ");

export const disc = (centre, radius) => outline([centre, radius, 0, 360]);

/** A line with round ends. */
export function capsule(from, to, width) {
  const along = bearing(from, to);
  return outline([from, width / 2, along + 90, 180], [to, width / 2, along - 90, 180]);
}

export function dashes(from, along, length, width) {
  const count = Math.max(1, Math.round(length / (width * 4.5)));
  const point = (step) => pointAt(from, along, (step * length) / count);
  return Array.from({ length: count }, (_, i) => capsule(point(i + 0.5), point(i + 1), width)).join(" ");
}

export const wedge = (centre, radius, from, sweep) => `${outline([centre, radius, from, sweep])} l ${at(centre)}`;

export const arcLine = (centre, radius, from, sweep, width) =>
  outline([centre, radius + width / 2, from, sweep], [centre, radius - width / 2, from + sweep, -sweep]);

export function roundedBox({ x, y, width, height }, radius) {
  const [left, top, right, bottom] = [x + radius, y + radius, x + width - radius, y + height - radius];
  return outline(
    [[right, bottom], radius, 0, 90],
    [[left, bottom], radius, 90, 90],
    [[left, top], radius, 180, 90],
    [[right, top], radius, 270, 90],
  );
}
