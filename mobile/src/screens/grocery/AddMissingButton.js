import { missingGroceries } from "@companion/core/grocery";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { addRecipeRows } from "../../state/groceries.js";
import { pantry } from "../../state/pantry.js";
import { useProfile } from "../../state/profile.js";

export function AddMissingButton({ recipe, servings }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const add = () =>
    addRecipeRows(missingGroceries(recipe, { servings, profile, pantry: pantry.items() }));
  return <Button icon="shopping-basket" label={t("grocery.addMissing")} onPress={add} />;
}
