// Where footage cannot support a number, there must be none, and the right reason.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { truthOf } from "../../../drawn/index.js";
import { range } from "../../../engine/maths/numbers.js";
import { MEASUREMENTS, MOMENTS } from "../../../rules/measurementList.js";
import { assertNear } from "../../support/assertNear.js";
import { mapLandmarks, perfectTrack, read, resampled } from "./tracks.js";

const codesIn = (test) =>
  MEASUREMENTS.filter((each) => each.views.includes("side") && test(each)).map(({ code }) => code);
const TIMINGS = codesIn(({ unit }) => unit === "ms" || unit === "steps/s");
const ANGLES = codesIn(({ unit }) => unit === "deg");
const reasons = ({ row }, codes) => [...new Set(codes.map((code) => row[code].reasonCode))];

const options = { pan: true };
const [track, truth] = [perfectTrack(options), truthOf(options)];
const allFrames = range(0, track.frames.length - 1);
const only = (first, last) => ({
  ...track,
  frames: track.frames.map((points, i) => (i >= first && i <= last ? points : null)),
});

test("a clip that cannot be measured at all says why on every row", () => {
  const cases = [
    [{ action: "nobody" }, "side", "no_bowler"],
    [{ action: "run" }, "side", "no_delivery"],
    [{ view: "front" }, "side", "end_on_in_side_slot"],
    [{ view: "back" }, "side", "end_on_in_side_slot"],
    [{ view: "side" }, "front", "side_on_in_end_slot"],
    [{ yaw: 45 }, "side", "not_square"],
    [{ view: "front", yaw: 12 }, "front", "not_in_line"],
  ];
  for (const [drawn, view, problem] of cases) {
    const reading = read(perfectTrack(drawn), { view });
    assert.deepEqual([reading.problem, reading.moments], [problem, {}]);
    assert.ok(reading.rows.every(({ value, reasonCode }) => value === null && reasonCode === problem));
  }
});

test("tracking is poor past 30% of the frames in which the bowler appears", () => {
  const shown = only(140, 539);
  const doubted = (count) => read(mapLandmarks(shown, ([x, y], _, frame) => [x, y, frame < 140 + count ? 0.4 : 1]));
  assert.deepEqual([doubted(120).trackingOk, doubted(120).problem], [true, null]);
  assert.deepEqual([doubted(121).trackingOk, doubted(121).problem], [false, "poor_tracking"]);
});

test("with the feet cut off, foot and knee rows go, and trunk and arm at release stay", () => {
  const reading = read(perfectTrack({ feetCutOff: true }));
  assert.deepEqual(
    reasons(
      reading,
      codesIn(({ group }) => ["knee", "feet", "runUp"].includes(group)),
    ),
    ["feet_out_of_frame"],
  );
  assert.deepEqual(reasons(reading, ["trunk_forward_release", "arm_angle_release", "arm_swing_time"]), [null]);
  assert.deepEqual([Object.keys(reading.moments), reading.series.frontKnee.filter(Boolean)], [["release"], []]);
});

test("a tilted camera loses the angles from vertical and keeps the rest", () => {
  const reading = read(perfectTrack({ roll: 13 }));
  assert.deepEqual(reasons(reading, ["trunk_forward_release", "arm_angle_ffc", "front_leg_plant", "foot_strike"]), [
    "camera_tilted",
  ]);
  assert.deepEqual(reasons(reading, ["front_knee_ffc", "trunk_flexion", "bound_time"]), [null]);
  assert.equal(read(perfectTrack({ view: "front", roll: 13 }), { view: "front" }).rows[0].reasonCode, "camera_tilted");
});

test("a hidden knee loses only the rows that need it, and is not drawn", () => {
  const hidden = mapLandmarks(track, ([x, y, sure], joint, frame) => [
    x,
    y,
    joint === 25 && frame > truth.moments.ffc + 12 ? 0.1 : sure,
  ]);
  const reading = read(hidden);
  assert.deepEqual(reasons(reading, ["front_knee_release", "front_knee_brace", "front_knee_lowest"]), [
    "joints_unclear",
  ]);
  assert.deepEqual(reasons(reading, ["front_knee_ffc", "trunk_forward_release"]), [null]);
  assert.equal(reading.series.frontKnee[reading.moments.release], null);
});

test("moments before the bowler enters or after they leave are left out, not guessed", () => {
  const reading = read(only(truth.moments.bfc + 8, truth.moments.frontToeOff - 25));
  assert.deepEqual(Object.keys(reading.moments), ["backToeOff", "ffc", "release"]);
  const codes = ["bound_time", "back_knee_bfc", "front_foot_contact_time", "run_up_rhythm", "front_knee_ffc"];
  assert.deepEqual(reasons(reading, codes), [
    "take_off_not_seen",
    "bfc_not_seen",
    "toe_off_not_seen",
    "too_few_steps",
    null,
  ]);
});

test("a capture rate that is out by two or more keeps the angles and loses the timings", () => {
  const right = read(track);
  for (const fps of [30, 60, 120, 480, 960]) {
    const reading = read(resampled(track, allFrames, fps));
    assert.deepEqual(reasons(reading, TIMINGS), ["capture_rate_doubtful"], `${fps} fps`);
    for (const code of ANGLES)
      assertNear(
        reading.row[code].value,
        right.row[code].value,
        code.startsWith("arm") ? 12 : 5,
        `${code} at ${fps} fps`,
      );
  }
  for (const fps of [190, 240, 310])
    assert.deepEqual(reasons(read(resampled(track, allFrames, fps)), TIMINGS), [null], `${fps} fps`);
});

test("how far out a capture rate is does not move the moments", () => {
  const [slow, fast] = [30, 1920].map((fps) => read(resampled(track, allFrames, fps)).moments);
  for (const type of MOMENTS) {
    assertNear(slow[type], truth.moments[type], 3, `${type} at 30 fps`);
    assertNear(fast[type], slow[type], 1, `${type} at 1920 fps`);
  }
});

test("when an export's speed changes part-way, no wrong timing is shown", () => {
  const { takeOff, bfc, ffc, release } = truth.moments;
  const slowedParts = [
    [takeOff - 30, Infinity],
    [takeOff + 30, Infinity],
    [bfc + 15, Infinity],
    [0, release + 25],
    [0, ffc - 12],
  ];
  for (const [first, last] of slowedParts) {
    for (const speed of [2, 4]) {
      const kept = allFrames.filter((frame) => (frame >= first && frame <= last) || frame % speed === 0);
      const { row } = read(resampled(track, kept, 240));
      const what = (code) => `${code}, slowed from ${first} to ${last}, otherwise ${speed} times as fast`;
      assertNear(row.front_knee_release.value, truth.measurements.front_knee_release, 6, what("knee"));
      for (const code of TIMINGS.filter((each) => row[each].value !== null)) {
        assertNear(
          row[code].value,
          truth.measurements[code],
          row[code].unit === "steps/s" || code === "run_up_rhythm" ? 0.4 : 30,
          what(code),
        );
      }
    }
  }
});

test("any spoiled track gives rows with a finite value and uncertainty, or with a reason", () => {
  const frame = fc.integer({ min: 0, max: track.frames.length - 1 });
  const spoiling = fc.record({
    first: frame,
    last: frame,
    gap: frame,
    every: fc.constantFrom(1, 2, 8),
    noise: fc.integer({ min: 0, max: 25 }),
  });
  const property = fc.property(spoiling, ({ first, last, gap, every, noise }) => {
    const cut = only(Math.min(first, last), Math.max(first, last) + 150);
    const gapped = { ...cut, frames: cut.frames.map((points, i) => (Math.abs(i - gap) < 10 ? null : points)) };
    const shaken = mapLandmarks(gapped, ([x, y, sure], joint, i) => [
      x + noise * Math.sin(i * i + joint),
      y + noise * Math.cos(i * joint),
      sure,
    ]);
    const { rows } = read(
      resampled(
        shaken,
        allFrames.filter((i) => i % every === 0),
        240 / every,
      ),
    );
    assert.equal(rows.length, 22);
    for (const { code, value, uncertainty, reasonCode } of rows) {
      assert.ok(
        reasonCode ? value === null : Number.isFinite(value) && uncertainty > 0 && uncertainty < Infinity,
        code,
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 120 });
});
