import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Scrim from "./Scrim";

/** A list to choose from, in a sheet at the foot of the screen. Other props are FlatList's. */
export default function SheetModal({ title, onClose, ...list }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
        <FlatList windowSize={7} contentContainerClassName="gap-3 px-5 pb-6 pt-1" {...list} />
      </View>
    </Scrim>
  );
}
