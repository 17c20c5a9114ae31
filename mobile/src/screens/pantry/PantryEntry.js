import { suggestFoods } from "@companion/core/foods";
import { commonPantryItems } from "@companion/core/pantry";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { Stack } from "../../components/Layout.js";
import { TextField } from "../../components/TextField.js";
import { pantry } from "../../state/pantry.js";
import { useProfile } from "../../state/profile.js";
import { usePantryEntry } from "./usePantryEntry.js";

const MOST_CHIPS = 10;

export function PantryEntry() {
  const { t } = useTranslation();
  const profile = useProfile();
  const items = pantry.useItems();
  const entry = usePantryEntry();
  const names = entry.lastItem
    ? suggestFoods(entry.lastItem, MOST_CHIPS).map((suggestion) => suggestion.name)
    : commonPantryItems(items, profile, MOST_CHIPS);
  return (
    <Stack gap="sm">
      <TextField
        label={t("pantry.entry.label")}
        placeholder={t("pantry.entry.placeholder")}
        multiline
        rows={Math.min(4, entry.text.split("\n").length)}
        autoCapitalize="none"
        value={entry.text}
        onChangeText={entry.type}
        hint={t("pantry.entry.hint")}
        {...entry.message}
        accessory={<Button kind="link" label={t("common.add")} onPress={entry.submit} />}
      />
      <ChipRow wrap={items.length < MOST_CHIPS / 2}>
        {names.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            name={t("pantry.entry.addOne", { name })}
            onPress={() => entry.complete(name)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
