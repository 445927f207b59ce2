import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { sql } from "kysely";
import { expectError, expectStatus, freshEmail } from "../support/apiClient.js";
import { everyRow } from "../support/testDatabase.js";
import { startTestServer } from "../support/testServer.js";

let server;
let logged = "";
before(async () => {
  const logStream = { write: (line) => (logged += line) };
  server = await startTestServer({ local: false, env: { LOG_LEVEL: "debug" }, logStream });
});
after(() => server.close());

const askForCode = (email) => server.request("POST", "/auth/email-code", { email });
const verify = (email, code) => server.request("POST", "/auth/verify", { email, code });
const otherThan = (code) => (code === "111111" ? "222222" : "111111");

async function mailedCode(email = freshEmail()) {
  expectStatus(204, await askForCode(email));
  return { email, code: server.codeFor(email) };
}

test("a mailed code signs in a new user, who has the free analysis and a profile to fill in", async () => {
  const { email, code } = await mailedCode();
  const { token, user } = expectStatus(200, await verify(email, code));
  const { id, createdAt, personalWorkspaceId, ...rest } = user;
  assert.deepEqual(rest, {
    ...{ email, displayName: null, bowlingArm: null, appLang: "en", reportLang: "en", profileComplete: false },
    ...{ credits: 0, freeChatUsed: 0, freePoseAvailable: true },
    entitlement: { proActive: false, periodStart: null, periodEnd: null, fullUsedThisPeriod: 0 },
  });
  const me = await server.request("GET", "/me", undefined, { authorization: `Bearer ${token}` });
  assert.deepEqual(me.body, user);
});

test("the first-launch answers complete the profile, and a name is kept on one line", async () => {
  const user = await server.signIn();
  const answers = { displayName: "  आशा\r\n Rao ", bowlingArm: "left", reportLang: "hi", credits: 99 };
  const me = expectStatus(200, await user.patch("/me", answers));
  assert.deepEqual(
    [me.displayName, me.bowlingArm, me.appLang, me.reportLang, me.profileComplete, me.credits],
    ["आशा Rao", "left", "en", "hi", true, 0],
  );
  assert.equal(expectError(400, "invalid_request", await user.patch("/me", { displayName: " " })).field, "displayName");
});

test("an address is one account whatever its case or spaces, and a code is read as it is typed", async () => {
  const first = await server.signIn("asha.rao@example.com");
  expectStatus(204, await askForCode("  Asha.Rao@EXAMPLE.com\n"));
  const typed = server.codeFor(first.email).replace(/\d/g, (digit) => `${"०१२३४५६७८९"[digit]} `);
  assert.equal(expectStatus(200, await verify("ASHA.RAO@example.com ", typed)).user.id, first.id);
});

test("a code works once, even when it is sent many times at once", async () => {
  const { email, code } = await mailedCode();
  const answers = await Promise.all(Array.from({ length: 5 }, () => verify(email, code)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400, 400, 400]);
  expectError(400, "code_expired", await verify(email, code));
});

test("a code expires, is replaced by a newer one, and belongs to one address", async () => {
  const { email, code } = await mailedCode();
  expectError(400, "code_expired", await verify(freshEmail(), code));
  const newer = await mailedCode(email);
  if (newer.code !== code) expectError(400, "code_wrong", await verify(email, code));
  await sql`update email_codes set expires_at = expires_at - interval '10 minutes'`.execute(server.services.db);
  expectError(400, "code_expired", await verify(email, newer.code));
});

test("five wrong tries use a code up, however many are made at once", async () => {
  const { email, code } = await mailedCode();
  const answers = await Promise.all(Array.from({ length: 12 }, () => verify(email, otherThan(code))));
  assert.equal(answers.filter(({ body }) => body.error.code === "code_wrong").length, 5);
  expectError(400, "code_tries_used", await verify(email, code));
  expectStatus(200, await verify(email, (await mailedCode(email)).code));
});

test("an address gets five codes in a quarter of an hour", async () => {
  const email = freshEmail();
  for (let sent = 0; sent < 5; sent++) await mailedCode(email);
  const refused = await askForCode(email);
  const { retryAfterSeconds } = expectError(429, "rate_limited", refused);
  assert.equal(refused.headers.get("retry-after"), String(retryAfterSeconds));
  assert.equal(server.mail.filter(({ to }) => to === email).length, 5);

  await sql`update rate_limits set expires_at = expires_at - interval '15 minutes'`.execute(server.services.db);
  await mailedCode(email);
});

test("text that is not one address is refused, and mail that bounces is reported", async () => {
  for (const email of ["asha", "asha@example", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"]) {
    assert.equal(expectError(400, "invalid_request", await askForCode(email)).field, "email");
  }
  expectError(503, "mail_failed", await askForCode("bounce@example.com"));
});

test("000000 does not work outside local mode", async () => {
  expectError(400, "code_expired", await verify(freshEmail(), "000000"));
  expectError(400, "code_wrong", await verify((await mailedCode()).email, "000000"));
});

test("signing out revokes that token and no other", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  expectStatus(204, await phone.post("/auth/sign-out"));
  expectError(401, "unauthorized", await phone.get("/me"));
  expectStatus(200, await tablet.get("/me"));
});

test("neither the database nor the log holds a token, a code or a media signature", async () => {
  const user = await server.signIn();
  const { overlayUrl } = (await user.analyse()).clips[0];
  expectStatus(200, await server.request("GET", overlayUrl));
  const { email, code } = await mailedCode();
  await verify(email, `${code}9`);

  const stored = (await everyRow(server.services.db)).join();
  assert.match(stored, new RegExp(user.id));
  assert.match(logged, /overlay\.mp4/);
  for (const secret of [user.token, `"${code}`, new URL(overlayUrl).searchParams.get("signature")]) {
    assert.ok(!stored.includes(secret) && !logged.includes(secret), secret);
  }
});
