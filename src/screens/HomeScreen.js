import { useTranslation } from "react-i18next";
import Screen from "../components/Screen";
import { HOME_CARDS, HOME_TOP } from "../slots";

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.home")}>
      {[...HOME_TOP, ...HOME_CARDS].map((Card, position) => (
        <Card key={position} />
      ))}
    </Screen>
  );
}
