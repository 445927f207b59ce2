import { clockTimeOf, dayOf } from "./calendarDays.js";
import { totalsOf } from "./trainingWeek.js";

// Every cell is a number, a time or a fixed word, so none needs quoting and none can be read as a formula.
const COLUMNS = {
  date: dayOf,
  time: clockTimeOf,
  type: (session) => session.type,
  minutes: (session) => Number((session.durationSec / 60).toFixed(2)),
  balls: (session) => session.balls,
  effort: (session) => session.effort,
  load: (session) => totalsOf([session]).load,
  started_at: (session) => session.startedAt,
};

/** The log as CSV, one row a session in the order given. */
export function trainingCsv(sessions) {
  const rows = sessions.map((session) => Object.values(COLUMNS).map((cell) => cell(session)));
  return [Object.keys(COLUMNS), ...rows].map((row) => `${row.join(",")}\r\n`).join("");
}
