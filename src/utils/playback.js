const REAL_SPEEDS = [1 / 4, 1 / 8, 1 / 16, 1, 1 / 2];
const SLOWEST_RATE = 0.1;
const FASTEST_RATE = 4.2;
const LEAD_IN_SECONDS = 0.25;

/** The middle of a frame. Seeking to its start can show the frame before. */
export const timeOfFrame = (frame, { overlayFps }) => (frame + 0.5) / overlayFps;

export const clampFrame = (frame, { frameCount }) => Math.min(Math.max(frame, 0), frameCount - 1);

export const frameAtTime = (seconds, clip) => clampFrame(Math.floor(seconds * clip.overlayFps), clip);

/** Where the player opens: just before the first moment. */
export function openingFrame(clip) {
  if (clip.events.length === 0) return 0;
  const first = Math.min(...clip.events.map((event) => event.frameIndex));
  return clampFrame(first - Math.round(clip.fps * LEAD_IN_SECONDS), clip);
}

/** The first moment after `frame`, or undefined. */
export const momentAfter = (frame, { events }) =>
  events.filter((event) => event.frameIndex > frame).sort((a, b) => a.frameIndex - b.frameIndex)[0];

/** The speeds on offer, the opening one first. `label` is the share of life speed and `rate` what the player needs. */
export const speedsFor = ({ fps, overlayFps }) =>
  REAL_SPEEDS.map((speed) => ({
    label: speed === 1 ? "1×" : `1/${1 / speed}×`,
    rate: (speed * fps) / overlayFps,
  })).filter(({ rate }) => rate >= SLOWEST_RATE && rate <= FASTEST_RATE);
