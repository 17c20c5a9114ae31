import { parseIngredientLine } from "../../src/index.js";

export const STRICT = { strictness: "strict", dairyFree: false };
export const MODERATE = { strictness: "moderate", dairyFree: false };
export const RELAXED = { strictness: "relaxed", dairyFree: false };
export const DAIRY_FREE = { strictness: "strict", dairyFree: true };

/** A user's own recipe. A line is its text, or `[text, answers]`. */
export function recipeOf(title, lines, fields = {}) {
  const ingredients = lines
    .map((line) => [line].flat())
    .map(([text, answers]) => ({ ...parseIngredientLine(text), answers }));
  return {
    id: title,
    title,
    ingredients,
    steps: [],
    prepMinutes: 5,
    cookMinutes: 5,
    difficulty: "easy",
    ...fields,
  };
}

export const pantryOf = (...names) => names.map((name) => ({ name }));

export const titlesOf = ({ results }) => results.map((result) => result.recipe.title);
