// Installs the package as an operator would, so these tests need the npm registry.
import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { after, before, describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { callApi, expectStatus, signInLocally } from "../support/apiClient.js";
import { waitFor } from "../support/waitFor.js";

const ROOT = resolve(import.meta.dirname, "../..");
const SAMPLE = "node_modules/cricket-bowling-analysis/assets/sample/delivery.mp4";
const run = promisify(execFile);

async function packTarball(folder) {
  const { stdout } = await run("npm", ["pack", "--json", "--pack-destination", folder], { cwd: ROOT });
  return join(folder, JSON.parse(stdout)[0].filename);
}

const SOURCES = [
  ["an npm pack tarball", packTarball, false],
  ["a git URL", () => `git+${pathToFileURL(ROOT)}`, !existsSync(join(ROOT, ".git")) && "this is not a git checkout"],
];

for (const [source, locate, skip] of SOURCES) {
  describe(`installed from ${source}`, { skip }, () => {
    let cwd, bowling;
    before(async () => {
      cwd = mkdtempSync(join(tmpdir(), "bowling-install-"));
      bowling = join(cwd, "node_modules/.bin/bowling");
      // Without a package.json of its own, npm would install into any parent folder that has one.
      writeFileSync(join(cwd, "package.json"), "{}");
      await run("npm", ["install", await locate(cwd)], { cwd });
    });
    after(() => rmSync(cwd, { recursive: true, force: true }));

    test("it brings neither React Native nor the app and its tests", () => {
      const { packages } = JSON.parse(readFileSync(join(cwd, "package-lock.json"), "utf8"));
      const appPackages = Object.keys(packages).filter((path) => /node_modules\/(react|expo|@react-native)/.test(path));
      assert.deepEqual(appPackages, []);
      for (const folder of ["src", "test"]) {
        assert.equal(existsSync(join(cwd, "node_modules/cricket-bowling-analysis", folder)), false, folder);
      }
    });

    test("bowling analyses the sample and writes its report", async () => {
      await run(bowling, ["analyse", "--side", SAMPLE, "--out", "out", "--full", "--lang", "hi"], { cwd });
      const { status, clips } = JSON.parse(readFileSync(join(cwd, "out/analysis.json"), "utf8"));
      assert.equal(status, "done");
      assert.deepEqual(
        clips[0].events.map(({ type }) => type),
        ["bfc", "ffc", "release"],
      );
      assert.ok(existsSync(join(cwd, "out", clips[0].overlayUrl)));
      assert.equal(readFileSync(join(cwd, "out/report.pdf"), "latin1").slice(0, 5), "%PDF-");
    });

    test("bowling serves the API", async (t) => {
      const child = spawn(bowling, ["serve", "--local", "--port", "0"], { cwd, stdio: ["ignore", "pipe", "inherit"] });
      const exited = once(child, "exit");
      t.after(() => {
        child.kill();
        return exited;
      });
      let output = "";
      child.stdout.on("data", (text) => (output += text));
      const url = await waitFor(() => {
        assert.equal(child.exitCode, null, output);
        return output.match(/Listening on (\S+)\n/)?.[1];
      }, "the server to start");

      expectStatus(200, await callApi({ url }, "GET", "/health"));
      const bowler = await signInLocally({ url });
      assert.equal((await bowler.me()).freePoseAvailable, true);
      const sample = expectStatus(200, await callApi({ url }, "GET", "/sample.mp4"));
      assert.ok(sample.equals(readFileSync(join(cwd, SAMPLE))));
    });
  });
}
