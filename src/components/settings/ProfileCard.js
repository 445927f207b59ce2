import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../i18n/errorText";
import { updateProfile, useUser } from "../../state/account";
import { showToast } from "../../state/prompts";
import { nameProblem } from "../../utils/nameProblem";
import AppText from "../AppText";
import Button from "../Button";
import GlassCard from "../GlassCard";
import Notice from "../Notice";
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
      <AppText variant="heading">{t("settings.profile")}</AppText>
      <ProfileFields profile={draft ?? { displayName, bowlingArm }} onChange={setDraft} nameError={nameError} />
      {save.error && <Notice tone="error" text={errorText(save.error)} />}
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
