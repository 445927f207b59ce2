// Between a session and its form: { type, day, time, minutes, balls, effort }, with the numbers as they were typed.
import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { clockTimeOf, dayOf, localDay } from "./calendarDays.js";
import { sessionSchema } from "./trainingSession.js";
import { readTypedNumber } from "./typedNumber.js";

const MINUTE_UNITS = ["minutes", "minute", "mins", "min", "m", "मिनट"];
const BALL_UNITS = ["balls", "ball", "गेंदें", "गेंद", "बॉल"];

const allows = (field, value) => sessionSchema.shape[field].safeParse(value).success;
const checked = (field, value) => (allows(field, value) ? { value } : { problem: "out_of_range" });

// Whole minutes, as the log shows them, unless that would be none.
const minutesText = (seconds) => `${seconds < 60 ? Number((seconds / 60).toFixed(2)) : Math.round(seconds / 60)}`;

/** A session to fill in, starting at this time of day on `day`. */
export function blankSession(id, now, day = localDay(now)) {
  return { id, type: "bowling", startedAt: formatISO(parseISO(`${day}T${lightFormat(now, "HH:mm:ss")}`)) };
}

/** The form for a session, which may still lack its duration, balls or effort. */
export function formOf(session) {
  return {
    type: session.type,
    day: dayOf(session),
    time: clockTimeOf(session),
    minutes: session.durationSec ? minutesText(session.durationSec) : "",
    balls: session.balls ? `${session.balls}` : "",
    effort: session.effort ?? null,
  };
}

function readStart({ day, time }, opened, now) {
  // An untouched start keeps its seconds and the offset where it was logged.
  if (day === dayOf(opened) && time === clockTimeOf(opened)) return { value: opened.startedAt };
  const start = parseISO(`${day}T${time}`);
  if (!day || !time || !isValid(start)) return { problem: "empty" };
  if (start > now) return { problem: day > localDay(now) ? "future_day" : "future_time" };
  return checked("startedAt", formatISO(start));
}

function readDuration({ minutes }, opened) {
  if (opened.durationSec && minutes === minutesText(opened.durationSec)) {
    return checked("durationSec", opened.durationSec);
  }
  const { value, problem } = readTypedNumber(minutes, MINUTE_UNITS);
  return problem ? { problem } : checked("durationSec", Math.round(value * 60));
}

function readBalls({ balls }) {
  const { value, problem } = readTypedNumber(balls, BALL_UNITS);
  if (problem) return problem === "empty" ? { value: 0 } : { problem };
  return Number.isInteger(value) ? checked("balls", value) : { problem: "not_whole" };
}

/**
 * Reads a form that was opened on the session `opened`. Returns `{ session }`, or `{ problems }` with a code for each
 * of `startedAt`, `durationSec`, `balls` and `effort` that cannot be saved.
 */
export function readSessionForm(form, opened, now) {
  const fields = Object.entries({
    startedAt: readStart(form, opened, now),
    durationSec: readDuration(form, opened),
    balls: readBalls(form),
    effort: allows("effort", form.effort) ? { value: form.effort } : { problem: "empty" },
  });
  const problems = fields.filter(([, read]) => read.problem).map(([field, read]) => [field, read.problem]);
  if (problems.length > 0) return { problems: Object.fromEntries(problems) };

  const values = Object.fromEntries(fields.map(([field, read]) => [field, read.value]));
  return { session: { id: opened.id, type: form.type, ...values, planSessionId: opened.planSessionId ?? null } };
}
