import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { blankSession, formOf, readSessionForm } from "../../rules/sessionForm";
import { SESSION_LIMITS } from "../../rules/trainingSession";
import Button from "../components/Button";
import FieldNote from "../components/FieldNote";
import IconButton from "../components/IconButton";
import Notice from "../components/Notice";
import Screen from "../components/Screen";
import TextField from "../components/TextField";
import EffortPicker from "../components/training/EffortPicker";
import StartPicker from "../components/training/StartPicker";
import TypePicker from "../components/training/TypePicker";
import { useLeaveGuard } from "../components/training/useLeaveGuard";
import { showToast } from "../state/prompts";
import { clearTimer } from "../state/sessionTimer";
import { deleteSession, restoreSession, saveSession, useTrainingLog } from "../state/trainingLog";

function sessionToOpen({ id, day, draft }) {
  const logged = useTrainingLog.getState().sessions.find((session) => session.id === id);
  return logged ?? { ...blankSession(randomUUID(), new Date(), day), ...draft };
}

/** Edits the session `params.id`, or adds one: on `params.day`, or from `params.draft`, which is `timed` or not. */
export default function SessionFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const [opened] = useState(() => sessionToOpen(params));
  const [form, setForm] = useState(() => formOf(opened));
  const [tried, setTried] = useState(false);
  const scroll = useRef(null);
  const editing = opened.id === params.id;
  const changed = Object.entries(formOf(opened)).some(([field, value]) => form[field] !== value);
  const leave = useLeaveGuard(navigation, changed);

  const change = (fields) => setForm((current) => ({ ...current, ...fields }));
  const { problems } = tried ? readSessionForm(form, opened, new Date()) : {};
  const errorFor = (field) =>
    problems?.[field] &&
    t(`training.problems.${field}.${problems[field]}`, { ...SESSION_LIMITS, minutes: SESSION_LIMITS.hours * 60 });

  async function save() {
    const { session, problems: found } = readSessionForm(form, opened, new Date());
    if (found) {
      setTried(true);
      // On a small phone the message may be out of sight.
      const lastField = params.timed ? "startedAt" : "effort";
      if (Object.keys(found).join() === lastField) scroll.current?.scrollToEnd();
      else scroll.current?.scrollTo({ y: 0 });
      return;
    }
    // If the phone cannot store it, the user has been told, and the form and the timer stay for another try.
    if ((changed || !editing) && !(await saveSession(session))) return;
    leave(() => {
      if (params.timed) navigation.popTo("Tabs", { screen: "Training" });
      else navigation.goBack();
      clearTimer(session.id);
      showToast(t("training.form.saved"));
    });
  }

  const remove = () =>
    leave(() => {
      navigation.goBack();
      deleteSession(opened.id);
      showToast(t("training.form.deleted"), { label: t("common.undo"), onPress: () => restoreSession(opened) });
    });

  // After a timer the start is known and the effort is not, so the start goes last.
  const start = (
    <View className="gap-1.5">
      <StartPicker day={form.day} time={form.time} onChange={change} />
      <FieldNote error={errorFor("startedAt")} />
    </View>
  );

  return (
    <Screen
      title={t(
        editing ? "training.form.editTitle" : params.timed ? "training.form.finishTitle" : "training.form.addTitle",
      )}
      right={
        editing && <IconButton icon="trash-outline" tone="error" label={t("training.form.delete")} onPress={remove} />
      }
      scrollRef={scroll}
      footer={<Button icon="checkmark" label={t("common.save")} onPress={save} />}
    >
      {opened.refused && <Notice tone="error" text={t("training.sync.refusedWhy")} />}
      <TypePicker value={form.type} onChange={(type) => change({ type })} />
      {!params.timed && start}
      <View className="flex-row gap-3">
        <TextField
          className="flex-1"
          label={t("training.totals.minutes")}
          inputMode="decimal"
          selectTextOnFocus
          value={form.minutes}
          onChangeText={(minutes) => change({ minutes })}
          error={errorFor("durationSec")}
        />
        {(form.type === "bowling" || form.balls !== "" || opened.balls > 0) && (
          <TextField
            className="flex-1"
            label={t("training.form.balls")}
            inputMode="numeric"
            placeholder="0"
            selectTextOnFocus
            value={form.balls}
            onChangeText={(balls) => change({ balls })}
            error={errorFor("balls")}
          />
        )}
      </View>
      <EffortPicker value={form.effort} onChange={(effort) => change({ effort })} error={errorFor("effort")} />
      {params.timed && start}
    </Screen>
  );
}
