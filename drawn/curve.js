/**
 * A smooth function through `[time, value, slope?]` keys, level outside them. A key without a slope gets one that
 * cannot overshoot its neighbours (the harmonic mean of Fritsch and Butland).
 */
export function curve(keys) {
  const chord = (i) => (keys[i + 1][1] - keys[i][1]) / (keys[i + 1][0] - keys[i][0]);
  const slopes = keys.map(([, , slope], i) => {
    if (slope !== undefined) return slope;
    if (i === 0 || i === keys.length - 1) return 0;
    const [before, after] = [chord(i - 1), chord(i)];
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  return (time) => {
    const next = keys.findIndex(([keyTime]) => keyTime > time);
    if (next <= 0) return keys.at(next)[1];
    const [[start, from], [end, to]] = [keys[next - 1], keys[next]];
    const span = end - start;
    const s = (time - start) / span;
    const bulge = span * s * (1 - s) * (slopes[next - 1] * (1 - s) - slopes[next] * s);
    return from + (to - from) * s * s * (3 - 2 * s) + bulge;
  };
}

/** Like `curve`, for keys of the form `[time, { name: value or [value, slope] }]`. A key may leave names out. */
export function curves(keys) {
  const names = [...new Set(keys.flatMap(([, values]) => Object.keys(values)))];
  const byName = names.map((name) => [
    name,
    curve(keys.filter(([, values]) => name in values).map(([time, values]) => [time, values[name]].flat())),
  ]);
  return (time) => Object.fromEntries(byName.map(([name, valueAt]) => [name, valueAt(time)]));
}

/** The rate at which `valueAt` was changing just before `time`. */
export const slopeBefore = (valueAt, time) => (valueAt(time) - valueAt(time - 1e-4)) / 1e-4;

/** The time between `early` and `late` at which `hasHappened` turns true. */
export function timeWhen(hasHappened, early, late) {
  while (late - early > 1e-9) {
    const middle = (early + late) / 2;
    if (hasHappened(middle)) late = middle;
    else early = middle;
  }
  return late;
}
