import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { describe, test } from "node:test";
import { expectStatus, startChunk } from "../support/apiClient.js";
import { deploymentFor } from "../support/deployment.js";
import { runsIn, sideClip, standInClip } from "../support/standInEngine.js";
import { needsPostgres, TEST_DATABASE_URL } from "../support/testDatabase.js";
import { waitFor } from "../support/waitFor.js";
import { expectDoneAndPaidOnce, expectFailedAndRefunded, expectGone, temporaryFiles } from "./checks.js";

const postgres = Boolean(TEST_DATABASE_URL);
const HOLDS = { tracking: "hold", reporting: "holdReporting" };

/** Submits a free analysis and lets it reach `status`, where it stays until `letGo()`. */
async function heldAt(deployment, status) {
  const [log, hold] = ["runs.log", "go"].map(deployment.inFolder);
  const user = await deployment.signIn({ packs: 1 });
  const { id } = await user.submit(sideClip({ log, [HOLDS[status]]: hold }));
  await user.until(id, (analysis) => analysis.status === status && runsIn(log).length === 1);
  return { user, id, log, letGo: () => writeFileSync(hold, "") };
}

// Most of each test is a wait for the queue to miss a heartbeat, so they wait together.
describe("kill -9", { concurrency: true }, () => {
  test("of the server during an upload loses no acknowledged byte", async (t) => {
    const deployment = await deploymentFor(t, { postgres });
    const server = await deployment.startServer();
    const user = await deployment.signIn({ packs: 1 });
    const bytes = standInClip({ size: 600_000 });
    const { id, clips } = expectStatus(201, await user.order(bytes));
    expectStatus(200, await user.sendChunk(clips[0].id, bytes, 0, 199_999));
    await startChunk(deployment, user, clips[0].id, bytes, 200_000);
    await waitFor(() => temporaryFiles(deployment).length > 0, "the chunk to start arriving");
    await server.kill();

    await deployment.startServer();
    assert.equal((await user.analysis(id)).clips[0].receivedBytes, 200_000);
    expectStatus(200, await user.sendChunk(clips[0].id, bytes, 200_000));
    const { sourceUrl } = (await expectDoneAndPaidOnce(deployment, user, id)).clips[0];
    assert.ok(bytes.equals((await deployment.request("GET", sourceUrl)).body));
  });

  for (const status of Object.keys(HOLDS)) {
    test(`of the server during ${status} is followed by a restart that finishes the work`, async (t) => {
      const deployment = await deploymentFor(t, { postgres });
      const server = await deployment.startServer();
      const { user, id, log, letGo } = await heldAt(deployment, status);
      await server.kill();
      await expectGone(runsIn(log));
      letGo();

      await deployment.startServer();
      await expectDoneAndPaidOnce(deployment, user, id);
      assert.equal(runsIn(log).length, 2);
    });

    test(`of a worker during ${status} passes the work to another`, needsPostgres, async (t) => {
      const deployment = await deploymentFor(t, { postgres });
      await deployment.startServer({ worker: false });
      const worker = await deployment.startWorker();
      const { user, id, log, letGo } = await heldAt(deployment, status);
      await deployment.startWorker();
      await worker.kill();
      letGo();
      await expectDoneAndPaidOnce(deployment, user, id);
      assert.equal(runsIn(log).length, 2);
    });
  }

  test("of its worker by a clip, every time, ends in one failure and a refund", async (t) => {
    const deployment = await deploymentFor(t, { postgres });
    const log = deployment.inFolder("runs.log");
    let server = await deployment.startServer();
    const user = await deployment.signIn({ packs: 1 });
    const hold = deployment.inFolder("go");
    const { id } = await user.submit(sideClip({ log, hold, crash: "worker" }));
    writeFileSync(hold, "");
    for (let crashes = 0; crashes < 3; crashes++) {
      assert.equal(await server.exited, "SIGKILL");
      server = await deployment.startServer();
    }
    await expectFailedAndRefunded(user, id, "server_fault");
    assert.equal(runsIn(log).length, 3);
    await expectDoneAndPaidOnce(deployment, user, (await user.submit()).id);
  });

  test("leaves a lock that does not block a restart, where a live server's does", async (t) => {
    const deployment = await deploymentFor(t);
    const first = await deployment.startServer();
    const user = await deployment.signIn({ packs: 1 });
    const second = deployment.launchServer();
    assert.equal(await second.exited, 2);
    assert.match(second.output, /^bowling: Another server is using .*\n$/);
    await first.kill();
    await deployment.startServer();
    assert.equal((await user.me()).credits, 5);
  });

  test("is not needed for a worker that was only frozen to lose its claim", needsPostgres, async (t) => {
    const deployment = await deploymentFor(t, { postgres });
    await deployment.startServer({ worker: false });
    const frozen = await deployment.startWorker();
    const { user, id, letGo } = await heldAt(deployment, "tracking");
    frozen.kill("SIGSTOP");
    letGo();
    await deployment.startWorker();
    const done = await expectDoneAndPaidOnce(deployment, user, id);

    frozen.kill("SIGCONT");
    await waitFor(() => temporaryFiles(deployment).length === 0, "the frozen worker to finish");
    const fileOf = ({ clips }) => new URL(clips[0].overlayUrl).pathname;
    assert.equal(fileOf(await expectDoneAndPaidOnce(deployment, user, id)), fileOf(done));
  });
});
