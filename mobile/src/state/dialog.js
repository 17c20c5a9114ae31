import { t } from "i18next";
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

/** Asks before something is lost, in the words of the strings under `scope`. */
export function confirmLoss(scope, values) {
  return askToConfirm({
    title: t(`${scope}.title`),
    body: t(`${scope}.body`, values),
    confirmLabel: t(`${scope}.confirm`),
    cancelLabel: t([`${scope}.cancel`, "common.cancel"]),
    isDestructive: true,
  });
}

export function answerDialog(agreed) {
  useDialog.getState().question?.resolve(agreed);
  useDialog.setState({ isOpen: false });
}
