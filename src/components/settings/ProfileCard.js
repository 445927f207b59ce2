import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { updateProfile, useUser } from "../../state/account";
import { showToast } from "../../state/prompts";
import { nameProblem } from "../../utils/nameProblem";
import AppText from "../AppText";
import Button from "../Button";
import ErrorNotice from "../ErrorNotice";
import GlassCard from "../GlassCard";
import ProfileFields from "../ProfileFields";

export default function ProfileCard() {
  const { t } = useTranslation();
  const { displayName, bowlingArm } = useUser();
  const [draft, setDraft] = useState(null);
  const save = useMutation({
    mutationFn: updateProfile,
    onSuccess(_, saved) {
      setDraft((latest) => (latest === saved ? null : latest));
      showToast(t("settings.saved"));
    },
  });
  const nameError = draft && nameProblem(draft.displayName);

  return (
    <GlassCard className="gap-4">
      <AppText variant="section">{t("settings.profile")}</AppText>
      <ProfileFields profile={draft ?? { displayName, bowlingArm }} onChange={setDraft} nameError={nameError} />
      <ErrorNotice error={save.error} />
      {draft && (
        <Button
          label={t("common.save")}
          busy={save.isPending}
          disabled={Boolean(nameError)}
          onPress={() => save.mutate(draft)}
        />
      )}
    </GlassCard>
  );
}
