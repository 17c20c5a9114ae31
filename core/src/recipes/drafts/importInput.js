import { z } from "zod/v3";
import { findLink } from "./findLink.js";
import { MAX_RECIPE_TEXT_LENGTH } from "./limits.js";
import { readRecipeText } from "./readRecipeText.js";
import { draftSchema } from "./recipeShapes.js";

/** The stages of an import job between "queued" and its end, in order. */
export const IMPORT_STAGES = ["fetching", "parsing", "converting"];

/** The import form. Its `url` comes out as the address alone, whatever was pasted around it. */
export const importLinkSchema = z.object({
  url: z.string().transform(findLink).refine(Boolean, "url_invalid"),
});

/** The manual entry form. Its `recipe` comes out as `readRecipeText` reads it. */
export const pastedRecipeSchema = z.object({
  recipe: z
    .string()
    .trim()
    .min(1, "empty")
    .max(MAX_RECIPE_TEXT_LENGTH, "too_long")
    .transform(readRecipeText)
    .refine(Boolean, "no_recipe"),
});

/** An import job, as far as the app relies on it. */
export const importJobSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["queued", ...IMPORT_STAGES]), id: z.string() }),
  z.object({ status: z.literal("ready"), draftRecipe: draftSchema }),
  z.object({ status: z.literal("failed"), error: z.string().nullish() }),
]);
