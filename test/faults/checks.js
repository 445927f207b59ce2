// Each fault meets a user with five credits and a full analysis, so a second charge or refund shows in the balance.
import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { expectStatus } from "../support/apiClient.js";
import { sideClip } from "../support/standInEngine.js";
import { waitFor } from "../support/waitFor.js";

export const FULL = { tier: "full" };

/** An order for a full analysis of one stand-in clip with this script. */
export const fullAnalysis = (script) => ({ ...FULL, ...sideClip(script) });

export const temporaryFiles = ({ tempDir, dataDir }) =>
  [tempDir, path.join(dataDir, "incoming")].filter(existsSync).flatMap((folder) => readdirSync(folder));

export const untilNoTemporaryFiles = (deployment) =>
  waitFor(() => temporaryFiles(deployment).length === 0, "the temporary files to go", { timeoutMs: 30_000 });

/** The analysis finishes with a report and media that can be fetched, and has cost one credit. */
export async function expectDoneAndPaidOnce(deployment, user, id) {
  const analysis = await user.settled(id);
  assert.deepEqual([analysis.status, analysis.failCode, analysis.plan?.id], ["done", null, id]);
  expectStatus(200, await deployment.request("GET", analysis.clips[0].overlayUrl));
  assert.equal((await user.me()).credits, 4);
  return analysis;
}

/** As `expectDoneAndPaidOnce`, and its clip is these bytes. */
export async function expectUploadedWhole(deployment, user, id, bytes) {
  const { sourceUrl } = (await expectDoneAndPaidOnce(deployment, user, id)).clips[0];
  assert.ok(bytes.equals((await deployment.request("GET", sourceUrl)).body));
}

/** The analysis fails with this code, and its credit has come back. */
export async function expectFailedAndRefunded(user, id, code) {
  const { status, failCode, paidBy } = await user.settled(id);
  assert.deepEqual([status, failCode, paidBy, (await user.me()).credits], ["failed", code, "credit", 5]);
}
