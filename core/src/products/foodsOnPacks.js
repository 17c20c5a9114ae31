import { foodsMentioned } from "../foods/foodsMentioned.js";

/** The foods that lines of pack text name, as `{ name, category }`. */
export function foodsOnPacks(lines) {
  const foods = lines.flatMap(({ text }) => foodsMentioned(text).slice(-1));
  const byName = new Map(foods.map(({ food: { name, category } }) => [name, { name, category }]));
  return [...byName.values()];
}
