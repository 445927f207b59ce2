// The pop-up goes to a stand-in on loopback, which answers as OpenID Connect's implicit flow does.
import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, test } from "node:test";
import { exportJWK, generateKeyPair, SignJWT } from "jose";
import { press, seeText, webAppForTests } from "./support/webApp.js";

const { publicKey, privateKey } = await generateKeyPair("RS256");
const provider = createServer(async (request, response) => {
  const asked = new URL(request.url, "http://127.0.0.1").searchParams;
  if (!asked.has("client_id")) return response.end(JSON.stringify({ keys: [await exportJWK(publicKey)] }));
  const idToken = await new SignJWT({
    iss: asked.get("origin"),
    aud: asked.get("client_id"),
    sub: "1",
    nonce: asked.get("nonce"),
  })
    .setProtectedHeader({ alg: "RS256" })
    .setExpirationTime("10m")
    .sign(privateKey);
  const answer = new URLSearchParams({ id_token: idToken, state: asked.get("state") });
  return response.writeHead(302, { Location: `${asked.get("redirect_uri")}#${answer}` }).end();
});
await once(provider.listen(0, "127.0.0.1"), "listening");
after(() => provider.close());

const standIn = `http://127.0.0.1:${provider.address().port}`;
const app = webAppForTests({
  env: {
    GOOGLE_WEB_CLIENT_ID: "google-web",
    GOOGLE_KEYS_URL: standIn,
    APPLE_CLIENT_ID: "apple-web",
    APPLE_KEYS_URL: standIn,
  },
});

function divertPopUps(address) {
  const open = window.open.bind(window);
  window.open = (url, ...rest) => open(`${address}/${new URL(url).search}&origin=${new URL(url).origin}`, ...rest);
}

for (const name of ["Google", "Apple"]) {
  test(`signing in with ${name} in a pop-up leads to the first-launch questions`, async () => {
    const page = await app.openSignedOut();
    await page.evaluate(divertPopUps, standIn);
    const [answer] = await Promise.all([page.waitForResponse("**/auth/social"), press(page, `Continue with ${name}`)]);
    assert.equal(answer.status(), 200);
    await seeText(page, "About you");
  });
}
