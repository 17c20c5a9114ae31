import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { askToConfirm } from "../../state/dialog.js";

/**
 * A form that fills a screen. It asks before typed text is lost, and a double tap saves once.
 * `save(values)` resolves to something truthy when it worked, which `onSaved` then gets (by default
 * the screen closes). `isUnsaved` guards a form that holds work before any typing.
 */
export function useScreenForm({ schema, defaultValues, save, onSaved, isUnsaved = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const stage = useRef("editing");

  usePreventRemove(isUnsaved || form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      stage.current === "done" ||
      (await askToConfirm({
        title: t("common.discard.title"),
        body: t("common.discard.body"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  /** Leaves without asking. */
  function close(leave = navigation.goBack) {
    stage.current = "done";
    leave();
  }

  async function submit() {
    if (stage.current !== "editing") return;
    stage.current = "saving";
    let saved;
    try {
      await form.handleSubmit(async (values) => (saved = await save(values)))();
    } finally {
      stage.current = "editing";
    }
    if (saved) close(onSaved && (() => onSaved(saved)));
  }

  return { ...form, submit, close, isSaving: form.formState.isSubmitting };
}
