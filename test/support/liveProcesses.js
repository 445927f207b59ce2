import { execFileSync } from "node:child_process";
import { waitFor } from "./waitFor.js";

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
