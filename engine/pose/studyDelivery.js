// Spends the heavy model where it changes a measurement: thinly through the whole delivery, then densely at the three
// moments. Each round's crops come from the round before, so they settle on the body's true size and tilt.
import { between, frameGapMs, nearestPose } from "../delivery/body.js";
import { findDelivery } from "../delivery/findDelivery.js";
import { groundedPoses } from "../delivery/posesOf.js";
import { fuseSightings } from "./clean/fuseSightings.js";
import { lookClosely, timesAround } from "./closeLooks.js";
import { toFrame } from "./crop.js";
import { cropsAlong } from "./guide.js";
import { BODY_TOP } from "./landmarks.js";

// Times are in swings (the time that the bowling arm is above the shoulder, about 150 ms), so any pace gets as many looks.
const [STUDY_BEFORE, STUDY_AFTER] = [7, 3.5];
const THROUGH_STEP = 0.25;
const [WIDE_REACH, CLOSE_REACH] = [0.25, 0.18];
// How many looks go to each instant in each round. The trunk tips fastest at release, so its crops take longest to settle.
const ROUNDS = [
  { reach: WIDE_REACH, looks: { takeOff: 4, bfc: 4, release: 4, frontToeOff: 4 } },
  { reach: CLOSE_REACH, looks: { bfc: 9, ffc: 13, brace: 5, release: 5 } },
  { reach: CLOSE_REACH, looks: { release: 12 } },
];

/** Times through the delivery stride that the heavy model has not looked near yet. */
function gapsThrough({ swing: { upMs, downMs, spanMs }, instants }, heavyTimes) {
  const halfMs = (downMs - (instants.bfc?.ms ?? upMs - spanMs)) / 2;
  const stepMs = THROUGH_STEP * spanMs;
  const times = timesAround(downMs - halfMs, halfMs, Math.round((2 * halfMs) / stepMs));
  return times.filter((ms) => heavyTimes.every((done) => Math.abs(done - ms) > stepMs / 2));
}

function timesOfRound({ swing: { spanMs, top }, instants }, poses, { reach, looks }) {
  const releaseMs = instants.release.ms ?? top.ms;
  const halfBraceMs = (releaseMs - instants.ffc?.ms) / 2;
  return Object.entries(looks).flatMap(([name, count]) => {
    if (name === "brace") return halfBraceMs ? timesAround(releaseMs - halfBraceMs, 0.6 * halfBraceMs, count) : [];
    const ms = name === "release" ? releaseMs : instants[name]?.ms;
    if (ms === undefined) return [];
    // In ordinary video the looks gather on the frames that the instant may fall on.
    const reachMs = Math.max(reach * spanMs, 0.8 * frameGapMs(poses, ms));
    return timesAround((ms + nearestPose(poses, ms).ms) / 2, reachMs, count);
  });
}

/** The model reports a tilt about halfway between its crop's and the body's, so the next crop goes as far again. */
function withTiltCarriedOn(sighting) {
  const { points, crop, asked } = sighting;
  const top = toFrame({ ...crop, angle: 2 * crop.angle - asked.angle }, 0.5, 0.1);
  return sighting.using === "heavy"
    ? { ...sighting, points: points.with(BODY_TOP, [...top, points[BODY_TOP][2]]) }
    : sighting;
}

/** More sightings of the bowler's delivery, among `frames`. */
export async function studyDelivery(viewer, { sightings, swing }, frames, cameraMoves) {
  const { timesMs } = viewer;
  const timed = sightings.map((sighting) => ({ ...sighting, ms: timesMs[sighting.frame] }));
  const near = between(timed, swing.upMs - STUDY_BEFORE * swing.spanMs, swing.downMs + STUDY_AFTER * swing.spanMs);
  const heavyTimes = near.filter(({ using }) => using === "heavy").map(({ ms }) => ms);
  const added = [];
  for (const round of ROUNDS) {
    const fused = fuseSightings([...near, ...added].map(withTiltCarriedOn), timesMs, { swing });
    const poses = groundedPoses(fused, cameraMoves, timesMs);
    const delivery = findDelivery(poses, swing.top.frame) ?? { swing, instants: { release: {} } };
    const crops = cropsAlong(poses, timesMs);
    const times = [
      ...timesOfRound(delivery, poses, round),
      ...(round === ROUNDS[0] ? gapsThrough(delivery, heavyTimes) : []),
    ];
    const inReach = frames.filter((frame) => crops[frame]);
    added.push(...(await lookClosely(viewer, inReach, crops, times, delivery.swing)));
  }
  return added;
}
