import { useTranslation } from "react-i18next";
import { useManageSubscription } from "../billing/useManageSubscription";
import GlassCard from "../components/GlassCard";
import ListRow from "../components/ListRow";
import Notice from "../components/Notice";
import Screen from "../components/Screen";
import LanguageCard from "../components/settings/LanguageCard";
import ProfileCard from "../components/settings/ProfileCard";
import { signOut, useUser } from "../state/account";
import { askToConfirm } from "../state/prompts";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const manageSubscription = useManageSubscription();

  async function confirmSignOut() {
    const question = { title: t("settings.signOutQuestion"), message: t("settings.signOutText"), icon: "log-out" };
    if (await askToConfirm({ ...question, confirmLabel: t("settings.signOut") })) signOut();
  }

  return (
    <Screen title={t("common.tabs.settings")} subtitle={user.email}>
      <LanguageCard />
      <GlassCard>
        <ListRow
          icon="ticket"
          title={t("store.title")}
          subtitle={t("store.credits", { count: user.credits })}
          onPress={() => navigation.navigate("Store")}
        />
        <ListRow
          icon="star"
          tone="pro"
          title={t("settings.subscription")}
          subtitle={t(user.entitlement.proActive ? "store.proActive" : "store.proOff")}
          onPress={manageSubscription}
        />
        <ListRow
          icon="people"
          tone="good"
          title={t("academy.title")}
          onPress={() => navigation.navigate("Academies")}
        />
      </GlassCard>
      <ProfileCard />
      <Notice icon="medkit" text={t("common.medical")} />
      <GlassCard>
        <ListRow icon="log-out" tone="hint" title={t("settings.signOut")} onPress={confirmSignOut} />
        <ListRow
          icon="trash"
          tone="error"
          title={t("settings.delete")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </GlassCard>
    </Screen>
  );
}
