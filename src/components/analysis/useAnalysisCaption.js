import { useAccount } from "../../state/account";
import { formatDate } from "../../utils/dates";

/** When an analysis was made, and of whom if that is someone else. */
export function useAnalysisCaption({ createdAt, subjectUserId, subjectName } = {}) {
  const isOwn = useAccount(({ user }) => user?.id === subjectUserId);
  return [!isOwn && subjectName, createdAt && formatDate(createdAt, "d MMM yyyy, h:mm a")].filter(Boolean).join(" · ");
}
