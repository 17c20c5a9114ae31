import { DIFFICULTIES, MEALS, MISSING_LIMITS, SORTS, TIME_LIMITS } from "@companion/core";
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

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** Every chip by group: its label, whether it is on, its count, and the change that a tap makes. */
export function filterChoices(filters, counts, fixedFilters) {
  const oneOf = (filter, values, labelOf) =>
    values.map((value) => ({
      label: labelOf(value),
      checked: filters[filter] === value,
      count: counts[filter][value],
      change: { [filter]: filters[filter] === value ? null : value },
    }));
  const anyOf = (filter) => ({
    label: t(`finder.any.${filter}`),
    checked: filters[filter] === null,
    count: counts[filter].any,
    change: { [filter]: null },
    isNeutral: true,
  });
  const onOrOff = (filter) => {
    const checked = filters[filter];
    const choice = {
      label: t(`finder.${filter}`),
      checked,
      count: counts[filter],
      change: { [filter]: !checked },
    };
    return fixedFilters?.[filter] ? [] : [choice];
  };

  return {
    time: [
      ...oneOf("maxMinutes", TIME_LIMITS, (minutes) => t("recipes.minutes", { minutes })),
      anyOf("maxMinutes"),
    ],
    difficulty: DIFFICULTIES.map((difficulty) => ({
      label: t(`recipes.difficulty.${difficulty}`),
      checked: filters.difficulties.includes(difficulty),
      count: counts.difficulties[difficulty],
      change: { difficulties: toggled(filters.difficulties, difficulty) },
    })),
    pantry: [
      ...onOrOff("usesPantry"),
      ...oneOf("maxMissing", MISSING_LIMITS, (count) => t("finder.missingLimit", { count })),
    ],
    meal: oneOf("meal", MEALS, (meal) => t(`recipes.meal.${meal}`)),
    saved: onOrOff("favouritesOnly"),
    sort: SORTS.map((sort) => ({
      label: t(`finder.sort.${sort}`),
      role: "radio",
      checked: filters.sort === sort,
      change: { sort },
      isNeutral: true,
    })),
  };
}

/** The choices that narrow the results. */
export const activeChoices = (choices) =>
  Object.values(choices)
    .flat()
    .filter((choice) => choice.checked && !choice.isNeutral);
