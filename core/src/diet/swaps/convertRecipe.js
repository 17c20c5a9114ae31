import { once } from "../../memo.js";
import { contextOf } from "./context.js";
import { convertLine } from "./convertLine.js";
import { convertStep } from "./steps/convertStep.js";
import { listingOf } from "./steps/listing.js";

/** The converted `ingredients`, and for each of `steps` what `convertStep` gives. */
export function conversionOf({ title, ingredients, steps = [] }, profile) {
  const context = once(() => contextOf({ title, ingredients, steps }));
  const converted = ingredients.map((line) => convertLine(line, { profile, context }));
  const lines = converted.map(({ line }) => line);
  const changes = converted.flatMap((each) => each.changes);
  const listing = once(() => listingOf({ title, ingredients: lines, steps }, changes));
  return {
    ingredients: lines,
    steps: steps.map((step) => convertStep(step, listing, profile)),
  };
}

/**
 * The recipe with its gluten, and its dairy if the profile needs that, swapped in lines and steps.
 * A swapped line has `substitutedFrom` and `swapNote`. One that can't be swapped has a `warning`,
 * and a `seeRecipeId` if the catalog can help. Other lines, unrecognised ones too, stay as they are.
 */
export function convertRecipe(recipe, profile) {
  const { ingredients, steps } = conversionOf(recipe, profile);
  return { ...recipe, ingredients, steps: steps.map(({ text }) => text) };
}
