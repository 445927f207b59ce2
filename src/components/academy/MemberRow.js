import { memo } from "react";
import { useTranslation } from "react-i18next";
import { memberName } from "../../state/workspaces";
import IconButton from "../IconButton";
import ListRow from "../ListRow";
import { useRemoval } from "./useRemoval";

function MemberRow({ member }) {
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
      className="rounded-card bg-white/70 p-3"
      icon={invited ? "mail" : "person"}
      tone={invited ? "warning" : "action"}
      title={name}
      subtitle={invited ? t("academy.invited") : member.displayName && member.invitedEmail}
      right={<IconButton icon="close" className="bg-transparent" {...removal} />}
    />
  );
}

export default memo(MemberRow);
