import { removeForbidden } from "../forbidden.js";
import { forbiddenSubjects } from "../forbiddenSubjects.js";
import { anyWord, matcher, plainText } from "../plainText.js";
import { answerOn } from "./answers.js";
import { brief } from "./briefing.js";
import { findTopics } from "./findTopics.js";
import { modelMessages } from "./modelPrompt.js";
import { isInPain, mentionsPain } from "./pain.js";
import { languageOf, wordsOf } from "./terms.js";

/** A bare "what about my elbow?" states nothing, so the filter lets it by, but it still asks what we do not assess. */
const ASKS_UNASSESSED = matcher(anyWord("elbows?|k[ou]hni|कोहनी|एल्बो|spine|spinal|r(?:ee|i)dh|रीढ"));

const FOLLOW_UP = matcher(
  anyWord("it|that|this|them|why|more|else|ise|isko|isk[aie]|usk[aie]|ye|yeh|kyu*|इसे|इसको|इसक[ाीे]|उसक[ाीे]|यह|ये|क्यों"),
);
const VAGUE_TOPICS = ["gaps", "drills"];
const LONGEST_FOLLOW_UP = 8;

/** "How do I fix it?" is about whatever was last asked about. */
function topicsOf(question, history) {
  const topics = findTopics(question);
  const followsUp =
    topics.every((topic) => VAGUE_TOPICS.includes(topic)) &&
    wordsOf(question).length <= (topics.length > 0 ? LONGEST_FOLLOW_UP : LONGEST_FOLLOW_UP / 2) &&
    FOLLOW_UP.test(plainText(question));
  const before = history.findLast(({ role }) => role === "user");
  const earlier = followsUp && before ? findTopics(before.text) : [];
  return earlier.length > 0 ? earlier : topics;
}

async function compose({ question, history, briefing, askModel }) {
  const { t } = briefing.words;
  const subjects = forbiddenSubjects(question);
  const unassessed = subjects.length > 0 || ASKS_UNASSESSED.test(plainText(question));
  const cautions = [mentionsPain(question) && t("chat.pain"), unassessed && t("disclaimers.notAssessed")].filter(
    Boolean,
  );

  // Someone in pain gets no training advice, and neither question is left to a model.
  if (isInPain(question)) return cautions;
  if (unassessed) return [...cautions, ...(subjects.includes("ball_speed") ? answerOn("pace", briefing) : [])];

  const topics = topicsOf(question, history);
  if (askModel) return [...cautions, await askModel(modelMessages({ briefing, topics, history, question }))];
  if (topics.length > 0) return [...cautions, ...new Set(topics.flatMap((topic) => answerOn(topic, briefing)))];
  return cautions.length > 0 ? [...cautions, t("plan.workload")] : [t("chat.noAnswer")];
}

/**
 * The coach's filtered reply, in the language of the question. `bowler` is described in briefing.js, and `history` is the
 * thread so far. With `askModel(messages)` a model server answers; without it, the built-in coach does.
 */
export async function coachReply({ question, usualLang, bowler, history = [], askModel }) {
  const briefing = brief(bowler, question, languageOf(question, usualLang));
  const draft = (await compose({ question, history, briefing, askModel })).join("\n\n").replaceAll("\r\n", "\n");
  const kept = removeForbidden(draft);
  return kept === draft ? draft : `${kept.trim()}\n\n${briefing.words.t("disclaimers.notAssessed")}`.trim();
}
