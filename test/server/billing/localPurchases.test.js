import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { expectError, expectStatus } from "../../support/apiClient.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer({ env: { LOG_LEVEL: "silent" } });
after(() => server.close());

const send = (user, productId, receipt = randomUUID()) =>
  user.post("/purchases", { store: "local", productId, receipt });
const buy = async (...purchase) => expectStatus(200, await send(...purchase));
const orderFull = (user) => user.order(undefined, { tier: "full" });
const used = async (user) => (await user.me()).entitlement.fullUsedThisPeriod;

test("each pack adds its credits", async () => {
  const bowler = await server.signIn();
  const balances = [];
  for (const pack of ["credits_1", "credits_5", "credits_15"]) balances.push((await buy(bowler, pack)).credits);
  assert.deepEqual(balances, [1, 6, 21]);
});

test("a receipt sent twenty times at once by two accounts pays once, to one", async () => {
  const bowlers = [await server.signIn(), await server.signIn()];
  const receipt = randomUUID();
  const answers = await Promise.all(Array.from({ length: 20 }, (_, n) => send(bowlers[n % 2], "credits_5", receipt)));
  const credits = await Promise.all(bowlers.map(async (bowler) => (await bowler.me()).credits));
  assert.deepEqual(credits.toSorted(), [0, 5]);
  answers.forEach((answer, n) =>
    credits[n % 2] ? expectStatus(200, answer) : expectError(409, "receipt_used", answer),
  );
});

test("a spent receipt buys nothing under another product's name", async () => {
  const bowler = await server.signIn();
  const receipt = randomUUID();
  const before = await buy(bowler, "credits_1", receipt);
  assert.deepEqual(await buy(bowler, "pro_monthly", receipt), before);
});

test("Pro gives ten full analyses, then takes credits, then blocks with a usage notice", async () => {
  const bowler = await server.signIn();
  const { entitlement } = await buy(bowler, "pro_monthly");
  const days = (Date.parse(entitlement.periodEnd) - Date.parse(entitlement.periodStart)) / 86_400_000;
  assert.ok(days > 27 && days < 32, `${days} days`);
  await buy(bowler, "credits_1");

  const payers = [];
  for (let n = 0; n < 11; n++) payers.push(expectStatus(201, await orderFull(bowler)).paidBy);
  assert.deepEqual(payers, [...Array(10).fill("pro"), "credit"]);
  assert.match(expectError(402, "pro_limit_reached", await orderFull(bowler)).message, /10 full analyses/);
  assert.equal((await bowler.get("/analyses")).body.analyses.length, 11);
});

test("a renewal resets the usage, and the same receipt again neither resets nor extends", async () => {
  const bowler = await server.signIn();
  const receipt = randomUUID();
  const { entitlement } = await buy(bowler, "pro_monthly", receipt);
  await orderFull(bowler);
  assert.deepEqual((await buy(bowler, "pro_monthly", receipt)).entitlement, { ...entitlement, fullUsedThisPeriod: 1 });
  assert.equal((await buy(bowler, "pro_monthly")).entitlement.fullUsedThisPeriod, 0);
});

test("a slot released after a renewal does not add to the new period", async () => {
  const bowler = await server.signIn();
  await buy(bowler, "pro_monthly");
  const old = expectStatus(201, await orderFull(bowler));
  await buy(bowler, "pro_monthly");
  const current = expectStatus(201, await orderFull(bowler));
  expectStatus(200, await bowler.post(`/analyses/${old.id}/cancel`));
  assert.equal(await used(bowler), 1);
  expectStatus(200, await bowler.post(`/analyses/${current.id}/cancel`));
  assert.equal(await used(bowler), 0);
});

test("a bad purchase names its field", async () => {
  const bowler = await server.signIn();
  const good = { store: "local", productId: "credits_1", receipt: "r" };
  for (const [field, value] of [
    ["store", "stripe"],
    ["productId", "credits_999"],
    ["receipt", " "],
    ["receipt", 7],
    ["receipt", "x".repeat(20_001)],
  ]) {
    const answer = await bowler.post("/purchases", { ...good, [field]: value });
    assert.equal(expectError(400, "invalid_request", answer).field, field);
  }
});

test("a store that the server is not set up for is a reason to send again, not a verdict", async () => {
  const bowler = await server.signIn();
  for (const store of ["apple", "google"]) {
    expectError(
      503,
      "store_not_set_up",
      await bowler.post("/purchases", { store, productId: "credits_1", receipt: "r" }),
    );
  }
});
