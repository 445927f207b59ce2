import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { sessionOn } from "../support/trainingSessions.js";
import { waitFor } from "../support/waitFor.js";
import { openTab, press, seeText, SMALL_PHONE, webAppForTests } from "./support/webApp.js";

const app = webAppForTests();

const UNSENT = "On this phone, not synced yet";
const setClock = (page, time) => page.clock.setFixedTime(new Date(`${time}+05:30`));
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const seeTotal = (page, name) => page.getByRole("group", { name }).waitFor();
const seeStreak = (page, days) => page.getByLabel(`${days}-day streak`, { exact: true }).waitFor();
const seeSynced = (page) => page.getByRole("img", { name: "Synced", exact: true }).first().waitFor();
const openSession = (page, name) => page.getByRole("button", { name }).last().click();
const onServer = async (bowler) => (await bowler.get("/training-sessions")).body.sessions;

async function storedSessions(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries.filter(([key]) => key.includes(":training-log:")).flatMap(([, sessions]) => JSON.parse(sessions));
}

/** The Training tab of a phone in India, for a bowler who has logged `sessions`. */
async function openTraining({ sessions = [], now = "2025-01-08T18:00:00" } = {}) {
  const bowler = await app.server.signIn();
  for (const session of sessions) await bowler.put(`/training-sessions/${session.id}`, session);
  const { page } = await app.open({ bowler, timezoneId: "Asia/Kolkata" });
  await setClock(page, now);
  await restart(page);
  return { page, bowler };
}

async function restart(page) {
  await page.reload();
  await openTab(page, "Training");
}

/** Cuts the network. The app's own files still load, as on a phone, but nothing reaches the server. */
async function cutNetwork(page) {
  const appFiles = (url) => /^\/($|_expo\/|assets\/)/.test(url.pathname);
  await page.route(appFiles, async (route) => {
    const file = await fetch(route.request().url());
    await route.fulfill({ contentType: file.headers.get("content-type"), body: Buffer.from(await file.arrayBuffer()) });
  });
  await page.context().setOffline(true);
}

async function addSession(page, minutes) {
  await press(page, "Add a past session");
  await field(page, "Minutes").fill(minutes);
  await press(page, "5, Moderate", "radio");
  await press(page, "Save");
}

async function signInAs(page, bowler) {
  await field(page, "Email").fill(bowler.email);
  await press(page, "Email me a code");
  await field(page, "6-digit code").fill("000000");
  await openTab(page, "Training");
}

test("acceptance check 9: a session logged offline shows at once, survives a restart, and syncs on reconnecting", async () => {
  const { page, bowler } = await openTraining();
  await cutNetwork(page);
  await press(page, "Start a session");
  await press(page, "Start timer");
  for (let over = 0; over < 6; over += 1) await press(page, "Add six balls");
  await press(page, "Add one ball");
  await press(page, "Undo the last count");

  // Ten minutes, a pause of five with the app killed, and ten more with it killed again.
  await setClock(page, "2025-01-08T18:10:00");
  await press(page, "Pause");
  await setClock(page, "2025-01-08T18:15:00");
  await restart(page);
  await press(page, "Paused · 10:00");
  await press(page, "Resume");
  await setClock(page, "2025-01-08T18:25:00");
  await restart(page);
  await press(page, "Running · 20:00");
  await press(page, "Finish");
  await press(page, "7, Hard", "radio");
  await press(page, "Save");

  await seeText(page, "20 min · 36 balls · effort 7");
  await seeTotal(page, "Load: 140.");
  await seeStreak(page, 1);
  await restart(page);
  await seeText(page, UNSENT);
  await page.getByRole("button", { name: "Start a session" }).waitFor();
  assert.equal((await storedSessions(page))[0].syncState, "local");
  assert.deepEqual(await onServer(bowler), []);

  await page.context().setOffline(false);
  await seeSynced(page);
  const [stored] = await storedSessions(page);
  assert.deepEqual(await onServer(bowler), [{ ...stored, userId: bowler.id }]);
  assert.deepEqual(
    [stored.type, stored.startedAt, stored.durationSec, stored.balls, stored.effort, stored.syncState],
    ["bowling", "2025-01-08T18:00:00+05:30", 1200, 36, 7, "synced"],
  );
  await openTab(page, "Home");
  await seeText(page, "1 session · 20 min · 36 balls");
});

test("a timer left running overnight asks before saving, and counts on the day it started", async () => {
  const { page } = await openTraining({ now: "2025-01-07T21:00:00" });
  await press(page, "Start a session");
  await press(page, "Mobility", "radio");
  await press(page, "Start timer");
  await setClock(page, "2025-01-08T06:30:00");
  await press(page, "Finish");
  await seeText(page, "It shows 9 h 30 min.");
  await press(page, "Enter the real time");
  assert.equal(await field(page, "Minutes").inputValue(), "");
  await field(page, "Minutes").fill("25");
  await press(page, "2, Very easy", "radio");
  await press(page, "Save");
  await page.getByRole("button", { name: /Mobility Yesterday, 9:00 PM 25 min/ }).waitFor();
});

test("the form names what is wrong, keeps what was typed, and asks before throwing it away", async () => {
  const { page, bowler } = await openTraining();
  await press(page, "Add a past session");
  await page.getByLabel("Date", { exact: true }).fill("2025-01-09");
  await field(page, "Minutes").fill(" ४५ ");
  await field(page, "Balls bowled").fill("6.4");
  await press(page, "Save");
  for (const message of ["That date is in the future", "Enter whole balls", "Choose an effort"]) {
    await seeText(page, message);
  }
  await press(page, "Back");
  await press(page, "Keep editing");
  assert.equal(await field(page, "Minutes").inputValue(), " ४५ ");

  await page.getByLabel("Date", { exact: true }).fill("2025-01-06");
  await field(page, "Balls bowled").fill("४०");
  await press(page, "6, Moderate", "radio");
  await press(page, "Save");
  await seeTotal(page, "Balls: 40 (6.4 overs).");
  await seeSynced(page);
  const [{ startedAt, durationSec }] = await onServer(bowler);
  assert.deepEqual([startedAt, durationSec], ["2025-01-06T18:00:00+05:30", 2700]);
});

test("filling in, editing, deleting and undoing all show in the streak and totals, and reach the server", async () => {
  const { page, bowler } = await openTraining({ sessions: ["2025-01-06", "2025-01-08"].map((day) => sessionOn(day)) });
  await seeStreak(page, 1);
  await press(page, "Tuesday 7 January: 0 sessions · 0 min");
  await press(page, "Add a session on this day");
  await field(page, "Minutes").fill("30");
  await press(page, "4, Easy", "radio");
  await press(page, "Save");
  await seeStreak(page, 3);
  await seeText(page, "You have bowled 3 days in a row.");

  await openSession(page, /Bowling Yesterday/);
  await press(page, "Gym", "radio");
  await field(page, "Minutes").fill("50");
  await press(page, "Save");
  await seeTotal(page, "Minutes: 90.");
  assert.equal(await page.getByText("days in a row").count(), 0);

  await openSession(page, /Gym Yesterday/);
  await press(page, "Delete this session");
  await seeStreak(page, 1);
  await press(page, "Undo");
  await seeStreak(page, 3);
  const durations = async () => (await onServer(bowler)).map((session) => session.durationSec).join();
  const allSynced = async () => (await storedSessions(page)).every(({ syncState }) => syncState === "synced");
  await waitFor(allSynced, "the undo to sync");
  assert.equal(await durations(), "1200,3000,1200");
});

test("a new phone gets the history, pages back through it, and exports it", async () => {
  const sessions = [sessionOn("2024-12-18", { balls: 12 }), sessionOn("2024-12-31"), sessionOn("2025-01-05")];
  const { page } = await openTraining({ sessions });
  await seeTotal(page, "Balls: 0. from 72");
  await press(page, "Earlier week");
  await seeText(page, "30 Dec – 5 Jan");
  await seeTotal(page, "Sessions: 2. from 0");
  await press(page, "Earlier week");
  await press(page, "Earlier week");
  await seeTotal(page, "Balls: 12 (2 overs).");
  assert.ok(await page.getByRole("button", { name: "Earlier week" }).isDisabled());

  await press(page, "All sessions");
  await seeText(page, "16 – 22 Dec 2024");
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Export as CSV")]);
  assert.equal(download.suggestedFilename(), "training-log-2025-01-08.csv");
  const rows = (await text(await download.createReadStream())).trim().split("\r\n");
  assert.deepEqual([rows.length, rows[1]], [4, "2024-12-18,17:30,bowling,20,12,7,140,2024-12-18T17:30:00+05:30"]);
});

test("today and the week roll over while the app stays open", async () => {
  const { page } = await openTraining({ sessions: [sessionOn("2025-01-05")], now: "2025-01-05T23:59:00" });
  await seeText(page, "Today is logged.");
  await seeTotal(page, "Minutes: 20. from 0");
  await setClock(page, "2025-01-06T00:00:00");
  await seeText(page, "Today still needs a session.");
  await seeTotal(page, "Minutes: 0. from 20");
  await seeStreak(page, 1);
  await setClock(page, "2025-01-07T00:00:00");
  await seeStreak(page, 0);
});

test("an unsynced session outlasts a 401, and never reaches another account on the phone", async () => {
  const { page, bowler } = await openTraining();
  const other = await app.server.signIn();
  await other.patch("/me", { displayName: "Other", bowlingArm: "left" });
  await cutNetwork(page);
  await addSession(page, "33");
  await seeText(page, UNSENT);
  await bowler.post("/auth/sign-out");
  await page.context().setOffline(false);

  await signInAs(page, other);
  await seeText(page, "Log your first session");
  await addSession(page, "44");
  await seeSynced(page);
  const minutesOf = async (user) => (await onServer(user)).map((session) => session.durationSec / 60);
  assert.deepEqual(await minutesOf(other), [44]);

  await other.post("/auth/sign-out");
  await page.reload();
  await signInAs(page, bowler);
  await seeSynced(page);
  await seeTotal(page, "Minutes: 33.");
  assert.deepEqual(await minutesOf(await app.server.signIn(bowler.email)), [33]);
});

test("two offline tabs keep and show each other's sessions, and the server gets them all", async () => {
  const { page: first, bowler } = await openTraining();
  const second = await first.context().newPage();
  await second.goto(app.server.url);
  await openTab(second, "Training");
  await cutNetwork(first);

  await addSession(first, "33");
  await addSession(second, "44");
  await seeTotal(first, "Minutes: 77.");
  await second.close();
  await restart(first);
  await seeTotal(first, "Minutes: 77.");

  await first.context().setOffline(false);
  await waitFor(async () => (await onServer(bowler)).length === 2, "both sessions to sync");
});

test("the note that a session is saved does not follow to another tab", async () => {
  const { page } = await openTraining();
  await addSession(page, "33");
  await seeText(page, "Session saved");
  await openTab(page, "Coach");
  await field(page, "Your question").waitFor();
  assert.equal(await page.getByText("Session saved").count(), 0);
});

test("on the smallest phone, each day of the chart is 44 pt wide and on the screen", async () => {
  const { page } = await openTraining({ sessions: [sessionOn("2025-01-07")] });
  await page.setViewportSize(SMALL_PHONE);
  await restart(page);
  const days = page.getByRole("button", { name: /^\w+day \d+ January: / });
  await days.nth(6).waitFor();
  for (const day of await days.all()) {
    const { x, width } = await day.boundingBox();
    assert.ok(width >= 43.9 && x >= 0 && x + width <= SMALL_PHONE.width, `${width} pt at ${x}`);
  }
});
