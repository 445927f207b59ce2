import assert from "node:assert/strict";
import { test } from "node:test";
import { compareMeasurements } from "../../rules/compare.js";
import { planPosition } from "../../rules/planCalendar.js";
import { measured } from "../support/deliveries.js";

function compare(code, before, after) {
  const rows = compareMeasurements(measured({ [code]: before }), measured({ [code]: after }));
  const { status, reason, difference } = rows.find((row) => row.code === code);
  return [status, reason ?? difference];
}

test("a difference is clear only beyond the combined uncertainty", () => {
  const before = { value: 150, uncertainty: 3 };
  assert.deepEqual(compare("front_knee_ffc", before, { value: 155, uncertainty: 4 }), ["no_clear_change", 5]);
  assert.deepEqual(compare("front_knee_ffc", before, { value: 144, uncertainty: 4 }), ["changed", -6]);
});

test("decimals subtract cleanly, and zero is a value", () => {
  assert.deepEqual(compare("delivery_stride", 1.1, 1.4), ["changed", 0.3]);
  assert.deepEqual(compare("front_knee_brace", 0, -20), ["changed", -20]);
});

test("a missing value or another view is not comparable", () => {
  assert.deepEqual(compare("foot_strike", null, 10), ["not_comparable", "not_measured"]);
  assert.deepEqual(compare("foot_strike", 10, null), ["not_comparable", "not_measured"]);
  const fromBehind = { value: 20, sourceView: "back" };
  assert.deepEqual(compare("trunk_sideways_release", 20, fromBehind), ["not_comparable", "different_views"]);
});

test("a knee that goes from bent to past straight has changed, although its angle reads the same", () => {
  assert.deepEqual(compare("front_knee_release", 170, { value: 170, variant: "past_straight" }), ["changed", 20]);
});

test("a plan's weeks count from its first day", () => {
  const at = (date) => Object.values(planPosition("2026-12-28", date));
  const dates = ["2026-12-27", "2026-12-28", "2027-01-03", "2027-01-04", "2027-01-25"];
  assert.deepEqual(
    dates.map((date) => at(date).join("/")),
    ["0/7", "1/1", "1/7", "2/1", "5/1"],
  );
});
