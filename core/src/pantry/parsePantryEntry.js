import { pantryKeyOf } from "../foods/readFoodName.js";
import { describePantryItem } from "./pantryItem.js";
import { readFoodList } from "./readFoodList.js";

/** `readFoodList` as pantry items. `duplicates` names what the pantry or the list already holds. */
export function parsePantryEntry(text, pantry = []) {
  const { items: lines, error } = readFoodList(text);
  const held = new Set(pantry.map((item) => pantryKeyOf(item.name)));
  const items = [];
  const duplicates = [];
  for (const item of lines.map((line) => describePantryItem(line.name))) {
    if (held.has(item.pantryKey)) duplicates.push(item.name);
    else items.push(item);
    held.add(item.pantryKey);
  }
  return { items, duplicates, error };
}
