/** Calls `listener(key)` whenever another tab changes an AsyncStorage entry. */
export const watchOtherTabs = (listener) => window.addEventListener("storage", ({ key }) => listener(key));
