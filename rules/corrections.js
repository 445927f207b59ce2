import { MOMENTS } from "./measurementList.js";

/** The first and last frame that a moment of an analysed clip may be moved to: inside it, and in order. */
export function allowedFrames({ events, frameCount }, type) {
  const framesOf = (types) => events.filter((event) => types.includes(event.type)).map(({ frameIndex }) => frameIndex);
  const place = MOMENTS.indexOf(type);
  return {
    first: Math.max(-1, ...framesOf(MOMENTS.slice(0, place))) + 1,
    last: Math.min(frameCount, ...framesOf(MOMENTS.slice(place + 1))) - 1,
  };
}

/** A refusal for moving a moment of an analysed clip to `frameIndex`, or null. */
export function checkCorrection(clip, type, frameIndex) {
  if (!clip?.events.length || !MOMENTS.includes(type)) return { code: "nothing_to_correct" };
  if (!Number.isInteger(frameIndex) || frameIndex < 0 || frameIndex >= clip.frameCount) {
    return { code: "frame_out_of_range" };
  }
  const { first, last } = allowedFrames(clip, type);
  return frameIndex < first || frameIndex > last ? { code: "moments_out_of_order" } : null;
}
