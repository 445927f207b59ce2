import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { CATEGORIES } from "../../coach/bands.js";
import { writeReport } from "../../coach/report.js";
import { LANGUAGES } from "../../rules/wording.js";
import { BRACED, COLLAPSING, measured } from "../support/deliveries.js";

const reportOn = (values, lang = "en") =>
  writeReport({ measurements: measured(values), lang, startDate: "2027-01-06" });
const topics = ({ findings }, wanted) => findings.filter(({ kind }) => kind === wanted).map(({ topic }) => topic);
const scoreOf = ({ scorecard }, id) => scorecard.find(({ category }) => category === id)?.score;
const exercises = ({ plan }) => new Set(plan.sessions.flatMap((session) => session.exercises.map(({ id }) => id)));

test("a braced and a collapsing front leg get different scores, gaps and plans", () => {
  const [braced, collapsing] = [reportOn(BRACED), reportOn(COLLAPSING)];
  assert.deepEqual([braced.actionScore, collapsing.actionScore], [100, 81]);
  assert.deepEqual([topics(braced, "gap"), topics(collapsing, "gap")], [[], ["front_leg"]]);
  assert.match(collapsing.findings[0].text, /124°.*give or take 4°.*165° or more/);
  for (const drill of ["standing_bowls", "drop_and_stick", "split_squat_hold"]) {
    assert.deepEqual([exercises(braced).has(drill), exercises(collapsing).has(drill)], [false, true], drill);
  }
});

test("a knee that is bent throughout scores low, although its brace is zero", () => {
  const report = reportOn({
    front_knee_ffc: 130,
    front_knee_release: 130,
    front_knee_lowest: 128,
    front_knee_brace: 0,
  });
  assert.ok(report.actionScore <= 30);
});

test("a knee past straight scores as straight, and is not taken for one that bends", () => {
  const pastStraight = { value: 158, variant: "past_straight" };
  const report = reportOn({ front_knee_release: pastStraight, front_knee_lowest: pastStraight, front_knee_brace: -21 });
  assert.equal(report.actionScore, 100);
  assert.match(report.findings[0].text, /past straight/);
});

test("an arm still in front of the hip is late, not early", () => {
  for (const angle of [-10, 350]) assert.equal(scoreOf(reportOn({ arm_angle_ffc: angle }), "arm_timing"), 10);
  assert.equal(scoreOf(reportOn({ arm_angle_ffc: 170 }), "arm_timing"), 0);
});

test("no finding is made that the uncertainty cannot support", () => {
  const findingsAt = (value, uncertainty) =>
    reportOn({ front_knee_release: { value, uncertainty } }).findings.map(({ kind }) => kind);
  assert.deepEqual([findingsAt(148, 3), findingsAt(148, 12)], [["gap"], []]);
  assert.deepEqual([findingsAt(163, 3), findingsAt(163, 12)], [["strength"], []]);
});

test("the three gaps that matter most come first", () => {
  const report = reportOn({ ...COLLAPSING, foot_strike: -30, bound_time: 540, trunk_flexion: 3, arm_angle_ffc: 135 });
  assert.deepEqual(topics(report, "gap"), ["front_leg", "trunk_drive", "arm_timing"]);
});

test("a negative measurement is put in words", () => {
  assert.match(reportOn({ foot_strike: -22 }).findings[0].text, /toes 22° down.*flat or on the heel/);
  assert.match(reportOn({ front_knee_brace: -30 }).findings[0].text, /bent a further 30°.*no more than 10°/);
});

test("with nothing to score there is no report", () => {
  assert.equal(reportOn({ back_knee_bfc: 150, crossover_step: 2 }), null);
});

test("any measurements give a whole report, from the valid ones only", () => {
  const near = ({ full, zero }) => {
    const span = Math.abs(full - zero);
    return fc.integer({ min: Math.floor(Math.min(full, zero) - span), max: Math.ceil(Math.max(full, zero) + span) });
  };
  const bands = CATEGORIES.flatMap((category) => category.bands);
  const anyValues = fc.record(Object.fromEntries(bands.map((band) => [band.code, fc.option(near(band), { freq: 3 })])));
  const property = fc.property(anyValues, fc.constantFrom(...LANGUAGES), (values, lang) => {
    const report = reportOn(values, lang);
    fc.pre(report !== null);
    const scores = report.scorecard.map(({ score }) => score);
    assert.ok(scores.every((score) => Number.isInteger(score) && score >= 0 && score <= 10));
    assert.equal(report.actionScore, Math.round((10 * scores.reduce((a, b) => a + b)) / scores.length));
    assert.ok(report.scorecard.flatMap(({ codes }) => codes).every((code) => values[code] !== null));
    assert.ok(topics(report, "gap").length <= 3);
    for (const { text, codes, drillIds } of report.findings) {
      assert.ok(text.includes(String(Math.abs(values[codes[0]]))), text);
      assert.ok(drillIds.every((id) => report.drills.some((drill) => drill.id === id)));
    }
    assert.doesNotMatch(JSON.stringify(report), /\{\{|undefined|NaN|(quotes|aims|categories|drills|plan)\.\w/);
  });
  fc.assert(property, { seed: 7, numRuns: 80 });
});
