import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { localDay } from "../../rules/calendarDays";

/** `read(now)`, looked at every `everyMs` and on coming to the front. It renders only when that value changes. */
export function useClock(read, everyMs) {
  const subscribe = useCallback(
    (check) => {
      const interval = setInterval(check, everyMs);
      const appState = AppState.addEventListener("change", check);
      return () => {
        clearInterval(interval);
        appState.remove();
      };
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** The phone's date. Looking again, in place of one timer set for midnight, also catches a change of zone. */
export const useToday = () => useClock(localDay, 5000);
