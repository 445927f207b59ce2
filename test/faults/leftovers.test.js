import assert from "node:assert/strict";
import { mkdirSync, readdirSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { openStorage } from "../../server/storage/openStorage.js";
import { sweepWorkFolders } from "../../server/tracking/workFolder.js";
import { scratchFolder } from "../support/phoneFiles.js";

const scratch = scratchFolder();

function leave(folder, name, hoursAgo) {
  const then = new Date(Date.now() - hoursAgo * 3_600_000);
  mkdirSync(path.join(folder, name), { recursive: true });
  writeFileSync(path.join(folder, name, "part"), "");
  utimesSync(path.join(folder, name), then, then);
}

test("the work folder of a killed worker is swept after six hours, and nothing else is", async () => {
  process.env.TMPDIR = scratch.at("tmp");
  leave(process.env.TMPDIR, "bowling-work-old", 7);
  leave(process.env.TMPDIR, "bowling-work-in-use", 5);
  leave(process.env.TMPDIR, "not-ours", 7);
  await sweepWorkFolders();
  assert.deepEqual(readdirSync(process.env.TMPDIR).sort(), ["bowling-work-in-use", "not-ours"]);
});

test("so is the half-written chunk of a killed server", async () => {
  const storage = await openStorage({ dataDir: scratch.at("data") });
  const incoming = scratch.at("data/incoming");
  leave(incoming, "old", 7);
  leave(incoming, "arriving", 0);
  await storage.sweep();
  assert.deepEqual(readdirSync(incoming), ["arriving"]);
});
