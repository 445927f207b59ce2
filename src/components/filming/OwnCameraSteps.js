import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { showToast } from "../../state/prompts";
import AppText from "../AppText";
import Button from "../Button";

/** For a device on which the app cannot record real slow motion. */
export default function OwnCameraSteps({ onPick }) {
  const { t } = useTranslation();
  const openCamera = () =>
    Linking.sendIntent("android.media.action.VIDEO_CAMERA").catch(() => showToast(t("film.ownCamera.openYourself")));
  return (
    <>
      <AppText variant="subheading" className="text-white">
        {t("film.ownCamera.title")}
      </AppText>
      <AppText className="text-night-text">{t("film.ownCamera.text")}</AppText>
      {Platform.OS === "android" && (
        <Button
          variant="tinted"
          className="bg-white"
          icon="camera"
          label={t("film.ownCamera.open")}
          onPress={openCamera}
        />
      )}
      <Button icon="images" label={t("newAnalysis.pick")} onPress={onPick} />
    </>
  );
}
