// Clips and their readings in, an Analysis out. Pure.
import { MOMENTS } from "../rules/measurementList.js";
import { inLanguage } from "../rules/wording.js";
import { maxBy, roundTo } from "./maths/numbers.js";
import { mergeReadings } from "./mergeReadings.js";
import { overlayFpsFor } from "./render/overlayFps.js";

const CHART_MARGIN_MS = 100;

/** Each clip's folder among the outputs: side, side-2, front, back. */
export function foldersFor(clips) {
  return clips.map(({ view }, index) => {
    const earlier = clips.slice(0, index).filter((other) => other.view === view).length;
    return earlier ? `${view}-${earlier + 1}` : view;
  });
}

export const hasOverlay = (track) => track.frames.some(Boolean);

/** Stands in for the Reading of a file that could not be decoded at all. */
export function refusedReading({ code, params }) {
  return { trackingOk: false, problem: code, problemParams: params, notices: [], moments: {}, rows: [] };
}

/** The angles from just before the first moment to just after the last. */
function seriesThrough(events, { timesMs }, { series }) {
  if (events.length === 0) return null;
  const firstFrame = timesMs.findIndex((time) => time >= events[0].timeMs - CHART_MARGIN_MS);
  const lastFrame = timesMs.findLastIndex((time) => time <= events.at(-1).timeMs + CHART_MARGIN_MS);
  const through = (values) => values.slice(firstFrame, lastFrame + 1);
  const angles = Object.entries(series).map(([name, values]) => [name, through(values)]);
  return { firstFrame, timesMs: through(timesMs).map((time) => roundTo(time, 1)), ...Object.fromEntries(angles) };
}

function describeFootage({ folder, clip, track, reading, corrections = {} }) {
  const overlayFps = overlayFpsFor(clip.fps);
  const events = MOMENTS.filter((type) => reading.moments[type] !== undefined).map((type) => {
    const frameIndex = reading.moments[type];
    return {
      type,
      frameIndex,
      timeMs: Math.round(track.timesMs[frameIndex]),
      overlayTimeMs: Math.round(((frameIndex + 0.5) * 1000) / overlayFps),
      corrected: type in corrections,
    };
  });
  return {
    fps: clip.fps,
    fpsSource: clip.fpsSource,
    durationMs: Math.round(track.timesMs.at(-1) + 1000 / clip.fps),
    frameCount: track.frames.length,
    width: clip.width,
    height: clip.height,
    overlayUrl: hasOverlay(track) ? `${folder}/overlay.mp4` : null,
    overlayFps,
    landmarksUrl: `${folder}/landmarks.json`,
    events,
    keyFrames: events.map(({ type }) => ({ eventType: type, imageUrl: `${folder}/${type}.jpg` })),
    series: seriesThrough(events, track, reading),
  };
}

const NO_FOOTAGE = {
  fps: null,
  fpsSource: null,
  durationMs: null,
  frameCount: null,
  width: null,
  height: null,
  overlayUrl: null,
  overlayFps: null,
  landmarksUrl: null,
  events: [],
  keyFrames: [],
  series: null,
};

/** One of an Analysis's `clips`, from `{ view, folder, clip, track, reading, corrections }`. A refused file has no track. */
export function describeClip(result) {
  const { view, clip, track, reading } = result;
  return {
    view,
    trackingOk: reading.trackingOk,
    problem: reading.problem ? { code: reading.problem, params: reading.problemParams ?? {} } : null,
    notices: [...(clip?.notices ?? []), ...reading.notices.map((code) => ({ code, params: {} }))],
    ...(track ? describeFootage(result) : NO_FOOTAGE),
  };
}

/** Why nothing was measured: what kept most rows of the clips that were given from having a value. */
function failureOf(measurements) {
  const tried = measurements.filter(({ clipIndex }) => clipIndex !== null);
  const commonest = maxBy(tried, ({ reasonCode }) => tried.filter((row) => row.reasonCode === reasonCode).length);
  return { failCode: commonest.reasonCode, failParams: commonest.reasonParams ?? {} };
}

/**
 * @param clips as `describeClip` gives them
 * @param readings one for each clip
 * @param profileArm the arm that the user named, kept so that a correction reads the delivery in the same way
 */
export function describeAnalysis({ clips, readings, profileArm, lang }) {
  const measurements = mergeReadings(clips.map(({ view }, index) => ({ view, reading: readings[index] })));
  const firstValid = measurements.find(({ status }) => status === "valid");
  const outcome = firstValid ? { status: "done" } : { status: "failed", ...failureOf(measurements), failReason: "" };
  const arm = firstValid ? readings[firstValid.clipIndex].arm : null;
  return inLanguage({ ...outcome, arm, profileArm: profileArm ?? null, clips, measurements }, lang);
}

/** The failed Analysis for a job that `error` stopped, through no fault of the clips. */
export function unfinishedAnalysis(clips, error, lang) {
  const reading = refusedReading({ code: "server_fault" });
  const described = clips.map(({ view }) => describeClip({ view, reading }));
  return {
    ...describeAnalysis({ clips: described, readings: clips.map(() => reading), lang }),
    failReason: error.message,
  };
}
