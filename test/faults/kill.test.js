import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { describe, test } from "node:test";
import { expectStatus, startChunk } from "../support/apiClient.js";
import { deploymentFor } from "../support/deployment.js";
import { expectGone } from "../support/liveProcesses.js";
import { runsIn, standInClip } from "../support/standInEngine.js";
import { needsPostgres, TEST_DATABASE_URL } from "../support/testDatabase.js";
import { waitFor } from "../support/waitFor.js";
import {
  expectDoneAndPaidOnce,
  expectFailedAndRefunded,
  expectUploadedWhole,
  FULL,
  fullAnalysis,
  temporaryFiles,
  untilNoTemporaryFiles,
} from "./checks.js";

const postgres = Boolean(TEST_DATABASE_URL);
const HOLDS = { tracking: "hold", reporting: "holdReporting" };

/** Submits an analysis and lets it reach `status`, where it stays until `letGo()`. */
async function heldAt(deployment, status) {
  const [log, hold] = ["runs.log", "go"].map(deployment.inFolder);
  const user = await deployment.signIn({ packs: 1 });
  const { id } = await user.submit(fullAnalysis({ log, [HOLDS[status]]: hold }));
  await user.until(id, (analysis) => analysis.status === status && runsIn(log).length === 1);
  return { user, id, log, letGo: () => writeFileSync(hold, "") };
}

// Most of each test is a wait for the queue to miss a heartbeat, so they wait together.
describe("kill -9", { concurrency: true }, () => {
  test("of the server during an upload loses no acknowledged byte, nor does SIGTERM", async (t) => {
    const deployment = await deploymentFor(t, { postgres });
    let server = await deployment.startServer();
    const user = await deployment.signIn({ packs: 1 });
    const bytes = standInClip({ size: 600_000 });
    const order = async () =>
      expectStatus(201, await user.order(bytes, { ...FULL, headers: { "idempotency-key": "one delivery" } }));
    const { id, clips } = await order();
    expectStatus(200, await user.sendChunk(clips[0].id, bytes, 0, 199_999));

    for (const signal of ["SIGTERM", "SIGKILL"]) {
      await startChunk(deployment, user, clips[0].id, bytes, 200_000);
      await waitFor(() => temporaryFiles(deployment).length > 0, "the chunk to start arriving");
      await server.kill(signal);
      if (signal === "SIGTERM") assert.deepEqual(temporaryFiles(deployment), []);
      server = await deployment.startServer();
      const again = await order();
      assert.deepEqual([again.id, again.clips[0].receivedBytes], [id, 200_000]);
    }
    expectStatus(200, await user.sendChunk(clips[0].id, bytes, 200_000));
    await expectUploadedWhole(deployment, user, id, bytes);
  });

  test("of a worker during an upload, and of the server during tracking, stops neither", needsPostgres, async (t) => {
    const deployment = await deploymentFor(t, { postgres });
    const [server, worker] = [await deployment.startServer({ worker: false }), await deployment.startWorker()];
    const user = await deployment.signIn({ packs: 1 });
    const [log, hold] = ["runs.log", "go"].map(deployment.inFolder);
    const bytes = standInClip({ log, hold, size: 600_000 });
    const { id, clips } = expectStatus(201, await user.order(bytes, FULL));
    const upload = await startChunk(deployment, user, clips[0].id, bytes, 0);
    await worker.kill();
    assert.equal(await upload.finish(), 200);

    await deployment.startWorker();
    await waitFor(() => runsIn(log).length === 1, "tracking to start");
    await server.kill();
    writeFileSync(hold, "");
    await deployment.startServer({ worker: false });
    await expectUploadedWhole(deployment, user, id, bytes);
    assert.equal(runsIn(log).length, 1);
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
    const { id } = await user.submit(fullAnalysis({ log, hold, crash: "worker" }));
    writeFileSync(hold, "");
    for (let crashes = 0; crashes < 3; crashes++) {
      assert.equal(await server.exited, "SIGKILL");
      server = await deployment.startServer();
    }
    await expectFailedAndRefunded(user, id, "server_fault");
    assert.equal(runsIn(log).length, 3);
    await expectDoneAndPaidOnce(deployment, user, (await user.submit(FULL)).id);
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
    await untilNoTemporaryFiles(deployment);
    const fileOf = ({ clips }) => new URL(clips[0].overlayUrl).pathname;
    assert.equal(fileOf(await expectDoneAndPaidOnce(deployment, user, id)), fileOf(done));
  });
});
