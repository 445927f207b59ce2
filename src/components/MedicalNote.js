import { useTranslation } from "react-i18next";
import AppText from "./AppText";

export default function MedicalNote() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" className="px-2 text-center">
      {t("common.medical")}
    </AppText>
  );
}
