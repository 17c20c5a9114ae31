import {
  DIFFICULTIES,
  MEALS,
  MISSING_LIMITS,
  SORTS,
  TIME_LIMITS,
} from "@companion/core/recipes/finding";
import { t } from "i18next";

export const NO_FILTERS = {
  text: "",
  maxMinutes: null,
  difficulties: [],
  usesPantry: false,
  maxMissing: null,
  meal: null,
  favouritesOnly: false,
  sort: "match",
};

/** Every chip by group, as the `filter` and `value` that it stands for. */
export function filterChoices(fixedFilters = {}) {
  const chips = (filter, values, labelOf = () => t(`finder.${filter}`)) =>
    filter in fixedFilters ? [] : values.map((value) => ({ filter, value, label: labelOf(value) }));
  return {
    time: chips("maxMinutes", [...TIME_LIMITS, null], (minutes) =>
      t(minutes ? "recipes.minutes" : "finder.anyTime", { minutes }),
    ),
    difficulty: chips("difficulties", DIFFICULTIES, (level) => t(`recipes.difficulty.${level}`)),
    pantry: [
      ...chips("usesPantry", [true]),
      ...chips("maxMissing", MISSING_LIMITS, (count) => t("finder.missingLimit", { count })),
    ],
    meal: chips("meal", MEALS, (meal) => t(`recipes.meal.${meal}`)),
    saved: chips("favouritesOnly", [true]),
    sort: chips("sort", SORTS, (sort) => t(`finder.sort.${sort}`)),
  };
}

export const isChosen = (filters, { filter, value }) => [filters[filter]].flat().includes(value);

/** How many recipes a chip would give. A sort has no count. */
export const countFor = (counts, { filter, value }) =>
  value === true ? counts[filter] : counts[filter]?.[value ?? "any"];

export function withTapped(filters, choice) {
  const { filter, value } = choice;
  const wasChosen = isChosen(filters, choice);
  if (!Array.isArray(filters[filter]))
    return { ...filters, [filter]: wasChosen ? NO_FILTERS[filter] : value };
  const others = filters[filter].filter((other) => other !== value);
  return { ...filters, [filter]: wasChosen ? others : [...others, value] };
}

/** How many chips narrow the results. */
export const countNarrowing = ({ text, sort, ...narrowing }) =>
  Object.values(narrowing)
    .flat()
    .filter((value) => value !== null && value !== false).length;
