import { dayNumber, dayOf, daysFrom, mondayOf, sessionsBetween } from "./calendarDays.js";
import { SESSION_TYPES } from "./trainingSession.js";

export const BALLS_PER_OVER = 6;

const trainedDays = (sessions) => new Set(sessions.map((session) => dayNumber(dayOf(session))));

function runEndingOn(last, days) {
  let length = 0;
  while (days.has(last - length)) length += 1;
  return length;
}

/** The number of consecutive days with a session, up to today or yesterday. */
export function streak(sessions, today) {
  const days = trainedDays(sessions);
  return runEndingOn(dayNumber(today), days) || runEndingOn(dayNumber(today) - 1, days);
}

export function longestStreak(sessions) {
  const days = trainedDays(sessions);
  let longest = 0;
  for (const day of days) {
    if (!days.has(day + 1)) longest = Math.max(longest, runEndingOn(day, days));
  }
  return longest;
}

/** "done" when today has a session, "open" when a streak will end without one, and "none" with no streak to keep. */
export function streakToday(sessions, today) {
  if (sessions.some((session) => dayOf(session) === today)) return "done";
  return streak(sessions, today) > 0 ? "open" : "none";
}

/** Load is minutes × effort. Seconds are added first and rounded once, so short sessions do not drift. */
export function totalsOf(sessions) {
  let seconds = 0;
  let effortSeconds = 0;
  let balls = 0;
  for (const session of sessions) {
    seconds += session.durationSec;
    effortSeconds += session.durationSec * (session.effort ?? 0);
    balls += session.balls ?? 0;
  }
  return { sessions: sessions.length, minutes: Math.round(seconds / 60), balls, load: Math.round(effortSeconds / 60) };
}

/** The sessions of each of `count` days from `first`, as `{ date, sessions }`. */
export function sessionsByDay(sessions, first, count) {
  const days = new Map(daysFrom(first, count).map((date) => [date, { date, sessions: [] }]));
  for (const session of sessions) days.get(dayOf(session))?.sessions.push(session);
  return [...days.values()];
}

/** Sessions that are newest first, in the weeks that have any, as `{ monday, sessions }`. */
export function sessionsByWeek(sessions) {
  const weeks = [];
  for (const session of sessions) {
    if (weeks.length === 0 || dayOf(session) < weeks.at(-1).monday) {
      weeks.push({ monday: mondayOf(dayOf(session)), sessions: [] });
    }
    weeks.at(-1).sessions.push(session);
  }
  return weeks;
}

/** `[type, sum of that field]` for each type that has any, always in the same order. */
export function sumByType(sessions, field) {
  const sums = new Map(SESSION_TYPES.map((type) => [type, 0]));
  for (const session of sessions) sums.set(session.type, sums.get(session.type) + session[field]);
  return [...sums].filter(([, sum]) => sum > 0);
}

/** What a day is marked as. Any bowling makes it a bowling day, since those are the ones to space out. */
export function mainType(sessions) {
  if (sessions.some((session) => session.type === "bowling")) return "bowling";
  return sumByType(sessions, "durationSec").sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Totals for the Monday-to-Sunday week that holds `today`, with the minutes and balls of each of its days. */
export function weekTotals(sessions, today) {
  const dates = daysFrom(mondayOf(today), 7);
  const week = sessionsBetween(sessions, dates[0], dates[6]);
  const days = dates.map((date) => {
    const { minutes, balls } = totalsOf(sessionsBetween(week, date, date));
    return { date, minutes, balls };
  });
  return { ...totalsOf(week), days };
}

/** Balls as a scorer writes them: 40 balls are "6.4" overs. */
export function asOvers(balls) {
  const overs = Math.floor(balls / BALLS_PER_OVER);
  const extra = balls % BALLS_PER_OVER;
  return extra ? `${overs}.${extra}` : `${overs}`;
}
