import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import i18n from "../../src/i18n";
import { STRINGS } from "../../src/i18n/strings";

const SRC = join(process.cwd(), "src");

const flatten = (node, path) =>
  typeof node === "string"
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
const blanksByKey = (file, subject) =>
  Object.fromEntries(flatten(file, subject).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]));

describe.each(Object.entries(STRINGS))("the %s strings", (subject, [english, hindi, hinglish]) => {
  test("have the same keys and blanks in all three languages", () => {
    expect(blanksByKey(hindi, subject)).toEqual(blanksByKey(english, subject));
    expect(blanksByKey(hinglish, subject)).toEqual(blanksByKey(english, subject));
  });

  test("are never empty, and Hindi sentences are in Devanagari while Hinglish ones are not", () => {
    const isSentence = (text) => /\p{L}+ \p{L}+ \p{L}+/u.test(text);
    const devanagari = (text) => /\p{Script=Devanagari}/u.test(text);
    expect(flatten([english, hindi, hinglish], subject).filter(([, text]) => !text.trim())).toEqual([]);
    expect(flatten(hindi, subject).filter(([, text]) => isSentence(text) && !devanagari(text))).toEqual([]);
    expect(flatten(hinglish, subject).filter(([, text]) => devanagari(text))).toEqual([]);
  });
});

test("every strings file is registered", () => {
  const subjects = readdirSync(join(SRC, "i18n/en")).map((file) => file.replace(".json", ""));
  expect(subjects.sort()).toEqual(Object.keys(STRINGS).sort());
});

test("every key that the code names exists", () => {
  const quotedKey = new RegExp(
    `(?<=")(?:${Object.keys(STRINGS).join("|")})\\.[\\w.]+(?=")|(?<=\\bt\\(")[\\w.]+(?=")`,
    "g",
  );
  const keys = readdirSync(SRC, { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .flatMap((file) => readFileSync(join(SRC, file), "utf8").match(quotedKey) ?? [])
    .filter((key) => !/\.(pdf|csv|mp4|json)$/.test(key));
  expect(keys).toContain("common.retry");
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
