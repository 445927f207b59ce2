// A sighting is one model's answer for one crop: { frame, using, asked, points, presence, crop, shirt }.
// `asked` is the crop that it was shown, and `crop` the one that fits what it saw.
import { cropGap, SAME_PERSON_GAP } from "./crop.js";
import { skeletonHeat } from "./landmarks.js";

const LEAST_PRESENCE = 0.5;
const LEAST_HEAT = 0.35;
const SURE_HEAT = 0.5;
const MOST_TILT = 1.2;
const SMALLEST_CROP = 40;

/** Whether the model saw a person whose hips are in the frame, however well it placed the limbs. */
export function isPerson({ points, presence, crop }, { width, height }) {
  const inFrame = crop.x >= 0 && crop.x < width && crop.y >= 0 && crop.y < height;
  return inFrame && crop.size > SMALLEST_CROP && presence > LEAST_PRESENCE && skeletonHeat(points) > LEAST_HEAT;
}

/** Whether a sighting is sure enough to start following from. Hedges and hills give faint people who lie flat. */
export const isSurePerson = (sighting) =>
  skeletonHeat(sighting.points) > SURE_HEAT && Math.abs(sighting.crop.angle) < MOST_TILT;

/** Whether a look at where someone was known to be saw them, and not a neighbour or nothing. */
export const fits = (sighting, crop) =>
  sighting.presence > LEAST_PRESENCE && cropGap(sighting.crop, crop) < SAME_PERSON_GAP;
