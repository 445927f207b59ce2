import { sql } from "kysely";
import { secondsFromNow } from "../database/sql.js";
import { ApiError } from "./errors.js";

/** Counts one use of `name` by `key`, across all servers, and throws a 429 past `max`. Local mode has no limits. */
export async function limitRate({ db, keyedHash, settings }, { name, key, max, perSeconds }) {
  if (settings.local) return;
  const over = sql`rate_limits.expires_at <= now()`;
  const { uses, secondsLeft } = await db
    .insertInto("rateLimits")
    .values({ keyHash: keyedHash(`rate ${name}`, key), uses: 1, expiresAt: secondsFromNow(perSeconds) })
    .onConflict((conflict) =>
      conflict.column("keyHash").doUpdateSet({
        uses: sql`case when ${over} then 1 else rate_limits.uses + 1 end`,
        expiresAt: sql`case when ${over} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(["uses", sql`ceil(extract(epoch from expires_at - now()))::integer`.as("secondsLeft")])
    .executeTakeFirstOrThrow();
  if (uses <= max) return;
  const message = `Too many attempts. Try again in ${Math.ceil(secondsLeft / 60)} min.`;
  throw new ApiError(429, "rate_limited", message, { retryAfterSeconds: secondsLeft });
}
