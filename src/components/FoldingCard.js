import { View } from "react-native";
import GlassCard from "./GlassCard";
import Icon from "./Icon";
import ListRow from "./ListRow";

/** A card whose heading row opens and closes it. `notices` show either way. Other props are ListRow's. */
export default function FoldingCard({ open, onToggle, notices, children, ...row }) {
  return (
    <GlassCard className="p-3">
      <ListRow
        {...row}
        aria-expanded={open}
        onPress={onToggle}
        right={<Icon name={open ? "chevron-up" : "chevron-down"} size={20} tone="hint" />}
      />
      {notices}
      {open && <View className="gap-3">{children}</View>}
    </GlassCard>
  );
}
