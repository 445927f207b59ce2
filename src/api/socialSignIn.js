import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Platform } from "react-native";
import { api, ApiError } from "./client";

// In a browser the provider's pop-up comes back to this same app, which hands the answer to the window that opened it.
maybeCompleteAuthSession();

const PROVIDERS = {
  google: {
    label: "Google",
    icon: "logo-google",
    endpoints: {
      authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
      tokenEndpoint: "https://oauth2.googleapis.com/token",
    },
    scopes: ["openid", "email"],
    webResponseType: "id_token",
  },
  apple: {
    label: "Apple",
    icon: "logo-apple",
    endpoints: { authorizationEndpoint: "https://appleid.apple.com/auth/authorize" },
    // Apple answers in the address only when no scope is asked for.
    scopes: [],
    webResponseType: "code id_token",
    extraParams: { response_mode: "fragment" },
  },
};

/** The providers that the server has a client id for on this platform. */
export const offeredProviders = (config) =>
  Object.entries(PROVIDERS)
    .map(([id, provider]) => ({ id, ...provider, clientId: config?.providers[id]?.[Platform.OS] }))
    .filter((provider) => provider.clientId);

/** Resolves with the server's `{ token, user }`, or null if the user backed out. */
export async function signInThrough({ id, clientId, endpoints, scopes, webResponseType, extraParams }) {
  const onWeb = Platform.OS === "web";
  const nonce = randomUUID();
  // Google lets an installed app use only the code flow, returning to a scheme named after the app's id.
  const redirectUri = onWeb ? makeRedirectUri() : `${Constants.expoConfig.ios.bundleIdentifier}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    responseType: onWeb ? webResponseType : "code",
    usePKCE: !onWeb,
    extraParams: { ...extraParams, nonce },
  });

  const result = await request.promptAsync(endpoints);
  if (result.type === "error") throw new ApiError(400, { code: "id_token_invalid" });
  if (result.type !== "success") return null;

  const exchange = {
    clientId,
    redirectUri,
    code: result.params.code,
    extraParams: { code_verifier: request.codeVerifier },
  };
  const idToken = onWeb ? result.params.id_token : (await exchangeCodeAsync(exchange, endpoints)).idToken;
  return api("/auth/social", { method: "POST", body: { provider: id, idToken, nonce } });
}
