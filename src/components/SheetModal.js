import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Scrim from "./Scrim";

/** A scrolling sheet at the foot of the screen, for a choice or a short form. */
export default function SheetModal({ visible = true, title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Scrim onClose={onClose} className="justify-end">
      <View
        className="max-h-[90%] w-full max-w-[560px] rounded-t-sheet bg-backdrop-haze"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-5 pb-2 pt-5">
          <AppText variant="heading" className="flex-1">
            {title}
          </AppText>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-6 pt-1">
          {children}
        </ScrollView>
      </View>
    </Scrim>
  );
}
