import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { diskFull, EngineFault } from "../errors.js";
import { startWatchdog } from "../watchdog.js";

const LOG_KEPT_CHARS = 4000;
const INSTALL_ADVICE = "Put ffmpeg 5.1 or later, built with libx264 and libass, on the PATH.";
const running = new Set();
process.on("exit", () => running.forEach((child) => child.kill("SIGKILL")));

/** How long ffmpeg may go without reporting a frame before it counts as hung. */
const stallSeconds = () => Number(process.env.BOWLING_FFMPEG_STALL_SECONDS ?? 60);

function faultOf(program, { spawnError, hung, status, killedBy, log }) {
  if (spawnError?.code === "ENOENT") {
    return new EngineFault("ffmpeg_missing", `${program} was not found. ${INSTALL_ADVICE}`);
  }
  if (spawnError) return new EngineFault("ffmpeg_died", `${program} could not be started: ${spawnError.message}`);
  if (hung) return new EngineFault("ffmpeg_hung", `${program} made no progress for ${stallSeconds()} s.`, log);
  // ffmpeg 5.1 exits with 0 when only its last write fails.
  if (/No space left on device|quota exceeded|File too large/.test(log) || killedBy === "SIGXFSZ") return diskFull();
  // ffmpeg catches SIGINT and SIGTERM, and exits with 255.
  if (killedBy || status === 255) {
    return new EngineFault("ffmpeg_died", `${program} was stopped by ${killedBy ?? "a signal"}.`, log);
  }
  if (status === 0) return null;
  const lacking = /(No such filter|Unrecognized option|Unknown encoder):? '[^']*'/.exec(log);
  if (lacking) {
    return new EngineFault("ffmpeg_missing", `This ${program} will not do (${lacking[0]}). ${INSTALL_ADVICE}`, log);
  }
  const cause = log.trim().split("\n").at(-1) || `exit status ${status}`;
  return new EngineFault("ffmpeg_failed", `${program} failed: ${cause}`, log);
}

/**
 * Runs ffmpeg or ffprobe to its end, and settles only once the process is gone.
 *
 * @param options.input a descriptor or a Buffer for standard input
 * @param options.output a descriptor for standard output; without one, the output is collected and returned
 * @param options.attach descriptors that the program gets as 4 and up
 * @param options.damageOk keep what the program made of a damaged file before it gave up
 * @param options.onReport called with each line that the program writes to descriptor 3; a line counts as progress
 */
export async function runProgram(program, args, options = {}) {
  const { input = "ignore", output = "pipe", attach = [], cwd, signal, onReport, damageOk = false } = options;
  signal?.throwIfAborted();
  const fed = Buffer.isBuffer(input);
  const child = spawn(program, ["-hide_banner", "-loglevel", "error", ...args.map(String)], {
    cwd,
    stdio: [fed ? "pipe" : input, output, "pipe", "pipe", ...attach],
  });
  const outcome = { log: "" };
  const chunks = [];
  const kill = () => child.kill("SIGKILL");
  const watchdog = startWatchdog(stallSeconds(), () => {
    outcome.hung = true;
    kill();
  });
  running.add(child);
  signal?.addEventListener("abort", kill);
  child.on("error", (error) => (outcome.spawnError = error));
  // A child that stops reading early explains itself by its exit status.
  if (fed) child.stdin.on("error", () => {}).end(input);
  child.stdout?.on("data", (chunk) => chunks.push(chunk));
  child.stderr.setEncoding("utf8").on("data", (text) => (outcome.log = (outcome.log + text).slice(-LOG_KEPT_CHARS)));
  createInterface({ input: child.stdio[3] }).on("line", (line) => {
    watchdog.feed();
    onReport?.(line);
  });
  // What a killed wrapper script started may hold the pipes open.
  child.on("exit", () => child.killed && child.stdio.forEach((stream) => stream?.destroy()));

  [outcome.status, outcome.killedBy] = await new Promise((done) => child.on("close", (...ending) => done(ending)));
  watchdog.stop();
  running.delete(child);
  signal?.removeEventListener("abort", kill);
  signal?.throwIfAborted();
  const fault = faultOf(program, outcome);
  if (fault && !(damageOk && fault.code === "ffmpeg_failed")) throw fault;
  return Buffer.concat(chunks);
}

export const runFfmpeg = (args, options) => runProgram("ffmpeg", ["-nostdin", "-y", ...args], options);
