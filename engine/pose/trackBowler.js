// From a clip's frames to the bowler's track: find them, look at every frame, then look hard where it counts.
import { fuseSightings } from "./clean/fuseSightings.js";
import { lookClosely } from "./closeLooks.js";
import { findBowler } from "./findBowler.js";
import { cropsAlong, thinOut } from "./guide.js";
import { fits } from "./sighting.js";
import { storedTrack } from "./storedTrack.js";
import { viewerOf } from "./viewer.js";
import { findCameraMoves } from "./watchScene.js";

const SEARCH_STEP_MS = 29.5;

export async function trackBowler(pool, store, clip, { signal, onProgress } = {}) {
  const viewer = await viewerOf(pool, store, signal);
  const { timesMs, freshFrames } = viewer;
  const searchFrames = thinOut(freshFrames, timesMs, SEARCH_STEP_MS);
  const { sightings, swing, secondDelivery } = await findBowler(viewer, searchFrames);
  onProgress?.(0.3);
  const bounds = await viewer.run("bounds", { frame: swing?.top.frame ?? 0 });
  const guide = () => cropsAlong(fuseSightings(sightings, timesMs, { swing }), timesMs);
  let crops = guide();
  const frames = freshFrames.filter((frame) => crops[frame]);
  const seen = new Set(sightings.map(({ frame }) => frame));
  const cameraMoves = await findCameraMoves(
    viewer,
    searchFrames.filter((frame) => crops[frame]),
    crops,
    bounds,
  );
  const looks = await Promise.all(
    frames.filter((frame) => !seen.has(frame)).map((frame) => viewer.look(frame, crops[frame], "lite")),
  );
  sightings.push(...looks.filter((look) => fits(look, crops[look.frame])));
  if (swing) {
    sightings.push(...(await lookClosely(viewer, frames, crops, [[swing.top.ms - 1000, swing.top.ms + 450]], 60)));
    crops = Object.assign(crops, guide());
    sightings.push(...(await lookClosely(viewer, frames, crops, [[swing.top.ms - 330, swing.top.ms + 70]], 180, 2)));
  }
  globalThis.LAB?.({ sightings, frames, swing, freshFrames, cameraMoves, bounds, secondDelivery });
  const poses = fuseSightings(sightings, timesMs, { frames, swing });
  return storedTrack({ clip, store, poses, freshFrames, cameraMoves, bounds, secondDelivery });
}
