import { FREE_CHAT_MESSAGES } from "./payment.js";

export const LONGEST_QUESTION = 1000;

/** The longest that an operator may let a model server think. The app waits a little longer. */
export const LONGEST_MODEL_WAIT_SECONDS = 90;

/** How many more messages this user may send: Infinity with Pro. */
export const chatMessagesLeft = ({ freeChatUsed, entitlement }) =>
  entitlement.proActive ? Infinity : Math.max(0, FREE_CHAT_MESSAGES - freeChatUsed);
