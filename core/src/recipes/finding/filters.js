import { addAll, emptySet, intersect, setWhere, unite } from "./bitset.js";
import { matchPantry } from "./matchPantry.js";
import { searchText } from "./search.js";

const isSet = (limit) => typeof limit === "number";

function favouritesIn(index, ids) {
  const set = emptySet(index.recipes.length);
  for (const id of ids) addAll(set, index.byDish().get(id) ?? []);
  return set;
}

/** The set of recipes that each filter lets through, or null where it is unset. */
function setsByFilter(index, query, match, favourites) {
  const { maxMinutes, difficulties, maxMissing, meal } = query;
  const chosen = (sets, choice) => sets.get(choice) ?? emptySet(index.recipes.length);
  const within = (limit) => index.byTime.get(limit) ?? index.within(limit);
  const lacking = (limit) =>
    match.missingAtMost[limit] ?? setWhere(match.missing, (count) => count <= limit);
  return {
    text: searchText(index, query.text ?? ""),
    maxMinutes: isSet(maxMinutes) ? within(maxMinutes) : null,
    difficulties: difficulties?.length
      ? difficulties.map((difficulty) => chosen(index.byDifficulty, difficulty)).reduce(unite)
      : null,
    maxMissing: isSet(maxMissing) ? lacking(maxMissing) : null,
    meal: meal ? chosen(index.byMeal, meal) : null,
    usesPantry: query.usesPantry ? match.used : null,
    favouritesOnly: query.favouritesOnly ? favourites : null,
  };
}

/**
 * Works out a query's filters once. `passing(...ignored)` is then the set of recipes that the
 * profile is shown and that pass every filter but the ignored ones; `hidden()` is the set of
 * dishes that pass every filter but have no version for the profile.
 */
export function applyFilters(index, query) {
  const { shown, hidden } = index.gate(query.profile);
  const match = matchPantry(index, query.pantry ?? [], query.profile);
  const favourites = favouritesIn(index, query.favouriteIds ?? []);
  const sets = setsByFilter(index, query, match, favourites);
  const active = Object.keys(sets).filter((filter) => sets[filter]);
  const narrow = (start, ignored) =>
    active.reduce(
      (set, filter) => (ignored.includes(filter) ? set : intersect(set, sets[filter])),
      start,
    );
  const all = narrow(shown, []);
  return {
    match,
    favourites,
    passing: (...ignored) =>
      ignored.some((filter) => sets[filter]) ? narrow(shown, ignored) : all,
    hidden: () => narrow(hidden, []),
  };
}
