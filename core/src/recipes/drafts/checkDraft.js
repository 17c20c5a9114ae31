import { conversionOf } from "../../diet/swaps/convertRecipe.js";
import { reviewRecipe } from "../guidance/reviewRecipe.js";
import { lineOfRow, rowOfLine } from "./rows.js";

function checkLine({ ingredient, advice, questions }, converted) {
  if (ingredient.text === "") return { conflicts: [], questions: [] };
  const { food, conflicts, ...shownAdvice } = advice;
  const { warning, seeRecipeId } = converted;
  const swap = conflicts.length > 0 && !warning ? rowOfLine(converted) : null;
  return {
    line: ingredient,
    advice: shownAdvice,
    conflicts,
    questions,
    swap,
    warning,
    seeRecipeId,
  };
}

/**
 * Checks the editor's values for a profile. Each of `ingredients` and `steps` has its `conflicts`
 * and, where there is one, the row to `swap` it for. `misfitCount` counts those that need a change.
 */
export function checkDraft(values, profile) {
  const ingredients = values.ingredients.map(lineOfRow);
  const recipe = { title: values.title, ingredients, steps: values.steps.map(({ text }) => text) };
  const converted = conversionOf(recipe, profile);
  const checks = {
    ingredients: reviewRecipe(recipe, profile).lines.map((line, at) =>
      checkLine(line, converted.ingredients[at]),
    ),
    steps: converted.steps.map(({ text, ...found }, at) => ({
      ...found,
      swap: text === recipe.steps[at] ? null : { text },
    })),
  };
  const rows = [...checks.ingredients, ...checks.steps];
  return {
    ...checks,
    misfitCount: rows.filter(({ conflicts, swap }) => conflicts.length > 0 || swap).length,
    offerCount: rows.filter(({ swap }) => swap).length,
    swappedCount: ingredients.filter(({ substitutedFrom }) => substitutedFrom).length,
    questionCount: checks.ingredients.filter(({ questions }) => questions.length > 0).length,
  };
}
