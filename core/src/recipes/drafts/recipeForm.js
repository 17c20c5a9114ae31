import { z } from "zod/v3";
import { DIFFICULTIES, MEALS } from "../finding/choices.js";
import {
  MAX_INGREDIENT_LINES,
  MAX_RECIPE_TITLE,
  MAX_ROW_LENGTH,
  MAX_STATED_SERVINGS,
} from "./limits.js";
import { readMinutes, readTimes } from "./recipeFacts.js";
import { lineOfRow, rowOfLine, rowOfStep } from "./rows.js";

const orOneBlank = (rows) => (rows.length > 0 ? rows : [{ text: "" }]);
const typed = (number) => String(number ?? "");

/** The editor's values for a draft or a saved recipe, or blank ones without either. */
export function recipeFormValues(recipe = {}) {
  const { prepMinutes, cookMinutes, restMinutes, totalMinutes } = recipe;
  const active = (prepMinutes ?? 0) + (cookMinutes ?? 0);
  const total = restMinutes ? active + restMinutes : totalMinutes;
  const isOnlySum = prepMinutes != null && cookMinutes != null && !(total > active);
  return {
    title: recipe.title ?? "",
    servings: typed(recipe.baseServings),
    prepTime: typed(prepMinutes),
    cookTime: typed(cookMinutes),
    // A total that is only the sum is left blank, so that it follows an edit of its parts.
    totalTime: isOnlySum ? "" : typed(total),
    difficulty: recipe.difficulty ?? null,
    meal: recipe.meals?.[0] ?? null,
    ingredients: orOneBlank((recipe.ingredients ?? []).map(rowOfLine)),
    steps: orOneBlank((recipe.steps ?? []).map(rowOfStep)),
  };
}

const isServings = (text) => /^\d+$/.test(text) && text >= 1 && text <= MAX_STATED_SERVINGS;
const time = z
  .string()
  .trim()
  .refine((text) => text === "" || readMinutes(text) !== null, "minutes");
const filledRows = z
  .array(z.object({ text: z.string().trim().max(MAX_ROW_LENGTH, "too_long") }).passthrough())
  .transform((rows) => rows.filter(({ text }) => text !== ""));

/** Checks the editor's values, and gives the fields of the recipe to store. */
export const recipeFormSchema = z
  .object({
    title: z.string().trim().min(1, "empty").max(MAX_RECIPE_TITLE, "too_long"),
    servings: z.string().trim().refine(isServings, "servings"),
    prepTime: time,
    cookTime: time,
    totalTime: time,
    difficulty: z.enum(DIFFICULTIES).nullable(),
    meal: z.enum(MEALS).nullable(),
    ingredients: filledRows
      .refine((rows) => rows.length > 0, { message: "no_ingredients", path: [0, "text"] })
      .refine((rows) => rows.length <= MAX_INGREDIENT_LINES, {
        message: "too_many",
        path: [MAX_INGREDIENT_LINES, "text"],
      }),
    steps: filledRows,
  })
  .transform(({ title, servings, difficulty, meal, ingredients, steps, ...times }) => ({
    title,
    baseServings: Number(servings),
    ...readTimes(times),
    difficulty,
    meals: meal ? [meal] : [],
    ingredients: ingredients.map(lineOfRow),
    steps: steps.map(({ text }) => text),
  }));
