import { matchPercentOf } from "../../pantry/matching.js";
import { has } from "./bitset.js";
import { searchTiers } from "./search.js";

/** A stable counting sort of positions by a small whole number. */
function sortBy(positions, keyOf) {
  const size = positions.length;
  const keys = new Int32Array(size);
  let highest = 0;
  for (let at = 0; at < size; at++) {
    const key = (keys[at] = keyOf(positions[at]));
    if (key > highest) highest = key;
  }
  const starts = new Int32Array(highest + 2);
  for (let at = 0; at < size; at++) starts[keys[at] + 1]++;
  for (let key = 1; key <= highest; key++) starts[key] += starts[key - 1];
  const sorted = new Int32Array(size);
  for (let at = 0; at < size; at++) sorted[starts[keys[at]]++] = positions[at];
  return sorted;
}

function byMatch(positions, { required }, missing) {
  const fewestMissing = sortBy(positions, (at) => missing[at]);
  return sortBy(fewestMissing, (at) => 100 - matchPercentOf(required[at], missing[at]));
}

// With nothing to match, "fewest missing" would open the list with popcorn and boiled rice.
function byAppeal(positions, index, text) {
  const tiers = searchTiers(index, text) ?? [index.byMeal.get("dinner")];
  const easiest = sortBy(positions, (at) => index.difficultyRank[at]);
  return sortBy(easiest, (at) => {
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
    ? byMatch(positions, index, match.missing)
    : byAppeal(positions, index, text ?? "");
  if (sort === "quickest") return sortBy(best, (at) => index.timeRank[at]);
  if (sort === "easiest") return sortBy(best, (at) => index.difficultyRank[at]);
  return best;
}
