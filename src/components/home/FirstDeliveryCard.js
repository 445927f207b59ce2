import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SAMPLE_ID } from "../../api/analyses";
import { useUser } from "../../state/account";
import AppText from "../AppText";
import DeliveryArt from "../art/DeliveryArt";
import Button from "../Button";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";
import NightCard from "../NightCard";

export default function FirstDeliveryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { freePoseAvailable } = useUser();
  return (
    <>
      <NightCard className="gap-3 p-5">
        <DeliveryArt height={150} />
        <AppText variant="heading" className="text-center text-white">
          {t(freePoseAvailable ? "home.firstIsFree" : "home.nothingYet")}
        </AppText>
        <AppText className="text-center text-night-text">{t("home.firstText")}</AppText>
        <Button
          icon="videocam"
          label={t("home.filmFirst")}
          className="border border-white/35"
          onPress={() => navigation.navigate("NewAnalysis")}
        />
      </NightCard>
      <GlassCard className="p-3">
        <ListRow
          icon="play"
          title={t("home.sample")}
          subtitle={t("home.sampleText")}
          onPress={() => navigation.navigate("AnalysisDetail", { id: SAMPLE_ID })}
        />
      </GlassCard>
    </>
  );
}
