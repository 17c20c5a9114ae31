import { countOf } from "./bitset.js";
import { MISSING_LIMITS, TIME_LIMITS } from "./choices.js";
import { applyFilters } from "./filters.js";
import { respellings } from "./respellings.js";

const UNSET = {
  maxMinutes: null,
  difficulties: [],
  maxMissing: null,
  usesPantry: false,
  meal: null,
  favouritesOnly: false,
  text: "",
};
const LIMITS = { maxMinutes: TIME_LIMITS, maxMissing: MISSING_LIMITS };

const isSet = (value) => typeof value === "number" || value === true || value?.length > 0;

/** The ways to loosen one filter, the smallest step first. */
function stepsFor(filter, value) {
  const higher = (LIMITS[filter] ?? []).filter((limit) => limit > value);
  return [...higher, UNSET[filter]].map((looser) => ({ [filter]: looser }));
}

/**
 * One-tap changes that give more results than the query does, as `{ filter, change, count }`: a
 * spelling, and the smallest step of each filter that helps. When no single change helps, there
 * is one suggestion, "all". The profile and the filters named in `keep` are never changed.
 */
export function suggestLoosening(index, query, keep = []) {
  const countWith = (change) => countOf(applyFilters(index, { ...query, ...change }).passing());
  const total = countWith({});

  function firstThatHelps(filter, changes) {
    for (const change of changes) {
      const count = countWith(change);
      if (count > total) return [{ filter, change, count }];
    }
    return [];
  }

  const filters = Object.keys(UNSET).filter((key) => isSet(query[key]) && !keep.includes(key));
  const spellings = total ? [] : respellings(index, query.text ?? "").map((text) => ({ text }));
  const singles = [
    ...firstThatHelps("spelling", spellings),
    ...filters.flatMap((filter) => firstThatHelps(filter, stepsFor(filter, query[filter]))),
  ];
  if (singles.length) return singles;

  // What was typed says most about what the cook wants, so it is the last thing to go.
  const cleared = Object.fromEntries(filters.map((filter) => [filter, UNSET[filter]]));
  const { text, ...allButText } = cleared;
  const respelled = spellings.map((spelling) => ({ ...allButText, ...spelling }));
  return firstThatHelps("all", [allButText, ...respelled, cleared]);
}
