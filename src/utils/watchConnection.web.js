// In Chromium NetInfo listens only for a change of connection type, and so can miss the link coming back.
export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  const events = ["online", "offline"];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
