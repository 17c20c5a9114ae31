import { keysOffered } from "../../pantry/matching.js";
import { emptySet } from "./bitset.js";

/** The needs in the index that any of the pantry items meets. */
export function needsMet(index, pantry, profile) {
  const met = new Set();
  for (const item of pantry) {
    for (const key of keysOffered(item, profile)) {
      index.needsByKey.get(key)?.forEach((at) => met.add(index.needs[at]));
    }
  }
  return met;
}

function countMissing({ required }, met) {
  const missing = required.slice();
  for (const { positions } of met) {
    for (let at = positions.length - 1; at >= 0; at--) missing[positions[at]]--;
  }
  return missing;
}

/**
 * How a pantry stands against every recipe: `missing` counts by position, `used` is the set of
 * recipes with any match, and `missingAtMost[n]` the set that lacks at most n foods, up to two.
 */
export function matchPantry(index, pantry, profile) {
  const { required } = index;
  const met = needsMet(index, pantry, profile);
  const missing = countMissing(index, met);
  const size = required.length;
  const [used, ...missingAtMost] = Array.from({ length: 4 }, () => emptySet(size));
  for (let word = 0; word < used.length; word++) {
    let some = 0;
    let none = 0;
    let one = 0;
    let two = 0;
    const first = word * 32;
    // `(a - b) >>> 31` is `a < b` as a bit. Branches here would be mispredicted half the time.
    for (let at = Math.min(size, first + 32) - 1; at >= first; at--) {
      const lacks = missing[at];
      some = (some << 1) | ((lacks - required[at]) >>> 31);
      none = (none << 1) | ((lacks - 1) >>> 31);
      one = (one << 1) | ((lacks - 2) >>> 31);
      two = (two << 1) | ((lacks - 3) >>> 31);
    }
    used[word] = some;
    missingAtMost[0][word] = none;
    missingAtMost[1][word] = one;
    missingAtMost[2][word] = two;
  }
  return { met, missing, used, missingAtMost };
}
