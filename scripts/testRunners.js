// Each runner shows its tool's output and returns { passed, failed, skipped }.
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { run, tool } from "./setup/run.js";

const LONGEST_FILE_MS = 30 * 60 * 1000;

export const outcome = (succeeded) => ({ passed: Number(succeeded), failed: Number(!succeeded), skipped: 0 });

/** A tool that fails has failed at least once, even if it died before reporting or its report blames no test. */
function runAndCount(commandFor, count, env) {
  const folder = mkdtempSync(join(tmpdir(), "bowling-test-"));
  const report = join(folder, "report");
  try {
    const succeeded = run(commandFor(report), env);
    if (!existsSync(report)) return outcome(false);
    const counts = count(readFileSync(report, "utf8"));
    return { ...counts, failed: Math.max(counts.failed, Number(!succeeded)) };
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

export function runNodeTests(files, concurrency, env) {
  const commandFor = (report) => [
    ...[process.execPath, "--test", `--test-concurrency=${concurrency}`, `--test-timeout=${LONGEST_FILE_MS}`],
    ...["--test-reporter=spec", "--test-reporter-destination=stdout"],
    ...["--test-reporter=tap", `--test-reporter-destination=${report}`],
    ...files,
  ];
  function count(tap) {
    const total = (name) => Number([...tap.matchAll(new RegExp(`^# ${name} (\\d+)$`, "gm"))].at(-1)?.[1] ?? 0);
    return {
      passed: total("pass"),
      failed: total("fail") + total("cancelled"),
      skipped: total("skipped") + total("todo"),
    };
  }
  return runAndCount(commandFor, count, env);
}

export function runJest() {
  function count(json) {
    const result = JSON.parse(json);
    return {
      passed: result.numPassedTests,
      failed: result.numFailedTests + result.numRuntimeErrorTestSuites,
      skipped: result.numPendingTests + result.numTodoTests,
    };
  }
  return runAndCount((report) => tool("jest", "--ci", "--json", `--outputFile=${report}`), count);
}
