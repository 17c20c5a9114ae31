import { findRecipes } from "@companion/core/recipes/finding";
import { useMemo } from "react";
import { useFavouriteIds } from "./favourites.js";
import { pantry } from "./pantry.js";
import { useProfile } from "./profile.js";
import { useRecipeIndex } from "./recipes.js";

/** Results and counts for `filters`, always for the current profile, pantry and favourites. */
export function useRecipeSearch(filters) {
  const index = useRecipeIndex();
  const profile = useProfile();
  const pantryItems = pantry.useItems();
  const favouriteIds = useFavouriteIds();
  return useMemo(() => {
    const query = { ...filters, profile, pantry: pantryItems, favouriteIds };
    return { index, query, ...findRecipes(index, query) };
  }, [index, filters, profile, pantryItems, favouriteIds]);
}
