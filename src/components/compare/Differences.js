import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { compareMeasurements } from "../../../rules/compare";
import { useWords } from "../../utils/useWords";
import GroupCards from "../analysis/GroupCards";
import AppText from "../AppText";

const signed = (number) => (number > 0 ? `+${number}` : String(number));

function DifferenceRow({ row: { code, unit, before, after, status, reason, difference } }) {
  const { t } = useTranslation();
  const words = useWords();
  const reading = ({ value, variant }) =>
    words.value(value, unit) + (variant === "past_straight" ? ` (${words.variant(variant)})` : "");
  const comparable = status !== "not_comparable";
  return (
    <View accessible testID={`difference-${code}`} className="flex-row gap-3">
      <View className="flex-[3]">
        <AppText variant="label">{words.name(code)}</AppText>
        <AppText variant="caption">
          {comparable ? `${reading(before)} → ${reading(after)}` : t(`coach.compare.reasons.${reason}`)}
        </AppText>
      </View>
      <View className="flex-[2]">
        {comparable && (
          <AppText variant="label" tone={status === "changed" ? "action" : "hint"} className="text-right">
            {words.value(signed(difference), unit)}
          </AppText>
        )}
        <AppText variant="caption" className="text-right">
          {t(`coach.compare.statuses.${status}`)}
        </AppText>
      </View>
    </View>
  );
}

export default function Differences({ before, after }) {
  const rows = compareMeasurements(before.measurements, after.measurements);
  return <GroupCards rows={rows} renderRow={(row) => <DifferenceRow row={row} />} />;
}
