import { useEffect } from "react";
import { api } from "../api/client";
import { useOnline } from "../api/queryClient";
import { billing } from "../billing";
import i18n from "../i18n";
import { setUser } from "./account";
import { createAccountStore } from "./accountStore";
import { showError, showToast } from "./prompts";

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 300_000;

/** `waiting` holds purchases that the server has not answered, and `delay` the error that last held one up. */
export const useReceipts = createAccountStore("receipts", () => ({ waiting: [], delay: null }), {
  version: 1,
  partialize: ({ waiting }) => ({ waiting }),
});

const isWaiting = ({ receipt }) => useReceipts.getState().waiting.some((other) => other.receipt === receipt);

// A receipt is money. Only our server's verdict on it lets it go, never a proxy's error or an older server's.
const isVerdict = ({ code }) => /^receipt_|^local_receipts_off$/.test(code);

async function send(purchase) {
  const refusal = await api("/purchases", { method: "POST", body: purchase }).then(setUser, (error) => error);
  if (refusal && !isVerdict(refusal)) {
    if (isWaiting(purchase)) useReceipts.setState({ delay: refusal });
    return { kept: true };
  }
  useReceipts.setState(({ waiting }) => ({ waiting: waiting.filter(({ receipt }) => receipt !== purchase.receipt) }));
  if (useReceipts.getState().waiting.length === 0) useReceipts.setState({ delay: null });
  // One that is another account's stays open at the store, for that account to claim.
  if (refusal?.code !== "receipt_used") billing.finish?.(purchase);
  return { refusal };
}

let lastRound = Promise.resolve();

/** Sends purchases one at a time, so that balances arrive in order. Resolves with `{ paid, refusals }`. */
function sendRound(purchases) {
  lastRound = lastRound.then(async () => {
    const outcome = { paid: 0, refusals: [] };
    for (const purchase of purchases) {
      // An earlier round may have settled it, or another account may have signed in.
      if (!isWaiting(purchase)) continue;
      const { kept, refusal } = await send(purchase);
      if (refusal) outcome.refusals.push(refusal);
      else if (!kept) outcome.paid += 1;
    }
    return outcome;
  });
  return lastRound;
}

/** Keeps purchases on the phone until the server has answered, and sends them now. */
export function submitPurchases(purchases) {
  const fresh = purchases.filter((purchase) => !isWaiting(purchase));
  const round = sendRound(purchases);
  useReceipts.setState(({ waiting }) => ({ waiting: [...waiting, ...fresh] }));
  return round;
}

export async function resendReceipts() {
  const { paid, refusals } = await sendRound(useReceipts.getState().waiting);
  if (refusals.length > 0) showError(refusals[0]);
  else if (paid > 0) showToast(i18n.t("store.added"));
}

/** Sends what is waiting on launch and on reconnecting, then ever more slowly until the server has answered. */
export function useReceiptResending() {
  const online = useOnline();
  const anyWaiting = useReceipts(({ waiting }) => waiting.length > 0);
  useEffect(() => {
    if (!online || !anyWaiting) return undefined;
    let timer;
    const attempt = (waitMs) => {
      resendReceipts();
      timer = setTimeout(attempt, waitMs, Math.min(2 * waitMs, LONGEST_WAIT_MS));
    };
    attempt(FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [online, anyWaiting]);
}
