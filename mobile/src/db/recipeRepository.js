import { column, defineRepository } from "./defineRepository.js";

/** Diet flags are not stored: they are computed on reading, and so follow the dictionary. */
export const recipeRepository = defineRepository("recipes", {
  source: column.plain,
  sourceUrl: column.plain,
  title: column.plain,
  baseServings: column.plain,
  prepMinutes: column.plain,
  cookMinutes: column.plain,
  restMinutes: column.plain,
  totalMinutes: column.plain,
  difficulty: column.plain,
  meals: column.json,
  ingredients: column.json,
  steps: column.json,
});
