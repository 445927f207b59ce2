import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { usePrompts } from "../state/prompts";
import AppText from "./AppText";
import Button from "./Button";
import IconBadge from "./IconBadge";
import Scrim from "./Scrim";

/** Shows the question that askToConfirm is waiting on. */
export default function ConfirmModal() {
  const { t } = useTranslation();
  const question = usePrompts((prompts) => prompts.question);
  if (!question) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    icon = "help",
    tone = "action",
    answer,
  } = question;
  return (
    <Scrim onClose={() => answer(false)} className="justify-center">
      <View className="max-h-[90%] w-[88%] max-w-[360px] rounded-card border border-white/35 bg-white/95">
        <ScrollView contentContainerClassName="gap-3 p-6">
          <View className="items-center">
            <IconBadge name={icon} tone={tone} size={60} />
          </View>
          <AppText variant="heading" className="text-center">
            {title}
          </AppText>
          {message ? <AppText className="mb-2 text-center">{message}</AppText> : null}
          <Button label={confirmLabel} tone={tone} onPress={() => answer(true)} />
          <Button label={cancelLabel} variant="plain" tone="hint" onPress={() => answer(false)} />
        </ScrollView>
      </View>
    </Scrim>
  );
}
