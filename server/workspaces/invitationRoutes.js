import { z } from "zod";
import { loadUser } from "../accounts/users.js";
import { ApiError, notFound } from "../http/errors.js";
import { email, id, idParams } from "../http/fields.js";
import { limitRate } from "../http/rateLimit.js";
import { findAcademy, findOwnAcademy } from "./academies.js";
import { invitationMail } from "./invitationMail.js";

const DAY_SECONDS = 86_400;

const invitedTo = (workspaceId) => (eb) => eb.and({ workspaceId, status: "invited" });

// An invitation names an address and no account, so it tells the owner nothing about who has one.
export async function invitationRoutes(app, services) {
  const { db, mailer } = services;

  async function refuseMember(academyId, address) {
    const member = await db
      .selectFrom("memberships as m")
      .innerJoin("users as u", "u.id", "m.userId")
      .select("m.id")
      .where("m.workspaceId", "=", academyId)
      .where("u.email", "=", address)
      .executeTakeFirst();
    if (member) throw new ApiError(409, "already_member", "That address is already in this academy.");
  }

  app.post(
    "/workspaces/:id/invites",
    {
      schema: {
        summary: "Invite an address, or send its invitation again",
        params: idParams,
        body: z.object({ email }),
      },
    },
    async ({ userId, params, body }, reply) => {
      const academy = await findOwnAcademy(db, userId, params.id);
      await refuseMember(academy.id, body.email);
      await limitRate(services, { name: "reinvite", key: `${userId} ${body.email}`, max: 3, perSeconds: DAY_SECONDS });
      await limitRate(services, { name: "invite", key: userId, max: 50, perSeconds: DAY_SECONDS });
      await mailer.send(invitationMail({ academy, owner: await loadUser(db, userId), email: body.email }));
      const invitation = await db
        .insertInto("memberships")
        .values({ workspaceId: academy.id, role: "member", status: "invited", invitedEmail: body.email })
        .onConflict((conflict) => conflict.columns(["workspaceId", "invitedEmail"]).doUpdateSet({ role: "member" }))
        .returning(["id", "workspaceId", "role", "status", "invitedEmail"])
        .executeTakeFirstOrThrow();
      return reply.code(201).send(invitation);
    },
  );

  app.delete(
    "/workspaces/:id/invites/:inviteId",
    { schema: { summary: "Withdraw an invitation", params: z.object({ id, inviteId: id }) } },
    async ({ userId, params }, reply) => {
      await findOwnAcademy(db, userId, params.id);
      await db
        .deleteFrom("memberships")
        .where(invitedTo(params.id))
        .where("id", "=", params.inviteId)
        .returning("id")
        .executeTakeFirstOrThrow(() => notFound("invitation"));
      return reply.code(204).send();
    },
  );

  app.post(
    "/workspaces/:id/join",
    { schema: { summary: "Accept an invitation; a repeat is harmless", params: idParams } },
    async ({ userId, params }) => {
      const user = await loadUser(db, userId);
      await db
        .updateTable("memberships")
        .set({ userId, status: "active" })
        .where(invitedTo(params.id))
        .where("invitedEmail", "=", user.email)
        .execute();
      return findAcademy(db, userId, params.id);
    },
  );

  app.post(
    "/workspaces/:id/decline",
    { schema: { summary: "Decline an invitation", params: idParams } },
    async ({ userId, params }, reply) => {
      const user = await loadUser(db, userId);
      await db
        .deleteFrom("memberships")
        .where(invitedTo(params.id))
        .where("invitedEmail", "=", user.email)
        .returning("id")
        .executeTakeFirstOrThrow(() => notFound("invitation"));
      return reply.code(204).send();
    },
  );
}
