import { distance } from "../../maths/geometry.js";
import { maxBy, minBy, range, sum, weightedMean } from "../../maths/numbers.js";
import { followPatch } from "./followPatch.js";

const LEAST_AGREEING = 4;
const FASTEST_PAN = 0.2;
const MOST_DIFFERENCE = 20;

/** Places around the bowler's feet, clear of the bowler. Ground at the feet's depth counts most. */
function patchesAround([left, top, right, bottom], crop) {
  const spacing = Math.min(crop.size / 5, Math.max(right - left, bottom - top) / 12);
  const feetY = Math.min(bottom, crop.y + 0.33 * crop.size);
  return range(-4, 2)
    .flatMap((row) =>
      range(-6, 6)
        .filter((column) => Math.abs(row) < 2 || (row + column) % 2)
        .map((column) => ({ x: crop.x + column * spacing, y: feetY + row * spacing, row })),
    )
    .filter(({ x, y }) => Math.min(x - left, y - top, right - x, bottom - y) > 16)
    .filter(({ x, y }) => Math.abs(x - crop.x) > 0.25 * crop.size || y > feetY + 0.1 * crop.size)
    .map(({ x, y, row }) => ({ x, y, weight: 1 / (1 + Math.abs(row) / 2) }));
}

/** The sideways move, to the nearest pixel of the smallest pictures, that matches all the patches best. */
function roughPan(before, after, patches, scale) {
  const { width, height } = before;
  const mismatchAt = (pan) => {
    let [total, count] = [0, 0];
    for (const patch of patches) {
      const [x, y] = [Math.round(patch.x / scale), Math.round(patch.y / scale)];
      if (Math.min(x, x + pan) < 2 || Math.max(x, x + pan) >= width - 2 || y < 2 || y >= height - 2) continue;
      for (let row = y - 2; row <= y + 2; row++) {
        for (let at = row * width + x - 2; at <= row * width + x + 2; at++) {
          total += Math.min(MOST_DIFFERENCE, Math.abs(before.pixels[at] - after.pixels[at + pan]));
        }
      }
      count++;
    }
    return total / count + 0.05 * Math.abs(pan);
  };
  const reach = Math.round(FASTEST_PAN * width);
  return scale * (minBy(range(-reach, reach), mismatchAt) ?? 0);
}

/** How far the ground near the bowler moved between two frames' pyramids; null when too little of it shows that. */
export function cameraShift(before, after, { crop, bounds }) {
  const patches = patchesAround(bounds, crop);
  const guess = [roughPan(before.at(-1), after.at(-1), patches, 2 ** before.length), 0];
  const moves = patches
    .map(({ x, y, weight }) => ({ shift: followPatch(before, after, x, y, guess), weight }))
    .filter(({ shift }) => shift);
  const weightsOf = (group) => group.map(({ weight }) => weight);
  const agreeingWith = ({ shift }) =>
    moves.filter((other) => distance(other.shift, shift) < 0.6 + 0.12 * Math.hypot(...shift));
  const most = maxBy(moves.map(agreeingWith), (group) => sum(weightsOf(group)));
  if (!most || most.length < LEAST_AGREEING) return null;
  return [0, 1].map((axis) =>
    weightedMean(
      most.map(({ shift }) => shift[axis]),
      weightsOf(most),
    ),
  );
}
