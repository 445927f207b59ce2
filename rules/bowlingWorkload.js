// Coaching rules of thumb, not injury predictions. They only ever suggest less bowling.
import { dayOf, daysBetween, sessionsBetween, shiftDay } from "./calendarDays.js";
import { streak, totalsOf } from "./trainingWeek.js";

const JUMP_RATIO = 1.5;
const JUMP_LEAST_BALLS = 30; // One junior spell: going from 6 balls to 12 is no jump.
const USUAL_WEEKS = { least: 2, most: 4 };
const DAYS_IN_A_ROW = 3;

const involvesBowling = (session) => session.type === "bowling" || session.balls > 0;

const earliestDay = (sessions, today) =>
  sessions.reduce((first, session) => (dayOf(session) < first ? dayOf(session) : first), today);

/** The first day whose sessions can change whether there is a note. */
export const workloadStart = (today) => shiftDay(today, -6 - 7 * USUAL_WEEKS.most);

function jumpNote(sessions, today, firstDay) {
  const recentStart = shiftDay(today, -6);
  // Weeks before the log began are unknown, not rest, so they stay out of the average.
  const weeks = Math.min(USUAL_WEEKS.most, Math.floor(daysBetween(firstDay, recentStart) / 7));
  if (weeks < USUAL_WEEKS.least) return null;

  const { balls } = totalsOf(sessionsBetween(sessions, recentStart, today));
  const before = sessionsBetween(sessions, shiftDay(recentStart, -7 * weeks), shiftDay(recentStart, -1));
  const usual = Math.round(totalsOf(before).balls / weeks);
  return balls >= usual * JUMP_RATIO && balls - usual >= JUMP_LEAST_BALLS ? { code: "jump", balls, usual } : null;
}

function daysInARowNote(sessions, today) {
  const days = streak(sessions.filter(involvesBowling), today);
  return days >= DAYS_IN_A_ROW ? { code: "days_in_a_row", days } : null;
}

/**
 * Reasons to ease off: `{ code: "jump", balls, usual }` for the last seven days, `{ code: "days_in_a_row", days }`.
 * With only the sessions since `workloadStart`, give the log's `firstDay` too.
 */
export const workloadNotes = (sessions, today, firstDay = earliestDay(sessions, today)) =>
  [jumpNote(sessions, today, firstDay), daysInARowNote(sessions, today)].filter(Boolean);
