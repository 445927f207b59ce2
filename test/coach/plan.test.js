import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { DRILLS_FOR_GAP } from "../../coach/drills.js";
import { adaptWeeks, reviewedDays } from "../../coach/plan/adaptWeeks.js";
import { buildPlan } from "../../coach/plan/buildPlan.js";
import { coachWords } from "../../coach/say.js";
import { dayOf, shiftDay } from "../../rules/calendarDays.js";
import { SESSION_TYPES } from "../../rules/trainingSession.js";

const { t } = coachWords("en");
const startDate = "2027-01-06";

const logged = (day, fields) => ({
  startedAt: `${shiftDay(startDate, day)}T18:00:00+05:30`,
  type: "gym",
  balls: 0,
  effort: 6,
  ...fields,
});
const weekOf = (week, fields) => [0, 1, 2, 3, 4, 5].map((day) => logged(7 * (week - 1) + day, fields));
const planOn = (day, log, gaps = ["front_leg"]) =>
  buildPlan({ gaps, startDate, weeks: adaptWeeks({ startDate, log, today: shiftDay(startDate, day) }) }, t);

const weekly = ({ sessions }, amount) =>
  [1, 2, 3, 4].map((week) => sessions.reduce((sum, session) => sum + (session.week === week ? amount(session) : 0), 0));
const balls = (plan) => weekly(plan, (session) => session.balls);
const gymSets = (plan) => weekly(plan, ({ type, exercises }) => (type === "gym" ? exercises.at(-1).sets : 0));

test("the plan builds for three weeks and eases in the fourth", () => {
  const plan = buildPlan({ gaps: ["front_leg"], startDate }, t);
  assert.deepEqual(balls(plan), [54, 72, 90, 36]);
  const firstDrills = plan.sessions
    .filter(({ day, slot }) => day === 1 && slot === "evening")
    .map(({ exercises }) => exercises[1].id);
  assert.deepEqual(firstDrills, ["standing_bowls", "walk_through_bowls", "jog_through_bowls", "standing_bowls"]);
});

test("whatever the gaps and the log, every gap is trained each week, within the junior limits", () => {
  const anyGaps = fc.shuffledSubarray(Object.keys(DRILLS_FOR_GAP), { maxLength: 3 });
  const anySession = fc.record({
    type: fc.constantFrom(...SESSION_TYPES),
    balls: fc.nat(40),
    effort: fc.integer({ min: 1, max: 10 }),
  });
  const anyLog = fc.array(fc.tuple(fc.integer({ min: -3, max: 35 }), anySession), { size: "medium" });
  const property = fc.property(anyGaps, anyLog, fc.nat(35), (gaps, log, today) => {
    const sessions = log.map((entry) => logged(...entry));
    const plan = planOn(today, sessions, gaps);
    const { fromDay, beforeDay } = reviewedDays(startDate);
    const reviewed = sessions.filter((session) => dayOf(session) >= fromDay && dayOf(session) < beforeDay);
    assert.deepEqual(planOn(today, reviewed, gaps).weeks, plan.weeks);
    assert.equal(new Set(plan.sessions.map(({ id }) => id)).size, 4 * 7 * 2);

    const bowling = plan.sessions.filter((session) => session.balls > 0);
    const days = bowling.map(({ week, day }) => 7 * week + day);
    assert.ok(days.slice(1).every((day, index) => day - days[index] >= 2));
    assert.deepEqual(
      weekly(plan, (session) => Number(session.balls > 0)),
      [3, 3, 3, 3],
    );
    assert.ok(bowling.every((session) => session.balls <= 30));
    assert.equal(Math.min(...balls(plan)), balls(plan)[3]);

    for (const gap of gaps) {
      const trained = weekly(
        plan,
        ({ exercises }) => exercises.filter(({ id }) => DRILLS_FOR_GAP[gap].includes(id)).length,
      );
      assert.ok(!trained.includes(0), gap);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});

test("a plan that is being followed, or has only just begun, is left alone", () => {
  const standard = buildPlan({ gaps: ["front_leg"], startDate }, t);
  assert.deepEqual(planOn(3, []), standard);
  assert.deepEqual(planOn(16, [...weekOf(1), ...weekOf(2)]), standard);
});

test("a hard week, or too many balls, eases the weeks to come, and they stay eased once begun", () => {
  for (const log of [weekOf(1, { effort: 9 }), weekOf(1, { type: "bowling", balls: 18 })]) {
    assert.deepEqual(balls(planOn(6, log)), [54, 36, 54, 36]);
    assert.deepEqual(planOn(9, log), planOn(6, log));
  }
});

test("a missed week is repeated, never made up", () => {
  const plan = planOn(7, weekOf(1, { type: "mobility" }));
  assert.deepEqual(balls(plan), [54, 54, 72, 36]);
  assert.match(plan.weeks[1].adaptation, /Held at the same level/);
});

test("an easy week adds gym sets but no bowling", () => {
  const [usual, easy] = [planOn(7, weekOf(1)), planOn(7, weekOf(1, { effort: 3 }))];
  assert.deepEqual(balls(easy), balls(usual));
  assert.ok(gymSets(easy)[1] > gymSets(usual)[1]);
});
