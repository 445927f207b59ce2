// Pills and the legend. `size` is the height of their text, and everything else follows from it.
import { clamp } from "../maths/numbers.js";
import { behindWhiteText, groupColour, INK } from "./colours.js";
import { textWidth } from "./font.js";
import { disc, roundedBox } from "./paths.js";

export const pillSize = (text, size) => ({
  width: 2 * Math.round((textWidth(text, size) + size * 1.3) / 2),
  height: 2 * Math.round(size * 0.85),
});

/** White text in a coloured pill. The rim is the measurement's own colour, where the fill had to be darkened. */
export function pillShapes(text, box, colour, size) {
  const rim = Math.round(size / 11);
  const inner = { x: box.x + rim, y: box.y + rim, width: box.width - 2 * rim, height: box.height - 2 * rim };
  return [
    { ...roundedBox(box, box.height / 2), colour },
    { ...roundedBox(inner, inner.height / 2), colour: behindWhiteText(colour) },
    { text, at: [box.x + box.width / 2, box.y + box.height / 2], size },
  ];
}

export const keepInside = (box, { width, height }, margin) => ({
  ...box,
  x: Math.round(clamp(box.x, margin, width - box.width - margin)),
  y: Math.round(clamp(box.y, margin, height - box.height - margin)),
});

export const overlaps = (a, b, gap = 0) =>
  a.x < b.x + b.width + gap && b.x < a.x + a.width + gap && a.y < b.y + b.height + gap && b.y < a.y + a.height + gap;

/** A dark strip along the top left that names each colour. `entries` are `{ group, name }`. */
export function legendShapes(entries, size) {
  const box = { x: size * 0.8, y: size * 0.8, height: size * 2 };
  const middle = box.y + box.height / 2;
  let x = box.x + size * 0.8;
  const shapes = entries.flatMap(({ group, name }) => {
    const left = x;
    x += size * 2 + textWidth(name, size);
    return [
      { ...disc([left + size * 0.35, middle], size * 0.35), colour: groupColour(group) },
      { text: name, at: [left + size * 1.1, middle], size, align: "left" },
    ];
  });
  return [{ ...roundedBox({ ...box, width: x - box.x }, size * 0.65), colour: INK, opacity: 0.78 }, ...shapes];
}
