import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { compareMeasurements } from "../../../rules/compare";
import { GROUP_COLOURS } from "../../../rules/measurementList";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import GlassCard from "../GlassCard";

const signed = (number) => (number > 0 ? `+${number}` : String(number));

function DifferenceRow({ row: { code, unit, before, after, status, reason, difference } }) {
  const { t } = useTranslation();
  const words = useWords();
  const reading = ({ value, variant }) =>
    words.value(value, unit) + (variant === "past_straight" ? ` (${words.variant(variant)})` : "");
  const comparable = status !== "not_comparable";
  return (
    <View accessible testID={`difference-${code}`} className="flex-row gap-3 border-t border-night/10 pt-2">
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
  const words = useWords();
  const rows = compareMeasurements(before.measurements, after.measurements);
  return Object.entries(GROUP_COLOURS).map(([group, colour]) => (
    <GlassCard key={group} className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="h-3 w-3 rounded-full" style={{ backgroundColor: colour }} />
        <AppText role="heading" variant="subheading">
          {words.group(group)}
        </AppText>
      </View>
      {rows
        .filter((row) => row.group === group)
        .map((row) => (
          <DifferenceRow key={row.code} row={row} />
        ))}
    </GlassCard>
  ));
}
