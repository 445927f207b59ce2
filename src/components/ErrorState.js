import { useTranslation } from "react-i18next";
import { errorText } from "../i18n/errorText";
import EmptyState from "./EmptyState";

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const offline = error?.code === "offline";
  return (
    <EmptyState
      icon={offline ? "cloud-offline" : "alert-circle"}
      tone={offline ? "warning" : "error"}
      title={t(offline ? "common.noConnection" : "common.couldNotLoad")}
      text={errorText(error)}
      action={onRetry && { label: t("common.retry"), icon: "refresh", variant: "tinted", onPress: onRetry }}
    />
  );
}
