// What the pictures themselves say: which frames only repeat the one before, and how the camera moved.
import { batches, quantile, range } from "../maths/numbers.js";

const FRAMES_PER_TASK = 24;
const NEIGHBOURS = 8;
const REPEAT_SHARE = 0.18;
const MOST_REPEAT_CHANGE = 8;

const inTasks = async (items, run) => (await Promise.all(batches(items, FRAMES_PER_TASK).map(run))).flat();

/** Every frame but those whose picture barely differs from the one before, next to how its neighbours differ. */
export async function findFreshFrames(viewer) {
  const later = range(1, viewer.timesMs.length - 1);
  const changes = await inTasks(later, (frames) => viewer.run("changes", { frames }));
  const usualNear = (i) => quantile(changes.slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS + 1), 0.85);
  return [0, ...later.filter((_, i) => changes[i] >= Math.min(MOST_REPEAT_CHANGE, REPEAT_SHARE * usualNear(i)))];
}

/** The ground's move in the picture, as [from, to, dx, dy], over each step between `frames` in which it can be seen. */
export async function findCameraMoves(viewer, frames, crops, bounds) {
  const steps = frames.slice(1).map((to, i) => ({ from: frames[i], to, crop: crops[frames[i]] }));
  const shifts = await inTasks(steps, (some) => viewer.run("shifts", { steps: some, bounds }));
  return steps.flatMap(({ from, to }, i) => (shifts[i] ? [[from, to, ...shifts[i]]] : []));
}
