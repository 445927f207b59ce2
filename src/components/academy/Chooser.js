import { useState } from "react";
import AppText from "../AppText";
import Icon from "../Icon";
import OptionCard from "../OptionCard";
import SheetModal from "../SheetModal";
import Touchable from "../Touchable";

/** A chip that shows the chosen one of `options` (`{ value, title, subtitle?, icon }`), and opens a sheet of them all. */
export default function Chooser({ label, options, value, onChange, extra }) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const closeThen = (action) => () => {
    setOpen(false);
    action();
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen.title}`}
        onPress={() => setOpen(true)}
        className="min-w-24 shrink flex-row items-center gap-1.5 rounded-full bg-white/70 px-3"
      >
        <Icon name={chosen.icon} size={18} tone="action" />
        <AppText variant="label" numberOfLines={1} className="shrink">
          {chosen.title}
        </AppText>
        <Icon name="chevron-down" size={16} tone="hint" />
      </Touchable>
      {open && (
        <SheetModal
          title={label}
          onClose={() => setOpen(false)}
          data={options}
          keyExtractor={(option) => `${option.value}`}
          renderItem={({ item: { value: option, ...card } }) => (
            <OptionCard {...card} selected={option === value} onPress={closeThen(() => onChange(option))} />
          )}
          ListFooterComponent={extra && <OptionCard {...extra} onPress={closeThen(extra.onPress)} />}
        />
      )}
    </>
  );
}
