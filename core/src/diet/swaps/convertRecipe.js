import { convertLine } from "./convertLine.js";
import { convertStep } from "./convertStep.js";
import { contextOf } from "./rolesOf.js";

/**
 * The recipe with its gluten, and its dairy if the profile needs that, swapped in lines and steps.
 * A swapped line has `substitutedFrom` and `swapNote`. One that can't be swapped has a `warning`,
 * and a `seeRecipeId` if the catalog can help. Other lines, unrecognised ones too, stay as they are.
 */
export function convertRecipe(recipe, profile) {
  const { title, ingredients, steps = [] } = recipe;
  const context = contextOf({ title, ingredients, steps });
  const converted = ingredients.map((line) => convertLine(line, { profile, context }));
  const lines = converted.map(({ line }) => line);
  const changes = converted.flatMap((each) => each.changes);
  return {
    ...recipe,
    ingredients: lines,
    steps: steps.map((step) => convertStep(step, { changes, lines, profile })),
  };
}
