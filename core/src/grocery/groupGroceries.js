import { FOOD_CATEGORIES } from "../foods/dictionary.js";
import { identifyFood } from "../foods/readFoodName.js";
import { memoizeByIdentity } from "../memo.js";
import { sharesOf, sourcesOf } from "./shares.js";

// An entry lasts as long as its row, so that a tick redraws one row and not the list.
const wholeEntryOf = memoizeByIdentity((row) => ({
  key: row.id,
  row,
  shares: sharesOf(row),
  aisle: FOOD_CATEGORIES.indexOf(identifyFood(row.name)?.category ?? "other"),
}));

const recipeEntriesOf = memoizeByIdentity((row) => {
  const shares = sharesOf(row);
  return sourcesOf(shares).map(({ recipeId }, position) => ({
    key: position ? `${row.id} ${recipeId}` : row.id,
    row,
    shares: shares.filter((share) => share.recipeId === recipeId),
  }));
});

const groupOf = (id, title) => ({ id, title, entries: [] });
const withEntries = (groups) => groups.filter((group) => group.entries.length > 0);

function groupByStore(list, stores) {
  const groups = new Map(stores.map(({ id, name }) => [id, groupOf(id, name)]));
  const rest = groupOf(null, null);
  for (const entry of list.map(wholeEntryOf).sort((a, b) => a.aisle - b.aisle)) {
    (groups.get(entry.row.storeId) ?? rest).entries.push(entry);
  }
  return withEntries([...groups.values(), rest]);
}

function groupByRecipe(list) {
  const groups = new Map();
  const rest = groupOf(null, null);
  for (const entry of list.flatMap(recipeEntriesOf)) {
    const [{ recipeId, recipeTitle }] = entry.shares;
    if (recipeId && recipeTitle && !groups.has(recipeId)) {
      groups.set(recipeId, groupOf(recipeId, recipeTitle));
    }
    (groups.get(recipeId) ?? rest).entries.push(entry);
  }
  return withEntries([...groups.values(), rest]);
}

/**
 * The list as groups of `{ id, title, entries: [{ key, row, shares }] }`. By "store" they follow
 * `stores`, with like foods together. By "recipe" a shared food is in each of its recipes, with that
 * recipe's share. What is left comes last, in a group whose id and title are null.
 */
export function groupGroceries(list, by, stores = []) {
  return by === "recipe" ? groupByRecipe(list) : groupByStore(list, stores);
}
