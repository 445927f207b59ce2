// The set-up scripts on a machine with Homebrew, which is a stand-in here: a PATH that holds only these few scripts.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { scratchFolder } from "../support/phoneFiles.js";

const { at } = scratchFolder();
const PROGRAMS_URL = new URL("../../scripts/setup/programs.js", import.meta.url);
const SET_UP = `import { ensurePrograms, findProgram } from "${PROGRAMS_URL}";
  ensurePrograms(["ffmpeg"]);
  console.log(findProgram("ffmpeg"));`;

const writeScript = (path, line) => writeFileSync(path, `#!/bin/sh\n${line}\n`, { mode: 0o755 });

/** A Homebrew whose plain ffmpeg has no libass, and whose install gives an ffmpeg with these `filters`. */
function homebrew(name, filters) {
  for (const folder of ["bin", "opt", "bottle/bin"]) mkdirSync(at(name, folder), { recursive: true });
  writeScript(at(name, "bin/ffmpeg"), `echo " ... lowpass A->A"`);
  writeScript(at(name, "bottle/bin/ffmpeg"), `echo "${filters}"`);
  writeScript(at(name, "bin/brew"), `cd "${at(name)}"; echo "$@" >> calls; /bin/mv bottle "opt/$2"`);
  const options = { env: { PATH: at(name, "bin") }, encoding: "utf8" };
  return () => spawnSync(process.execPath, ["--input-type=module", "-e", SET_UP], options);
}

test("an ffmpeg that cannot draw the overlay gives way to Homebrew's full one, which is installed once", () => {
  const setUp = homebrew("full", " ... ass V->V");
  const full = at("full", "opt/ffmpeg-full/bin/ffmpeg");
  assert.deepEqual([setUp().stdout, setUp().stdout], [`Installing ffmpeg\n${full}\n`, `${full}\n`]);
  assert.equal(readFileSync(at("full", "calls"), "utf8"), "install ffmpeg-full\n");
});

test("when installing does not help, it stops and says what is needed", () => {
  const { status, stderr } = homebrew("lacking", "")();
  assert.equal(status, 1);
  assert.match(stderr, /ffmpeg.*libass/);
});
