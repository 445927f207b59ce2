import { z } from "zod";
import { ApiError } from "../http/errors.js";

const MOST_TOKENS = 700;
const LONGEST_REPLY = 6000;

/** Reasoning models put their thinking in the reply, and a reply cut off by the token limit never closes the tag. */
const THINKING = /<think>.*?(?:<\/think>|$)/gs;

const replyText = z
  .string()
  .overwrite((text) => text.toWellFormed().replace(THINKING, "").replaceAll("\0", ""))
  .trim()
  .min(1)
  .max(LONGEST_REPLY);
const COMPLETION = z.object({ choices: z.array(z.object({ message: z.object({ content: replyText }) })).min(1) });

async function complete({ COACH_MODEL_URL, COACH_MODEL, COACH_MODEL_KEY, COACH_MODEL_TIMEOUT_SECONDS }, messages) {
  const url = new URL(COACH_MODEL_URL);
  url.pathname = url.pathname.replace(/(?:\/chat\/completions)?\/*$/, "/chat/completions");
  const response = await fetch(url, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(COACH_MODEL_KEY && { authorization: `Bearer ${COACH_MODEL_KEY}` }),
    },
    body: JSON.stringify({ model: COACH_MODEL, messages, max_tokens: MOST_TOKENS }),
    redirect: "error",
    signal: AbortSignal.timeout(Math.ceil(COACH_MODEL_TIMEOUT_SECONDS * 1000)),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`It answered ${response.status}`);
  return COMPLETION.parse(JSON.parse(body)).choices[0].message.content;
}

/** `askModel` for the operator's OpenAI-compatible server, or undefined when none is set. */
export function modelAsker({ settings, log }) {
  if (!settings.COACH_MODEL_URL) return undefined;
  return (messages) =>
    complete(settings, messages).catch((error) => {
      // A parser's message quotes the reply, which may quote the bowler.
      const isBadReply = error instanceof SyntaxError || error instanceof z.ZodError;
      log.warn(
        { cause: isBadReply ? "Its reply was unusable" : (error.cause?.code ?? error.message) },
        "the model server failed",
      );
      throw new ApiError(
        502,
        "coach_unavailable",
        "The coach could not answer. This message was not counted: try again.",
      );
    });
}
