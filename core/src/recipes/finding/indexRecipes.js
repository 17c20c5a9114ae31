import { STRICTNESS_LEVELS, strictnessRank } from "../../diet/strictness.js";
import { memoize, memoizeByIdentity, once } from "../../memo.js";
import { requiredNeeds } from "../../pantry/matching.js";
import { flagsFit, withFlags } from "../guidance/flags.js";
import { addAll, countOf, emptySet, setWhere } from "./bitset.js";
import { DIFFICULTIES, MEALS, TIME_LIMITS } from "./choices.js";
import { matchTableFor } from "./matchTable.js";
import { positionsBy } from "./positionsBy.js";
import { indexText } from "./textIndex.js";

// Kept per recipe object, so that saving one recipe analyses only that one again.
const analyse = memoizeByIdentity((source) => {
  const recipe = withFlags(source);
  return {
    recipe,
    needs: requiredNeeds(recipe),
    minutes: recipe.totalMinutes ?? Number.MAX_SAFE_INTEGER,
    // localeCompare calls into the platform on Hermes, which is too slow inside a sort.
    title: recipe.title.toLowerCase().normalize("NFD"),
  };
});

const byTimeThenTitle = (a, b) =>
  a.minutes - b.minutes || (a.title < b.title ? -1 : Number(a.title > b.title));

/** An original and its dairy-free version are one dish. */
const dishOf = (recipe) => recipe.variantOf ?? recipe.id;

function difficultyRankOf(recipe) {
  const rank = DIFFICULTIES.indexOf(recipe.difficulty);
  return rank < 0 ? DIFFICULTIES.length : rank;
}

/** Numbers the distinct times of sorted entries from 0, so that equal times tie. */
function timeRanksOf(entries) {
  let rank = -1;
  return entries.map((entry, at) => (entry.minutes === entries[at - 1]?.minutes ? rank : ++rank));
}

/** Each distinct need, with the positions of the recipes that have it. */
function indexNeeds(entries) {
  const needs = new Map();
  entries.forEach((entry, position) => {
    for (const need of entry.needs) {
      const known = needs.get(need.id);
      if (known) known.positions.push(position);
      else needs.set(need.id, { ...need, positions: [position] });
    }
  });
  return [...needs.values()];
}

/** For each choice of a filter, the set of recipes that `choicesOf` gives it to. */
function setsByChoice(recipes, choices, choicesOf) {
  const positions = positionsBy(recipes, choicesOf);
  const setOf = (choice) => addAll(emptySet(recipes.length), positions.get(choice) ?? []);
  return new Map(choices.map((choice) => [choice, setOf(choice)]));
}

/** The recipes that a profile is shown, one per dish, and the dishes it gets no version of. */
function applyGate(recipes, profile) {
  const fitting = new Set(recipes.filter((recipe) => flagsFit(recipe, profile)));
  const ids = new Set([...fitting].map((recipe) => recipe.id));
  const dishes = new Set([...fitting].map(dishOf));
  const isSpare = (recipe) => recipe.variantOf && ids.has(recipe.variantOf);
  return {
    shown: setWhere(recipes, (recipe) => fitting.has(recipe) && !isSpare(recipe)),
    hidden: setWhere(recipes, (recipe) => !recipe.variantOf && !dishes.has(recipe.id)),
  };
}

/**
 * Prepares recipes for `findRecipes`, computing each one's flags. Inside the index a recipe is
 * known by its position in order of time and title. Replace a recipe to change it; never mutate it.
 */
export function indexRecipes(sources) {
  const entries = sources.map(analyse).sort(byTimeThenTitle);
  const recipes = entries.map((entry) => entry.recipe);
  const needs = indexNeeds(entries);
  const required = Uint16Array.from(entries, (entry) => entry.needs.length);
  const within = (limit) => setWhere(entries, (entry) => entry.minutes <= limit);
  return {
    recipes,
    needs,
    needsByKey: positionsBy(needs, (need) => need.keys),
    required,
    matchTable: matchTableFor(required),
    timeRank: timeRanksOf(entries),
    difficultyRank: recipes.map(difficultyRankOf),
    within,
    byTime: new Map(TIME_LIMITS.map((limit) => [limit, within(limit)])),
    byDifficulty: setsByChoice(recipes, DIFFICULTIES, (recipe) => [recipe.difficulty]),
    byMeal: setsByChoice(recipes, MEALS, (recipe) => recipe.meals ?? []),
    byDish: once(() => positionsBy(recipes, (recipe) => [dishOf(recipe)])),
    text: once(() => indexText(recipes)),
    gate: memoize(
      (profile) => applyGate(recipes, profile),
      (profile) => `${strictnessRank(profile.strictness)} ${Boolean(profile.dairyFree)}`,
    ),
  };
}

/** How many recipes each strictness level gives, with no filter set. */
export function recipeCountsByLevel(index, dairyFree) {
  const countAt = (strictness) => countOf(index.gate({ strictness, dairyFree }).shown);
  return Object.fromEntries(STRICTNESS_LEVELS.map((level) => [level, countAt(level)]));
}
