// What the pictures themselves say: which frames only repeat the one before, and how the camera moved.
import { batches, quantile, range } from "../maths/numbers.js";

const FRAMES_PER_TASK = 24;
const NEIGHBOURS = 8;
const REPEAT_SHARE = 0.18;
const MOST_REPEAT_CHANGE = 8;

/** Every frame but those whose picture barely differs from the one before, next to how its neighbours differ. */
export async function findFreshFrames(viewer) {
  const later = range(1, viewer.timesMs.length - 1);
  const changes = (
    await Promise.all(batches(later, FRAMES_PER_TASK).map((frames) => viewer.run("changes", { frames })))
  ).flat();
  const usualNear = (i) => quantile(changes.slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS + 1), 0.85);
  return [0, ...later.filter((_, i) => changes[i] >= Math.min(MOST_REPEAT_CHANGE, REPEAT_SHARE * usualNear(i)))];
}

/** The ground's move in the picture, as [from, to, dx, dy], over each step between `frames` in which it can be seen. */
export async function findCameraMoves(viewer, frames, crops, bounds) {
  const moves = frames.slice(1).map(async (to, i) => {
    const from = frames[i];
    const shift = await viewer.run("shift", { from, to, crop: crops[from], bounds });
    return shift && [from, to, ...shift];
  });
  return (await Promise.all(moves)).filter(Boolean);
}
