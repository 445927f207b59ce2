import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { SAMPLE_ID } from "../../api/analyses";
import { useUser } from "../../state/account";
import AppText from "../AppText";
import DeliveryArt from "../art/DeliveryArt";
import Button from "../Button";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";
import NightCard from "../NightCard";

// On the smallest phones the button has to stay above the tab bar.
const MOST_OF_SCREEN_HEIGHT = 0.18;

export default function FirstDeliveryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { freePoseAvailable } = useUser();
  return (
    <>
      <NightCard className="gap-3 p-4">
        <DeliveryArt height={Math.min(height * MOST_OF_SCREEN_HEIGHT, 150)} />
        <AppText variant="heading" className="text-center text-white">
          {t(freePoseAvailable ? "home.firstIsFree" : "home.nothingYet")}
        </AppText>
        <AppText className="text-center text-night-text">{t("home.firstText")}</AppText>
        <Button
          icon="videocam"
          label={t("home.filmFirst")}
          className="border border-white/35 px-1"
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
