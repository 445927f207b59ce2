// One single-threaded pose process per core. Threads inside one ONNX Runtime session do not scale; processes do.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

// Each process holds its own copy of the models, so memory sets the limit.
const MOST_PROCESSES = 4;
const FIRST_STORE_FD = 4;

/** `fds` are the frame stores' descriptors, which the processes inherit. */
export function startPosePool(fds) {
  const waiting = [];
  const running = new Map();
  let failure;

  function fail(error) {
    failure ??= error;
    for (const job of [...waiting.splice(0), ...running.values()]) job.reject(failure);
  }

  function dispatch() {
    for (const child of children) {
      if (running.has(child) || !waiting.length) continue;
      const job = waiting.shift();
      running.set(child, job);
      child.send(job.message);
    }
  }

  const children = Array.from({ length: Math.min(availableParallelism(), MOST_PROCESSES) }, () => {
    const child = fork(new URL("worker/main.js", import.meta.url), {
      stdio: ["ignore", "ignore", "inherit", "ipc", ...fds],
      execArgv: [],
    });
    child.on("message", ({ result }) => {
      running.get(child).resolve(result);
      running.delete(child);
      dispatch();
    });
    child.on("error", fail);
    child.on("exit", (code, signal) => fail(new Error(`A pose process stopped (${signal ?? `exit ${code}`}).`)));
    return child;
  });
  const exits = children.map((child) => once(child, "exit").catch(() => {}));

  return {
    /** Runs one of the worker's tasks on a frame store. */
    run(task, { fd, width, height }, details) {
      if (failure) return Promise.reject(failure);
      const store = { fd: FIRST_STORE_FD + fds.indexOf(fd), width, height };
      return new Promise((resolve, reject) => {
        waiting.push({ message: { task, store, details }, resolve, reject });
        dispatch();
      });
    },
    async close() {
      for (const child of children) child.kill("SIGKILL");
      await Promise.all(exits);
    },
  };
}
