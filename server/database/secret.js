import { createHmac, randomBytes } from "node:crypto";

/**
 * Returns `keyedHash(purpose, text)`, an HMAC under the server's secret. The secret is made at the first start and kept
 * in the database, so every machine and every restored backup agrees on it.
 */
export async function loadKeyedHash(db) {
  await db
    .insertInto("secrets")
    .values({ name: "signing", value: randomBytes(32).toString("hex") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom("secrets").select("value").where("name", "=", "signing").executeTakeFirst();
  return (purpose, text) => createHmac("sha256", value).update(`${purpose}\n${text}`).digest("base64url");
}
