import { z } from "zod/v3";
import { DIFFICULTIES, MEALS } from "../finding/choices.js";
import { findLink } from "./findLink.js";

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
  pantryKey: words,
  text: words,
  substitutedFrom: words,
  swapNote: words,
});

/** An unsaved recipe. It has no `answers`: only the user gives those. */
export const draftSchema = z.object({
  sourceUrl: z
    .string()
    .regex(/^https?:\/\//)
    .refine(findLink)
    .nullish(),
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

/** The stored fields of one of the user's recipes. */
export const recipeRowSchema = draftSchema.omit({ yieldText: true }).extend({
  source: z.enum(["imported", "manual"]),
  baseServings: z.number().int().positive(),
  meals: z.array(z.enum(MEALS)).nullish(),
  ingredients: z.array(draftLine.extend({ answers: z.record(z.boolean()).nullish() })).min(1),
});
