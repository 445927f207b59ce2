import { daysBetween } from "./calendarDays.js";

export const PLAN_WEEKS = 4;

/** Where a day falls in a plan that starts on `startDate`. Weeks before it are 0 or less, and after it above 4. */
export function planPosition(startDate, date) {
  const days = daysBetween(startDate, date);
  const week = Math.floor(days / 7) + 1;
  return { week, day: days - (week - 1) * 7 + 1 };
}
