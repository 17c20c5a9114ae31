import { has } from "./bitset.js";
import { DIFFICULTIES } from "./choices.js";
import { searchTiers } from "./search.js";

/** A stable counting sort of positions by a whole number from 0 to `highest`. */
function sortBy(positions, highest, keyOf) {
  const size = positions.length;
  const keys = new Int32Array(size);
  const starts = new Int32Array(highest + 2);
  for (let at = 0; at < size; at++) starts[(keys[at] = keyOf(positions[at])) + 1]++;
  for (let key = 1; key <= highest; key++) starts[key] += starts[key - 1];
  const sorted = new Int32Array(size);
  for (let at = 0; at < size; at++) sorted[starts[keys[at]]++] = positions[at];
  return sorted;
}

const byMatch = (positions, { firstRow, ranks }, missing) =>
  sortBy(positions, ranks.length, (at) => ranks[firstRow[at] + missing[at]]);

const byDifficulty = (positions, { difficultyRank }) =>
  sortBy(positions, DIFFICULTIES.length, (at) => difficultyRank[at]);

const byTime = (positions, { timeRank }) =>
  sortBy(positions, timeRank.at(-1) ?? 0, (at) => timeRank[at]);

// With nothing to match, "fewest missing" would open the list with popcorn and boiled rice.
function byAppeal(positions, index, text) {
  const tiers = searchTiers(index, text) ?? [index.byMeal.get("dinner")];
  return sortBy(byDifficulty(positions, index), tiers.length, (at) => {
    let tier = 0;
    while (tier < tiers.length && !has(tiers[tier], at)) tier++;
    return tier;
  });
}

/**
 * Orders positions, which arrive in order of time and title. Each sort is stable, so the last
 * one applied leads and the earlier ones break its ties.
 */
export function rank(positions, index, { sort, text }, match) {
  const best = match.met.size
    ? byMatch(positions, index.matchTable, match.missing)
    : byAppeal(positions, index, text ?? "");
  if (sort === "quickest") return byTime(best, index);
  if (sort === "easiest") return byDifficulty(best, index);
  return best;
}
