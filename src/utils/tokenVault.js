import * as SecureStore from "expo-secure-store";

const KEY = "signInToken";
// Readable while the phone is locked, so that an upload can carry on; never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const eraseToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
