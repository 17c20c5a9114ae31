import { z } from "zod/v3";
import { STRICTNESS_LEVELS } from "../diet/strictness.js";
import { safeSpotRowSchema } from "../dining/index.js";
import { groceryRowSchema, storeRowSchema } from "../grocery/index.js";
import { once } from "../memo.js";
import { pantryItemSchema } from "../pantry/pantryItem.js";
import { REASONS } from "../profile/index.js";
import { recipeRowSchema } from "../recipes/drafts/index.js";

const FORMAT = "gluten-free-companion";
const VERSION = 1;

export const MAX_EXPORT_MEGABYTES = 50;

const tableOf = (fields) =>
  z
    .array(z.object({ id: z.string().min(1), createdAt: z.string().datetime() }).and(fields))
    .refine((rows) => new Set(rows.map((row) => row.id)).size === rows.length);

// The account and the device's own ids and dates stay on the device.
const profileSchema = once(() =>
  z.object({
    reason: z.enum(REASONS),
    strictness: z.enum(STRICTNESS_LEVELS),
    dairyFree: z.boolean(),
    sundayReminder: z.boolean(),
    checkInReminder: z.boolean(),
  }),
);

const contentSchema = once(() =>
  z.object({
    exportedAt: z.string().datetime(),
    profile: profileSchema(),
    importsSaved: z.number().int().min(0),
    rows: z.object({
      pantry: tableOf(
        pantryItemSchema.extend({
          pantryKey: z.string(),
          addedVia: z.enum(["manual", "photo", "scan"]),
          answers: z.record(z.boolean()).nullish(),
        }),
      ),
      favourites: tableOf(z.object({})),
      recipes: tableOf(recipeRowSchema),
      stores: tableOf(storeRowSchema),
      groceryItems: tableOf(groceryRowSchema),
      safeSpots: tableOf(safeSpotRowSchema),
    }),
  }),
);

/** The text of an export file. `rows` maps each table's name to its rows. */
export function writeExport({ profile, importsSaved, rows }, now) {
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    profile: profileSchema().parse(profile),
    importsSaved,
    rows,
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch {
    return null;
  }
}

/** Reads an export file whole, as `{ data }`, or not at all, as `{ fault: { code, place? } }`. */
export function readExport(text) {
  const file = parseJson(text);
  if (file?.format !== FORMAT) return { fault: { code: "not_an_export" } };
  if (file.version > VERSION) return { fault: { code: "newer_version" } };
  const { data, error } = contentSchema().safeParse(file);
  if (data) return { data };
  const steps = error.issues[0].path.map((step) => (typeof step === "number" ? step + 1 : step));
  return { fault: { code: "damaged", place: steps.join(" › ") } };
}
