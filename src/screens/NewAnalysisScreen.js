import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { whoPays, whyUnpaid } from "../../rules/payment";
import { bestTier, costOf } from "../billing/analysisCost";
import AudienceNote from "../components/academy/AudienceNote";
import ScopePicker from "../components/academy/ScopePicker";
import AppText from "../components/AppText";
import Button from "../components/Button";
import IconButton from "../components/IconButton";
import ClipSlot from "../components/newAnalysis/ClipSlot";
import TierChoice from "../components/newAnalysis/TierChoice";
import Screen from "../components/Screen";
import { refreshUser, useAccount, useUser } from "../state/account";
import { setIntake, useClipIntake } from "../state/clipIntake";
import { SLOT_VIEWS, submitDraft, useClipOutbox } from "../state/clipOutbox";
import { useAnalysisScope } from "../state/workspaces";

export default function NewAnalysisScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const scope = useAnalysisScope();
  const scrollRef = useRef(null);
  const [openSlot, setOpenSlot] = useState("side");
  const [tier, setTier] = useState(() => bestTier(user));
  const reading = useClipIntake((intakes) => Object.values(intakes).some((intake) => intake?.busy));

  useEffect(() => {
    refreshUser();
    return () => useClipIntake.setState({}, true);
  }, []);

  function pointAt(slot) {
    setOpenSlot(slot);
    if (slot === "side") scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  const submit = useMutation({
    async mutationFn() {
      const unanswered = Object.keys(SLOT_VIEWS).find((slot) => useClipIntake.getState()[slot]?.unsure);
      if (unanswered) return pointAt(unanswered);
      if (!useClipOutbox.getState().draft.side) {
        setIntake("side", { problem: { code: "side_required" } });
        return pointAt("side");
      }
      // Credits may have been bought on another phone.
      if (!whoPays(tier, user)) await refreshUser();
      const payer = useAccount.getState().user;
      if (!whoPays(tier, payer)) return navigation.navigate("Store", { reason: whyUnpaid(tier, payer) });
      return navigation.replace("AnalysisStatus", { uploadKey: submitDraft({ tier, ...scope }) });
    },
  });

  const showSlot = (slot) => (
    <ClipSlot
      key={slot}
      slot={slot}
      open={slot === openSlot}
      onToggle={() => setOpenSlot(slot === openSlot ? null : slot)}
    />
  );

  return (
    <Screen
      title={t("newAnalysis.title")}
      scrollRef={scrollRef}
      right={<IconButton icon="help" label={t("guide.title")} onPress={() => navigation.navigate("FilmingGuide")} />}
      footer={
        <>
          <View>
            <AudienceNote />
            <AppText variant="caption" className="text-center">
              {costOf(tier, user).sentence}
            </AppText>
          </View>
          <Button
            label={t("newAnalysis.submit")}
            icon="analytics"
            busy={submit.isPending}
            disabled={reading}
            onPress={submit.mutate}
          />
        </>
      }
    >
      <ScopePicker oneBowler />
      {showSlot("side")}
      <TierChoice tier={tier} user={user} onChange={setTier} />
      <View className="gap-2">
        <AppText variant="section">{t("newAnalysis.moreViews")}</AppText>
        {Object.keys(SLOT_VIEWS)
          .filter((slot) => slot !== "side")
          .map(showSlot)}
      </View>
    </Screen>
  );
}
