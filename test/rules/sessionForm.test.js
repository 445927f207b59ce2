import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { formOf, readSessionForm } from "../../rules/sessionForm.js";
import { sessionSchema } from "../../rules/trainingSession.js";
import { readTypedNumber } from "../../rules/typedNumber.js";
import { inZone, sessionOn } from "../support/trainingSessions.js";

const NOW = new Date("2025-06-10T18:00:00+05:30");
const opened = sessionOn("2025-06-08T23:40:17-04:00", { durationSec: 1234, planSessionId: "plan:1:2:morning" });
const read = (changes, from = opened) =>
  inZone("Asia/Kolkata", () => readSessionForm({ ...formOf(from), ...changes }, from, NOW));

test("numbers are read as people type them", () => {
  const typings = ["36", " 36 ", "036", "+36", "36.", "36.0", "36,0", "३६", "३6", "৩৬", "௩௬", "۳۶", "３６"];
  for (const balls of [...typings, "\u00a036\u200b", "36 Balls", "३६ गेंदें"]) {
    assert.equal(read({ balls }).session?.balls, 36, balls);
  }
  for (const minutes of ["20.5", "20,5", "२०.५ मिनट", "20.5min", "20.5 Mins.", "۲۰٫۵"]) {
    assert.equal(read({ minutes }).session?.durationSec, 1230, minutes);
  }
  assert.equal(read({ balls: " " }).session.balls, 0);
});

test("any whole number reads the same in Devanagari digits", () => {
  const property = fc.property(fc.nat(), (value) => {
    const typed = ` ${value.toLocaleString("hi-u-nu-deva", { useGrouping: false })} `;
    assert.deepEqual(readTypedNumber(typed), { value });
  });
  fc.assert(property, { seed: 6 });
});

test("what cannot be saved is named, field by field", () => {
  const cases = [
    [{ minutes: "" }, { durationSec: "empty" }],
    [{ minutes: "1:30" }, { durationSec: "split" }],
    [{ minutes: "1 30" }, { durationSec: "split" }],
    [{ minutes: "1h" }, { durationSec: "not_a_number" }],
    [{ minutes: "1e2" }, { durationSec: "not_a_number" }],
    [{ minutes: "0" }, { durationSec: "out_of_range" }],
    [{ minutes: "721" }, { durationSec: "out_of_range" }],
    [{ minutes: "1,200" }, { durationSec: "out_of_range" }],
    [{ balls: "-6" }, { balls: "out_of_range" }],
    [{ balls: "601" }, { balls: "out_of_range" }],
    [{ balls: "6.4" }, { balls: "not_whole" }],
    [{ balls: "6 overs" }, { balls: "not_a_number" }],
    [{ day: "2025-06-11" }, { startedAt: "future_day" }],
    [{ day: "2025-06-10", time: "18:01" }, { startedAt: "future_time" }],
    [{ day: "2025-02-30" }, { startedAt: "empty" }],
    [{ time: "" }, { startedAt: "empty" }],
    [{ day: "0025-06-08" }, { startedAt: "out_of_range" }],
    [
      { effort: null, balls: "x" },
      { effort: "empty", balls: "not_a_number" },
    ],
  ];
  for (const [changes, problems] of cases) assert.deepEqual(read(changes), { problems }, JSON.stringify(changes));
});

test("editing the effort in another zone leaves the start and the seconds alone", () => {
  const { updatedAt, ...fields } = opened;
  assert.deepEqual(read({ effort: 3 }), { session: { ...fields, effort: 3 } });
});

test("a changed start is read on this phone's clock", () => {
  assert.equal(read({ day: "2025-06-10", time: "18:00" }).session.startedAt, "2025-06-10T18:00:00+05:30");
});

test("a timer's seconds are kept however short, and refused when too long", () => {
  assert.equal(read({}, { ...opened, durationSec: 1 }).session.durationSec, 1);
  assert.deepEqual(read({}, { ...opened, durationSec: 13 * 3600 }).problems, { durationSec: "out_of_range" });
});

test("whatever the form accepts, the server accepts", () => {
  const typed = fc.oneof(fc.string({ unit: fc.constantFrom(..."0123५ .,-m"), maxLength: 4 }), fc.string());
  let accepted = 0;
  const property = fc.property(typed, typed, fc.nat(11), (minutes, balls, effort) => {
    const { session } = read({ minutes, balls, effort });
    if (!session) return;
    accepted += 1;
    sessionSchema.parse({ ...session, updatedAt: NOW.toISOString() });
  });
  fc.assert(property, { seed: 6, numRuns: 1500 });
  assert.ok(accepted > 10);
});
