import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { removeForbidden, removeForbiddenDeep } from "../../coach/forbidden.js";
import { COACH_WORDS } from "../../coach/say.js";

const lines = (name) =>
  readFileSync(new URL(`replies/${name}.txt`, import.meta.url), "utf8")
    .trim()
    .split("\n");

test("statements on forbidden subjects are removed in all three languages", () => {
  assert.deepEqual(
    lines("forbidden").filter((line) => removeForbidden(line) !== ""),
    [],
  );
});

test("harmless lines are kept", () => {
  assert.deepEqual(
    lines("harmless").filter((line) => removeForbidden(line) !== line),
    [],
  );
});

test("only the forbidden sentence goes, with whatever just continues it", () => {
  assert.equal(removeForbidden("Brace well. Your elbow bends. It is about 20°. Stay tall."), "Brace well. Stay tall.");
  assert.equal(
    removeForbidden("Tips:\n1. Stay tall.\n2. You bowl 121.5 km/h.\n3. Rest."),
    "Tips:\n1. Stay tall.\n3. Rest.",
  );
  assert.equal(removeForbidden("**Ball speed**\nQuite high\nStay tall."), "Stay tall.");
  assert.equal(removeForbidden("सीधे रहें। क्या एक्शन वैध है? बिल्कुल। आराम करें।"), "सीधे रहें। आराम करें।");
});

test("our own disclaimer passes, but cannot carry a claim through", () => {
  const { notAssessed } = COACH_WORDS.en.disclaimers;
  assert.equal(removeForbidden(`${notAssessed} Still, your action is legal.`), notAssessed);
  assert.equal(removeForbidden(notAssessed.replace(".", ", but yours is fine.")), "");
});

test("every string of a report is filtered", () => {
  const report = { score: 7, findings: [{ text: "Good brace. Your action is legal." }] };
  assert.deepEqual(removeForbiddenDeep(report), { score: 7, findings: [{ text: "Good brace." }] });
});
