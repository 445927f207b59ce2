import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useTrainingLog } from "../../state/trainingLog";
import { useSyncProgress } from "../../state/trainingSync";
import AppText from "../AppText";
import Button from "../Button";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";
import Notice from "../Notice";
import { SESSION_LOOKS } from "./sessionLooks";

/** Stands in for the week while the log is empty. On a new phone it may only look empty, and then this says so. */
export default function FirstSession() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const neverFetched = useTrainingLog((log) => log.cursor === 0);
  const { heard, failing } = useSyncProgress();
  return (
    <>
      {neverFetched && !heard && (
        <Notice
          icon="cloud-download-outline"
          text={t(failing ? "training.sync.notFetched" : "training.sync.fetching")}
        />
      )}
      <GlassCard>
        <AppText variant="section">{t("training.empty.title")}</AppText>
        <AppText>{t("training.empty.text")}</AppText>
        {Object.entries(SESSION_LOOKS).map(([type, look]) => (
          <ListRow
            key={type}
            {...look}
            title={t(`training.types.${type}`)}
            subtitle={t(`training.typeHints.${type}`)}
          />
        ))}
        <Button
          variant="tinted"
          icon="add"
          label={t("training.addPast")}
          onPress={() => navigation.navigate("SessionForm")}
        />
      </GlassCard>
    </>
  );
}
