import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, before, test } from "node:test";
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { expectError, expectStatus, freshEmail } from "../support/apiClient.js";
import { startTestServer } from "../support/testServer.js";

const CLAIMS = {
  google: { iss: "https://accounts.google.com", aud: "google-ios" },
  apple: { iss: "https://appleid.apple.com", aud: "apple-web" },
};
const keys = { google: await generateKeyPair("RS256"), apple: await generateKeyPair("RS256") };
const inSeconds = (seconds) => Math.floor(Date.now() / 1000) + seconds;

let server, keyServer;
before(async () => {
  keyServer = createServer(async ({ url }, response) => {
    const pair = keys[url.slice(1)];
    if (!pair) return response.writeHead(502).end();
    response.end(JSON.stringify({ keys: [{ ...(await exportJWK(pair.publicKey)), kid: "1" }] }));
  });
  await once(keyServer.listen(0, "127.0.0.1"), "listening");
  const keysAt = `http://127.0.0.1:${keyServer.address().port}`;
  const env = {
    ...{ GOOGLE_WEB_CLIENT_ID: "google-web", GOOGLE_IOS_CLIENT_ID: "google-ios", GOOGLE_KEYS_URL: `${keysAt}/google` },
    ...{ APPLE_CLIENT_ID: "apple-web", APPLE_KEYS_URL: `${keysAt}/apple`, LOG_LEVEL: "silent" },
  };
  server = await startTestServer({ local: false, env });
});
after(async () => {
  await server.close();
  keyServer.close();
});

async function proof(provider, claims = {}, { key = keys[provider].privateKey, nonce = randomUUID() } = {}) {
  const payload = { ...CLAIMS[provider], sub: randomUUID(), exp: inSeconds(600), nonce, ...claims };
  return {
    provider,
    nonce,
    idToken: await new SignJWT(payload).setProtectedHeader({ alg: "RS256", kid: "1" }).sign(key),
  };
}
const send = (body) => server.request("POST", "/auth/social", body);
const userFor = async (...args) => expectStatus(200, await send(await proof(...args))).user;

test("an account follows the provider's subject, and not its address", async () => {
  const first = await userFor("google", { sub: "1", email: "first@gmail.com", email_verified: true });
  const renamed = await userFor("google", { sub: "1", email: "second@gmail.com", email_verified: true });
  assert.deepEqual([renamed.id, renamed.email], [first.id, "first@gmail.com"]);
  assert.notEqual((await userFor("apple", { sub: "1" })).id, first.id);
});

test("first sign-ins at the same moment make one account", async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => userFor("apple", { sub: "racing" })));
  assert.equal(new Set(users.map(({ id }) => id)).size, 1);
});

for (const [name, provider, domain, claims, links] of [
  ["a Gmail address", "google", "gmail.com", { email_verified: true }, true],
  ["a Workspace address", "google", "example.com", { email_verified: true, hd: "example.com" }, true],
  ["a verified Apple address", "apple", "example.com", { email_verified: "true" }, true],
  ["an address that Google does not host", "google", "example.com", { email_verified: true }, false],
  ["an unverified Gmail address", "google", "gmail.com", { email_verified: false }, false],
  ["an unverified Apple address", "apple", "example.com", { email_verified: "false" }, false],
]) {
  test(`${name} ${links ? "joins" : "does not join"} the email account`, async () => {
    const byEmail = await server.signIn(freshEmail().replace("example.com", domain));
    const user = await userFor(provider, { ...claims, email: byEmail.email.toUpperCase() });
    assert.deepEqual([user.id === byEmail.id, user.email], [links, links ? byEmail.email : null]);
  });
}

test("a token with a wrong signature, issuer, audience, expiry or nonce is refused", async () => {
  const unsigned = new UnsecuredJWT({ ...CLAIMS.google, sub: "1", exp: inSeconds(600), nonce: "n" }).encode();
  for (const body of [
    await proof("google", {}, { key: keys.apple.privateKey }),
    await proof("google", { iss: CLAIMS.apple.iss }),
    await proof("google", { aud: "apple-web" }),
    await proof("google", { exp: inSeconds(-120) }),
    await proof("google", { exp: undefined }),
    await proof("google", { sub: undefined }),
    await proof("google", { nonce: "another" }),
    await proof("google", { nonce: undefined }),
    { provider: "google", nonce: "n", idToken: unsigned },
    { provider: "google", nonce: "n", idToken: "not a token" },
  ]) {
    expectError(400, "id_token_invalid", await send(body));
  }
});

test("a token works once, with its nonce plain or hashed", async () => {
  const hashed = createHash("sha256").update("plain").digest("hex");
  const body = await proof("apple", { nonce: hashed }, { nonce: "plain" });
  expectStatus(200, await send(body));
  expectError(400, "id_token_invalid", await send(body));
  expectError(400, "id_token_invalid", await send({ ...body, nonce: hashed }));
});

test("only configured providers are offered, and one that is down is not blamed on the user", async () => {
  const providers = async () => (await server.request("GET", "/config")).body.providers;
  assert.deepEqual(await providers(), {
    google: { web: "google-web", ios: "google-ios" },
    apple: { web: "apple-web" },
  });

  const down = `http://127.0.0.1:${keyServer.address().port}/down`;
  await server.restart({ env: { APPLE_CLIENT_ID: "", GOOGLE_KEYS_URL: down } });
  assert.deepEqual(Object.keys(await providers()), ["google"]);
  expectError(400, "provider_off", await send(await proof("apple")));
  expectError(503, "unavailable", await send(await proof("google")));
});
