import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { chatMessagesLeft } from "../../rules/chat";
import { useAnalysis } from "../api/analyses";
import { askCoach, useChatThread } from "../api/coach";
import { useAnalysisCaption } from "../components/analysis/AnalysisRow";
import AppText from "../components/AppText";
import Button from "../components/Button";
import Bubble from "../components/chat/Bubble";
import Composer from "../components/chat/Composer";
import ProPrompt from "../components/chat/ProPrompt";
import EmptyState from "../components/EmptyState";
import Notice from "../components/Notice";
import QueryState from "../components/QueryState";
import Caution from "../components/report/Caution";
import Screen from "../components/Screen";
import { errorText } from "../i18n/errorText";
import { useUser } from "../state/account";

const SUGGESTIONS = ["knee", "pace", "food"];

/** A thread about `route.params.analysisId`, or the general thread. */
export default function CoachChatScreen({ route }) {
  const { t } = useTranslation();
  const analysisId = route.params?.analysisId;
  const caption = useAnalysisCaption(useAnalysis(analysisId).data);
  const thread = useChatThread(analysisId);
  const left = chatMessagesLeft(useUser());
  const scrollRef = useRef(null);
  const [draft, setDraft] = useState("");
  const asking = useMutation({
    mutationFn: askCoach,
    onError(_error, { text }) {
      setDraft((typed) => [text, typed].filter(Boolean).join(" "));
      // The reply may have been stored although it never arrived.
      thread.refetch();
    },
  });

  function send(text) {
    const isRetry = asking.isError && asking.variables.text === text;
    asking.mutate({ analysisId, text, key: isRetry ? asking.variables.key : randomUUID() });
    setDraft("");
  }

  function conversation(stored) {
    const waiting = [
      { id: "asked", role: "user", text: asking.variables?.text },
      { id: "thinking", role: "coach", text: t("coach.chat.thinking") },
    ];
    const messages = asking.isPending ? [...stored, ...waiting] : stored;
    // A long reply is read from its top, so the latest question is scrolled to, not the end.
    const reveal = ({ nativeEvent }) => scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - 8, animated: false });
    if (messages.length > 0) {
      return messages.map(({ id, role, text }, index) => (
        <Bubble key={id} {...{ role, text }} onLayout={index === messages.length - 2 ? reveal : undefined} />
      ));
    }
    return (
      <EmptyState icon="chatbubbles" title={t("coach.chat.emptyTitle")} text={t("coach.chat.emptyText")}>
        {left > 0 &&
          SUGGESTIONS.map((key) => t(`coach.chat.suggestions.${key}`)).map((text) => (
            <Button key={text} variant="tinted" className="self-stretch" label={text} onPress={() => setDraft(text)} />
          ))}
      </EmptyState>
    );
  }

  const footer =
    left > 0 ? (
      <>
        {asking.error && <Notice tone="error" text={errorText(asking.error)} />}
        <Composer {...{ draft, left }} busy={asking.isPending} onChange={setDraft} onSend={send} />
      </>
    ) : (
      <ProPrompt />
    );

  return (
    <Screen title={t("coach.chat.title")} subtitle={caption} {...{ footer, scrollRef }} className="gap-2">
      <QueryState query={thread}>{conversation}</QueryState>
      <Caution />
      <AppText variant="caption" className="px-2 text-center">
        {t("common.medical")}
      </AppText>
    </Screen>
  );
}
