import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { chatMessagesLeft } from "../../rules/chat";
import { useAnalysis } from "../api/analyses";
import { askCoach, useChatThread } from "../api/coach";
import { useAnalysisCaption } from "../components/analysis/useAnalysisCaption";
import Button from "../components/Button";
import Composer from "../components/chat/Composer";
import ProPrompt from "../components/chat/ProPrompt";
import { useThreadList } from "../components/chat/useThreadList";
import EmptyState from "../components/EmptyState";
import ErrorNotice from "../components/ErrorNotice";
import MedicalNote from "../components/MedicalNote";
import QueryState from "../components/QueryState";
import Caution from "../components/report/Caution";
import Screen from "../components/Screen";
import { useUser } from "../state/account";

const SUGGESTIONS = ["knee", "pace", "food"];

function Welcome({ onSuggest }) {
  const { t } = useTranslation();
  const suggestions = onSuggest ? SUGGESTIONS.map((key) => t(`coach.chat.suggestions.${key}`)) : [];
  return (
    <EmptyState icon="chatbubbles" title={t("coach.chat.emptyTitle")} text={t("coach.chat.emptyText")}>
      {suggestions.map((text) => (
        <Button key={text} variant="tinted" className="self-stretch" label={text} onPress={() => onSuggest(text)} />
      ))}
    </EmptyState>
  );
}

/** A thread about `route.params.analysisId`, or the general thread. */
export default function CoachChatScreen({ route }) {
  const { t } = useTranslation();
  const analysisId = route.params?.analysisId;
  const caption = useAnalysisCaption(useAnalysis(analysisId).data);
  const thread = useChatThread(analysisId);
  const left = chatMessagesLeft(useUser());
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

  const waiting = [
    { id: "asked", role: "user", text: asking.variables?.text },
    { id: "thinking", role: "coach", text: t("coach.chat.thinking") },
  ];
  const messages = [...(thread.data ?? []), ...(asking.isPending ? waiting : [])];
  const cautions = (
    <>
      <Caution />
      <MedicalNote />
    </>
  );
  const threadList = useThreadList(messages, cautions);

  const footer =
    left > 0 ? (
      <>
        <ErrorNotice error={asking.error} />
        <Composer {...{ draft, left }} busy={asking.isPending} onChange={setDraft} onSend={send} />
      </>
    ) : (
      <ProPrompt />
    );

  return (
    <Screen title={t("coach.chat.title")} subtitle={caption} footer={footer} {...threadList}>
      {messages.length === 0 && (
        <>
          <QueryState query={thread}>{() => <Welcome onSuggest={left > 0 ? setDraft : undefined} />}</QueryState>
          {cautions}
        </>
      )}
    </Screen>
  );
}
