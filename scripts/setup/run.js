// Everything under scripts/ can run before packages are installed, so it imports Node's own modules only.
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

export function stop(message) {
  console.error(message);
  process.exit(1);
}

/** Runs `[command, ...arguments]` in the project's root with its output shown, and says whether it succeeded. */
export function run([command, ...args], env = {}) {
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: "inherit", env: { ...process.env, ...env } });
  if (error) console.error(error.message);
  return status === 0;
}

export function runOrStop(commandLine, env) {
  if (!run(commandLine, env)) stop(`This failed: ${commandLine.join(" ")}`);
}

/** The command line for a tool from node_modules. */
export const tool = (name, ...args) => [process.execPath, `${ROOT}node_modules/.bin/${name}`, ...args];
