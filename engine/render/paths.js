// Closed outlines in the drawing language of ASS subtitles.
import { bearing, pointAt } from "../maths/geometry.js";

/** The tag that starts a drawing whose coordinates are eighths of a pixel, as these are. */
export const IN_EIGHTHS = String.raw`\p4`;
const at = (point) => `${Math.round(point[0] * 8)} ${Math.round(point[1] * 8)}`;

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

/** A line with square ends. */
export function bar(from, to, width) {
  const across = bearing(from, to) + 90;
  const [start, end] = [from, to].map((point) => (side) => at(pointAt(point, across, (side * width) / 2)));
  return `m ${start(1)} l ${start(-1)} ${end(-1)} ${end(1)}`;
}

export function dashes(from, along, length, width) {
  const count = Math.max(1, Math.round(length / (width * 4.5)));
  const point = (step) => pointAt(from, along, (step * length) / count);
  return Array.from({ length: count }, (_, i) => bar(point(i + 0.5), point(i + 1), width)).join(" ");
}

export const wedge = (centre, radius, from, sweep) => `${outline([centre, radius, from, sweep])} l ${at(centre)}`;

export const arcLine = (centre, radius, from, sweep, width) =>
  outline([centre, radius + width / 2, from, sweep], [centre, radius - width / 2, from + sweep, -sweep]);

// Discs and boxes are one outline about the origin, moved into place. The subtitle renderer keeps the bitmap of an
// outline that it has met before, so these cost little however many frames show them.
const stamps = new Map();

function stamp(width, height, radius) {
  const key = `${width} ${height} ${radius}`;
  if (!stamps.has(key)) {
    const [right, bottom] = [width - radius, height - radius];
    const corners = [
      [right, bottom],
      [radius, bottom],
      [radius, radius],
      [right, radius],
    ];
    stamps.set(key, outline(...corners.map((corner, i) => [corner, radius, i * 90, 90])));
  }
  return stamps.get(key);
}

export function disc([x, y], wantedRadius) {
  const radius = Math.round(wantedRadius * 2) / 2;
  return { path: stamp(2 * radius, 2 * radius, radius), at: [Math.round(x) - radius, Math.round(y) - radius] };
}

export const roundedBox = ({ x, y, width, height }, radius) => ({ path: stamp(width, height, radius), at: [x, y] });
