import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { askToConfirm } from "../../state/prompts";

/** Asks before leaving the session form with changes. Returns `leave(go)`, which goes without asking. */
export function useLeaveGuard(navigation, changed) {
  const { t } = useTranslation();
  const finished = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const question = {
      tone: "error",
      title: t("training.form.leaveTitle"),
      confirmLabel: t("training.discard"),
      cancelLabel: t("training.form.keepEditing"),
    };
    if (finished.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });
  return (go) => {
    if (finished.current) return;
    finished.current = true;
    go();
  };
}
