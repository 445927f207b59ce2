import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import { expectStatus } from "../support/apiClient.js";
import { waitFor } from "../support/waitFor.js";

/** Every live process, as `{ pid, parent, command }`. */
function liveProcesses() {
  const table = execFileSync("ps", ["-Aww", "-o", "pid=,ppid=,stat=,args="], { encoding: "utf8", maxBuffer: 2 ** 26 });
  return [...table.matchAll(/^ *(\d+) +(\d+) +[^Z\s]\S* +(.*)$/gm)].map(([, pid, parent, command]) => ({
    pid: Number(pid),
    parent: Number(parent),
    command,
  }));
}

export function descendantsOf(pid, all = liveProcesses()) {
  return all.filter(({ parent }) => parent === pid).flatMap((child) => [child, ...descendantsOf(child.pid, all)]);
}

export const expectGone = (processes) =>
  waitFor(() => !liveProcesses().some(({ pid }) => processes.some((one) => one.pid === pid)), "processes to end", {
    timeoutMs: 20_000,
    everyMs: 200,
  });

export const temporaryFiles = ({ tempDir, dataDir }) =>
  [tempDir, path.join(dataDir, "incoming")].flatMap((folder) => readdirSync(folder));

/** The user's free analysis finishes with media that can be fetched, and none of their five credits has gone. */
export async function expectDoneAndPaidOnce(deployment, user, id) {
  const analysis = await user.settled(id);
  assert.deepEqual([analysis.status, analysis.failCode, analysis.paidBy], ["done", null, "free"]);
  expectStatus(200, await deployment.request("GET", analysis.clips[0].overlayUrl));
  const { credits, freePoseAvailable } = await user.me();
  assert.deepEqual([credits, freePoseAvailable], [5, false]);
  return analysis;
}

/** The user's free analysis fails with this code, and they have it back, with their five credits. */
export async function expectFailedAndRefunded(user, id, code) {
  const { status, failCode } = await user.settled(id);
  const { credits, freePoseAvailable } = await user.me();
  assert.deepEqual([status, failCode, credits, freePoseAvailable], ["failed", code, 5, true]);
}
