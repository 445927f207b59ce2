import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useOnline } from "../api/queryClient";
import { refreshUser } from "./account";

/** Fetches the user again on launch, on reconnecting, and on coming back to the app. */
export function useFreshBalances() {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    refreshUser();
    return focusManager.subscribe((focused) => focused && refreshUser());
  }, [online]);
}
