// Spends the heavy model where it changes a measurement: thinly through the whole delivery, then densely at the three
// moments. Each round's crops come from the round before, so they settle on the body's true size and tilt.
import { between, frameGapMs, nearestPose } from "../delivery/body.js";
import { findDelivery } from "../delivery/findDelivery.js";
import { groundedPoses } from "../delivery/posesOf.js";
import { fuseSightings } from "./clean/fuseSightings.js";
import { lookClosely, timesAround } from "./closeLooks.js";
import { cropsAlong } from "./guide.js";

// Times are in swings (the time that the bowling arm is above the shoulder, about 150 ms), so any pace gets as many looks.
const [STUDY_BEFORE, STUDY_AFTER] = [7, 3.5];
const THROUGH_STEP = 0.25;
const CONTACT_REACH = 0.25;
const MOMENT_REACH = 0.2;
const LOOKS = { contact: 5, bfc: 10, ffc: 16, release: 18, brace: 6 };

function firstRound({ swing: { upMs, downMs, spanMs, top }, instants }, heavyTimes) {
  const seen = (names) => names.flatMap((name) => instants[name]?.ms ?? []);
  const [fromMs, toMs] = [instants.bfc?.ms ?? upMs - spanMs, downMs];
  const stepMs = THROUGH_STEP * spanMs;
  const through = timesAround((fromMs + toMs) / 2, (toMs - fromMs) / 2, Math.round((toMs - fromMs) / stepMs));
  return [
    ...through.filter((ms) => heavyTimes.every((done) => Math.abs(done - ms) > stepMs / 2)),
    ...seen(["takeOff", "bfc", "frontToeOff"]).flatMap((ms) => timesAround(ms, CONTACT_REACH * spanMs, LOOKS.contact)),
    ...timesAround(instants.release.ms ?? top.ms, CONTACT_REACH * spanMs, LOOKS.contact),
  ];
}

function secondRound({ swing: { spanMs, top }, instants }, poses) {
  const releaseMs = instants.release.ms ?? top.ms;
  const moments = Object.entries({ bfc: instants.bfc?.ms, ffc: instants.ffc?.ms, release: releaseMs });
  const atMoments = moments.flatMap(([name, ms]) => {
    if (ms === undefined) return [];
    // In ordinary video the looks gather on the two frames that the moment may fall on.
    const reachMs = Math.max(MOMENT_REACH * spanMs, frameGapMs(poses, ms));
    return timesAround((ms + nearestPose(poses, ms).ms) / 2, reachMs, LOOKS[name]);
  });
  const halfMs = (releaseMs - instants.ffc?.ms) / 2;
  return halfMs ? [...atMoments, ...timesAround(releaseMs - halfMs, 0.6 * halfMs, LOOKS.brace)] : atMoments;
}

/** More sightings of the bowler's delivery, among `frames`. */
export async function studyDelivery(viewer, { sightings, swing }, frames, cameraMoves) {
  const { timesMs } = viewer;
  const timed = sightings.map((sighting) => ({ ...sighting, ms: timesMs[sighting.frame] }));
  const near = between(timed, swing.upMs - STUDY_BEFORE * swing.spanMs, swing.downMs + STUDY_AFTER * swing.spanMs);
  const heavyTimes = near.filter(({ using }) => using === "heavy").map(({ ms }) => ms);
  const added = [];
  for (const plan of [(delivery) => firstRound(delivery, heavyTimes), secondRound]) {
    const poses = groundedPoses(fuseSightings([...near, ...added], timesMs, { swing }), cameraMoves, timesMs);
    const delivery = findDelivery(poses) ?? { swing, instants: { release: {} } };
    const crops = cropsAlong(poses, timesMs);
    added.push(
      ...(await lookClosely(
        viewer,
        frames.filter((frame) => crops[frame]),
        crops,
        plan(delivery, poses),
        delivery.swing,
      )),
    );
  }
  return added;
}
