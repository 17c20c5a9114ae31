import { keysOffered } from "../../pantry/matching.js";
import { emptySet } from "./bitset.js";
import { MISSING_LIMITS } from "./choices.js";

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

/**
 * How a pantry stands against every recipe: `missing` counts by position, `used` is the set of
 * recipes with any match, and `missingAtMost[n]` the set that lacks at most n foods.
 */
export function matchPantry(index, pantry, profile) {
  const { required } = index;
  const met = needsMet(index, pantry, profile);
  const missing = required.slice();
  for (const { positions } of met) {
    for (let at = positions.length - 1; at >= 0; at--) missing[positions[at]]--;
  }

  const size = required.length;
  const used = emptySet(size);
  const missingAtMost = MISSING_LIMITS.map(() => emptySet(size));
  const limits = missingAtMost.length;
  for (let at = 0; at < size; at++) {
    const lacks = missing[at];
    if (lacks < required[at]) used[at >> 5] |= 1 << at;
    for (let limit = lacks; limit < limits; limit++) missingAtMost[limit][at >> 5] |= 1 << at;
  }
  return { met, missing, used, missingAtMost };
}
