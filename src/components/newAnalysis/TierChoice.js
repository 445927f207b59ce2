import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PRO_FULL_PER_PERIOD, TIERS, whoPays } from "../../../rules/payment";
import AppText from "../AppText";
import OptionCard from "../OptionCard";

const LOOKS = { pose: { icon: "body", tone: "action" }, full: { icon: "ribbon", tone: "pro" } };

/** What this user would pay for a tier, as a short label and as a sentence. */
export function costOf(t, tier, user) {
  const payer = whoPays(tier, user) ?? "nothing";
  const key = payer === "pro" && tier === "full" ? "proSlot" : payer;
  const left = PRO_FULL_PER_PERIOD - user.entitlement.fullUsedThisPeriod;
  return {
    label: t(`newAnalysis.price.${payer}`),
    sentence: t(`newAnalysis.cost.${key}`, { credits: user.credits, left, limit: PRO_FULL_PER_PERIOD }),
  };
}

export default function TierChoice({ tier, user, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("newAnalysis.tier")} className="gap-2">
      <AppText role="heading" variant="subheading">
        {t("newAnalysis.tier")}
      </AppText>
      {TIERS.map((option) => (
        <OptionCard
          key={option}
          {...LOOKS[option]}
          title={`${t(`analysis.tiers.${option}`)} · ${costOf(t, option, user).label}`}
          subtitle={t(`newAnalysis.includes.${option}`)}
          selected={option === tier}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
