import { View } from "react-native";
import { GROUP_COLOURS } from "../../../rules/measurementList";
import { definitionOf } from "../../utils/measurementLook";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import GlassCard from "../GlassCard";
import IconBadge from "../IconBadge";

const GROUP_ICONS = { knee: "walk", trunk: "body", arm: "baseball", feet: "footsteps", runUp: "speedometer" };

/** A card for each group of measurements, holding `renderRow(row)` for those of `rows` whose `code` is in it. */
export default function GroupCards({ rows, renderRow }) {
  const words = useWords();
  return Object.entries(GROUP_COLOURS).map(([group, colour]) => (
    <GlassCard key={group}>
      <View className="flex-row items-center gap-3">
        <IconBadge name={GROUP_ICONS[group]} colour={colour} size={36} />
        <AppText variant="section" className="flex-1">
          {words.group(group)}
        </AppText>
      </View>
      {rows
        .filter(({ code }) => definitionOf(code)?.group === group)
        .map((row) => (
          <View key={row.code} className="border-t border-hint/20 pt-3">
            {renderRow(row)}
          </View>
        ))}
    </GlassCard>
  ));
}
