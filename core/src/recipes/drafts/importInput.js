import { z } from "zod/v3";
import { DIFFICULTIES } from "../finding/choices.js";
import { findLink } from "./findLink.js";
import { MAX_RECIPE_TEXT_LENGTH } from "./limits.js";
import { readRecipeText } from "./readRecipeText.js";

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

const words = z.string().nullish();
const count = z.number().nonnegative().nullish();
const amount = z.object({ quantity: count, quantityMax: count, unit: words });

const draftLine = amount.extend({
  plus: amount.nullish(),
  equivalent: amount.nullish(),
  packSize: words,
  name: z.string(),
  note: words,
  optional: z.boolean().optional(),
  text: words,
  substitutedFrom: words,
  swapNote: words,
});

const draft = z.object({
  sourceUrl: words.transform(findLink),
  title: z.string(),
  baseServings: count,
  yieldText: words,
  prepMinutes: count,
  cookMinutes: count,
  restMinutes: count,
  totalMinutes: count,
  difficulty: z.enum(DIFFICULTIES).nullish(),
  ingredients: z.array(draftLine).min(1),
  steps: z.array(z.string()),
});

/** An import job, as far as the app relies on it. */
export const importJobSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["queued", ...IMPORT_STAGES]), id: z.string() }),
  z.object({ status: z.literal("ready"), draftRecipe: draft }),
  z.object({ status: z.literal("failed"), error: words }),
]);
