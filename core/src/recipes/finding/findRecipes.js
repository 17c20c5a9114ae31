import { countOf, membersOf } from "./bitset.js";
import { applyFilters } from "./filters.js";
import { rank } from "./rank.js";

function countChoices(others, setsByChoice) {
  const counts = { any: countOf(others) };
  setsByChoice.forEach((set, choice) => (counts[choice] = countOf(others, set)));
  return counts;
}

function resultsAt(positions, { recipes, matchTable: { firstRow, percents } }, missing) {
  const size = positions.length;
  const results = new Array(size);
  for (let at = 0; at < size; at++) {
    const position = positions[at];
    const missingCount = missing[position];
    const matchPercent = percents[firstRow[position] + missingCount];
    results[at] = { recipe: recipes[position], matchPercent, missingCount };
  }
  return results;
}

/**
 * The recipes that fit `query.profile` and pass the query's filters, in order, with `counts`: how
 * many results each choice of each filter would give if the other filters were kept.
 *
 * The rest of the query is optional: pantry, text, maxMinutes, difficulties, usesPantry,
 * maxMissing, meal, favouritesOnly, favouriteIds and sort.
 */
export function findRecipes(index, query) {
  const { match, favourites, passing, hidden } = applyFilters(index, query);
  const positions = rank(membersOf(passing()), index, query, match);
  return {
    results: resultsAt(positions, index, match.missing),
    counts: {
      total: positions.length,
      maxMinutes: countChoices(passing("maxMinutes"), index.byTime),
      difficulties: countChoices(passing("difficulties"), index.byDifficulty),
      maxMissing: countChoices(passing("maxMissing"), match.missingAtMost),
      meal: countChoices(passing("meal"), index.byMeal),
      usesPantry: countOf(passing(), match.used),
      favouritesOnly: countOf(passing(), favourites),
      hiddenByProfile: countOf(hidden()),
    },
  };
}
