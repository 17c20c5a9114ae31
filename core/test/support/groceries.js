import { randomUUID } from "node:crypto";
import {
  describeGrocery,
  groceryRowFor,
  groupGroceries,
  mergeIntoList,
  missingGroceries,
  readFoodList,
} from "../../src/index.js";
import { pantryOf, recipeOf, STRICT } from "./recipes.js";

/** The rows that a recipe for four asks for. */
export function wantedBy(title, lines, { servings = 4, pantry = [], profile = STRICT } = {}) {
  const recipe = recipeOf(title, lines, { baseServings: 4 });
  return missingGroceries(recipe, { servings, profile, pantry: pantryOf(...pantry) });
}

export const typed = (text) => readFoodList(text).items.map((line) => groceryRowFor(line));

/** The list once `rows` are added and stored. */
export function addTo(list, rows) {
  const { added, changed } = mergeIntoList(list, rows);
  return [
    ...list.map((row) => changed.find(({ id }) => id === row.id) ?? row),
    ...added.map((row) => ({ ...row, id: randomUUID() })),
  ];
}

export const listOf = (...additions) => additions.reduce(addTo, []);

function textOf(entry, profile) {
  const { amount, name, note } = describeGrocery(entry, profile);
  return `${amount} ${name}${note ? `, ${note}` : ""}`.trim();
}

export const linesOf = (list, profile = STRICT) => list.map((row) => textOf({ row }, profile));

/** Each group as its title followed by its lines. */
export function groupsOf(list, by, stores) {
  return groupGroceries(list, by, stores).map(({ title, entries }) => [
    title,
    ...entries.map((entry) => textOf(entry, STRICT)),
  ]);
}
