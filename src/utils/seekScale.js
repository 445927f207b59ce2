// The three moments fall within a third of a second. On an even scale they would crowd into a few points of the bar.
const DELIVERY_SHARE = 0.56;
const MARGIN_SECONDS = 0.08;

/** Matching `frames` and `places` (0 to 1) between which the seek bar is even. The delivery gets most of the bar. */
export function seekScale({ frameCount, fps, events }) {
  const last = Math.max(frameCount - 1, 1);
  const even = { frames: [0, last], places: [0, 1] };
  if (events.length === 0) return even;

  const moments = events.map((event) => event.frameIndex);
  const margin = Math.max(1, Math.round(fps * MARGIN_SECONDS));
  const from = Math.max(Math.min(...moments) - margin, 0);
  const to = Math.min(Math.max(...moments) + margin, last);
  const outside = last - (to - from);
  if (outside <= last * (1 - DELIVERY_SHARE)) return even;

  const start = ((1 - DELIVERY_SHARE) * from) / outside;
  const knots = [from > 0 && [0, 0], [from, start], to < last && [to, start + DELIVERY_SHARE], [last, 1]].filter(
    Boolean,
  );
  return { frames: knots.map(([frame]) => frame), places: knots.map(([, place]) => place) };
}
