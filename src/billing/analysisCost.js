import { PRO_FULL_PER_PERIOD, whoPays } from "../../rules/payment";
import i18n from "../i18n";

/** What this user would pay for a tier, as a short label and as a sentence. */
export function costOf(tier, user) {
  const payer = whoPays(tier, user) ?? "nothing";
  const key = payer === "pro" && tier === "full" ? "proSlot" : payer;
  const left = PRO_FULL_PER_PERIOD - user.entitlement.fullUsedThisPeriod;
  return {
    label: i18n.t(`newAnalysis.price.${payer}`),
    sentence: i18n.t(`newAnalysis.cost.${key}`, { credits: user.credits, left, limit: PRO_FULL_PER_PERIOD }),
  };
}

/** The tier to offer first: the full one whenever it costs the same as a pose analysis. */
export function bestTier(user) {
  const payer = whoPays("full", user);
  return payer && payer === whoPays("pose", user) ? "full" : "pose";
}
