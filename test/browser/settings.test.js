import assert from "node:assert/strict";
import { test } from "node:test";
import { waitFor } from "../support/waitFor.js";
import { openTab, press, seeText, webAppForTests } from "./support/webApp.js";

const app = webAppForTests();

const choose = (page, group, name) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name }).click();
const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function openSettings(options) {
  const phone = await app.open(options);
  await openTab(phone.page, "Settings");
  return phone;
}

test("the two languages change independently, and outlast a restart", async () => {
  const { page, bowler } = await openSettings();
  await seeText(page, "not a medical device");
  await choose(page, "Report language", "Hinglish");
  await waitFor(async () => (await bowler.me()).reportLang === "hinglish", "the report language to be saved");
  await choose(page, "App language", "हिन्दी");
  await seeText(page, "प्रोफ़ाइल");
  await waitFor(async () => (await bowler.me()).appLang === "hi", "the app language to be saved");
  await page.reload();
  await openTab(page, "सेटिंग");
  await page
    .getByRole("radiogroup", { name: "रिपोर्ट की भाषा" })
    .getByRole("radio", { name: "Hinglish", checked: true })
    .waitFor();
});

test("a profile that could not be saved says so and keeps what was typed", async () => {
  const { page, bowler } = await openSettings();
  await page.getByLabel("Your name").fill(" ");
  await seeText(page, "Enter your name.");
  await page.getByLabel("Your name").fill("Asha O'Brien");
  await choose(page, "Bowling arm", "Left");
  await page.context().setOffline(true);
  await press(page, "Save");
  await seeText(page, "The server cannot be reached");
  await page.context().setOffline(false);
  await press(page, "Save");
  await seeText(page, "Your profile is saved.");
  const { displayName, bowlingArm } = await bowler.me();
  assert.deepEqual([displayName, bowlingArm], ["Asha O'Brien", "left"]);
});

test("signing out returns to Sign-in and ends the token", async () => {
  const { page, bowler } = await openSettings();
  await press(page, "Sign out");
  await seeText(page, "Sign out?");
  await press(page, "Sign out");
  await seeText(page, "Email me a code");
  await waitFor(async () => (await bowler.get("/me")).status === 401, "the token to end");
});

test("deleting the account says what is kept, ends the sign-in and clears the phone", async () => {
  const bowler = await app.server.signIn();
  const analysis = await bowler.analyse();
  const { page } = await openSettings({ bowler });
  await waitFor(async () => (await storedOn(page)).includes(analysis.clips[0].id), "the result to be cached");

  await press(page, "Delete account");
  await seeText(page, "Only keyed hashes of your email and your receipts");
  await press(page, "Delete my account");
  await press(page, "Delete");
  await seeText(page, "Your account has been deleted.");
  await seeText(page, "Email me a code");

  assert.equal((await bowler.get("/me")).status, 401);
  const stored = await storedOn(page);
  assert.deepEqual(
    [bowler.id, bowler.email, bowler.token, analysis.id].filter((text) => stored.includes(text)),
    [],
  );
});
