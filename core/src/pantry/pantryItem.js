import { z } from "zod/v3";
import { FOOD_CATEGORIES } from "../foods/dictionary.js";
import { readFoodName } from "../foods/readFoodName.js";
import { wordsKey } from "../foods/tokenize.js";

export const MAX_PANTRY_NAME = 80;

/** The fields of the pantry item form. A name with no letter or digit counts as empty. */
export const pantryItemSchema = z.object({
  name: z
    .string()
    .trim()
    .max(MAX_PANTRY_NAME, "too_long")
    .pipe(z.string().refine((name) => wordsKey(name) !== "", "empty")),
  category: z.enum(FOOD_CATEGORIES).nullish(),
});

/** A pantry item for a name, which is kept as typed. The category is null for an unknown food. */
export function describePantryItem(typed) {
  const name = typed.trim().replace(/\s+/g, " ");
  const { key, food } = readFoodName(name);
  return { name, pantryKey: key, category: food?.category ?? null };
}
