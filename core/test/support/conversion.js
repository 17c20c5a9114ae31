import { convertRecipe, ingredientText, STRICTNESS_LEVELS } from "../../src/index.js";
import { DAIRY_FREE, recipeOf } from "./recipes.js";

export const PROFILES = STRICTNESS_LEVELS.flatMap((strictness) =>
  [false, true].map((dairyFree) => ({ strictness, dairyFree })),
);

/** A converted recipe, with its `lines` as text. */
export function converted({ title = "Supper", lines = [], steps = [] }, profile = DAIRY_FREE) {
  const recipe = convertRecipe(recipeOf(title, lines, { steps }), profile);
  return { ...recipe, lines: recipe.ingredients.map(ingredientText) };
}
