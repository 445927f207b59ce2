import { openAuthSessionAsync } from "expo-web-browser";
import { offeredProviders, signInThrough } from "../../src/api/socialSignIn";
import { answer } from "./support/signedIn";

jest.mock("expo-web-browser", () => ({ maybeCompleteAuthSession() {}, openAuthSessionAsync: jest.fn() }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: require("../../app.json").expo },
}));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const CONFIG = { providers: { google: { ios: "ios-client", web: "web-client" }, apple: { web: "apple-client" } } };

test("only providers with a client id for this platform are offered", () => {
  expect(offeredProviders(CONFIG)).toMatchObject([{ id: "google", clientId: "ios-client" }]);
  expect(offeredProviders({ providers: {} })).toEqual([]);
  expect(offeredProviders(undefined)).toEqual([]);
});

test("on a phone, Google's code is exchanged with PKCE, and the server gets the token with the nonce that was sent", async () => {
  let asked;
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    asked = new URL(url).searchParams;
    return { type: "success", url: `${returnUrl}?code=one-time&state=${asked.get("state")}` };
  });
  global.fetch = jest.fn(async (url) =>
    url.includes("googleapis")
      ? {
          ok: true,
          headers: new Map([["content-type", "application/json"]]),
          json: async () => ({ access_token: "a", id_token: "signed" }),
        }
      : answer(200, { token: "ours" }),
  );

  expect(await signInThrough(offeredProviders(CONFIG)[0])).toEqual({ token: "ours" });
  const [[, exchange], [, toServer]] = fetch.mock.calls;
  expect(asked.get("code_challenge_method")).toBe("S256");
  expect(String(exchange.body)).toMatch(/code_verifier=\w+/);
  expect(JSON.parse(toServer.body)).toEqual({ provider: "google", idToken: "signed", nonce: asked.get("nonce") });
  expect(require("../../app.json").expo.scheme).toContain(asked.get("redirect_uri").split(":")[0]);
});

test("backing out of the provider's page is not an error", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  expect(await signInThrough(offeredProviders(CONFIG)[0])).toBeNull();
});
