import icons from "@iconify-json/fluent-emoji-flat/metadata.json" with { type: "json" };
import { z } from "zod/v3";
import { DIFFICULTIES, MEALS } from "../../../src/recipes/finding/choices.js";
import { SKILLS } from "./rubric.js";

const ART = new Set([...icons.categories["Food & Drink"], "fish", "herb"]);

const words = z.string().trim().min(1);
const minutes = z.number().int().min(0);
const line = z.union([z.tuple([z.string(), words]), z.tuple([z.string(), words, words])]);

export const entrySchema = z
  .object({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    title: words,
    keywords: z.array(words).optional(),
    summary: words,
    meals: z.array(z.enum(MEALS)).min(1),
    cuisine: words,
    art: z
      .string()
      .refine((art) => art.split(" ").every((name) => ART.has(name)), "not a food picture's name"),
    servings: z.number().int().min(1).max(24),
    prep: minutes.min(1),
    cook: minutes,
    rest: minutes,
    difficulty: z.enum(DIFFICULTIES),
    skills: z.array(z.enum(SKILLS)),
    ingredients: z.array(line).min(2),
    steps: z.array(words).min(2),
    dairyFree: z
      .object({
        swap: z.record(z.union([words, line, z.null()])),
        steps: z.record(words).optional(),
        title: words.optional(),
        summary: words.optional(),
      })
      .strict()
      .optional(),
  })
  .strict();
