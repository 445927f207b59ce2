import assert from "node:assert/strict";
import { test } from "node:test";
import { workloadNotes } from "../../rules/bowlingWorkload.js";
import { shiftDay } from "../../rules/calendarDays.js";
import { sessionOn } from "../support/trainingSessions.js";

const TODAY = "2027-01-06";
const daysAgo = (days, fields) => sessionOn(shiftDay(TODAY, -days), fields);
const gym = { type: "gym", balls: 0 };

/** One session in each run of seven days, the latest first. */
const weekly = (...counts) => counts.map((balls, week) => daysAgo(7 * week + 6, { balls }));

test("half as much again as the usual week is a jump", () => {
  assert.deepEqual(workloadNotes(weekly(90, 60, 60, 60, 60), TODAY), [{ code: "jump", balls: 90, usual: 60 }]);
  assert.deepEqual(workloadNotes(weekly(149, 100, 100, 100, 100), TODAY), []);
});

test("a rise of less than a spell is no jump", () => {
  assert.deepEqual(workloadNotes(weekly(35, 6, 6, 6, 6), TODAY), []);
});

test("weeks before the log began do not count as rest", () => {
  assert.deepEqual(workloadNotes(weekly(90, 90, 90), TODAY), []);
  assert.deepEqual(workloadNotes(weekly(120, 12), TODAY), []);
});

test("coming back to a full load after a break is a jump", () => {
  const log = [daysAgo(0, { balls: 72 }), daysAgo(60, { balls: 72 })];
  assert.deepEqual(workloadNotes(log, TODAY), [{ code: "jump", balls: 72, usual: 0 }]);
});

test("three bowling days in a row are pointed out that day and the next", () => {
  const log = [daysAgo(0), daysAgo(1, { balls: 0 }), daysAgo(2, { type: "ground", balls: 12 })];
  assert.deepEqual(workloadNotes(log, TODAY), [{ code: "days_in_a_row", days: 3 }]);
  assert.deepEqual(workloadNotes(log, shiftDay(TODAY, 1)), [{ code: "days_in_a_row", days: 3 }]);
  assert.deepEqual(workloadNotes(log, shiftDay(TODAY, 2)), []);
});

test("a gym day between bowling days is a day off bowling", () => {
  assert.deepEqual(workloadNotes([daysAgo(0), daysAgo(1, gym), daysAgo(2), daysAgo(3)], TODAY), []);
});
