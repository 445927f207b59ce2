import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run, tool } from "./run.js";

export const WEB_DIR = join(ROOT, "dist");
const STAMP = join(WEB_DIR, ".built-from");
const SOURCE_FOLDERS = ["src", "rules", "assets"];
const ROOT_SOURCES = /\.(js|json|css)$|^\.env/;

function sourcesHash() {
  const files = [
    ...readdirSync(ROOT).filter((name) => ROOT_SOURCES.test(name)),
    ...SOURCE_FOLDERS.flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
    ),
  ].filter((name) => statSync(join(ROOT, name)).isFile());
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  const hash = createHash("sha256").update(JSON.stringify(settings.sort()));
  for (const name of files.sort()) hash.update(name).update(readFileSync(join(ROOT, name)));
  return hash.digest("hex");
}

/** Builds the web app unless the last build was made from the same sources and settings. Says whether there is one. */
export function ensureWebApp() {
  const hash = sourcesHash();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === hash) return true;
  console.log("Building the web app");
  rmSync(STAMP, { force: true });
  const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  const built = run(tool("expo", "export", "--platform", "web", "--output-dir", WEB_DIR), env);
  if (built) writeFileSync(STAMP, hash);
  return built;
}
