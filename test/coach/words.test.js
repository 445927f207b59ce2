import assert from "node:assert/strict";
import { test } from "node:test";
import { removeForbidden } from "../../coach/forbidden.js";
import { COACH_WORDS } from "../../coach/say.js";
import { LANGUAGES, WORDS } from "../../rules/wording.js";
import { flattenWords } from "../support/flattenWords.js";

const shapeOf = (tree) =>
  flattenWords(tree)
    .map(([key, text]) => `${key} ${(text.match(/\{\{\w+\}\}/g) ?? []).sort()}`)
    .sort();
const prose = (text) => text.replace(/\{\{\w+\}\}/g, "");

for (const lang of LANGUAGES) {
  const strings = flattenWords(COACH_WORDS[lang]);

  test(`${lang} has every string, with the same blanks, in its own script`, () => {
    assert.deepEqual(shapeOf(COACH_WORDS[lang]), shapeOf(COACH_WORDS.en));
    for (const [key, text] of strings) {
      assert.notEqual(text.trim(), "", key);
      if (/\p{L}/u.test(prose(text))) assert.equal(/\p{sc=Devanagari}/u.test(text), lang === "hi", key);
    }
  });

  test(`the filter leaves all of our own ${lang} words alone`, () => {
    const eaten = [...strings, ...flattenWords(WORDS[lang])].filter(([, text]) => removeForbidden(text) !== text);
    assert.deepEqual(eaten, []);
  });
}

test("no Hinglish sentence is left in English", () => {
  const english = new Map(flattenWords(COACH_WORDS.en));
  const same = flattenWords(COACH_WORDS.hinglish).filter(
    ([key, text]) => text.endsWith(".") && text === english.get(key),
  );
  assert.deepEqual(same, []);
});
