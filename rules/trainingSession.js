// What a training session may hold. The app's form and the server's routes both check against these schemas.
import { z } from "zod";

export const SESSION_TYPES = ["bowling", "gym", "ground", "mobility"];

export const SESSION_LIMITS = { hours: 12, balls: 600, effort: 10, firstYear: 2000 };

/** How far ahead of the server's clock a phone's may run before its sessions count as being in the future. */
const CLOCK_SLACK_MS = 24 * 3_600_000;

const wholeNumber = (least, most, unit = "") =>
  z
    .int({ error: `must be a whole number from ${least} to ${most}${unit}` })
    .min(least)
    .max(most);

const timestamp = z.iso
  .datetime({ offset: true, error: "must be a time with its offset, such as 2027-01-06T23:40:00+05:30", abort: true })
  .max(40);

export const sessionIdSchema = z
  .string({ error: "must be 1 to 100 letters, digits or the signs _ . : -" })
  .regex(/^[\w.:-]{1,100}$/);

export const sessionSchema = z.object({
  type: z.enum(SESSION_TYPES, { error: `must be one of ${SESSION_TYPES.join(", ")}` }),
  startedAt: timestamp
    .refine((text) => text >= `${SESSION_LIMITS.firstYear}`, `must be in ${SESSION_LIMITS.firstYear} or later`)
    .refine((text) => Date.parse(text) <= Date.now() + CLOCK_SLACK_MS, "must not be in the future"),
  durationSec: wholeNumber(1, SESSION_LIMITS.hours * 3600, " seconds"),
  balls: wholeNumber(0, SESSION_LIMITS.balls).default(0),
  effort: wholeNumber(1, SESSION_LIMITS.effort),
  planSessionId: sessionIdSchema.nullable().default(null),
  updatedAt: timestamp,
});

/** Of two versions of a session the later edit wins, and on a tie the one that the server holds. */
export const replacesStored = (edit, stored) => Date.parse(edit.updatedAt) > Date.parse(stored.updatedAt);

// Text order is by the bowler's own date and clock, so a day's sessions stay together after a flight.
const sortKey = (session) => session.startedAt + session.id;
export const newestFirst = (a, b) => (sortKey(a) < sortKey(b) ? 1 : -1);
