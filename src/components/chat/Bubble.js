import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { classes } from "../../utils/classes";
import AppText from "../AppText";

function Bubble({ role, text }) {
  const { t } = useTranslation();
  const own = role === "user";
  return (
    <View
      accessible
      aria-label={`${t(`coach.chat.roles.${role}`)}: ${text}`}
      className={classes(
        "max-w-[90%] rounded-card px-4 py-2.5",
        own ? "self-end bg-action-ink" : "self-start bg-white",
      )}
    >
      <AppText selectable className={own ? "text-white" : "text-ink"}>
        {text}
      </AppText>
    </View>
  );
}

export default memo(Bubble);
