import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { waitFor } from "../support/waitFor.js";
import { analysesOf, openNewAnalysis, pickClip, submitAnalysis } from "./support/analysisSteps.js";
import { openTab, press, seeText, webAppForTests } from "./support/webApp.js";

const CLIP = join(import.meta.dirname, "../../assets/sample/delivery.mp4");

const app = webAppForTests({ env: { LOG_LEVEL: "silent" } });

async function openStore() {
  const phone = await app.open();
  await openTab(phone.page, "Settings");
  await phone.page.getByRole("button", { name: /^\W*Store/ }).click();
  await seeText(phone.page, "You have 0 credits");
  return phone;
}

test("check 7: Pro with ten used and no credit is blocked with a usage notice, until a credit is bought", async () => {
  const bowler = await app.server.signIn();
  await bowler.givePro({ used: 10 });
  const { page } = await app.open({ bowler });
  await openNewAnalysis(page);
  await pickClip(page, "Side-on", CLIP);
  await submitAnalysis(page, { tier: "full" });

  await page.getByRole("heading", { name: "Store" }).waitFor();
  await seeText(page, "You have used all 10 full analyses of this Pro period");
  await seeText(page, "10 of 10 full analyses used this period");
  assert.deepEqual(await analysesOf(bowler), []);

  await press(page, "Buy 1 credit");
  await press(page, "Continue");
  await press(page, "Analyse");
  const { tier, paidBy } = await waitFor(async () => (await analysesOf(bowler))[0], "the analysis");
  assert.deepEqual([tier, paidBy], ["full", "credit"]);
});

test("packs and Pro are granted at once, and Restore adds nothing twice", async () => {
  const { page, bowler } = await openStore();
  await press(page, "Restore purchases");
  await seeText(page, "Nothing to restore");
  await press(page, "Buy 5 credits");
  await seeText(page, "You have 5 credits");
  await press(page, "Get Pro");
  await seeText(page, "0 of 10 full analyses used this period");

  const bought = await bowler.me();
  assert.deepEqual([bought.credits, bought.entitlement.proActive], [5, true]);
  await press(page, "Restore purchases");
  await seeText(page, "Your purchases are restored.");
  assert.deepEqual(await bowler.me(), bought);
});

test("a receipt whose answer was lost outlasts a restart of the app, and pays once", async () => {
  const { page, bowler } = await openStore();
  await page.route("**/purchases", (route) =>
    route
      .fetch()
      .then(() => route.abort())
      .catch(() => {}),
  );
  await press(page, "Buy 15 credits");
  await seeText(page, "The server cannot be reached");
  await seeText(page, "Your purchase is saved on this phone");

  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  const [resent] = await Promise.all([page.waitForResponse("**/purchases"), page.goto(app.server.url)]);
  assert.equal(resent.status(), 200);
  assert.equal((await bowler.me()).credits, 15);
});

test("against a server that is not in local mode, the Store says that purchases are unavailable", async (t) => {
  await app.server.restart({ local: false });
  t.after(() => app.server.restart({ local: true }));
  const { page } = await openStore();
  await seeText(page, "Purchases are unavailable");
  assert.equal(await page.getByRole("button", { name: /^(Buy|Get Pro|Restore)/ }).count(), 0);
});
