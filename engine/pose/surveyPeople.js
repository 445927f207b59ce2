// Finds everyone in a clip at a low frame rate: the detector gives seeds, and each seed is followed both ways.
import { range } from "../maths/numbers.js";
import { cropGap, SAME_PERSON_GAP } from "./crop.js";
import { skeletonHeat } from "./landmarks.js";
import { isPerson, isSurePerson } from "./sighting.js";

const [WELL_SEEN, CLEARLY_BETTER] = [0.55, 0.08];
const MOST_DOUBTS = 3;
const MOST_SEEDS_IN_FRAME = 5;

/** Overlapping squares of `size` that cover the frame. */
function tilesOf({ width, height }, size) {
  const centres = (length) => {
    const count = Math.ceil(Math.max(0, length - size) / (0.8 * size));
    return range(0, count).map((i) => (count ? size / 2 + (i * (length - size)) / count : length / 2));
  };
  return centres(height).flatMap((y) => centres(width).map((x) => ({ x, y, size, angle: 0 })));
}

async function seedsIn(viewer, frame, tiles) {
  const hits = (await Promise.all(tiles.map((tile) => viewer.detect(frame, tile)))).flat();
  const seeds = [];
  for (const { crop } of hits.sort((a, b) => b.score - a.score)) {
    if (seeds.every((seed) => cropGap(seed, crop) > SAME_PERSON_GAP)) seeds.push(crop);
  }
  return seeds.slice(0, MOST_SEEDS_IN_FRAME);
}

/**
 * Adds to `seen`, which holds a list of sightings for each of `frames`. The detector needs a person to fill a quarter
 * of what it is shown, so `tileSize` sets the smallest person found. All followers step together, which keeps every
 * core busy and the result the same from run to run.
 */
export async function surveyPeople(viewer, frames, seen, { tileSize, every, firstSlot }) {
  const tiles = tilesOf(viewer, tileSize);
  const slots = range(0, frames.length - 1).filter((slot) => slot % every === Math.min(firstSlot, frames.length - 1));
  const seeds = await Promise.all(slots.map((slot) => seedsIn(viewer, frames[slot], tiles)));
  const heatOf = (sighting) => (sighting ? skeletonHeat(sighting.points) : 0);
  const knownAt = (slot, crop) => seen[slot].find((other) => cropGap(other.crop, crop) < SAME_PERSON_GAP);
  const isOpen = ({ slot, crop }) => seen[slot] && heatOf(knownAt(slot, crop)) < WELL_SEEN;

  let followers = slots.flatMap((slot, i) => seeds[i].map((crop) => ({ slot, crop, steps: [1, -1], doubts: 0 })));
  while ((followers = followers.filter(isOpen)).length) {
    const looks = await Promise.all(followers.map(({ slot, crop }) => viewer.look(frames[slot], crop, "full")));
    followers = followers.flatMap(({ slot, steps, from, doubts }, i) => {
      const look = looks[i];
      const known = knownAt(slot, look.crop);
      // A badly cut crop can keep itself going, so a clearly better sighting replaces one.
      if (!isPerson(look, viewer) || (known && heatOf(look) < heatOf(known) + CLEARLY_BETTER)) return [];
      seen[slot] = [...seen[slot].filter((other) => other !== known), look];
      const crop = from ? { ...look.crop, x: 1.7 * look.crop.x - 0.7 * from.x } : look.crop;
      const next = { crop, from: look.crop, doubts: isSurePerson(look) ? 0 : doubts + 1 };
      return next.doubts > MOST_DOUBTS ? [] : steps.map((step) => ({ ...next, slot: slot + step, steps: [step] }));
    });
  }
}
