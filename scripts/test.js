// npm test [-- AREA...], where an area is "lint" or a folder under test/.
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join, sep } from "node:path";
import { ensurePackages } from "./setup/packages.js";
import { ensurePrograms } from "./setup/programs.js";
import { ROOT, run, stop, tool } from "./setup/run.js";
import { ensureWebApp, WEB_DIR } from "./setup/webApp.js";
import { outcome, runJest, runNodeTests } from "./testRunners.js";

const OWN_STAGE = ["lint", "app", "browser"];
const NEED_NO_PROGRAMS = ["lint", "app", "rules", "drawn"];

const testFiles = readdirSync(join(ROOT, "test"), { recursive: true })
  .filter((name) => name.endsWith(".test.js"))
  .sort();
const areaOf = (file) => file.split(sep)[0];
const filesIn = (areas) => testFiles.filter((file) => areas.includes(areaOf(file))).map((file) => join("test", file));

const known = ["lint", ...new Set(testFiles.map(areaOf))];
const areas = process.argv.length > 2 ? process.argv.slice(2) : known;
const unknown = areas.find((area) => !known.includes(area));
if (unknown) stop(`There is no test area "${unknown}". The areas are: ${known.join(", ")}.`);

ensurePackages();
if (areas.some((area) => !NEED_NO_PROGRAMS.includes(area))) ensurePrograms(["ffmpeg", "poppler"]);
if (areas.includes("browser")) ensurePrograms(["chromium"]);

// One analysis keeps every core busy, so fewer files run at once than there are cores.
const cores = availableParallelism();
const nodeFiles = filesIn(areas.filter((area) => !OWN_STAGE.includes(area)));
const browserTests = () => runNodeTests(filesIn(["browser"]), Math.ceil(cores / 2), { WEB_DIR });
const stages = [
  ["ESLint", areas.includes("lint"), () => outcome(run(tool("eslint", "--max-warnings=0", ".")))],
  ["Prettier", areas.includes("lint"), () => outcome(run(tool("prettier", "--check", ".")))],
  ["Node tests", nodeFiles.length, () => runNodeTests(nodeFiles, Math.ceil(cores * 0.75))],
  ["App tests", areas.includes("app"), runJest],
  ["Browser tests", areas.includes("browser"), () => (ensureWebApp() ? browserTests() : outcome(false))],
];

const results = stages
  .filter(([, wanted]) => wanted)
  .map(([name, , runStage]) => {
    console.log(`\n== ${name}`);
    const start = Date.now();
    return { name, ...runStage(), seconds: Math.round((Date.now() - start) / 1000) };
  });

console.log();
for (const { name, failed, seconds } of results) console.log(`${failed ? "FAILED" : "ok    "} ${name} (${seconds} s)`);
const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
console.log(`${total("passed")} passed, ${total("failed")} failed, ${total("skipped")} skipped`);
process.exitCode = total("failed") ? 1 : 0;
