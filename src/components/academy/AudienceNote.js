import { useTranslation } from "react-i18next";
import { useUser } from "../../state/account";
import { memberName, useChosenWorkspace, useWorkspaces } from "../../state/workspaces";
import Notice from "../Notice";
import WorkspaceSwitcher from "./WorkspaceSwitcher";

/** Says who will see the analysis that is about to be made, and lets an academy's people change that. */
export default function AudienceNote() {
  const { t } = useTranslation();
  const user = useUser();
  const inAcademies = useWorkspaces().data?.academies.length > 0;
  const { academy, bowler, known } = useChosenWorkspace();
  const forMember = bowler && bowler.userId !== user.id;

  let text = t("academy.audience.onlyYou");
  if (forMember) text = t("academy.audience.member", { name: memberName(bowler) });
  else if (academy?.role === "member" || !known) text = t("academy.audience.owner");

  return (
    <Notice icon={academy ? "people" : "lock-closed"} text={text}>
      {inAcademies && <WorkspaceSwitcher oneBowler />}
    </Notice>
  );
}
