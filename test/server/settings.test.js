import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { test } from "node:test";
import { readSettings } from "../../server/settings.js";
import { bowling } from "../support/command.js";
import { freePorts } from "../support/freePorts.js";
import { scratchFolder } from "../support/phoneFiles.js";

const scratch = scratchFolder();
const SMTP_URL = "smtp://127.0.0.1:2525";

test("SMTP_URL is the one setting that a server needs, and it listens on loopback unless told", () => {
  const { host, local, DATABASE_URL } = readSettings({ SMTP_URL: ` ${SMTP_URL}\n`, DATABASE_URL: "" });
  assert.deepEqual([host, local, DATABASE_URL], ["127.0.0.1", false, undefined]);
});

for (const [env, options, message] of [
  [{}, {}, /Set SMTP_URL/],
  [{ SMTP_URL: "mail.example.com" }, {}, /^SMTP_URL: must look like smtp:/],
  [{ SMTP_URL, DATABASE_URL: "mysql://user:secret@db/app" }, {}, /^DATABASE_URL: must look like postgres:/],
  [{ SMTP_URL, CLIP_TIME_LIMIT_SECONDS: "soon" }, {}, /^CLIP_TIME_LIMIT_SECONDS: must be a number/],
  [{ SMTP_URL, TRUST_PROXY: "true" }, {}, /^TRUST_PROXY: must be/],
  [{ SMTP_URL, S3_BUCKET: "media" }, {}, /also needs S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY/],
  [{}, { local: true, host: "0.0.0.0" }, /--local listens on this machine only/],
  [{}, { api: false }, /A worker needs DATABASE_URL/],
  [{ SMTP_URL }, { worker: false }, /--no-worker needs DATABASE_URL/],
]) {
  test(`refuses to start: ${message.source}`, () => {
    assert.throws(() => readSettings(env, options), { name: "SetupError", message });
  });
}

test("a command that cannot start says why in one line, with status 2 and no password", async (t) => {
  const taken = createServer().listen(0, "127.0.0.1");
  t.after(() => taken.close());
  await once(taken, "listening");
  const [closed] = await freePorts(1);
  for (const [args, env, cause] of [
    [["serve"], {}, /Set SMTP_URL/],
    [["serve", "--local", "--port", "http"], {}, /A port is a number/],
    [["serve", "--local"], { PATH: scratch.folder }, /ffmpeg and ffprobe must be on the PATH/],
    [["serve", "--local", "--port", taken.address().port], {}, /Could not listen .* already in use/],
    [["worker"], { DATABASE_URL: `postgres://user:hunter2@127.0.0.1:${closed}/db` }, /Could not open the database/],
  ]) {
    const { status, stderr } = await bowling(args, {
      cwd: scratch.folder,
      env: { SMTP_URL: "", DATABASE_URL: "", ...env },
    });
    assert.match(stderr, cause);
    assert.deepEqual([status, stderr.trim().split("\n").length, stderr.includes("hunter2")], [2, 1, false]);
  }
});
