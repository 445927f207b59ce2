// Pyramidal Lucas-Kanade optical flow for one patch (Bouguet 2001).

const REACH = 6;
const AREA = (2 * REACH + 1) ** 2;
const ITERATIONS = 6;
const LEVELS = 3;
// The least squared luma gradient, in the patch's weakest direction, that can be told from noise.
const LEAST_TEXTURE = 0.15;

const [template, slopeX, slopeY] = [0, 1, 2].map(() => new Float32Array(AREA));

function halve({ pixels, width, height }) {
  const half = { width: width >> 1, height: height >> 1, pixels: new Float32Array((width >> 1) * (height >> 1)) };
  for (let y = 0, i = 0; y < half.height; y++) {
    for (let x = 0, at = 2 * y * width; x < half.width; x++, at += 2) {
      half.pixels[i++] = (pixels[at] + pixels[at + 1] + pixels[at + width] + pixels[at + width + 1]) / 4;
    }
  }
  return half;
}

/** A frame's luma at a half, a quarter and an eighth of its size. */
export function pyramidOf(frame) {
  const levels = [halve(frame)];
  while (levels.length < LEVELS) levels.push(halve(levels.at(-1)));
  return levels;
}

function sample({ pixels, width, height }, atX, atY) {
  const x = Math.min(Math.max(atX, 0), width - 1.001);
  const y = Math.min(Math.max(atY, 0), height - 1.001);
  const at = (y | 0) * width + (x | 0);
  const right = x - (x | 0);
  const upper = pixels[at] + (pixels[at + 1] - pixels[at]) * right;
  const lower = pixels[at + width] + (pixels[at + width + 1] - pixels[at + width]) * right;
  return upper + (lower - upper) * (y - (y | 0));
}

/** Improves `shift` in place at one level, and says whether the patch has texture there and was matched. */
function align(before, after, x, y, shift) {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let v = y - REACH, i = 0; v <= y + REACH + 0.5; v++) {
    for (let u = x - REACH; u <= x + REACH + 0.5; u++, i++) {
      template[i] = sample(before, u, v);
      slopeX[i] = (sample(before, u + 1, v) - sample(before, u - 1, v)) / 2;
      slopeY[i] = (sample(before, u, v + 1) - sample(before, u, v - 1)) / 2;
      xx += slopeX[i] ** 2;
      xy += slopeX[i] * slopeY[i];
      yy += slopeY[i] ** 2;
    }
  }
  if ((xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy) < LEAST_TEXTURE * AREA) return false;

  const determinant = xx * yy - xy * xy;
  for (let iteration = 0; iteration < ITERATIONS; iteration++) {
    let pullX = 0;
    let pullY = 0;
    let mismatch = 0;
    for (let v = y - REACH, i = 0; v <= y + REACH + 0.5; v++) {
      for (let u = x - REACH; u <= x + REACH + 0.5; u++, i++) {
        const difference = template[i] - sample(after, u + shift[0], v + shift[1]);
        pullX += difference * slopeX[i];
        pullY += difference * slopeY[i];
        mismatch += difference ** 2;
      }
    }
    const stepX = (yy * pullX - xy * pullY) / determinant;
    const stepY = (xx * pullY - xy * pullX) / determinant;
    shift[0] += stepX;
    shift[1] += stepY;
    if (Math.hypot(stepX, stepY) < 0.05) return mismatch < 1.5 * (xx + yy);
  }
  return false;
}

/** How far the patch at (x, y) moved between two pyramids, in frame pixels; null when it cannot be followed. */
export function followPatch(before, after, x, y, guess) {
  let moved = guess;
  let matched = false;
  for (let level = LEVELS - 1; level >= 0; level--) {
    const scale = 2 << level;
    const shift = [moved[0] / scale, moved[1] / scale];
    const matchedHere = align(before[level], after[level], x / scale, y / scale, shift);
    if (matchedHere) moved = [shift[0] * scale, shift[1] * scale];
    matched ||= matchedHere;
  }
  return matched ? moved : null;
}
