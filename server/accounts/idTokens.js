import { createHash } from "node:crypto";
import { createRemoteJWKSet, jwtVerify } from "jose";
import { ApiError } from "../http/errors.js";
import { email } from "../http/fields.js";

const CLOCK_TOLERANCE_SECONDS = 30;
// Apple sends this claim as a boolean or as a string.
const isVerified = (claims) => String(claims.email_verified) === "true";

export const PROVIDERS = {
  google: {
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    keysUrl: (settings) => settings.GOOGLE_KEYS_URL,
    clientIds: (settings) => ({
      web: settings.GOOGLE_WEB_CLIENT_ID,
      ios: settings.GOOGLE_IOS_CLIENT_ID,
      android: settings.GOOGLE_ANDROID_CLIENT_ID,
    }),
    // Google answers only for mailboxes that it hosts: any other was checked once, and may have changed hands since.
    vouches: (claims) => isVerified(claims) && (Boolean(claims.hd) || /@gmail\.com$/i.test(claims.email)),
  },
  apple: {
    issuer: "https://appleid.apple.com",
    keysUrl: (settings) => settings.APPLE_KEYS_URL,
    clientIds: (settings) => ({ web: settings.APPLE_CLIENT_ID }),
    vouches: isVerified,
  },
};

/** The client ids of each provider that has any. */
export function providerClientIds(settings) {
  const all = Object.entries(PROVIDERS).map(([name, provider]) => [name, provider.clientIds(settings)]);
  return Object.fromEntries(all.filter(([, ids]) => Object.values(ids).some(Boolean)));
}

const refused = () => new ApiError(400, "id_token_invalid", "That sign-in could not be confirmed. Try again.");

function providerKeys(url) {
  const keys = createRemoteJWKSet(new URL(url));
  return (...args) =>
    keys(...args).catch((cause) => {
      if (["ERR_JWKS_NO_MATCHING_KEY", "ERR_JWKS_MULTIPLE_MATCHING_KEYS"].includes(cause.code)) throw cause;
      const message = "The sign-in provider did not answer. Try again, or use an email code.";
      throw Object.assign(new ApiError(503, "unavailable", message), { cause });
    });
}

/** Returns a function that checks an ID token, uses it up, and gives `{ provider, subject, email }`. */
export function idTokenChecker({ settings, db, keyedHash }) {
  const clientIds = providerClientIds(settings);
  const keys = Object.fromEntries(
    Object.keys(clientIds).map((name) => [name, providerKeys(PROVIDERS[name].keysUrl(settings))]),
  );

  return async ({ provider, idToken, nonce }) => {
    if (!keys[provider]) throw new ApiError(400, "provider_off", `This server has no ${provider} sign-in.`);
    const { issuer, vouches } = PROVIDERS[provider];
    const { payload: claims } = await jwtVerify(idToken, keys[provider], {
      issuer,
      audience: Object.values(clientIds[provider]).filter(Boolean),
      algorithms: ["RS256"],
      requiredClaims: ["sub", "exp", "nonce"],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error) => {
      throw error instanceof ApiError ? error : refused();
    });
    if (![nonce, createHash("sha256").update(nonce).digest("hex")].includes(claims.nonce)) throw refused();

    // The caller chooses the nonce, so it stops a replay only if it is remembered.
    const fresh = await db
      .insertInto("spentNonces")
      .values({
        nonceHash: keyedHash("nonce", `${provider} ${claims.sub} ${claims.nonce}`),
        expiresAt: new Date((claims.exp + CLOCK_TOLERANCE_SECONDS) * 1000),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("nonceHash")
      .executeTakeFirst();
    if (!fresh) throw refused();

    const address = vouches(claims) ? email.safeParse(claims.email).data : undefined;
    return { provider, subject: claims.sub, email: address ?? null };
  };
}
