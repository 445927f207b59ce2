import { signIn } from "../../../src/state/account";

export const answer = (status, body) => ({ ok: status < 400, status, text: async () => JSON.stringify(body) });
export const refusal = (status, code, extra) => answer(status, { error: { code, message: code, ...extra } });

export const userWithId = (id) => ({
  id,
  email: `${id}@example.com`,
  displayName: "Test Bowler",
  profileComplete: true,
  appLang: "en",
  credits: 0,
  freeChatUsed: 0,
  freePoseAvailable: true,
  entitlement: { proActive: false, fullUsedThisPeriod: 0 },
});

export const signInAs = (id) => signIn({ token: `token-of-${id}`, user: userWithId(id) });
