import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showError } from "../../state/prompts";
import { changeWorkspaces, chooseWorkspace, useWorkspaces } from "../../state/workspaces";
import AppText from "../AppText";
import Button from "../Button";
import GlassCard from "../GlassCard";
import ListRow from "../ListRow";

function Invitation({ invitation: { id, name, ownerName, ownerEmail } }) {
  const { t } = useTranslation();
  const join = useMutation({ mutationFn: changeWorkspaces, onError: showError, onSuccess: () => chooseWorkspace(id) });
  const decline = useMutation({ mutationFn: changeWorkspaces, onError: showError });
  const button = (change, action) => ({
    className: "flex-1",
    busy: change.isPending,
    disabled: join.isPending || decline.isPending,
    label: t(`academy.${action}`),
    onPress: () => change.mutate({ path: `/${id}/${action}` }),
  });
  return (
    <GlassCard>
      <ListRow
        icon="mail"
        title={t("academy.invitedTo", { name })}
        subtitle={[ownerName, ownerEmail].filter(Boolean).join(" · ")}
      />
      <AppText>{t("academy.memberText")}</AppText>
      <View className="flex-row gap-2">
        <Button variant="tinted" {...button(decline, "decline")} />
        <Button {...button(join, "join")} />
      </View>
    </GlassCard>
  );
}

export default function Invitations() {
  const invitations = useWorkspaces().data?.invitations ?? [];
  return invitations.map((invitation) => <Invitation key={invitation.id} invitation={invitation} />);
}
