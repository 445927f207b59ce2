import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import * as fc from "fast-check";
import { standInClip } from "../support/standInEngine.js";
import { startTestServer } from "../support/testServer.js";
import { waitFor } from "../support/waitFor.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const START_CREDITS = 2;
const START_SLOTS_USED = 8;
const sum = (rows) => rows.reduce((total, { amount }) => total + amount, 0);

const step = fc.oneof(
  fc.record({
    act: fc.constant("submit"),
    tier: fc.constantFrom("pose", "full"),
    fails: fc.boolean(),
    sent: fc.boolean(),
  }),
  fc.record({ act: fc.constantFrom("cancel", "retry", "retry", "upload", "delete"), which: fc.nat() }),
);
// The steps of one round are made at the same moment.
const history = fc.array(fc.array(step, { minLength: 2, maxLength: 4 }), { minLength: 4, maxLength: 7 });

async function take(user, made, { act, tier, fails, sent, which }) {
  const upload = ({ clips, bytes }) => user.sendChunk(clips[0].id, bytes);
  if (act === "submit") {
    const bytes = standInClip(fails ? { fail: "no_bowler" } : {});
    const answer = await user.order(bytes, { tier });
    if (answer.status !== 201) return answer;
    made.push({ ...answer.body, bytes });
    return sent ? upload({ ...answer.body, bytes }) : answer;
  }
  const target = made[which % made.length];
  if (!target) return user.get("/me");
  if (act === "upload") return upload(target);
  return act === "delete" ? user.delete(`/analyses/${target.id}`) : user.post(`/analyses/${target.id}/${act}`);
}

/** Reads everything at one instant, since the worker is still finishing and failing analyses. */
function booksOf({ id }) {
  return server.services.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (trx) => ({
      user: await trx.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst(),
      pro: await trx.selectFrom("entitlements").selectAll().where("userId", "=", id).executeTakeFirst(),
      ledger: await trx.selectFrom("ledger").selectAll().where("userId", "=", id).orderBy("id").execute(),
      analyses: await trx.selectFrom("analyses").selectAll().where("subjectUserId", "=", id).execute(),
    }));
}

function checkBooks({ user, pro, ledger, analyses }) {
  const opening = { free: 1, credit: 0, pro: 10 };
  const balance = (source, rows = ledger) => opening[source] + sum(rows.filter((row) => row.source === source));
  assert.deepEqual(
    [Number(user.freePoseAvailable), user.credits, 10 - (pro?.fullUsedThisPeriod ?? 0)],
    [balance("free"), balance("credit"), balance("pro")],
  );
  ledger.forEach(({ source }, at) => assert.ok(balance(source, ledger.slice(0, at + 1)) >= 0, `${source} below zero`));

  for (const { id, status, paidBy } of analyses) {
    const held = ledger.filter(
      (row) => row.analysisId === id && row.kind === "reserve" && !ledger.some(({ releases }) => releases === row.id),
    );
    assert.deepEqual(
      held.map(({ source }) => source),
      status === "failed" ? [] : [paidBy],
      `a ${status} analysis`,
    );
  }
}

test("under any mix of submits, failures, retries, cancels and deletes, balances match the ledger", async () => {
  const seen = new Set();
  const property = fc.asyncProperty(fc.boolean(), history, async (isPro, rounds) => {
    const user = await server.signIn();
    await user.giveCredits(START_CREDITS);
    if (isPro) await user.givePro({ used: START_SLOTS_USED });
    const made = [];
    for (const round of rounds) {
      for (const { status, body } of await Promise.all(round.map((one) => take(user, made, one)))) {
        assert.ok(status < 500, JSON.stringify(body));
        seen.add(status);
      }
      checkBooks(await booksOf(user));
    }
    const atRest = ({ status }) => ["uploading", "done", "failed"].includes(status);
    await waitFor(async () => (await booksOf(user)).analyses.every(atRest), "the worker to finish");
    const books = await booksOf(user);
    checkBooks(books);
    books.ledger.forEach(({ kind, source }) => seen.add(`${kind} ${source}`));
    books.analyses.forEach(({ status, failCode }) => seen.add(failCode ?? status));
  });
  await fc.assert(property, { seed: 4, numRuns: 25, endOnFailure: true });

  for (const outcome of [402, 409, "release free", "release credit", "release pro", "done", "no_bowler", "cancelled"]) {
    assert.ok(seen.has(outcome), `no history reached ${outcome}`);
  }
});
