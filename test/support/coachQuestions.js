import { readFileSync } from "node:fs";
import { findTopics } from "../../coach/chat/findTopics.js";

/** Asks every question in a file of "language, acceptable topics, question" lines. Relevance is model-labelled. */
export function askQuestionSet(name) {
  const lines = readFileSync(new URL(`../coach/questions/${name}.tsv`, import.meta.url), "utf8")
    .trim()
    .split("\n");
  return lines.map((line) => {
    const [lang, expected, question] = line.split("\t");
    const found = findTopics(question);
    const topics = found.length > 0 ? found : ["none"];
    return { lang, question, topics, relevant: topics.some((topic) => expected.split(" ").includes(topic)) };
  });
}
