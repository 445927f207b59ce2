// Follows the steps in docs/server.md.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { expectStatus } from "../support/apiClient.js";
import { deploymentFor } from "../support/deployment.js";
import { standInClip } from "../support/standInEngine.js";
import { needsPostgres } from "../support/testDatabase.js";
import { expectDoneAndPaidOnce } from "./checks.js";

/** Fills a server, has `copy` restore it to a new place, stops the original, and uses the copy. */
async function restoreAndUse(t, options, copy) {
  const [original, restored] = [await deploymentFor(t, options), await deploymentFor(t, options)];
  const server = await original.startServer();
  const [finished, uploading] = [await original.signIn({ packs: 1 }), await original.signIn({ packs: 1 })];
  const done = await finished.analyse();
  const bytes = standInClip({ size: 1000 });
  const half = expectStatus(201, await uploading.order(bytes));
  await uploading.sendChunk(half.clips[0].id, bytes, 0, 499);

  await copy(server, original, restored);
  await server.kill();
  await restored.startServer({ port: Number(new URL(original.url).port) });

  assert.deepEqual((await expectDoneAndPaidOnce(restored, finished, done.id)).measurements, done.measurements);
  expectStatus(200, await restored.request("GET", done.clips[0].overlayUrl));
  expectStatus(200, await uploading.sendChunk(half.clips[0].id, bytes, 500));
  await expectDoneAndPaidOnce(restored, uploading, half.id);
}

const shell = (script, env) => execFileSync("sh", ["-ec", script], { env: { ...process.env, ...env }, cwd: env.PWD });

test("a stopped server's data folder restores from an archive", (t) =>
  restoreAndUse(t, {}, async (server, original, restored) => {
    await server.kill("SIGTERM");
    const BACKUP = restored.inFolder("backup.tar.gz");
    shell('tar -czf "$BACKUP" data', { PWD: original.folder, BACKUP });
    shell('tar -xzf "$BACKUP"', { PWD: restored.folder, BACKUP });
  }));

test("a running server on PostgreSQL restores from a dump and a copy of its media", needsPostgres, (t) =>
  restoreAndUse(t, { postgres: true }, (server, original, restored) => {
    const BACKUP = restored.folder;
    const at = ({ folder, env }) => ({ PWD: folder, DATABASE_URL: env.DATABASE_URL, BACKUP });
    shell(
      'pg_dump -Fc -f "$BACKUP/bowling.dump" "$DATABASE_URL"; tar -czf "$BACKUP/media.tar.gz" data/media',
      at(original),
    );
    shell('pg_restore --no-owner --exit-on-error -d "$DATABASE_URL" bowling.dump; tar -xzf media.tar.gz', at(restored));
  }),
);
