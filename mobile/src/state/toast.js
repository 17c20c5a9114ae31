import { t } from "i18next";
import { create } from "zustand";

export const useToast = create(() => ({ current: null }));

/** `undo`, when given, becomes the toast's button. */
export function showToast(text, { isError = false, undo } = {}) {
  useToast.setState({ current: { text, isError, undo } });
}

export function hideToast() {
  useToast.setState({ current: null });
}

export function showSaveFailure() {
  showToast(t("common.saveFailed"), { isError: true });
}
