import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, runOrStop } from "./run.js";

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, "utf8")).packages;

/** Installs the locked packages, unless npm's own record shows that they are all there. */
export function ensurePackages() {
  const record = join(ROOT, "node_modules/.package-lock.json");
  const installed = existsSync(record) ? packagesIn(record) : null;
  const isMissing = ([path, { version, optional, devOptional }]) =>
    path && !optional && !devOptional && installed[path]?.version !== version;
  if (installed && !Object.entries(packagesIn(join(ROOT, "package-lock.json"))).some(isMissing)) return;
  console.log("Installing packages");
  // Topping up keeps the caches under node_modules, which `npm ci` would delete.
  const install = installed ? ["install", "--no-save"] : ["ci"];
  runOrStop(["npm", ...install, "--include=dev", "--no-audit", "--no-fund"]);
}
