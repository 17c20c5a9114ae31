import { convertRecipe } from "../../diet/swaps/convertRecipe.js";
import { parseIngredientLine } from "../lines/parseIngredientLine.js";
import { withoutStepNumber } from "./classifyLine.js";
import { withoutGroupNames } from "./groupNames.js";
import { readServings, readTimes } from "./recipeFacts.js";

/**
 * An unsaved recipe from what `readRecipeText` or the page reader found, converted for the profile.
 * What the source doesn't state is null; `yieldText` keeps its words for the form to ask about.
 */
export function draftRecipe(extracted, profile) {
  const { title, ingredients, steps = [], yieldText = null, sourceUrl = null } = extracted;
  const lines = ingredients.map((line) => parseIngredientLine(line));
  const recipe = {
    source: sourceUrl ? "imported" : "manual",
    sourceUrl,
    title: title ?? "",
    baseServings: readServings(yieldText),
    yieldText,
    ...readTimes(extracted),
    difficulty: null,
    ingredients: withoutGroupNames(lines, title),
    steps: steps.map(withoutStepNumber).filter(Boolean),
  };
  return convertRecipe(recipe, profile);
}
