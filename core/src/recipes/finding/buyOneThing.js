import { adviseIngredient } from "../../diet/advise.js";
import { has } from "./bitset.js";
import { applyFilters } from "./filters.js";
import { needsMet } from "./matchPantry.js";

// A dinner from what is at hand beats a recipe whose only food is the one to buy.
const byWorth = (a, b) =>
  b.completed.length - a.completed.length || b.foodsUsed - a.foodsUsed || a.gains - b.gains;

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
  function weigh(name) {
    const gains = [...needsMet(index, [{ name }], query.profile)].filter(isUnmet);
    const stillMissing = new Map();
    for (const need of gains) {
      for (const position of need.positions) {
        if (match.missing[position] > gains.length || !has(wanted, position)) continue;
        stillMissing.set(position, (stillMissing.get(position) ?? match.missing[position]) - 1);
      }
    }
    const completed = [...stillMissing.keys()].filter((at) => stillMissing.get(at) === 0);
    const foodsUsed = completed.reduce((sum, position) => sum + index.required[position], 0);
    return { name, completed, foodsUsed, gains: gains.length };
  }

  const names = index.needs
    .filter((need) => isUnmet(need) && need.positions.some(isOneShort))
    .flatMap((need) => need.names);
  const offers = [];
  const offered = new Set();
  for (const { name, completed } of [...new Set(names)].sort().map(weigh).sort(byWorth)) {
    if (offers.length === limit) break;
    // After pasta, spaghetti would only complete the same recipes again.
    if (completed.every((position) => offered.has(position))) continue;
    completed.forEach((position) => offered.add(position));
    const { shownName } = adviseIngredient(name, query.profile);
    offers.push({ name, shownName, recipeCount: completed.length });
  }
  return offers;
}
