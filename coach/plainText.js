import { latinDigits } from "../rules/typedNumber.js";

/**
 * Text as the coach's patterns and search expect it: lower case, one space between words, and without the differences
 * that do not change a word (accents, nukta, the two nasal marks, digit script, Markdown, hyphens, invisible characters).
 */
export const plainText = (text) =>
  latinDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|\p{Cf}|[*`~'’]/gu, "")
    .replace(/\u0901/g, "\u0902")
    .replace(/[\s_\p{Pd}]+/gu, " ")
    .trim();

/** Latin and Devanagari only: `\p{L}` makes these long patterns many times slower to compile. */
const LETTER = String.raw`[a-z\u0900-\u0963]`;

/**
 * A pattern for `plainText` that matches any of the given regular expressions as whole words; `*` stands for the rest
 * of a word. It is needed because `\b` and `\w` know nothing of Devanagari.
 */
export const anyWord = (...patterns) =>
  `(?<!${LETTER})(?:${patterns.join("|").replaceAll("*", `${LETTER}*`)})(?!${LETTER})`;

export const matcher = (...patterns) => new RegExp(patterns.join("|"), "u");
