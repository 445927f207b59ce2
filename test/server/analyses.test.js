import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { after, before, test } from "node:test";
import { sql } from "kysely";
import { upkeepJob } from "../../server/database/upkeepJob.js";
import { expectError, expectStatus } from "../support/apiClient.js";
import { runsIn, sideClip } from "../support/standInEngine.js";
import { TEST_DATABASE_URL } from "../support/testDatabase.js";
import { startTestServer } from "../support/testServer.js";
import { waitFor } from "../support/waitFor.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const inFolder = (name) => path.join(server.folder, name);
const valueOf = ({ measurements }, code) => measurements.find((row) => row.code === code).value;
const correct = (user, { clips }, type, frameIndex) => user.put(`/clips/${clips[0].id}/events/${type}`, { frameIndex });
const corrected = (user, { id }) => user.until(id, ({ correction }) => correction?.status !== "pending");

async function richUser() {
  const user = await server.signIn();
  await user.giveCredits(20);
  return user;
}

test("the list is newest first, in pages", async () => {
  const user = await richUser();
  const ids = [];
  for (let count = 0; count < 5; count++) ids.unshift((await user.order()).body.id);
  const page = async (query) => expectStatus(200, await user.get(`/analyses?limit=3${query}`));
  const first = await page("");
  const second = await page(`&before=${first.next}`);
  assert.deepEqual(
    [...first.analyses, ...second.analyses].map(({ id }) => id),
    ids,
  );
  assert.equal(second.next, null);
});

test("a row of the list agrees with the analysis itself", async () => {
  const user = await richUser();
  await user.patch("/me", { displayName: 'आशा "Rocket" Rao' });
  await user.analyse({ tier: "full" });
  await user.analyse(sideClip({ refuse: "side_required" }));
  const { analyses } = expectStatus(200, await user.get("/analyses"));
  assert.equal(analyses.length, 2);
  for (const row of analyses) {
    const whole = await user.analysis(row.id);
    assert.deepEqual({ ...whole, ...row }, whole);
  }
});

test("a failure is worded in the report language", async () => {
  const user = await server.signIn();
  await user.patch("/me", { reportLang: "hi" });
  assert.match((await user.analyse(sideClip({ fail: "no_bowler" }))).failReason, /^\p{Script=Devanagari}/u);
});

test("one user's batch does not hold up another's first analysis", async () => {
  const [academy, newcomer] = [await richUser(), await server.signIn()];
  const [log, hold] = [inFolder("fair.log"), inFolder("fair")];
  const batch = await Promise.all(
    Array.from({ length: 8 }, () => academy.submit(sideClip({ log, hold, name: "batch" }))),
  );
  await waitFor(() => runsIn(log).length === 1, "the batch to start");
  await newcomer.submit(sideClip({ log, name: "newcomer" }));
  writeFileSync(hold, "");
  for (const { id } of batch) await academy.settled(id);
  assert.deepEqual(
    runsIn(log).map(({ name }) => name),
    ["batch", "newcomer", ...Array(7).fill("batch")],
  );
});

test("a clip outside the rules is refused and refunded without waiting for its turn", async () => {
  const [academy, bowler] = [await richUser(), await server.signIn()];
  const hold = inFolder("ahead");
  const ahead = [await academy.submit(sideClip({ hold })), await academy.submit(sideClip({ hold }))];
  const { status, failCode, failClipIndex } = await bowler.analyse(sideClip({ refuse: "not_video" }));
  assert.deepEqual([status, failCode, failClipIndex], ["failed", "not_video", 0]);
  assert.equal((await bowler.me()).freePoseAvailable, true);

  const statuses = async (read) => (await Promise.all(ahead.map(({ id }) => read(id)))).map(({ status }) => status);
  assert.deepEqual(await statuses(academy.analysis), ["tracking", "queued"]);
  writeFileSync(hold, "");
  assert.deepEqual(await statuses(academy.settled), ["done", "done"]);
});

test("correcting a moment changes the measurements, the report and the media, and costs nothing", async () => {
  const user = await richUser();
  const script = { onCorrect: { values: { front_knee_release: 120, front_knee_lowest: 118, front_knee_brace: -44 } } };
  const before = await user.analyse({ tier: "full", ...sideClip(script) });
  const me = await user.me();
  assert.equal(expectStatus(202, await correct(user, before, "ffc", 147)).status, "done");

  const after = await corrected(user, before);
  assert.deepEqual([after.correction, after.clips[0].events[1].frameIndex], [null, 147]);
  assert.equal(valueOf(after, "ffc_to_release_time"), 100);
  assert.ok(after.actionScore < before.actionScore);
  assert.match(String((await server.request("GET", after.clips[0].overlayUrl)).body), /100,147,171/);
  assert.deepEqual(await user.me(), me);
  await waitFor(
    async () => (await server.request("GET", before.clips[0].overlayUrl)).status === 404,
    "the old overlay to go",
  );
  expectStatus(200, await server.request("GET", after.clips[0].landmarksUrl));
});

test("a correction must be inside the clip, in order, on a done analysis and one at a time", async () => {
  const user = await richUser();
  const hold = inFolder("correcting");
  const analysis = await user.analyse(sideClip({ onCorrect: { hold } }));
  expectError(400, "frame_out_of_range", await correct(user, analysis, "release", 240));
  expectError(400, "moments_out_of_order", await correct(user, analysis, "ffc", 171));
  expectError(404, "not_found", await correct(user, analysis, "elbow", 150));
  expectError(409, "not_done", await correct(user, (await user.order()).body, "ffc", 150));

  expectStatus(202, await correct(user, analysis, "ffc", 150));
  expectStatus(202, await correct(user, analysis, "ffc", 150));
  expectError(409, "correction_pending", await correct(user, analysis, "bfc", 90));
  writeFileSync(hold, "");
  assert.equal((await corrected(user, analysis)).correction, null);
});

test("a correction that leaves nothing to measure keeps the old result, and refunds nothing", async () => {
  const user = await server.signIn();
  const before = await user.analyse(sideClip({ onCorrect: { fail: "joints_unclear" } }));
  await correct(user, before, "ffc", 150);
  const { status, correction, measurements, clips } = await corrected(user, before);
  assert.deepEqual([status, correction.status, correction.failCode], ["done", "failed", "joints_unclear"]);
  assert.deepEqual([measurements, (await user.me()).freePoseAvailable], [before.measurements, false]);
  expectStatus(200, await server.request("GET", clips[0].overlayUrl));
  expectStatus(202, await correct(user, before, "ffc", 151));
});

test("an academy's owner sees a member's analysis there, cannot change it, and sees no personal one", async () => {
  const [owner, member] = [await richUser(), await richUser()];
  const workspaceId = expectStatus(201, await owner.post("/workspaces", { name: "Nets" })).id;
  await owner.post(`/workspaces/${workspaceId}/invites`, { email: member.email });
  expectError(404, "not_found", await member.order(undefined, { workspaceId }));
  expectError(404, "not_found", await owner.order(undefined, { workspaceId, subjectUserId: member.id }));
  await member.post(`/workspaces/${workspaceId}/join`);
  expectError(403, "forbidden", await member.order(undefined, { workspaceId, subjectUserId: owner.id }));

  const [personal, shared] = [await member.analyse(), await member.analyse({ workspaceId })];
  expectError(404, "not_found", await owner.get(`/analyses/${personal.id}`));
  assert.equal((await owner.analysis(shared.id)).canChange, false);
  expectError(403, "forbidden", await owner.delete(`/analyses/${shared.id}`));

  const forMember = (await owner.order(undefined, { workspaceId, subjectUserId: member.id, tier: "full" })).body;
  assert.equal((await owner.me()).credits, 19);
  await member.post(`/analyses/${forMember.id}/cancel`);
  assert.deepEqual([(await owner.me()).credits, (await member.me()).credits], [20, 19]);
});

test(
  "the embedded database is vacuumed and checkpointed by a job",
  { skip: TEST_DATABASE_URL && "PostgreSQL does this itself" },
  async () => {
    const state = sql`select (select reltuples from pg_class where relname = 'analyses') as known_rows,
    (select checkpoint_lsn::text from pg_control_checkpoint()) as checkpoint`;
    const read = async () => (await state.execute(server.services.db)).rows[0];
    const before = await read();
    await upkeepJob.run({}, server.services);
    const after = await read();
    assert.ok(after.knownRows > 0 && after.checkpoint !== before.checkpoint, JSON.stringify([before, after]));
  },
);
