import { conversionOf } from "../../diet/swaps/convertRecipe.js";
import { conflictsIn, wordsOf } from "../../diet/swaps/mentions.js";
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

/** The nouns of the ruled-out foods that a step names more often than before it was edited. */
function typedFoods({ text, known }, profile) {
  if (text === known?.text) return [];
  const [before, after] = [known?.text ?? "", text].map((step) =>
    conflictsIn(step, profile).map(({ written }) => wordsOf(written).at(-1)),
  );
  const countIn = (nouns, noun) => nouns.filter((other) => other === noun).length;
  return after.filter((noun) => countIn(after, noun) > countIn(before, noun));
}

/** An author's "flour" means the listed one. No line speaks for a food that was just typed. */
function checkStep(row, converted, recipe, profile) {
  const typed = typedFoods({ ...row, text: converted.text }, profile);
  const ingredients = recipe.ingredients.filter(
    ({ name, warning }) => !typed.some((noun) => warning || wordsOf(name).includes(noun)),
  );
  const { text, ...found } =
    ingredients.length < recipe.ingredients.length
      ? conversionOf({ ...recipe, ingredients, steps: [converted.text] }, profile).steps[0]
      : converted;
  return { ...found, swap: text === row.text ? null : rowOfStep(text) };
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
    steps: values.steps.map((row, at) =>
      checkStep(row, converted.steps[at], { ...recipe, ...converted }, profile),
    ),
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
