import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { checkViews } from "../rules/clipLimits.js";
import { wording } from "../rules/wording.js";
import { readDelivery } from "./delivery/readDelivery.js";
import { describeAnalysis, describeClip, foldersFor, refusedReading } from "./describeAnalysis.js";
import { ClipRefusal } from "./errors.js";
import { drawOutputs, withOutputs } from "./outputs.js";
import { trackClip } from "./trackClip.js";
import { inspectClip } from "./video/inspectClip.js";
import { openScratchFile } from "./video/scratchFile.js";

// Where each stage starts and ends within one clip's share of the progress.
const STAGES = { decoding: [0, 0.2], tracking: [0.2, 0.85], drawing: [0.85, 1] };

const asRefusal = (clipIndex) => (error) => {
  if (!(error instanceof ClipRefusal)) throw error;
  return { refusal: new ClipRefusal(error, clipIndex) };
};

async function inspectAll(clips, { allowLowFps, strict, signal }) {
  const viewsRefusal = checkViews(clips.map(({ view }) => view));
  if (viewsRefusal) throw new ClipRefusal(viewsRefusal);
  const folders = foldersFor(clips);
  const jobs = await Promise.all(
    clips.map(async ({ view, path, captureFps }, index) => {
      const inspected = inspectClip(path, { captureFps, allowLowFps, signal }).then((clip) => ({ clip }));
      return { view, folder: folders[index], ...(await inspected.catch(asRefusal(index))) };
    }),
  );
  // Nearly everything is measured from the side, so the other views alone do not stand in for a refused side-on clip.
  const sides = jobs.filter(({ view }) => view === "side");
  const needed = sides.length ? sides : jobs;
  if (needed.every(({ refusal }) => refusal)) throw needed[0].refusal;
  if (strict && jobs.some(({ refusal }) => refusal)) throw jobs.find(({ refusal }) => refusal).refusal;
  return jobs;
}

/** Shares out the progress by frames, and gives each stage of each clip its own `onProgress`. */
function progressReporter(jobs, onProgress) {
  const framesIn = (some) => some.reduce((total, { clip }) => total + (clip?.frameCount ?? 0), 0);
  return (job) => (stage) => (fraction) => {
    const [start, end] = STAGES[stage];
    const done = framesIn(jobs.slice(0, jobs.indexOf(job))) + job.clip.frameCount * (start + (end - start) * fraction);
    onProgress?.(Math.min(1, done / framesIn(jobs)), stage);
  };
}

async function analyseClip(job, { arm, lang, signal, openFolder, stage }) {
  const { view, clip } = job;
  const file = openScratchFile();
  try {
    const { store, track } = await trackClip(job, file, { signal, stage });
    const reading = readDelivery(track, { view, arm });
    const folder = await openFolder(job.folder);
    await writeFile(join(folder, "landmarks.json"), JSON.stringify(track));
    const scene = { clip, store, track, reading, view, words: wording(lang) };
    await drawOutputs(scene, folder, { signal, onProgress: stage("drawing") });
    return { track, reading };
  } finally {
    file.close();
  }
}

/**
 * Tracks and measures one delivery from up to four clips, and writes each clip's files into its folder in `outDir`.
 * A clip that cannot be used gets a `problem`, and the others go on.
 *
 * @param options.clips `{ view, path, captureFps? }`; where two can supply a measurement, the earlier wins
 * @param options.strict refuse the whole job if any file is outside the clip rules
 * @param options.onProgress called with the fraction done and "decoding", "tracking" or "drawing"
 * @returns an Analysis whose URLs are relative to `outDir`; its status is "failed" when nothing was measured
 * @throws {ClipRefusal} when the views are not allowed, or no side-on file (without one, no file) is within the rules
 * @throws {EngineFault}
 */
export async function analyseClips({ clips, outDir, arm, allowLowFps, strict, lang = "en", signal, onProgress }) {
  const jobs = await inspectAll(clips, { allowLowFps, strict, signal });
  const stagesOf = progressReporter(jobs, onProgress);
  const results = await withOutputs(outDir, async (openFolder) => {
    const done = [];
    for (const [index, job] of jobs.entries()) {
      const options = { arm, lang, signal, openFolder, stage: stagesOf(job) };
      const result = job.refusal ? job : await analyseClip(job, options).catch(asRefusal(index));
      done.push({ ...job, ...result, reading: result.reading ?? refusedReading(result.refusal) });
    }
    return done;
  });
  const readings = results.map(({ reading }) => reading);
  return describeAnalysis({ clips: results.map(describeClip), readings, profileArm: arm, lang });
}
