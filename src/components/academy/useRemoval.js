import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { askToConfirm, showError } from "../../state/prompts";
import { changeWorkspaces } from "../../state/workspaces";

/** Asks, then deletes a path under /workspaces. `kind` names the words under `academy.removals`. */
export function useRemoval({ kind, name, path, onSuccess }) {
  const { t } = useTranslation();
  const words = (part) => t(`academy.removals.${kind}.${part}`, { name });
  const change = useMutation({ mutationFn: changeWorkspaces, onSuccess, onError: showError });
  async function onPress() {
    const question = { title: words("question"), message: words("text"), confirmLabel: words("confirm") };
    if (await askToConfirm({ ...question, icon: "person-remove", tone: "error" }))
      change.mutate({ path, method: "DELETE" });
  }
  return { label: words("action"), tone: "error", disabled: change.isPending, onPress };
}
