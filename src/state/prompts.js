import { create } from "zustand";
import { errorText } from "../i18n/errorText";

export const usePrompts = create(() => ({ toast: null, question: null }));

/** A passing line at the foot of the screen. `action` is an optional `{ label, onPress }`, such as Undo. */
export const showToast = (text, action) => usePrompts.setState({ toast: { text, action } });

export const showError = (error) => showToast(errorText(error));

export const dismissToast = () => usePrompts.setState({ toast: null });

/**
 * Asks in a dialog and resolves with true or false.
 * `question` is `{ title, message, confirmLabel, cancelLabel?, icon?, tone? }`; tone "error" marks a destructive one.
 */
export function askToConfirm(question) {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed) => {
      usePrompts.setState({ question: null });
      resolve(confirmed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}
