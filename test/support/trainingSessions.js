import { shiftDay } from "../../rules/calendarDays.js";

let made = 0;

/** A valid session. `when` is a whole timestamp, or a day, which means its evening in India. */
export function sessionOn(when, fields = {}) {
  made += 1;
  return {
    id: `session-${process.pid}-${made}`,
    type: "bowling",
    startedAt: when.length === 10 ? `${when}T17:30:00+05:30` : when,
    durationSec: 1200,
    balls: 36,
    effort: 7,
    planSessionId: null,
    updatedAt: "2025-01-01T00:00:00.000Z",
    ...fields,
  };
}

/** `count` sessions, newest first, `perDay` on every day back from `lastDay`, with ids as long as the app's. */
export function unbrokenLog(count, lastDay, perDay) {
  const types = ["bowling", "gym", "ground", "mobility"];
  return Array.from({ length: count }, (_, index) => {
    const hour = `${20 - 4 * (index % perDay)}`.padStart(2, "0");
    return sessionOn(`${shiftDay(lastDay, -Math.floor(index / perDay))}T${hour}:00:00+05:30`, {
      id: crypto.randomUUID(),
      type: types[index % 4],
      durationSec: 1500 + 37 * (index % 60),
      balls: index % 4 === 0 ? 30 : 0,
      planSessionId: index % 2 === 0 ? `${crypto.randomUUID()}:4:7:evening` : null,
      syncState: "synced",
    });
  });
}

/** Runs `work` with this process's clock in another time zone. */
export function inZone(zone, work) {
  const home = process.env.TZ;
  process.env.TZ = zone;
  try {
    return work();
  } finally {
    if (home === undefined) delete process.env.TZ;
    else process.env.TZ = home;
  }
}
