import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { loadOlder } from "../../api/analyses";
import { formatDate } from "../../utils/dates";
import AnalysisRow from "../analysis/AnalysisRow";
import GlassCard from "../GlassCard";
import Icon from "../Icon";
import ListRow from "../ListRow";
import LoadingState from "../LoadingState";
import SheetModal from "../SheetModal";

/** One side of the comparison, which opens a list of the bowler's other analyses. `list` is their paged query. */
export default function AnalysisChoice({ label, chosen, options, list, onChoose }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = (id) => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <View className="flex-1">
      <GlassCard className="grow p-3">
        <ListRow
          className="gap-1"
          title={label}
          subtitle={formatDate(chosen.createdAt, "d MMM yyyy'\n'h:mm a")}
          right={<Icon name="chevron-down" size={18} tone="action" />}
          onPress={() => setOpen(true)}
        />
      </GlassCard>
      {open && (
        <SheetModal
          title={t("coach.compare.choose")}
          onClose={() => setOpen(false)}
          data={options}
          renderItem={({ item }) => <AnalysisRow analysis={item} onPress={() => choose(item.id)} />}
          onEndReached={() => loadOlder(list)}
          ListFooterComponent={list.isFetchingNextPage ? <LoadingState /> : null}
        />
      )}
    </View>
  );
}
