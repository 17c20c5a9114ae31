import { adviseIngredient } from "../../diet/advise.js";
import { convertRecipe } from "../../diet/swaps/convertRecipe.js";
import { reviewRecipe } from "../guidance/reviewRecipe.js";
import { foodsBroughtIn, wordsIn } from "./foodsBroughtIn.js";
import { lineOfRow, rowOfLine, rowOfStep } from "./recipeForm.js";

function checkLine({ ingredient, advice, questions }, converted) {
  if (ingredient.name === "") return { conflicts: [], questions: [] };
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

/** Converts the foods that a step adds as if the recipe listed them. */
function withOwnSwaps(step, mentions, profile) {
  if (mentions.length === 0) return step;
  const ingredients = mentions.map(({ written }) => lineOfRow({ text: written }));
  return convertRecipe({ title: "", ingredients, steps: [step] }, profile).steps[0];
}

function checkStep(row, converted, listed, profile) {
  const added = foodsBroughtIn({ ...row, text: converted }, listed, profile);
  const swapped = withOwnSwaps(converted, added, profile);
  const conflicts = added.flatMap(({ written }) => adviseIngredient(written, profile).conflicts);
  return {
    conflicts: [...new Set(conflicts)],
    names: [...new Set(added.map(({ written }) => written))],
    swap: swapped === row.text ? null : rowOfStep(swapped),
  };
}

/**
 * Checks the editor's values for a profile. Each of `ingredients` and `steps` has its `conflicts`
 * and, where there is one, the row to `swap` it for. `misfitCount` counts those that need a change.
 */
export function checkDraft(values, profile) {
  const ingredients = values.ingredients.map(lineOfRow);
  const recipe = { title: values.title, ingredients, steps: values.steps.map(({ text }) => text) };
  const converted = convertRecipe(recipe, profile);
  const listed = {
    title: wordsIn(values.title),
    lines: wordsIn(ingredients.map(({ text }) => text).join("\n")),
  };
  const checks = {
    ingredients: reviewRecipe(recipe, profile).lines.map((line, at) =>
      checkLine(line, converted.ingredients[at]),
    ),
    steps: values.steps.map((row, at) => checkStep(row, converted.steps[at], listed, profile)),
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
