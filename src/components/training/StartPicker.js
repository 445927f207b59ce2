import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { localDay } from "../../../rules/calendarDays";
import { formatClockTime, formatDate } from "../../utils/dates";
import AppText from "../AppText";
import Touchable from "../Touchable";

/** The phone's own pickers for a `day` ("2027-01-06") and a `time` ("17:30"). `onChange` gets whichever changed. */
export default function StartPicker({ day, time, onChange }) {
  const { t, i18n } = useTranslation();
  const value = parseISO(`${day}T${time}`);
  const pickers = [
    { mode: "date", text: formatDate(day), onValueChange: (_, picked) => onChange({ day: localDay(picked) }) },
    {
      mode: "time",
      text: formatClockTime(time),
      onValueChange: (_, picked) => onChange({ time: lightFormat(picked, "HH:mm") }),
    },
  ];
  return (
    <View className="flex-row gap-3">
      {pickers.map(({ text, ...picker }) => {
        const label = t(`training.form.${picker.mode}`);
        return (
          <View key={picker.mode} className="flex-1 gap-1.5">
            <AppText variant="label">{label}</AppText>
            {Platform.OS === "android" ? (
              <Touchable
                aria-label={`${label}: ${text}`}
                className="min-h-12 rounded-control border border-hint/60 bg-white px-3.5"
                onPress={() => DateTimePickerAndroid.open({ value, ...picker })}
              >
                <AppText className="text-lg text-ink">{text}</AppText>
              </Touchable>
            ) : (
              <View className="min-h-12 items-start justify-center">
                <DateTimePicker
                  accessibilityLabel={label}
                  display="compact"
                  themeVariant="light"
                  locale={i18n.language === "hi" ? "hi-IN" : "en-IN"}
                  value={value}
                  {...picker}
                />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
