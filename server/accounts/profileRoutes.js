import { z } from "zod";
import { ARMS } from "../../rules/profile.js";
import { LANGUAGES } from "../../rules/wording.js";
import { name } from "../http/fields.js";
import { loadUser } from "./users.js";

const profile = z
  .object({ displayName: name, bowlingArm: z.enum(ARMS), appLang: z.enum(LANGUAGES), reportLang: z.enum(LANGUAGES) })
  .partial();

export async function profileRoutes(app, { db }) {
  app.get("/me", { schema: { summary: "The user and their balances" } }, ({ userId }) => loadUser(db, userId));

  app.patch("/me", { schema: { summary: "Change the profile", body: profile } }, async ({ userId, body }) => {
    if (Object.keys(body).length > 0) await db.updateTable("users").set(body).where("id", "=", userId).execute();
    return loadUser(db, userId);
  });
}
