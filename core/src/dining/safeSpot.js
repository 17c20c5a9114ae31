import { z } from "zod/v3";
import { STRICTNESS_LEVELS } from "../diet/strictness.js";

export const MAX_SPOT_NAME = 80;
export const MAX_SPOT_NOTE = 500;
export const MAX_SPOT_RATING = 5;

const VISIBLE_CHARACTER = /[^\s\p{C}]/u;

/** A safe spot's stored fields, for its form and for a restored file. */
export const safeSpotRowSchema = z.object({
  // Not checked against the catalog: a spot must outlive its chain's removal.
  restaurantId: z.string().min(1, "empty").max(MAX_SPOT_NAME, "too_long").nullable().default(null),
  name: z.string().trim().max(MAX_SPOT_NAME, "too_long").regex(VISIBLE_CHARACTER, "empty"),
  note: z.string().trim().max(MAX_SPOT_NOTE, "too_long").default(""),
  rating: z
    .number({ message: "unrated" })
    .int("unrated")
    .min(1, "unrated")
    .max(MAX_SPOT_RATING, "unrated"),
  // The level that the rating was given at, so that it can't later pass for a stricter one.
  strictness: z.enum(STRICTNESS_LEVELS).nullable().default(null),
});
