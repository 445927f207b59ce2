import { anyWord, matcher, plainText } from "../plainText.js";
import { adaptReport, writeReport } from "../report.js";
import { coachWords } from "../say.js";

const ORDINALS = [
  "first|1st|pe?a?hl[ae]|pehl[ae]|पहल[ाे]",
  "second|2nd|d(?:oo|u)sr[ae]|दूसर[ाे]",
  "third|3rd|t(?:ee|i)sr[ae]|तीसर[ाे]",
  "fourth|4th|chauth[ae]|चौथ[ाे]",
];
const WEEK = anyWord("week|haft[ae]|हफ्त[ाे]|सप्ताह");
const NAMED_WEEKS = ORDINALS.map((ordinal, index) =>
  matcher(
    `${anyWord(ordinal)} ${WEEK}`,
    `${WEEK} ?(?:${index + 1}|${["one", "two", "three", "four"][index]})(?![\\p{L}\\d])`,
  ),
);
const NEXT_WEEK = matcher(`${anyWord("next|agl[ae]|अगल[ाे]")} ${WEEK}`);

function weekAsked(question, currentWeek) {
  const plain = plainText(question);
  const named = NAMED_WEEKS.findIndex((pattern) => pattern.test(plain));
  if (named >= 0) return named + 1;
  return NEXT_WEEK.test(plain) ? currentWeek + 1 : currentWeek;
}

/** A stored report stays in its own language, so the coach writes it afresh in the language of the reply. */
function reportIn(lang, { measurements, planStart, planAdapts, log, today }) {
  if (!planStart) return null;
  const report = writeReport({ measurements, lang, startDate: planStart });
  return planAdapts ? { ...report, ...adaptReport(report, { log, today }) } : report;
}

/**
 * All that either coach may know, in one language. `bowler` holds `measurements` (null with no analysis), `planStart`
 * (null unless the analysis is a full one), `planAdapts`, `log` (null when it is not the asker's own) and `today`.
 */
export const brief = (bowler, question, lang) => ({
  lang,
  words: coachWords(lang),
  measurements: bowler.measurements,
  report: reportIn(lang, bowler),
  log: bowler.log,
  today: bowler.today,
  weekAsked: (currentWeek) => weekAsked(question, currentWeek),
});
