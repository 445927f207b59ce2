import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import Icon from "../Icon";
import Pill from "../Pill";
import Touchable from "../Touchable";

/** A valid row has its value and meaning. An unsupported one has its reason, and never a number. */
export default function MeasurementRow({ row, onPress }) {
  const { t } = useTranslation();
  const words = useWords();
  const valid = row.status === "valid";
  const inDegrees = row.unit === "deg";
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      testID={row.code}
      className="gap-1.5"
      {...(onPress && { onPress, accessibilityHint: t("detail.showFrame") })}
    >
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-1">
          <AppText variant="label">{words.name(row.code)}</AppText>
          <View className="flex-row flex-wrap gap-1">
            <Pill
              tone={valid ? "hint" : "warning"}
              icon={valid ? "checkmark" : "eye-off"}
              label={t(valid ? "detail.valid" : "detail.unsupported")}
            />
            {row.clipIndex !== null && <Pill tone="hint" label={words.view(row.sourceView)} />}
          </View>
        </View>
        {valid && (
          <View className="items-end">
            <View className="flex-row items-baseline gap-1">
              <AppText variant="figure">{inDegrees ? words.value(row.value, row.unit) : row.value}</AppText>
              {!inDegrees && <AppText variant="caption">{words.unit(row.unit)}</AppText>}
            </View>
            <AppText variant="caption">{`± ${inDegrees ? words.value(row.uncertainty, row.unit) : row.uncertainty}`}</AppText>
          </View>
        )}
      </View>
      <View className="flex-row items-end gap-2">
        <AppText className="flex-1">
          {valid ? words.meaning(row) : words.reason(row.reasonCode, row.reasonParams)}
        </AppText>
        {onPress && <Icon name="play-circle" size={22} tone="action" />}
      </View>
    </Frame>
  );
}
