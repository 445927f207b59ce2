import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../../i18n";
import { setAppLanguage, updateProfile, useUser } from "../../state/account";
import AppText from "../AppText";
import ErrorNotice from "../ErrorNotice";
import GlassCard from "../GlassCard";
import SegmentedControl from "../SegmentedControl";

export default function LanguageCard() {
  const { t, i18n } = useTranslation();
  const user = useUser();
  // The scope makes quick changes reach the server in the order in which they were made.
  const save = useMutation({ mutationFn: updateProfile, scope: { id: "reportLang" } });
  return (
    <GlassCard className="gap-4">
      <SegmentedControl
        label={t("account.appLanguage")}
        options={LANGUAGES}
        value={i18n.language}
        onChange={setAppLanguage}
      />
      <SegmentedControl
        label={t("account.reportLanguage")}
        options={LANGUAGES}
        value={(save.isPending ? save.variables : user).reportLang}
        onChange={(reportLang) => save.mutate({ reportLang })}
      />
      <AppText variant="caption">{t("settings.reportLanguageHint")}</AppText>
      <ErrorNotice error={save.error} />
    </GlassCard>
  );
}
