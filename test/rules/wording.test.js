import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { GROUP_COLOURS, MEASUREMENTS, MOMENTS, VIEWS } from "../../rules/measurementList.js";
import { inLanguage, LANGUAGES, wording, WORDS } from "../../rules/wording.js";
import { flattenWords } from "../support/flattenWords.js";

const ROOT = join(import.meta.dirname, "../..");
const strings = (lang) => new Map(flattenWords(WORDS[lang]));
const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();
const figures = (text) => (text.match(/\d{2,}/g) ?? []).sort();

for (const lang of ["hi", "hinglish"]) {
  test(`${lang} has every English string, with the same placeholders and figures`, () => {
    assert.deepEqual([...strings(lang).keys()], [...strings("en").keys()]);
    for (const [key, english] of strings("en")) {
      const text = strings(lang).get(key);
      assert.deepEqual([placeholders(text), figures(text)], [placeholders(english), figures(english)], key);
      if (english.endsWith(".")) assert.notEqual(text, english, `${key} is not translated`);
      if (key !== "unit.deg") assert.equal(/\p{Script=Devanagari}/u.test(text), lang === "hi", key);
    }
  });
}

test("every measurement, unit, group, view and moment has its words", () => {
  const keys = [
    ...MEASUREMENTS.flatMap(({ code }) => ["name", "short", "meaning"].map((part) => `measurement.${code}.${part}`)),
    ...MEASUREMENTS.map(({ unit }) => `unit.${unit}`),
    ...Object.keys(GROUP_COLOURS).map((group) => `group.${group}`),
    ...VIEWS.map((view) => `view.${view}`),
    ...MOMENTS.flatMap((type) =>
      ["moment", "shortMoment", "keyFrame.side", "keyFrame.end"].map((at) => `${at}.${type}`),
    ),
  ];
  assert.deepEqual(
    keys.filter((key) => !strings("en").has(key)),
    [],
  );
});

test("every code that the engine and the clip rules can report has its words", () => {
  const sources = readdirSync(join(ROOT, "engine"), { recursive: true })
    .filter((name) => name.endsWith(".js") && !/^(pose|render)\b|pictureFilters|errors/.test(name))
    .map((name) => join("engine", name))
    .concat("rules/clipLimits.js");
  const codes = sources.flatMap(
    (name) => readFileSync(join(ROOT, name), "utf8").match(/(?<=")[a-z]+(_[a-z]+)+(?=")/g) ?? [],
  );
  const { measurement, variant, reason, notice, refusal } = WORDS.en;
  const worded = { ...measurement, ...variant, ...reason, ...notice, ...refusal };
  const ffmpegWords = /^ffmpeg_|_tags$/;
  assert.ok(codes.includes("too_big"));
  assert.deepEqual(
    codes.filter((code) => !worded[code] && !ffmpegWords.test(code)),
    [],
  );
});

test("a meaning leads with what was found, then explains the measurement", () => {
  const words = wording("en");
  assert.match(words.meaning({ code: "foot_strike", variant: "heel" }), /^You land heel first\. The tilt/);
  assert.match(words.meaning({ code: "front_knee_release", variant: "past_straight" }), /past straight/);
  assert.match(words.meaning({ code: "crossover_step", variant: null }), /back leg passes your front leg/);
  assert.deepEqual([words.value(164, "deg"), words.value(103, "ms")], ["164°", "103 ms"]);
});

test("an analysis is put into another language from its codes alone", () => {
  const analysis = {
    failCode: "too_long",
    failParams: { seconds: 20, limit: 15 },
    clips: [
      {
        view: "front",
        problem: { code: "no_bowler" },
        notices: [{ code: "low_fps", params: { fps: 60 } }],
        keyFrames: [{ eventType: "release" }],
      },
    ],
    measurements: [{ code: "bound_time", reasonCode: "needs_side_view" }],
  };
  for (const lang of LANGUAGES) {
    const { failReason, clips, measurements } = inLanguage(inLanguage(analysis, "hi"), lang);
    assert.match(failReason, /20.*15/);
    assert.equal(clips[0].problem.message, WORDS[lang].reason.no_bowler);
    assert.equal(clips[0].notices[0].message, WORDS[lang].notice.low_fps.replace("{{fps}}", "60"));
    assert.equal(clips[0].keyFrames[0].note, WORDS[lang].keyFrame.end.release);
    assert.equal(measurements[0].meaning, WORDS[lang].measurement.bound_time.meaning);
    assert.equal(measurements[0].reason, WORDS[lang].reason.needs_side_view);
  }
});
