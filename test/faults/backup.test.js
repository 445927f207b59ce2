import assert from "node:assert/strict";
import { execFile, spawnSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import { describe, test } from "node:test";
import { promisify } from "node:util";
import { expectStatus } from "../support/apiClient.js";
import { deploymentFor } from "../support/deployment.js";
import { mediaHashes } from "../support/mediaHashes.js";
import { needsSeaweed, startSeaweed } from "../support/seaweed.js";
import { standInClip } from "../support/standInEngine.js";
import { needsPostgres } from "../support/testDatabase.js";
import { expectDoneAndPaidOnce, expectUploadedWhole, FULL } from "./checks.js";

const MANUAL = readFileSync(new URL("../../docs/server.md", import.meta.url), "utf8");
const needsRclone = { skip: Boolean(spawnSync("rclone", ["version"]).error) && "put rclone on PATH to run this" };

/** The two scripts in the manual's first code block under this heading. */
function commandsUnder(heading) {
  const [, block] = MANUAL.split(`### ${heading}\n`)[1].split(/^```.*\n/m);
  const [setUp, backUp, restore] = block.split(/^# (?:Back up|Restore).*\n/m);
  return { backUp: setUp + backUp, restore: setUp + restore };
}

/** Fills one deployment, restores it to the other by the manual's commands, and uses the copy. */
async function restoreAndUse(heading, original, restored, { stopFirst = false } = {}) {
  const server = await original.startServer();
  const [finished, uploading] = [await original.signIn({ packs: 1 }), await original.signIn({ packs: 1 })];
  const done = await finished.analyse(FULL);
  const hashes = await mediaHashes(done);
  const bytes = standInClip({ size: 1000 });
  const half = expectStatus(201, await uploading.order(bytes, FULL));
  expectStatus(200, await uploading.sendChunk(half.clips[0].id, bytes, 0, 499));

  const BACKUP = restored.inFolder("backup");
  mkdirSync(BACKUP);
  const shell = (script, { folder, env }) =>
    promisify(execFile)("sh", ["-ec", script], { cwd: folder, env: { ...process.env, ...env, BACKUP } });
  const { backUp, restore } = commandsUnder(heading);
  if (stopFirst) await server.kill("SIGTERM");
  await shell(backUp, original);
  await server.kill();
  await shell(restore, restored);
  await restored.startServer({ port: Number(new URL(original.url).port) });

  assert.deepEqual((await expectDoneAndPaidOnce(restored, finished, done.id)).measurements, done.measurements);
  assert.deepEqual(await mediaHashes(done), hashes);
  expectStatus(200, await uploading.sendChunk(half.clips[0].id, bytes, 500));
  await expectUploadedWhole(restored, uploading, half.id, bytes);
}

describe("the manual's backup restores", { concurrency: true }, () => {
  test("a stopped server's data folder", async (t) => {
    await restoreAndUse("The data folder", await deploymentFor(t), await deploymentFor(t), { stopFirst: true });
  });

  test("a running server's PostgreSQL and data folder", needsPostgres, async (t) => {
    const deploy = () => deploymentFor(t, { postgres: true });
    await restoreAndUse("PostgreSQL and the data folder", await deploy(), await deploy());
  });

  const needsAll = { skip: needsPostgres.skip || needsSeaweed.skip || needsRclone.skip };
  test("a running server's PostgreSQL and bucket", needsAll, async (t) => {
    const seaweed = await startSeaweed();
    t.after(() => seaweed.close());
    const deploy = (env) => deploymentFor(t, { postgres: true, env });
    const [original, restored] = [await deploy(seaweed.env), await deploy(await seaweed.addBucket("restored"))];
    await restoreAndUse("PostgreSQL and a bucket", original, restored);
  });
});
