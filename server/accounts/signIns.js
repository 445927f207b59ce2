import { createHash, randomBytes } from "node:crypto";
import { loadUser, signedOut } from "./users.js";

const hashOf = (token) => createHash("sha256").update(token).digest("base64url");

const tokenIn = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";

/** Signs the user in. Local mode gives a user the same token each time, and no other mode accepts it. */
export async function signIn(trx, { settings: { local }, keyedHash }, userId) {
  const token = local ? keyedHash("local token", userId) : randomBytes(32).toString("base64url");
  await trx
    .insertInto("signIns")
    .values({ tokenHash: hashOf(token), userId, local })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { token, user: await loadUser(trx, userId) };
}

/** The id of the user whose token the request carries, or a 401. */
export async function requireSignIn({ db, settings }, request) {
  const found = await db
    .selectFrom("signIns")
    .select(["userId", "local"])
    .where("tokenHash", "=", hashOf(tokenIn(request)))
    .executeTakeFirst();
  if (!found || (found.local && !settings.local)) throw signedOut();
  return found.userId;
}

export async function signOut({ db }, request) {
  await db
    .deleteFrom("signIns")
    .where("tokenHash", "=", hashOf(tokenIn(request)))
    .execute();
}
