import { useTranslation } from "react-i18next";
import Notice from "../Notice";

export default function Caution() {
  const { t } = useTranslation();
  return <Notice tone="hint" text={t("coach.mayBeWrong")} />;
}
