import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { chatMessagesLeft } from "../../../rules/chat";
import { PRO_FULL_PER_PERIOD } from "../../../rules/payment";
import { useUser } from "../../state/account";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import IconBadge from "../IconBadge";
import ListRow from "../ListRow";

function Balance({ icon, tone, figure, label, onPress }) {
  return (
    <GlassCard className="flex-1 justify-start gap-1 p-3" aria-label={`${label}: ${figure}`} onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <IconBadge name={icon} tone={tone} size={32} />
        <AppText variant={typeof figure === "number" ? "figure" : "label"} className="shrink">
          {figure}
        </AppText>
      </View>
      <AppText variant="caption">{label}</AppText>
    </GlassCard>
  );
}

export default function Balances() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { credits, entitlement } = user;
  const openStore = () => navigation.navigate("Store");
  const pro = entitlement.proActive;
  return (
    <>
      <View className="flex-row gap-3">
        <Balance icon="ticket" tone="action" figure={credits} label={t("home.credits")} onPress={openStore} />
        <Balance
          icon="chatbubbles"
          tone="pro"
          figure={pro ? t("home.unlimited") : chatMessagesLeft(user)}
          label={t(pro ? "home.chat" : "home.freeChat")}
          onPress={openStore}
        />
      </View>
      {pro && (
        <GlassCard className="p-3">
          <ListRow
            icon="star"
            tone="pro"
            title={t("home.pro")}
            subtitle={t("home.proUsage", { used: entitlement.fullUsedThisPeriod, limit: PRO_FULL_PER_PERIOD })}
            onPress={openStore}
          />
        </GlassCard>
      )}
    </>
  );
}
