export const TIERS = ["pose", "full"];
export const PRO_FULL_PER_PERIOD = 10;
export const FREE_CHAT_MESSAGES = 10;

/** What would pay for this user's next analysis: "free", "pro", "credit", or null when nothing can. */
export function whoPays(tier, { freePoseAvailable, credits, entitlement }) {
  if (tier === "pose" && freePoseAvailable) return "free";
  if (entitlement.proActive && (tier === "pose" || entitlement.fullUsedThisPeriod < PRO_FULL_PER_PERIOD)) return "pro";
  return credits > 0 ? "credit" : null;
}

/** Why `whoPays` found nothing, as an error code. */
export function whyUnpaid(tier, { entitlement }) {
  return tier === "full" && entitlement.proActive ? "pro_limit_reached" : "payment_required";
}
