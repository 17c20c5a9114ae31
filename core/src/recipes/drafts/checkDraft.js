import { conversionOf } from "../../diet/swaps/convertRecipe.js";
import { reviewRecipe } from "../guidance/reviewRecipe.js";
import { lineOfRow, rowOfLine, rowOfStep } from "./rows.js";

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

/** The gate's finding for a step, with the converted step if that or a line's swap calls for it. */
function checkStep(row, misfits, { text, followsLine }) {
  const isOffered = text !== row.text && (misfits.length > 0 || followsLine);
  return {
    names: misfits.map(({ name }) => name),
    conflicts: misfits.flatMap(({ conflicts }) => conflicts),
    swap: isOffered ? rowOfStep(text) : null,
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
  const review = reviewRecipe(recipe, profile);
  const checks = {
    ingredients: review.lines.map((line, at) => checkLine(line, converted.ingredients[at])),
    steps: values.steps.map((row, at) => checkStep(row, review.steps[at], converted.steps[at])),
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
