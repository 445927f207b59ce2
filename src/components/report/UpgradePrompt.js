import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { upgradeAnalysis } from "../../api/coach";
import { errorText } from "../../i18n/errorText";
import { refreshUser, useUser } from "../../state/account";
import AppText from "../AppText";
import EmptyState from "../EmptyState";
import GlassCard from "../GlassCard";
import { costOf } from "../newAnalysis/TierChoice";
import Notice from "../Notice";

/** What a locked tab shows on a pose analysis. */
export default function UpgradePrompt({ analysis, tab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const upgrade = useMutation({
    mutationFn: () => upgradeAnalysis(analysis.id),
    onError({ status, code }) {
      if (status !== 402) return;
      refreshUser();
      navigation.navigate("Store", { reason: code });
    },
  });
  const action = { label: t("coach.upgrade.action"), icon: "ribbon", busy: upgrade.isPending, onPress: upgrade.mutate };

  return (
    <GlassCard>
      <EmptyState
        icon="lock-closed"
        tone="pro"
        title={t(`coach.upgrade.${tab}`)}
        text={t("coach.upgrade.text")}
        action={analysis.canChange && action}
      >
        <AppText variant="caption" className="text-center">
          {analysis.canChange ? costOf(t, "full", user).sentence : t("coach.upgrade.notYours")}
        </AppText>
      </EmptyState>
      {upgrade.error && upgrade.error.status !== 402 && <Notice tone="error" text={errorText(upgrade.error)} />}
    </GlassCard>
  );
}
