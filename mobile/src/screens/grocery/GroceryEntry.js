import { MAX_GROCERY_NAME } from "@companion/core/grocery";
import { MAX_PANTRY_PASTE, readFoodList } from "@companion/core/pantry";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { TextField } from "../../components/TextField.js";
import { addByHand } from "../../state/groceries.js";

const LIMITS = { too_long: MAX_GROCERY_NAME, too_many: MAX_PANTRY_PASTE };
const MOST_LINES_SHOWN = 4;

export const GroceryEntry = memo(function GroceryEntry() {
  const { t } = useTranslation();
  const [{ text, error }, setEntry] = useState({ text: "" });

  async function submit() {
    const parsed = readFoodList(text);
    if (parsed.error) return setEntry({ text, error: parsed.error });
    setEntry({ text: "" });
    if (await addByHand(parsed.items)) return;
    setEntry((since) => ({ text: `${text}\n${since.text}`.trim() }));
  }

  return (
    <TextField
      label={t("grocery.entry.label")}
      placeholder={t("grocery.entry.placeholder")}
      autoCapitalize="none"
      multiline
      rows={Math.min(MOST_LINES_SHOWN, text.split("\n").length)}
      value={text}
      error={error && t(`grocery.errors.${error}`, { limit: LIMITS[error] })}
      // Return reaches a field of several lines as text.
      onChangeText={(typed) => (typed === `${text}\n` ? submit() : setEntry({ text: typed }))}
      accessory={<Button kind="link" label={t("common.add")} onPress={submit} />}
    />
  );
});
