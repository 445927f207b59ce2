// One run of a BlazePose landmark model on one crop.
import { cropFor, toFrame } from "../crop.js";
import { ARM_PAIRS, BODY_TOP, FACE_PAIRS, HIPS, LEG_PAIRS, SHOULDERS, swapSides } from "../landmarks.js";
import { cutPicture } from "./cutPicture.js";

const SIDE = 256;
const HEAT_SIDE = 64;
const HEAT_REACH = 3;
const VALUES_PER_LANDMARK = 5;
const picture = new Float32Array(3 * SIDE * SIDE);

const sigmoid = (logit) => 1 / (1 + Math.exp(-logit));

/** Moves a regressed landmark to the centre of the heat around it, as MediaPipe does. Returns [u, v, peak]. */
function refine(heatMaps, index, u, v) {
  const [column, row] = [Math.floor(u * HEAT_SIDE), Math.floor(v * HEAT_SIDE)];
  let [total, sumX, sumY, peak] = [0, 0, 0, 0];
  for (let y = Math.max(0, row - HEAT_REACH); y <= Math.min(HEAT_SIDE - 1, row + HEAT_REACH); y++) {
    for (let x = Math.max(0, column - HEAT_REACH); x <= Math.min(HEAT_SIDE - 1, column + HEAT_REACH); x++) {
      const heat = sigmoid(heatMaps[(index * HEAT_SIDE + y) * HEAT_SIDE + x]);
      total += heat;
      sumX += heat * x;
      sumY += heat * y;
      peak = Math.max(peak, heat);
    }
  }
  return peak < 0.5 ? [u, v, peak] : [sumX / total / HEAT_SIDE, sumY / total / HEAT_SIDE, peak];
}

/** The mean colour down the middle of the trunk, which tells one person from another. */
function shirtColour(inCrop) {
  const middle = (pair, axis) => (inCrop[pair[0]][axis] + inCrop[pair[1]][axis]) / 2;
  const colour = [0, 0, 0];
  const samples = 16;
  for (let i = 0; i < samples; i++) {
    const share = 0.3 + (0.6 * i) / samples;
    const [x, y] = [0, 1].map((axis) => {
      const along = middle(HIPS, axis) + share * (middle(SHOULDERS, axis) - middle(HIPS, axis));
      return Math.min(SIDE - 1, Math.max(0, Math.floor(along * SIDE)));
    });
    for (let channel = 0; channel < 3; channel++) colour[channel] += picture[(channel * SIDE + y) * SIDE + x] / samples;
  }
  return colour;
}

/** Returns each landmark's [x, y, heat-map peak] in frame pixels, the crop that would fit the body best, and its shirt's colour. */
export async function findLandmarks(run, frame, crop) {
  const { landmarks, presence, heatMaps } = await run(cutPicture(frame, crop, picture));
  const inCrop = Array.from({ length: BODY_TOP + 1 }, (_, i) => {
    const at = i * VALUES_PER_LANDMARK;
    return refine(heatMaps.data, i, landmarks.data[at] / SIDE, landmarks.data[at + 1] / SIDE);
  });
  const points = inCrop.map(([u, v, peak]) => [...toFrame(crop, u, v), peak]);
  return {
    points: crop.mirrored ? swapSides(points, [...FACE_PAIRS, ...ARM_PAIRS, ...LEG_PAIRS]) : points,
    presence: presence.data[0],
    crop: cropFor(points),
    shirt: shirtColour(inCrop),
  };
}
