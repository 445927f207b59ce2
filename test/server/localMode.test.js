import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import path from "node:path";
import { after, before, test } from "node:test";
import { expectError, expectStatus } from "../support/apiClient.js";
import { startTestServer } from "../support/testServer.js";

let server;
before(async () => (server = await startTestServer({ env: { SMTP_URL: "" } })));
after(() => server.close());

// fetch does not let a caller set Host.
async function statusWith(headers) {
  const [response] = await once(get(`${server.url}/config`, { headers, agent: false }), "response");
  return response.resume().statusCode;
}

test("000000 gives an address the same token and user each time, with no rate limit", async () => {
  const first = await server.signIn("asha@example.com");
  for (let time = 0; time < 25; time++) {
    expectStatus(204, await server.request("POST", "/auth/email-code", { email: first.email }));
    const again = await server.signIn(" Asha@example.com");
    assert.deepEqual([again.id, again.token], [first.id, first.token]);
  }
  assert.notEqual((await server.signIn()).token, first.token);
  expectError(400, "code_wrong", await server.request("POST", "/auth/verify", { email: first.email, code: "123456" }));
});

test("requests through a proxy, for another host or from another site are refused", async () => {
  for (const headers of [{}, { host: "localhost:3000" }, { host: "[::1]:3000" }, { origin: "http://localhost:8081" }]) {
    assert.equal(await statusWith(headers), 200, JSON.stringify(headers));
  }
  for (const headers of [
    { host: "example.com" },
    { host: "localhost.example.com" },
    { host: "127.0.0.1.example.com" },
    { origin: "https://example.com" },
    { origin: "null" },
    { "x-forwarded-for": "203.0.113.9" },
    { "x-forwarded-host": "example.com" },
    { forwarded: "for=203.0.113.9" },
    { via: "1.1 tunnel" },
  ]) {
    assert.equal(await statusWith(headers), 403, JSON.stringify(headers));
  }
});

test("the exported web app is served beside the API, and nothing outside its folder is", async () => {
  const page = (address) => server.request("GET", address, undefined, { accept: "text/html" });
  expectError(404, "not_found", await page("/"));

  const WEB_DIR = path.join(server.folder, "dist");
  mkdirSync(WEB_DIR);
  writeFileSync(path.join(WEB_DIR, "index.html"), "the app");
  writeFileSync(path.join(WEB_DIR, "app.js"), "its code");
  writeFileSync(path.join(server.folder, "private.txt"), "not for the web");
  await server.restart({ env: { WEB_DIR } });

  assert.equal(String((await page("/")).body), "the app");
  assert.equal(String((await page("/settings")).body), "the app");
  assert.equal(String((await server.request("GET", "/app.js")).body), "its code");
  expectError(404, "not_found", await server.request("GET", "/no-such-call"));
  assert.ok((await server.request("GET", "/..%2fprivate.txt")).status >= 400);
});

test("a local token is worthless once the same data is served without --local", async () => {
  const user = await server.signIn();
  await server.restart({ local: false, env: { SMTP_URL: server.smtpUrl } });
  expectError(401, "unauthorized", await user.get("/me"));
  assert.equal(await statusWith({ host: "example.com", "x-forwarded-for": "203.0.113.9" }), 200);
  assert.equal((await server.request("GET", "/config")).body.local, false);
});
