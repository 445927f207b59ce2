import { useState } from "react";
import { View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import ListRow from "../ListRow";

/** An exercise that opens to say how it is done. */
export default function DrillRow({ drill, dose }) {
  const [open, setOpen] = useState(false);
  return (
    <View className="border-t border-night/10 pt-1">
      <ListRow
        title={drill.name}
        subtitle={dose}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        right={<Icon name={open ? "chevron-up" : "help-circle-outline"} size={20} tone="action" />}
      />
      {open && <AppText className="pb-2">{drill.how}</AppText>}
    </View>
  );
}
