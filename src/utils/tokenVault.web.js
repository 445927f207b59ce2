import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain.
const KEY = "signInToken";

export const readToken = () => AsyncStorage.getItem(KEY);
export const writeToken = (token) => AsyncStorage.setItem(KEY, token);
export const eraseToken = () => AsyncStorage.removeItem(KEY);
