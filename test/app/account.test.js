import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "../../src/api/client";
import { resumeAccount, signOut, useAccount } from "../../src/state/account";
import { createAccountStore } from "../../src/state/accountStore";
import { readToken } from "../../src/utils/tokenVault";
import { answer, refusal, signInAs } from "./support/signedIn";

const useNotes = createAccountStore("notes", () => ({ notes: [] }), { version: 1 });

beforeEach(async () => {
  global.fetch = jest.fn(async () => answer(200, {}));
  await signOut();
  await AsyncStorage.clear();
  await signInAs("first");
});
afterEach(() => jest.useRealTimers());

test("the token is in the keychain and nowhere in plain storage", async () => {
  expect(await readToken()).toBe("token-of-first");
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).toContain("first@example.com");
  expect(JSON.stringify(stored)).not.toContain("token-of-first");
});

test("a request gives up after 15 seconds", async () => {
  jest.useFakeTimers();
  fetch.mockImplementation(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const failed = jest.fn();
  api("/me").catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout", temporary: true }));
});

test("a Wi-Fi login page is not taken for the server's answer", async () => {
  fetch.mockResolvedValue({ ok: true, status: 200, text: async () => "<html>Log in</html>" });
  await expect(api("/me")).rejects.toMatchObject({ code: "server_unavailable", temporary: true });
});

test("a 401 returns to Sign-in, and what was stored waits for that account alone", async () => {
  await useNotes.setState({ notes: ["unsent"] });
  fetch.mockResolvedValue(refusal(401, "unauthorized"));
  await expect(api("/me")).rejects.toMatchObject({ status: 401 });
  expect(useAccount.getState()).toMatchObject({ phase: "signedOut", expiredEmail: "first@example.com" });

  await signInAs("second");
  expect(useNotes.getState().notes).toEqual([]);
  await signInAs("first");
  expect(useNotes.getState().notes).toEqual(["unsent"]);
});

test("an answer to one account that arrives after another has signed in is dropped, a 401 too", async () => {
  let arrive;
  fetch.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  const late = api("/me");
  await signInAs("second");
  arrive(refusal(401, "unauthorized"));
  await expect(late).rejects.toMatchObject({ code: "signed_out" });
  expect(useAccount.getState().user.id).toBe("second");
});

test("storage that cannot be read is reported, and is not written over", async () => {
  await useNotes.setState({ notes: ["kept"] });
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key.endsWith(":notes") ? Promise.reject(new Error("busy")) : read(key),
  );
  await resumeAccount();
  expect(useAccount.getState().phase).toBe("unreadable");
  await useNotes.setState({ notes: [] });

  AsyncStorage.getItem.mockImplementation(read);
  await resumeAccount();
  expect(useNotes.getState().notes).toEqual(["kept"]);
});
