import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PRO_FULL_PER_PERIOD } from "../../../rules/payment";
import { classes } from "../../utils/classes";
import { formatDate } from "../../utils/dates";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";

function Usage({ used }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: PRO_FULL_PER_PERIOD }, (_, slot) => (
          <View key={slot} className={classes("h-2 flex-1 rounded-full", slot < used ? "bg-pro" : "bg-night/10")} />
        ))}
      </View>
      <AppText>{t("store.usage", { used, max: PRO_FULL_PER_PERIOD })}</AppText>
    </View>
  );
}

/** What the user has now: credits, and Pro with this period's usage. */
export default function BalanceCard({ user: { credits, freePoseAvailable, entitlement } }) {
  const { t } = useTranslation();
  const { proActive, periodEnd, fullUsedThisPeriod } = entitlement;
  return (
    <GlassCard>
      <ListRow
        icon="ticket"
        title={t("store.balance", { count: credits })}
        subtitle={freePoseAvailable && t("store.freePose")}
      />
      <ListRow
        icon="star"
        tone={proActive ? "pro" : "hint"}
        title={t(proActive ? "store.proActive" : "store.proOff")}
        subtitle={periodEnd && t(proActive ? "store.proUntil" : "store.proEnded", { date: formatDate(periodEnd) })}
      />
      {proActive && <Usage used={fullUsedThisPeriod} />}
    </GlassCard>
  );
}
