import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SESSION_LIMITS } from "../../../rules/trainingSession";
import { classes } from "../../utils/classes";
import AppText from "../AppText";
import FieldNote from "../FieldNote";
import Touchable from "../Touchable";

const EFFORTS = Array.from({ length: SESSION_LIMITS.effort }, (_, index) => index + 1);

export default function EffortPicker({ value, onChange, error }) {
  const { t } = useTranslation();
  const wordFor = (effort) => t(`training.effort.${Math.ceil(effort / 2)}`);
  return (
    <View className="gap-1.5">
      <AppText variant="label">{t("training.form.effort")}</AppText>
      <View role="radiogroup" aria-label={t("training.form.effort")} className="flex-row flex-wrap gap-1.5">
        {EFFORTS.map((effort) => (
          <Touchable
            key={effort}
            role="radio"
            aria-label={`${effort}, ${wordFor(effort)}`}
            aria-checked={effort === value}
            onPress={() => onChange(effort)}
            className={classes(
              "min-h-12 grow basis-[17%] items-center rounded-control border tablet:basis-0",
              error ? "border-error" : "border-hint/60",
              effort === value ? "border-action-ink bg-action-ink" : "bg-white",
            )}
          >
            <AppText variant="subheading" className={effort === value && "text-white"}>
              {effort}
            </AppText>
          </Touchable>
        ))}
      </View>
      <FieldNote error={error} hint={value ? wordFor(value) : t("training.form.effortHint")} />
    </View>
  );
}
