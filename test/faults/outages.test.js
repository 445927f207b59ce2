import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, rmSync, statfsSync, writeFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { describe, test } from "node:test";
import { expectError, expectStatus } from "../support/apiClient.js";
import { createDeployment, deploymentFor } from "../support/deployment.js";
import { needsSeaweed, startSeaweed } from "../support/seaweed.js";
import { runsIn, standInClip } from "../support/standInEngine.js";
import { needsPostgres, queryOnce } from "../support/testDatabase.js";
import { waitFor } from "../support/waitFor.js";
import { expectDoneAndPaidOnce, expectUploadedWhole, FULL, fullAnalysis, untilNoTemporaryFiles } from "./checks.js";

/** Stands between the server and PostgreSQL, which other tests are using. `cut` drops and refuses every connection. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.resetAndDestroy();
    const pair = [near, connect(target)];
    pair.forEach((socket, side) => {
      sockets.add(socket.on("error", () => {}).on("close", () => pair[1 - side].destroy()));
      socket.pipe(pair[1 - side]);
    });
  });
  await once(relay.listen(0, "127.0.0.1").unref(), "listening");
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => (isCut = false),
  };
}

/**
 * Takes something away while one analysis is being tracked and another is half uploaded, lets the first try to finish,
 * and brings it back. Both must end done, in a server that never stopped.
 */
async function rideOut(deployment, server, { takeAway, bringBack, status, code }) {
  const [log, hold] = ["runs.log", "go"].map(deployment.inFolder);
  const [tracked, uploading] = [await deployment.signIn({ packs: 1 }), await deployment.signIn({ packs: 1 })];
  const first = await tracked.submit(fullAnalysis({ log, hold }));
  const bytes = standInClip({ size: 6_000_000 });
  const second = expectStatus(201, await uploading.order(bytes, FULL));
  const send = (...range) => uploading.sendChunk(second.clips[0].id, bytes, ...range);
  expectStatus(200, await send(0, 999_999));
  await waitFor(() => runsIn(log).length === 1, "tracking to start");

  await takeAway();
  expectError(status, code, await send(1_000_000));
  writeFileSync(hold, "");
  await waitFor(() => server.output.includes("a job failed"), "the worker to meet the fault");
  await bringBack();

  await waitFor(async () => (await send(1_000_000)).status === 200, "the upload to go on", { everyMs: 500 });
  await expectDoneAndPaidOnce(deployment, tracked, first.id);
  await expectUploadedWhole(deployment, uploading, second.id, bytes);
  expectStatus(200, await deployment.request("GET", "/health"));
  await untilNoTemporaryFiles(deployment);
}

const unavailable = { status: 503, code: "unavailable" };
const expectUnhealthy = async (deployment) =>
  expectError(503, "unavailable", await deployment.request("GET", "/health"));

describe("outages", { concurrency: true }, () => {
  test("the database goes away and returns", needsPostgres, async (t) => {
    const deployment = await deploymentFor(t, { postgres: true });
    const { DATABASE_URL } = deployment.env;
    const relay = await relayTo(DATABASE_URL);
    const server = await deployment.startServer({ env: { DATABASE_URL: relay.url } });
    async function takeAway() {
      // As a shutdown does: each connection is told first.
      const others = "datname = current_database() and pid <> pg_backend_pid()";
      await queryOnce(DATABASE_URL, `select pg_terminate_backend(pid) from pg_stat_activity where ${others}`);
      relay.cut();
      await expectUnhealthy(deployment);
    }
    await rideOut(deployment, server, { ...unavailable, takeAway, bringBack: relay.mend });
  });

  test("the S3 store goes away and returns", needsSeaweed, async (t) => {
    const seaweed = await startSeaweed();
    t.after(() => seaweed.close());
    const deployment = await deploymentFor(t, { env: seaweed.env });
    const takeAway = () => seaweed.stop().then(() => expectUnhealthy(deployment));
    await rideOut(deployment, await deployment.startServer(), { ...unavailable, takeAway, bringBack: seaweed.start });
  });

  test("the data folder's disk fills, and is cleared", async (t) => {
    const deployment = await createDeployment();
    const { dataDir } = deployment;
    mkdirSync(dataDir);
    const mounted = spawnSync("mount", ["-t", "tmpfs", "-o", "size=400m", "tmpfs", dataDir]).status === 0;
    t.after(async () => {
      await deployment.stopAll();
      if (mounted) spawnSync("umount", [dataDir]);
      await deployment.close();
    });
    if (!mounted) return t.skip("mounting a small disk needs root on Linux");

    const ballast = `${dataDir}/ballast`;
    function fillLeaving(bytes) {
      const { bavail, bsize } = statfsSync(dataDir);
      try {
        writeFileSync(ballast, Buffer.alloc(bavail * bsize - bytes), { flag: "a" });
      } catch (error) {
        // The server took some of the last bytes first.
        if (error.code !== "ENOSPC") throw error;
      }
    }
    const server = await deployment.startServer();
    const full = { status: 507, code: "storage_full", bringBack: () => rmSync(ballast) };
    await rideOut(deployment, server, { ...full, takeAway: () => fillLeaving(100 * 2 ** 20) });

    // Now something else takes the very last byte.
    const user = await deployment.signIn({ packs: 1 });
    const { id } = await user.submit(fullAnalysis({ hold: deployment.inFolder("go-again") }));
    fillLeaving(0);
    expectError(503, "unavailable", await user.order(undefined, FULL));
    await expectUnhealthy(deployment);
    writeFileSync(deployment.inFolder("go-again"), "");
    rmSync(ballast);
    await expectDoneAndPaidOnce(deployment, user, id);
  });
});
