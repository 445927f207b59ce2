import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PRO_FULL_PER_PERIOD } from "../../../rules/payment";
import AppText from "../AppText";
import Button from "../Button";
import GlassCard from "../GlassCard";
import Icon from "../Icon";
import ListRow from "../ListRow";

const BENEFITS = ["full", "reports", "pose", "plans", "chat"];

/** What Pro gives. With `buy`, a Button's props, it is for sale. */
export default function ProOffer({ price, buy }) {
  const { t } = useTranslation();
  return (
    <GlassCard>
      <ListRow icon="star" tone="pro" title={t("store.pro")} subtitle={price && t("store.proPrice", { price })} />
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row gap-2">
          <Icon name="checkmark" size={20} tone="pro" />
          <AppText className="flex-1">{t(`store.benefits.${benefit}`, { max: PRO_FULL_PER_PERIOD })}</AppText>
        </View>
      ))}
      {buy && <Button tone="pro" label={t("store.getPro")} {...buy} />}
    </GlassCard>
  );
}
