// Robust local quadratic regression (Cleveland 1979). It is centred in time, so it smooths with no lag, and a
// quadratic follows the bowling arm's circle and a foot's stop far better than a moving mean or a low-pass filter.

const ROUNDS = 3;
// Slight pulls toward a straight line and toward rest, which only matter when there are too few frames to fit more.
const [SLOPE_PULL, CURVE_PULL] = [0.002, 0.004];

function solve(samples, pulls) {
  let s0 = 0, s1 = 0, s2 = 0, s3 = 0, s4 = 0, x0 = 0, x1 = 0, x2 = 0, y0 = 0, y1 = 0, y2 = 0; // prettier-ignore
  for (let i = 0; i < samples.length; i++) {
    const { t, x, y } = samples[i];
    const w0 = pulls[i];
    const w1 = w0 * t;
    const w2 = w1 * t;
    s0 += w0;
    s1 += w1;
    s2 += w2;
    s3 += w2 * t;
    s4 += w2 * t * t; // prettier-ignore
    x0 += w0 * x;
    x1 += w1 * x;
    x2 += w2 * x; // prettier-ignore
    y0 += w0 * y;
    y1 += w1 * y;
    y2 += w2 * y; // prettier-ignore
  }
  const [middle, last] = [s2 + SLOPE_PULL * s0, s4 + CURVE_PULL * s0];
  const [a, b, c] = [middle * last - s3 * s3, s2 * s3 - s1 * last, s1 * s3 - s2 * middle];
  const [d, e, f] = [s0 * last - s2 * s2, s1 * s2 - s0 * s3, s0 * middle - s1 * s1];
  const determinant = s0 * a + s1 * b + s2 * c;
  const curve = (v0, v1, v2) => [
    (a * v0 + b * v1 + c * v2) / determinant,
    (b * v0 + d * v1 + e * v2) / determinant,
    (c * v0 + e * v1 + f * v2) / determinant,
  ];
  return [curve(x0, x1, x2), curve(y0, y1, y2)];
}

/**
 * Fits one joint at time 0. `samples` are { t, x, y, weight, heat }, with `t` in kernel widths and the kernel already
 * in `weight`. Samples much further than `tolerance` pixels from the fit lose their say.
 * Returns the position, the samples' scatter about it, and the heat-map peak that agrees with it.
 */
export function fitJoint(samples, tolerance) {
  const pulls = samples.map(({ weight }) => weight);
  const agreements = samples.map(() => 1);
  let position;
  for (let round = ROUNDS; round >= 0; round--) {
    const [xs, ys] = solve(samples, pulls);
    position = [xs[0], ys[0]];
    // The tolerance narrows each round, so the fit settles on the largest cluster and not between two.
    const reach = (tolerance * 1.5 ** Math.max(0, round - 1)) ** 2;
    for (let i = 0; i < samples.length; i++) {
      const { t, x, y, weight } = samples[i];
      const miss = (x - xs[0] - t * (xs[1] + t * xs[2])) ** 2 + (y - ys[0] - t * (ys[1] + t * ys[2])) ** 2;
      agreements[i] = 1 / (1 + miss / reach);
      pulls[i] = weight * agreements[i] ** 2;
    }
  }
  let [total, agreement, heat] = [0, 0, 0];
  for (let i = 0; i < samples.length; i++) {
    total += samples[i].weight;
    agreement += samples[i].weight * agreements[i];
    heat += samples[i].weight * samples[i].heat * Math.min(1, 2 * agreements[i]);
  }
  return [position[0], position[1], heat / total, tolerance * Math.sqrt(Math.max(0, total / agreement - 1))];
}
