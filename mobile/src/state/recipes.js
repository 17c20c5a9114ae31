import { catalogRecipes } from "@companion/core/recipes/catalog";
import { indexRecipes } from "@companion/core/recipes/finding";
import { withFlags } from "@companion/core/recipes/guidance";
import { t } from "i18next";
import { useMemo } from "react";
import { recipeRepository } from "../db/recipeRepository.js";
import { createCollection } from "./createCollection.js";

export const ownRecipes = createCollection(recipeRepository);

const indexes = new WeakMap();

/** One index of the catalog and the user's recipes, shared by every screen. */
export function useRecipeIndex() {
  const own = ownRecipes.useItems();
  if (!indexes.has(own)) indexes.set(own, indexRecipes([...catalogRecipes(), ...own]));
  return indexes.get(own);
}

/** The recipe with its flags, or undefined once it has been deleted. */
export function useRecipe(id) {
  const own = ownRecipes.useItem(id);
  return useMemo(
    () => (own ? withFlags(own) : catalogRecipes().find((recipe) => recipe.id === id)),
    [own, id],
  );
}

export const dairyFreeVersionOf = (recipe) =>
  catalogRecipes().find((version) => version.variantOf === recipe.id);

export function answerForRecipeLine(recipeId, position, answer) {
  const ingredients = ownRecipes
    .find(recipeId)
    .ingredients.map((line, index) =>
      index === position ? { ...line, answers: { ...line.answers, ...answer } } : line,
    );
  return ownRecipes.update(recipeId, { ingredients });
}

export const removeOwnRecipe = (recipe) =>
  ownRecipes.removeWithUndo(recipe, t("common.removed", { name: recipe.title }));
