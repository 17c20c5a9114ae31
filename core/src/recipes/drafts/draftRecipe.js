import { convertRecipe } from "../../diet/swaps/convertRecipe.js";
import { parseIngredientLine } from "../lines/parseIngredientLine.js";
import { readServings, readTimes } from "./recipeFacts.js";

// Recipe markup has no place for a group's name, so sites list it among the ingredients.
const GROUP_NAME =
  /^(?:[^\d¼-¾]{1,50}:|for the(?: [a-z-]+){1,3}|to (?:serve|finish|garnish|decorate|assemble))$/i;
const isIngredient = (line, at, lines) => at === lines.length - 1 || !GROUP_NAME.test(line);

/**
 * An unsaved recipe from what `readRecipeText` or the page reader found, converted for the profile.
 * What the source doesn't state is null; `yieldText` keeps its words for the form to ask about.
 */
export function draftRecipe(extracted, profile) {
  const { title, ingredients, steps = [], yieldText = null, sourceUrl = null } = extracted;
  const recipe = {
    source: sourceUrl ? "imported" : "manual",
    sourceUrl,
    title: title ?? "",
    baseServings: readServings(yieldText),
    yieldText,
    ...readTimes(extracted),
    difficulty: null,
    ingredients: ingredients.filter(isIngredient).map((line) => parseIngredientLine(line)),
    steps,
  };
  return convertRecipe(recipe, profile);
}
