// What the pictures themselves say: which frames only repeat the one before, and how the camera moved.
import { quantile, range } from "../maths/numbers.js";

const FRAMES_PER_TASK = 24;
const NEIGHBOURS = 8;
const REPEAT_SHARE = 0.18;
const MOST_REPEAT_CHANGE = 8;

/** Every frame but those whose picture barely differs from the one before, next to how its neighbours differ. */
export async function findFreshFrames(viewer) {
  const lastFrame = viewer.timesMs.length - 1;
  const firsts = range(1, lastFrame).filter((frame) => frame % FRAMES_PER_TASK === 1);
  const tasks = firsts.map((first) =>
    viewer.run("changes", { first, last: Math.min(lastFrame, first + FRAMES_PER_TASK - 1) }),
  );
  const changes = (await Promise.all(tasks)).flat();
  const usualNear = (i) => quantile(changes.slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS + 1), 0.85);
  const isFresh = (frame) => changes[frame - 1] >= Math.min(MOST_REPEAT_CHANGE, REPEAT_SHARE * usualNear(frame - 1));
  return [0, ...range(1, lastFrame).filter(isFresh)];
}

/** The ground's move in the picture over each step between `frames`, as { from, to, shift }. `shift` may be null. */
export function findCameraMoves(viewer, frames, crops, bounds) {
  return Promise.all(
    frames.slice(1).map(async (to, i) => {
      const from = frames[i];
      return { from, to, shift: await viewer.run("shift", { from, to, crop: crops[from], bounds }) };
    }),
  );
}
