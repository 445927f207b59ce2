import { useTranslation } from "react-i18next";
import Legend from "../Legend";
import { SESSION_LOOKS } from "./sessionLooks";

export default function TypeLegend() {
  const { t } = useTranslation();
  const items = Object.entries(SESSION_LOOKS).map(([type, { colour }]) => ({
    colour,
    label: t(`training.types.${type}`),
  }));
  return <Legend items={items} className="justify-center" />;
}
