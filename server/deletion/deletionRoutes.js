import { identityKey, loadUser, lockUser } from "../accounts/users.js";
import { deleteAnalysis, UNFINISHED } from "../analyses/lifecycle.js";
import { closeAcademy, ownAcademies } from "../workspaces/academies.js";
import { eraseFiles } from "./eraseFilesJob.js";
import { rememberUsedAllowances } from "./usedAllowances.js";

const lockAnalysesOf = (trx, userId) =>
  trx.selectFrom("analyses").select(["id", "status"]).where("subjectUserId", "=", userId).forUpdate().execute();

const identityOf = (trx, userId) =>
  trx.selectFrom("identities").selectAll().where("userId", "=", userId).executeTakeFirstOrThrow().then(identityKey);

/** Every record goes in this transaction, most by cascade. It also queues the jobs that remove the files. */
async function deleteAccount(trx, services, userId) {
  // Analyses before their user, in the order in which workers lock them.
  await lockAnalysesOf(trx, userId);
  const { email } = await lockUser(trx, userId);

  // With the user locked and the memberships gone, nobody can add an analysis whose files would be missed.
  await trx
    .deleteFrom("memberships")
    .where((eb) => eb("userId", "=", userId).or("invitedEmail", "=", email))
    .execute();
  const analyses = await lockAnalysesOf(trx, userId);
  const ids = analyses.map(({ id }) => id);
  await eraseFiles(trx, services, ids);
  // These are refunded, to the user or to an academy's owner.
  for (const { id, status } of analyses) if (UNFINISHED.includes(status)) await deleteAnalysis(trx, services, id);
  for (const { id } of await ownAcademies(trx, userId)) await closeAcademy(trx, id);

  // Read again, since an unfinished free analysis has just been given back.
  const user = await loadUser(trx, userId);
  await rememberUsedAllowances(trx, services, email ?? (await identityOf(trx, userId)), user);
  await trx.deleteFrom("users").where("id", "=", userId).execute();
}

export async function deletionRoutes(app, services) {
  app.delete("/me", { schema: { summary: "Delete the account and all that it holds" } }, async ({ userId }, reply) => {
    await services.db.transaction().execute((trx) => deleteAccount(trx, services, userId));
    return reply.code(204).send();
  });
}
