import { MAX_PANTRY_NAME, MAX_PANTRY_PASTE, parsePantryEntry } from "@companion/core/pantry";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addToPantry, pantry } from "../../state/pantry.js";

/** The text of the pantry's add field, and what happens to it. */
export function usePantryEntry() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [message, setMessage] = useState({});
  const lastItemStart = Math.max(text.lastIndexOf(","), text.lastIndexOf("\n")) + 1;

  async function add(entry) {
    const { items, duplicates, error } = parsePantryEntry(entry, pantry.items());
    if (error) {
      const limit = error === "too_many" ? MAX_PANTRY_PASTE : MAX_PANTRY_NAME;
      return setMessage({ error: t(`pantry.errors.${error}`, { limit }) });
    }
    setMessage(
      duplicates.length ? { hint: t("pantry.alreadyThere", { names: duplicates.join(", ") }) } : {},
    );
    // Cleared before the write ends, so that the next item can be typed at once.
    setText("");
    if (!(await addToPantry(items))) setText((typed) => (typed ? `${entry}, ${typed}` : entry));
  }

  function type(typed) {
    // The field takes line breaks for pasted lists, so Return arrives as text.
    if (typed === `${text}\n`) return add(text);
    setText(typed);
    setMessage({});
  }

  return {
    text,
    message,
    lastItem: text.slice(lastItemStart).trim(),
    type,
    submit: () => add(text),
    complete: (name) => add(text.slice(0, lastItemStart) + name),
  };
}
