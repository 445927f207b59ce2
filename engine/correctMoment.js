import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { checkCorrection } from "../rules/corrections.js";
import { wording } from "../rules/wording.js";
import { readDelivery } from "./delivery/readDelivery.js";
import { describeAnalysis, describeClip, foldersFor, refusedReading } from "./describeAnalysis.js";
import { ClipRefusal } from "./errors.js";
import { withOutputs } from "./outputs.js";
import { drawOutputs } from "./render/drawOutputs.js";
import { decodeFrames } from "./video/frameStore.js";
import { inspectClip } from "./video/inspectClip.js";

const correctionsIn = ({ events }) =>
  Object.fromEntries(events.filter(({ corrected }) => corrected).map(({ type, frameIndex }) => [type, frameIndex]));

/**
 * Moves one moment of one clip to another frame, measures again from the stored landmarks, and redraws that clip's
 * overlay and key frames. Nothing is tracked. Earlier corrections stay.
 *
 * @param options.outDir must hold every clip's landmarks.json, where `analyseClips` put it
 * @param options.clips as given to `analyseClips`; only the corrected clip's file is opened
 * @throws {ClipRefusal} when the frame is outside the clip or would put the moments out of order
 */
export async function correctMoment({ analysis, clips, outDir, clipIndex, type, frameIndex, lang = "en", signal }) {
  const refusal = checkCorrection(analysis.clips[clipIndex], type, frameIndex);
  if (refusal) throw new ClipRefusal(refusal, clipIndex);

  const folders = foldersFor(analysis.clips);
  const results = await Promise.all(
    analysis.clips.map(async (described, index) => {
      if (!described.landmarksUrl) return { reading: refusedReading(described.problem) };
      const { view } = described;
      const track = JSON.parse(await readFile(join(outDir, folders[index], "landmarks.json"), "utf8"));
      const corrections = { ...correctionsIn(described), ...(index === clipIndex && { [type]: frameIndex }) };
      const reading = readDelivery(track, { view, arm: analysis.profileArm ?? undefined, corrections });
      return { view, folder: folders[index], track, reading, corrections };
    }),
  );

  const corrected = results[clipIndex];
  const { path, captureFps } = clips[clipIndex];
  const clip = await inspectClip(path, { captureFps, allowLowFps: true, signal });
  await withOutputs(outDir, async (openFolder) => {
    const store = await decodeFrames(clip, { signal });
    const scene = { ...corrected, clip, store, words: wording(lang) };
    try {
      await drawOutputs(scene, await openFolder(corrected.folder), { signal });
    } finally {
      store.close();
    }
  });
  return describeAnalysis({
    clips: analysis.clips.with(clipIndex, describeClip({ ...corrected, clip })),
    readings: results.map(({ reading }) => reading),
    profileArm: analysis.profileArm,
    lang,
  });
}
