import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../components/AppText";
import Button from "../components/Button";
import ErrorNotice from "../components/ErrorNotice";
import GlassCard from "../components/GlassCard";
import Notice from "../components/Notice";
import ProfileFields from "../components/ProfileFields";
import Screen from "../components/Screen";
import SegmentedControl from "../components/SegmentedControl";
import { LANGUAGES } from "../i18n";
import { setAppLanguage, signOut, updateProfile, useUser } from "../state/account";
import { nameProblem } from "../utils/nameProblem";

export default function FirstLaunchScreen() {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const [profile, setProfile] = useState({
    displayName: user.displayName ?? "",
    bowlingArm: user.bowlingArm ?? "right",
  });
  const [chosenReportLang, setReportLang] = useState(null);
  const [tried, setTried] = useState(false);
  const save = useMutation({ mutationFn: updateProfile });
  const appLang = i18n.language;
  const reportLang = chosenReportLang ?? appLang;
  const nameError = nameProblem(profile.displayName);

  function submit() {
    setTried(true);
    if (!nameError) save.mutate({ ...profile, appLang, reportLang });
  }

  return (
    <Screen
      title={t("account.welcome")}
      footer={<Button label={t("common.continue")} busy={save.isPending} onPress={submit} />}
    >
      <AppText>{t("account.welcomeText")}</AppText>
      <ErrorNotice error={save.error} />
      <GlassCard className="gap-4">
        <ProfileFields profile={profile} onChange={setProfile} nameError={tried ? nameError : undefined} />
        <SegmentedControl
          label={t("account.appLanguage")}
          options={LANGUAGES}
          value={appLang}
          onChange={setAppLanguage}
        />
        <SegmentedControl
          label={t("account.reportLanguage")}
          options={LANGUAGES}
          value={reportLang}
          onChange={setReportLang}
        />
      </GlassCard>
      <Notice icon="medkit" text={t("common.medical")} />
      <Button variant="plain" label={t("account.otherAccount")} onPress={signOut} />
    </Screen>
  );
}
