import { forbiddenSubjects } from "./forbiddenSubjects.js";
import { anyWord, matcher, plainText } from "./plainText.js";
import { COACH_WORDS } from "./say.js";

/** Our own statement of what we do not assess has to name those subjects. Only its exact words pass. */
const OWN_DISCLAIMERS = new Set(Object.values(COACH_WORDS).map(({ disclaimers }) => disclaimers.notAssessed));

/** The full stop after a list number or Hindi's "ms" ends no sentence. */
const SENTENCE_END = /(?<=[.!?।॥]["”)*]{0,3}\s)(?<!^\s*\d+\.\s|मि\.से\.\s)/u;
const CARRIES_ON = matcher(
  `^\\P{L}*${anyWord("its?|thats?|this|so|which|about|around|roughly|yes|no", "yeh?|[vw]oh?|isk[aie]|lagbhag|kareeb|haa?n", "यह|ये|वह|वो|इसक[ाीे]|लगभग|करीब|हां")}`,
  String.raw`^\P{L}*\d+ ?°?\P{L}*$`,
);
const LEADS_ON = /[:?][\s*]*$|^\s*#|^\s*\*\*[^*]+\*\*\s*$/u;

/**
 * The text without its sentences on forbidden subjects. A sentence that only continues a removed one ("It is about 20°",
 * or whatever follows a removed heading or question) goes with it.
 */
export function removeForbidden(text) {
  let removed = null;
  const keep = (sentence) => {
    if (sentence.trim() === "") return true;
    const continues = removed !== null && (LEADS_ON.test(removed) || CARRIES_ON.test(plainText(sentence)));
    const goes = !OWN_DISCLAIMERS.has(sentence.trim()) && (continues || forbiddenSubjects(sentence).length > 0);
    removed = goes ? sentence : null;
    return !goes;
  };
  const lines = text.split(/\r?\n/).flatMap((line) => {
    const sentences = line.split(SENTENCE_END);
    const kept = sentences.filter(keep);
    if (kept.length === sentences.length) return [line];
    return /\p{L}/u.test(kept.join("")) ? [kept.join("").trimEnd()] : [];
  });
  return lines.join("\n");
}

/** A copy of JSON data with `removeForbidden` applied to every string. */
export function removeForbiddenDeep(data) {
  const seen = new Map();
  function filter(value) {
    if (Array.isArray(value)) return value.map(filter);
    if (value?.constructor === Object)
      return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, filter(each)]));
    if (typeof value !== "string") return value;
    if (!seen.has(value)) seen.set(value, removeForbidden(value));
    return seen.get(value);
  }
  return filter(data);
}
