// From a clip's frames to the bowler's track: find them, look at every frame, and look hard where it counts.
import { fuseSightings } from "./clean/fuseSightings.js";
import { nameBowlingArm } from "./clean/nameBowlingArm.js";
import { findBowler } from "./findBowler.js";
import { cropsAlong, cropsBeyond, thinOut } from "./guide.js";
import { fits } from "./sighting.js";
import { storedTrack } from "./storedTrack.js";
import { studyDelivery } from "./studyDelivery.js";
import { viewerOf } from "./viewer.js";
import { findCameraMoves } from "./watchScene.js";

const SEARCH_STEP_MS = 29.5;
const [QUICKEST_SWING_MS, USUAL_SWING_MS] = [80, 150];
const BLIND_STRETCH = 4;
// Stretches of the clip, in swings before and after the top of the arm's. The camera matters from the last steps of the
// run-up to the follow-through. The heavy model sees most frames of the stride, so the lite one goes there after it.
const CAMERA_SWINGS = [18, 6];
const STRIDE_SWINGS = [2.5, 0.5];

async function search(viewer, stretch) {
  const stretched = { ...viewer, timesMs: viewer.timesMs.map((ms) => ms * stretch) };
  const searchFrames = thinOut(viewer.freshFrames, stretched.timesMs, SEARCH_STEP_MS);
  return { ...(await findBowler(stretched, searchFrames)), viewer: stretched, searchFrames };
}

/**
 * A capture rate that was stated too high would make tracking skip and smooth away the very frames it needs. So when
 * the arm is impossibly quick, or people are there and no delivery is, the clip is searched again on a slower clock.
 */
async function searchAtOwnPace(viewer, { fpsSource }) {
  const first = await search(viewer, 1);
  if (fpsSource !== "stated" || first.swing?.spanMs >= QUICKEST_SWING_MS || !first.path.length) return first;
  const everyFrameSearched = first.searchFrames.length === viewer.freshFrames.length;
  if (!first.swing && everyFrameSearched) return first;
  const stretch = first.swing ? USUAL_SWING_MS / first.swing.spanMs : BLIND_STRETCH;
  const second = await search(viewer, stretch);
  if (!second.swing) return first;
  return second.swing.spanMs >= QUICKEST_SWING_MS
    ? second
    : search(viewer, (stretch * USUAL_SWING_MS) / second.swing.spanMs);
}

export async function trackBowler(pool, store, clip, { signal, onProgress } = {}) {
  const bowler = await searchAtOwnPace(await viewerOf(pool, store, { signal, onProgress }), clip);
  const { viewer, searchFrames, path, swing, secondDelivery } = bowler;
  const { timesMs, freshFrames } = viewer;

  const crops = cropsBeyond(cropsAlong(path, timesMs), timesMs, SEARCH_STEP_MS);
  const frames = freshFrames.filter((frame) => crops[frame]);
  const bounds = await viewer.run("bounds", { frame: swing?.top.frame ?? 0 });
  const swingsAway = (frame) => (swing ? (timesMs[frame] - swing.top.ms) / swing.spanMs : Infinity);
  const isWithin = (frame, [before, after]) => swingsAway(frame) > -before && swingsAway(frame) < after;
  const stride = frames.filter((frame) => isWithin(frame, STRIDE_SWINGS));
  const elsewhere = frames.filter((frame) => !isWithin(frame, STRIDE_SWINGS));

  async function glanceAt(wanted, sightings) {
    const seen = new Set(sightings.map(({ frame }) => frame));
    const requests = wanted
      .filter((frame) => !seen.has(frame))
      .map((frame) => ({ frame, asked: crops[frame], using: "lite" }));
    return (await viewer.lookInSpareTime(requests)).filter((look) => fits(look, look.asked));
  }

  async function study() {
    if (!swing) return { cameraMoves: [], close: [] };
    const watched = searchFrames.filter((frame) => crops[frame] && isWithin(frame, CAMERA_SWINGS));
    const cameraMoves = await findCameraMoves(viewer, watched, crops, bounds);
    const close = await studyDelivery(viewer, bowler, frames, cameraMoves);
    const missed = await glanceAt(stride, [...bowler.sightings, ...close]);
    return { cameraMoves, close: [...close, ...missed] };
  }
  const [{ cameraMoves, close }, glances] = await Promise.all([study(), glanceAt(elsewhere, bowler.sightings)]);

  const sightings = [...bowler.sightings, ...close, ...glances];
  const named = swing && nameBowlingArm(swing, sightings, timesMs);
  const poses = fuseSightings(sightings, timesMs, { frames, swing: named });
  return storedTrack({ clip, store, poses, freshFrames, cameraMoves, bounds, swing, secondDelivery });
}
