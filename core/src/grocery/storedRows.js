import { z } from "zod/v3";

export const MAX_STORE_NAME = 40;

const orNull = (schema) => schema.nullable().default(null);

const shareSchema = z.object({
  quantity: orNull(z.number().positive("invalid").finite("invalid")),
  unit: orNull(z.string()),
  packSize: orNull(z.string()),
  recipeId: orNull(z.string()),
  recipeTitle: orNull(z.string()),
});

/** A stored list row, without its id and creation time. Only the name is required. */
export const groceryRowSchema = shareSchema.extend({
  name: z.string().trim().min(1, "empty"),
  note: orNull(z.string()),
  answers: orNull(
    z.object({ glutenFree: z.literal(false), dairyFree: z.literal(false) }).partial(),
  ),
  moreShares: z.array(shareSchema).default([]),
  storeId: orNull(z.string()),
  checked: z.boolean().default(false),
});

/** A stored store, without its id and creation time. */
export const storeRowSchema = z.object({
  name: z.string().trim().min(1, "empty").max(MAX_STORE_NAME, "too_long"),
  sortOrder: z.number().int("invalid"),
});
