import { recipeFits } from "@companion/core/recipes/guidance";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../state/profile.js";
import { useRecipe } from "../../state/recipes.js";
import { Chip } from "../Chip.js";
import { ChipRow } from "../ChipRow.js";

/** Opens the catalog's answer to a food with no reliable swap, if that recipe fits the diet. */
export function CatalogLink({ recipeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const recipe = useRecipe(recipeId);
  if (!recipe || !recipeFits(recipe, profile)) return null;
  // Pushed, so that Back returns to an open recipe, and only once for a double tap.
  const open = () => navigation.isFocused() && navigation.push("Recipe", { recipeId });
  return (
    <ChipRow wrap>
      <Chip icon="book-open" label={t("recipe.see", { title: recipe.title })} onPress={open} />
    </ChipRow>
  );
}
