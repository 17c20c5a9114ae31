import { pantryKeyOf } from "../foods/readFoodName.js";
import { itemsOnLines } from "./listLabels.js";
import { runsOfLines } from "./listLayout.js";
import { MAX_PANTRY_NAME } from "./pantryItem.js";

/** The most items that one entry may hold. */
export const MAX_PANTRY_PASTE = 200;

// A spreadsheet gives each item several cells.
const MOST_CELLS = MAX_PANTRY_PASTE * 6;

const isFarTooMuch = (text) =>
  text.length > MAX_PANTRY_PASTE * MAX_PANTRY_NAME || text.split(/[\r\n,;]+/).length > MOST_CELLS;

const refusal = (error) => ({ items: [], error });

/**
 * Reads one typed item or a pasted list into lines, each with its name, amount and note.
 * With an `error` ("empty", "too_long" or "too_many") there are no items.
 */
export function readFoodList(text) {
  if (isFarTooMuch(text)) return refusal("too_many");
  const items = runsOfLines(text)
    .flatMap(itemsOnLines)
    .map((item) => ({ ...item, pantryKey: pantryKeyOf(item.name) }))
    .filter((item) => item.pantryKey);
  if (!items.length) return refusal("empty");
  if (items.length > MAX_PANTRY_PASTE) return refusal("too_many");
  if (items.some((item) => item.name.length > MAX_PANTRY_NAME)) return refusal("too_long");
  return { items, error: null };
}
