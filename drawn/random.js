/** A number in [0, 1) that depends only on three integers. */
export function hashed(a, b, c) {
  let bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b, 0x165667b1) ^ Math.imul(c, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Repeatable draws: the same seed gives the same run of numbers on every machine. */
export function seeded(seed) {
  let count = 0;
  const between = (low, high) => low + (high - low) * hashed(seed, ++count, 1);
  return { between, oneOf: (choices) => choices[Math.floor(between(0, choices.length))] };
}
