// One single-threaded pose process per core. Threads inside one ONNX Runtime session do not scale; processes do.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { modelFiles } from "./models/modelFiles.js";

// Each process holds its own copy of the models, about 240 MB, so memory sets the limit.
const MOST_PROCESSES = 4;
const FIRST_STORE_FD = 4;

/** Starts the processes, which load the models in the background. They inherit `fds`, the frame stores' descriptors. */
export function startPosePool(fds) {
  const queues = { urgent: [], spare: [] };
  const running = new Map();
  let failure;

  function fail(error) {
    failure ??= error;
    const jobs = [...queues.urgent.splice(0), ...queues.spare.splice(0), ...running.values()];
    for (const job of jobs) job.reject?.(failure);
  }

  function dispatch() {
    for (const child of children) {
      const job = running.has(child) ? undefined : (queues.urgent.shift() ?? queues.spare.shift());
      if (!job) continue;
      running.set(child, job);
      child.send(job.message);
    }
  }

  const children = Array.from({ length: Math.min(availableParallelism(), MOST_PROCESSES) }, () => {
    const child = fork(new URL("worker/main.js", import.meta.url), {
      stdio: ["ignore", "ignore", "inherit", "ipc", ...fds],
      execArgv: ["--single-threaded-gc"],
      serialization: "advanced",
    });
    // Busy until its models are loaded.
    running.set(child, {});
    child.on("message", ({ result }) => {
      running.get(child).resolve?.(result);
      running.delete(child);
      dispatch();
    });
    child.on("error", fail);
    child.on("exit", (code, signal) => fail(new Error(`A pose process stopped (${signal ?? `exit ${code}`}).`)));
    return child;
  });
  const exits = children.map((child) => once(child, "exit").catch(() => {}));
  const loading = modelFiles().then(
    (details) => children.forEach((child) => child.send({ task: "load", details })),
    fail,
  );

  return {
    /** Runs one of the worker's tasks on a frame store. "spare" work only takes cores that would otherwise idle. */
    run(task, { fd, width, height }, details, queue = "urgent") {
      if (failure) return Promise.reject(failure);
      const store = { fd: FIRST_STORE_FD + fds.indexOf(fd), width, height };
      return new Promise((resolve, reject) => {
        queues[queue].push({ message: { task, store, details }, resolve, reject });
        dispatch();
      });
    },
    async close() {
      for (const child of children) child.kill("SIGKILL");
      await Promise.all([...exits, loading]);
    },
  };
}
