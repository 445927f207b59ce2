import assert from "node:assert/strict";

/** Fails unless `actual` is a number within `tolerance` of `expected`. */
export function assertNear(actual, expected, tolerance, what = "the value") {
  const isNear = typeof actual === "number" && Math.abs(actual - expected) <= tolerance;
  assert.ok(isNear, `${what} is ${actual}, not within ${tolerance} of ${expected}`);
}
