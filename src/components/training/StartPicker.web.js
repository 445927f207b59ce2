import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../AppText";

function Field({ type, value, onChange }) {
  const { t } = useTranslation();
  const label = t(`training.form.${type}`);
  return (
    <View className="grow gap-1.5">
      <AppText variant="label">{label}</AppText>
      <input
        type={type}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="min-h-12 rounded-control border border-solid border-hint/60 bg-white px-2 font-sans text-[16px] text-ink"
      />
    </View>
  );
}

/** The browser's own pickers, as the phone's have no web side. */
export default function StartPicker({ day, time, onChange }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Field type="date" value={day} onChange={(picked) => onChange({ day: picked })} />
      <Field type="time" value={time} onChange={(picked) => onChange({ time: picked })} />
    </View>
  );
}
