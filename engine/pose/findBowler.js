// Chooses the bowler from the whole clip: the person whose arm swings over the top most like a delivery.
import { findSwings, SIDE_ON_SWEEP } from "../delivery/findSwings.js";
import { maxBy } from "../maths/numbers.js";
import { fuseSightings } from "./clean/fuseSightings.js";
import { nameBowlingArm } from "./clean/nameBowlingArm.js";
import { cropGap, SAME_PERSON_GAP, withHeadroom } from "./crop.js";
import { followPerson } from "./followPerson.js";
import { cropsAlong } from "./guide.js";
import { skeletonHeat, trunkLength, wristLift } from "./landmarks.js";
import { fits, isSurePerson } from "./sighting.js";
import { surveyPeople } from "./surveyPeople.js";

const LEAST_LIFT = 0.4;
const SMALLEST_TILE = 300;
const [CLEAR_HEAT, LEAST_CLEAR_SIGHTINGS] = [0.65, 5];
const MOST_SUSPECTS = 5;
const [CHECK_BEFORE_MS, CHECK_AFTER_MS] = [400, 650];
// The front arm is up before a delivery and again after it, within this many swings of it.
const SAME_DELIVERY_SWINGS = 5;

const liftOf = ({ points }) => Math.min(1.1, Math.max(wristLift(points, 0), wristLift(points, 1)));
const promiseOf = (sighting) => liftOf(sighting) * skeletonHeat(sighting.points) ** 3;

const isSameSight = (a, b) => a.frame === b.frame && cropGap(a.crop, b.crop) < SAME_PERSON_GAP / 2;

/** The clearer of two deliveries is the surer and the larger in the picture. */
const clarityOf = ({ score, sideOn, top: { points } }) =>
  score * (sideOn ? 2 : 1) * skeletonHeat(points) * Math.sqrt(trunkLength(points));

/** Has the heavy model look at what the person on `path` did around the time that they raised an arm in `suspect`. */
async function examine(viewer, frames, path, suspect) {
  const { timesMs } = viewer;
  const swingsIn = (sightings) => findSwings(fuseSightings(sightings, timesMs));
  const raisedMs = timesMs[suspect.frame];
  const hinted = swingsIn(path).find(
    ({ top, sweep }) => sweep > SIDE_ON_SWEEP && Math.abs(top.ms - raisedMs) < CHECK_AFTER_MS,
  );
  const [from, to] = hinted
    ? [hinted.upMs - CHECK_BEFORE_MS / 2, hinted.downMs + CHECK_BEFORE_MS / 2]
    : [raisedMs - CHECK_BEFORE_MS, raisedMs + CHECK_AFTER_MS];
  const crops = cropsAlong(path, timesMs);
  const inWindow = (frame) => crops[frame] && timesMs[frame] >= from && timesMs[frame] <= to;
  const checked = frames.filter(
    (frame) => inWindow(frame) && !path.some((seen) => seen.frame === frame && seen.using === "heavy"),
  );
  const looks = await Promise.all(checked.map((frame) => viewer.look(frame, withHeadroom(crops[frame], 1.1), "heavy")));
  const sightings = [...path, ...looks.filter((look) => fits(look, crops[look.frame]))];
  const swing = swingsIn(sightings).find(({ top }) => top.ms >= from && top.ms <= to) ?? hinted;
  const [first, last] = swing
    ? [-1, 1].map((way) => swing.top.ms + way * SAME_DELIVERY_SWINGS * swing.spanMs)
    : [from, to];
  const covers = ({ frame, crop }) =>
    crop === suspect.crop ||
    (timesMs[frame] >= first && timesMs[frame] <= last && crops[frame] && cropGap(crop, crops[frame]) < 0.3);
  return { path, sightings, swing: swing && nameBowlingArm(swing, sightings, timesMs), covers };
}

/**
 * `frames` are the few frames to search. Returns the bowler's path, all their sightings, their swing, and whether there
 * was a second delivery. With no delivery it returns the path of whoever was seen best, which may be empty.
 */
export async function findBowler(viewer, frames) {
  const seen = frames.map(() => []);
  const shortSide = Math.min(viewer.width, viewer.height);
  const longSide = Math.max(viewer.width, viewer.height);
  // Small tiles find a distant bowler but cost several times as much, so they are tried only when large ones fail.
  const searches = [
    { tileSize: shortSide, every: 6, firstSlot: 2 },
    { tileSize: Math.max(SMALLEST_TILE, Math.min(0.7 * shortSide, 0.28 * longSide)), every: 10, firstSlot: 5 },
  ];
  for (const search of searches) {
    await surveyPeople(viewer, frames, seen, search);
    const examined = [];
    const suspects = seen.flat().filter((sighting) => isSurePerson(sighting) && liftOf(sighting) > LEAST_LIFT);
    for (let tries = 0; tries < MOST_SUSPECTS; tries++) {
      const open = suspects.filter((suspect) => !examined.some(({ covers }) => covers(suspect)));
      if (!open.length) break;
      const suspect = maxBy(open, promiseOf);
      const followed = examined.find(({ path }) => path.some((sighting) => isSameSight(sighting, suspect)))?.path;
      examined.push(
        await examine(viewer, frames, followed ?? (await followPerson(viewer, frames, seen, suspect)), suspect),
      );
    }
    const deliveries = examined.filter(({ swing }) => swing);
    const best = maxBy(deliveries, ({ swing }) => clarityOf(swing));
    if (best) {
      const second = deliveries.some(
        ({ swing }) =>
          Math.abs(swing.top.ms - best.swing.top.ms) > SAME_DELIVERY_SWINGS * best.swing.spanMs &&
          swing.score > 0.6 * best.swing.score,
      );
      return { ...best, secondDelivery: second };
    }
  }
  const clearest = maxBy(
    seen.flat().filter(isSurePerson),
    ({ points, crop }) => skeletonHeat(points) * Math.sqrt(crop.size),
  );
  const path = clearest ? await followPerson(viewer, frames, seen, clearest) : [];
  const real = path.filter(({ points }) => skeletonHeat(points) > CLEAR_HEAT).length >= LEAST_CLEAR_SIGHTINGS;
  return { path: real ? path : [], sightings: real ? path : [], secondDelivery: false };
}
