/** The usual gap between frames. Averaging the gaps near the median ignores dropped frames and timestamp rounding. */
function usualGap(times) {
  const gaps = times
    .slice(1)
    .map((time, index) => time - times[index])
    .sort((a, b) => a - b);
  const median = gaps[Math.floor((gaps.length - 1) / 2)];
  const usual = gaps.filter((gap) => gap >= median * 0.499 && gap <= median * 1.501);
  return usual.reduce((sum, gap) => sum + gap, 0) / usual.length;
}

/** `frameCount`, `playedFps` and `playedMs` for checkClip, from the times at which frames are shown, in any order. */
export function timingOfFrames(timesMs) {
  const times = [...timesMs].sort((a, b) => a - b);
  if (times.length < 2) return { frameCount: times.length, playedMs: 0 };
  const gap = usualGap(times);
  return { frameCount: times.length, playedFps: 1000 / gap, playedMs: times.at(-1) - times[0] + gap };
}
