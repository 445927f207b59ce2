/** "3 × 6 balls, rest 180 s" */
export function describeDose({ sets, reps, restSec }, t) {
  const dose = sets > 1 || restSec > 0 ? t("plan.dose", { sets, reps }) : reps;
  return restSec > 0 ? `${dose}, ${t("plan.rest", { seconds: restSec })}` : dose;
}
