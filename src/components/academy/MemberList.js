import { useTranslation } from "react-i18next";
import { activeMembers, memberName } from "../../state/workspaces";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import IconButton from "../IconButton";
import ListRow from "../ListRow";
import { useRemoval } from "./useRemoval";

function Member({ member }) {
  const { t } = useTranslation();
  const name = memberName(member);
  const invited = member.status === "invited";
  const removal = useRemoval({
    name,
    kind: invited ? "withdraw" : "remove",
    path: `/${member.workspaceId}/${invited ? `invites/${member.id}` : `members/${member.userId}`}`,
  });
  return (
    <ListRow
      icon={invited ? "mail" : "person"}
      tone={invited ? "warning" : "action"}
      title={name}
      subtitle={invited ? t("academy.invited") : member.displayName && member.invitedEmail}
      right={<IconButton icon="close" {...removal} />}
    />
  );
}

export default function MemberList({ academy }) {
  const { t } = useTranslation();
  return (
    <GlassCard>
      <AppText variant="heading">{t("academy.members", { number: activeMembers(academy).length })}</AppText>
      {academy.members.length === 0 && <AppText>{t("academy.noMembers")}</AppText>}
      {academy.members.map((member) => (
        <Member key={member.id} member={member} />
      ))}
    </GlassCard>
  );
}
