import { create } from "zustand";

export const useDialog = create(() => ({ question: null, isOpen: false }));

/**
 * Asks `{ title, body, confirmLabel, cancelLabel?, icon?, isDestructive? }` and resolves to whether
 * the user agreed.
 */
export function askToConfirm(question) {
  answerDialog(false);
  return new Promise((resolve) => {
    useDialog.setState({ question: { ...question, resolve }, isOpen: true });
  });
}

export function answerDialog(agreed) {
  useDialog.getState().question?.resolve(agreed);
  useDialog.setState({ isOpen: false });
}
