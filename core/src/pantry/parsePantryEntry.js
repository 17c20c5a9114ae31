import { pantryKeyOf } from "../foods/readFoodName.js";
import { namesOnLine } from "./itemNames.js";
import { piecesByLine } from "./listLayout.js";
import { MAX_PANTRY_NAME, describePantryItem } from "./pantryItem.js";

/** The most items that one entry may hold. */
export const MAX_PANTRY_PASTE = 200;

const refusal = (error) => ({ items: [], duplicates: [], error });

/**
 * Reads one typed item or a pasted list. `duplicates` names what the pantry or the list already
 * holds. With an `error` ("empty", "too_long" or "too_many") there are no items.
 */
export function parsePantryEntry(text, pantry = []) {
  if (text.length > MAX_PANTRY_PASTE * MAX_PANTRY_NAME) return refusal("too_many");
  const found = piecesByLine(text)
    .flatMap(namesOnLine)
    .map(describePantryItem)
    .filter((item) => item.pantryKey);
  if (!found.length) return refusal("empty");
  if (found.length > MAX_PANTRY_PASTE) return refusal("too_many");
  if (found.some((item) => item.name.length > MAX_PANTRY_NAME)) return refusal("too_long");

  const held = new Set(pantry.map((item) => pantryKeyOf(item.name)));
  const items = [];
  const duplicates = [];
  for (const item of found) {
    if (held.has(item.pantryKey)) duplicates.push(item.name);
    else items.push(item);
    held.add(item.pantryKey);
  }
  return { items, duplicates, error: null };
}
