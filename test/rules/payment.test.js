import assert from "node:assert/strict";
import { test } from "node:test";
import { whoPays, whyUnpaid } from "../../rules/payment.js";

const user = (freePoseAvailable, credits, slotsUsed) => ({
  freePoseAvailable,
  credits,
  entitlement: { proActive: slotsUsed !== undefined, fullUsedThisPeriod: slotsUsed ?? 0 },
});

for (const [who, account, pose, full] of [
  ["a new user", user(true, 0), "free", null],
  ["a new user with a credit", user(true, 1), "free", "credit"],
  ["a user with nothing left", user(false, 0), null, null],
  ["a user with a credit", user(false, 1), "credit", "credit"],
  ["a new Pro user", user(true, 1, 0), "free", "pro"],
  ["a Pro user on the last slot", user(false, 1, 9), "pro", "pro"],
  ["a Pro user with no slot and a credit", user(false, 1, 10), "pro", "credit"],
  ["a Pro user with no slot and no credit", user(false, 0, 10), "pro", null],
]) {
  test(`${who}: a pose analysis is paid by ${pose}, and a full one by ${full}`, () => {
    assert.deepEqual([whoPays("pose", account), whoPays("full", account)], [pose, full]);
  });
}

test("a Pro user who is blocked is told of the limit, and anyone else of the price", () => {
  assert.equal(whyUnpaid("full", user(false, 0, 10)), "pro_limit_reached");
  assert.equal(whyUnpaid("full", user(false, 0)), "payment_required");
});
