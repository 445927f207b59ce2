import { localDay } from "../../rules/calendarDays.js";

const NUMERIC = { year: "numeric", month: "2-digit", day: "2-digit" };

/** An instant's date where the user is, by the request's Time-Zone header. With no zone that we know, the server's. */
export function userDay({ headers }, instant = new Date()) {
  try {
    const format = new Intl.DateTimeFormat("en", { timeZone: headers["time-zone"], ...NUMERIC });
    const { year, month, day } = Object.fromEntries(format.formatToParts(instant).map((p) => [p.type, p.value]));
    return `${year}-${month}-${day}`;
  } catch {
    // A phone may know a newer zone than the server does, which is no reason to refuse it.
    return localDay(instant);
  }
}
