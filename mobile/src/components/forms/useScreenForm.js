import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { confirmLoss } from "../../state/dialog.js";

/**
 * A form that fills a screen. It asks before typed text is lost, and a double tap saves once.
 * `save(values)` resolves to something truthy when it worked, which `onSaved` then gets (by default
 * the screen closes). `isUnsaved` guards a form that holds work before any typing.
 */
export function useScreenForm({ schema, defaultValues, save, onSaved, isUnsaved = false }) {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const stage = useRef("editing");

  usePreventRemove(isUnsaved || form.formState.isDirty, async ({ data }) => {
    const mayLeave = stage.current === "done" || (await confirmLoss("common.discard"));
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
    // A slow save can end after the user has left.
    if (saved && navigation.isFocused()) close(onSaved && (() => onSaved(saved)));
  }

  return { ...form, submit, close, isSaving: form.formState.isSubmitting };
}
