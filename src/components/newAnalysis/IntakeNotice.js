import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { checkClip } from "../../../rules/clipLimits";
import { answerRate, possibleRates } from "../../state/clipIntake";
import { failureText } from "../../utils/failureText";
import AppText from "../AppText";
import Button from "../Button";
import Notice from "../Notice";

function RateQuestion({ slot, facts }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={t("newAnalysis.slowed.title")}
      text={t("newAnalysis.slowed.text", { fps: checkClip(facts).fps })}
    >
      <View className="mt-1 flex-row flex-wrap gap-2">
        {possibleRates(facts).map((fps) => (
          <Button
            key={fps}
            variant="tinted"
            className="bg-white"
            label={t("newAnalysis.fps", { fps })}
            onPress={() => answerRate(slot, fps)}
          />
        ))}
        <Button
          variant="tinted"
          className="bg-white"
          label={t("newAnalysis.slowed.no")}
          onPress={() => answerRate(slot, null)}
        />
      </View>
    </Notice>
  );
}

/** What stands between a chosen clip and its slot: a question or a refusal. */
export default function IntakeNotice({ slot, intake: { unsure, problem } }) {
  const { t } = useTranslation();
  if (unsure) return <RateQuestion slot={slot} facts={unsure.facts} />;
  if (!problem) return null;
  const needsTrim = Platform.OS === "ios" && ["too_long", "too_big", "too_many_frames"].includes(problem.code);
  return (
    <Notice tone="error" text={failureText(problem)}>
      {needsTrim && <AppText>{t("newAnalysis.trimOnIphone")}</AppText>}
      {problem.code === "library_denied" && (
        <Button variant="tinted" className="mt-1 bg-white" label={t("film.openSettings")} onPress={openSettings} />
      )}
    </Notice>
  );
}
