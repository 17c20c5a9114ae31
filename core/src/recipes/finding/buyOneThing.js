import { adviseIngredient } from "../../diet/advise.js";
import { has } from "./bitset.js";
import { applyFilters } from "./filters.js";
import { needsMet } from "./matchPantry.js";

/**
 * The foods that would each complete the most recipes, best first, as `{ name, shownName,
 * recipeCount }`. It keeps the query's filters, except those that a purchase would change.
 */
export function buyOneThing(index, query, limit = 3) {
  const { match, passing } = applyFilters(index, query);
  const wanted = passing("maxMissing", "usesPantry");
  const isUnmet = (need) => !match.met.has(need);
  const isOneShort = (position) => match.missing[position] === 1 && has(wanted, position);

  // One food can meet several needs, even in one recipe: cheddar is also cheese.
  function countCompleted(name) {
    const gains = [...needsMet(index, [{ name }], query.profile)].filter(isUnmet);
    const stillMissing = new Map();
    for (const need of gains) {
      for (const position of need.positions) {
        if (match.missing[position] > gains.length || !has(wanted, position)) continue;
        stillMissing.set(position, (stillMissing.get(position) ?? match.missing[position]) - 1);
      }
    }
    return [...stillMissing.values()].filter((count) => count === 0).length;
  }

  const names = index.needs
    .filter((need) => isUnmet(need) && need.positions.some(isOneShort))
    .flatMap((need) => need.names);
  return [...new Set(names)]
    .map((name) => ({ name, recipeCount: countCompleted(name) }))
    .filter((food) => food.recipeCount > 0)
    .sort((a, b) => b.recipeCount - a.recipeCount || (a.name < b.name ? -1 : 1))
    .slice(0, limit)
    .map((food) => ({ ...food, shownName: adviseIngredient(food.name, query.profile).shownName }));
}
