import { useTranslation } from "react-i18next";
import AppText from "../AppText";
import Button from "../Button";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";

/** `buyButton(productId)` gives the props of that pack's button. */
export default function PackList({ packs, buyButton }) {
  const { t } = useTranslation();
  return (
    <GlassCard>
      <AppText variant="section">{t("store.packs")}</AppText>
      <AppText>{t("store.packsText")}</AppText>
      {packs.map(({ id, credits, price }) => {
        const pack = t("store.credits", { count: credits });
        const label = price ?? t("store.buy");
        const name = [t("store.buyPack", { pack }), price].filter(Boolean).join(", ");
        const button = <Button variant="tinted" label={label} aria-label={name} {...buyButton(id)} />;
        return <ListRow key={id} icon="ticket" title={pack} right={button} />;
      })}
    </GlassCard>
  );
}
