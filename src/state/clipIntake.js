import { create } from "zustand";
import { checkClip, checkSize, CLIP_LIMITS } from "../../rules/clipLimits";
import { readClipFacts } from "../utils/clips/clipFacts";
import { readBytes } from "../utils/clips/clipFiles";
import { whenAccountChanges } from "./accountStorage";
import { fillSlot } from "./clipOutbox";

const CAPTURE_RATES = [60, 120, 240, 480, 960];

/** By slot, a clip on its way in: `{ busy }`, `{ problem }`, or `{ unsure }` while the user is asked for its rate. */
export const useClipIntake = create(() => ({}));

export const setIntake = (slot, state) => useClipIntake.setState({ [slot]: state });

whenAccountChanges(() => useClipIntake.setState({}, true));

/** The rates at which this clip could have been filmed and then slowed. None, if the file itself settles it. */
export function possibleRates(facts) {
  const asSaved = checkClip({ ...facts, statedFps: undefined });
  return CAPTURE_RATES.filter((statedFps) => {
    const { refusal, fpsSource } = checkClip({ ...facts, statedFps });
    if (refusal) return false;
    return asSaved.fps ? fpsSource === "stated" && statedFps > asSaved.fps : statedFps >= CLIP_LIMITS.goodFps;
  });
}

async function admit(slot, clip) {
  const { refusal } = checkClip(clip.facts);
  if (!refusal) {
    await fillSlot(slot, clip);
    return null;
  }
  return possibleRates(clip.facts).length ? { unsure: clip } : { problem: refusal };
}

async function track(slot, work) {
  setIntake(slot, { busy: true });
  setIntake(slot, await work().catch((error) => ({ problem: { code: error.code ?? "clip_unreadable" } })));
}

/** Checks the `{ file, name }` that `getClip` resolves with. A clip already in the slot stays unless this one passes. */
export const offerClip = (slot, getClip) =>
  track(slot, async () => {
    const clip = await getClip();
    if (!clip) return null;
    const sizeBytes = clip.file.size;
    const problem = checkSize({ sizeBytes });
    if (problem) return { problem };
    return admit(slot, {
      ...clip,
      facts: await readClipFacts(sizeBytes, (start, end) => readBytes(clip.file, start, end)),
    });
  });

/** Answers the question about an `unsure` clip: the rate that it was filmed at, or null if it is not slowed. */
export function answerRate(slot, statedFps) {
  const clip = useClipIntake.getState()[slot].unsure;
  if (statedFps) return track(slot, () => admit(slot, { ...clip, facts: { ...clip.facts, statedFps } }));
  const { code, params } = checkClip(clip.facts).refusal;
  return setIntake(slot, { problem: { code: code === "low_fps_or_slowed" ? "low_fps" : code, params } });
}
