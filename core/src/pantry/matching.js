// The one matching rule. A line has needs, a need has keys, and a pantry item offers keys:
// an item meets a need when they share one.
import { adviseIngredient } from "../diet/advise.js";
import { strictnessRank } from "../diet/strictness.js";
import { lineageOf } from "../foods/dictionary.js";
import { freeFromForm } from "../foods/freeFrom.js";
import { readFoodName } from "../foods/readFoodName.js";
import { memoize } from "../memo.js";

// Text that isn't one known food is keyed by its words, with a mark that no food's id has.
const keyOf = ({ food, foods, key }) => (food && foods.length === 1 ? food.id : `?${key}`);

/** One need for "A or B", and two for "A and B". `names` are what could be bought to meet it. */
function allNeedsOf(name) {
  const { alternatives, parts } = readFoodName(name);
  const choices = alternatives.length > 1 ? [alternatives] : parts.map((part) => [part]);
  return choices.map((readings) => {
    const keys = [...new Set(readings.map(keyOf))].sort();
    return {
      id: keys.join("|"),
      keys,
      names: readings.map(({ food, key }) => food?.name ?? (parts.length === 1 ? name : key)),
      isStaple: readings.some(({ food }) => food?.staple),
    };
  });
}

/** What a line needs besides staples. */
export const needsOf = memoize((name) => allNeedsOf(name).filter((need) => !need.isStaple));

/** The distinct needs of a recipe's required lines. */
export function requiredNeeds(recipe) {
  const needs = new Map();
  for (const line of recipe.ingredients) {
    if (!line.optional) for (const need of needsOf(line.name)) needs.set(need.id, need);
  }
  return [...needs.values()];
}

/** The keys of everything that an item can be used as; none if it conflicts with the profile. */
export const keysOffered = memoize(
  ({ name, answers }, profile) => {
    const { conflicts, evidence, dairy } = adviseIngredient(name, profile, answers);
    if (conflicts.length) return [];
    // A pack that the user has confirmed is as good as one named "gluten-free".
    const confirmed = { glutenFree: evidence === "none", dairyFree: dairy === "none_found" };
    const uses = (food) => lineageOf(answers ? freeFromForm(food, confirmed) : food);
    return readFoodName(name)
      .parts.filter((part) => part.key)
      .flatMap((part) => (part.food ? uses(part.food).map((food) => food.id) : keyOf(part)));
  },
  ({ name, answers }, profile) =>
    `${strictnessRank(profile?.strictness)} ${profile?.dairyFree} ` +
    `${answers?.glutenFree} ${answers?.dairyFree} ${name}`,
);

/** Gives a function from a need to the pantry items that meet it. */
export function supplierOf(pantry, profile) {
  const offers = pantry.map((item) => keysOffered(item, profile));
  return (need) => pantry.filter((_, at) => need.keys.some((key) => offers[at].includes(key)));
}

/** Whether owning one food supplies another. It runs one way: cheddar covers cheese. */
export function pantryCovers(owned, needed, profile) {
  const itemsFor = supplierOf([{ name: owned }], profile);
  return allNeedsOf(needed).every((need) => itemsFor(need).length > 0);
}

/** The share of required foods that are present. A recipe of staples alone is complete. */
export function matchPercentOf(required, missing) {
  return missing === 0 ? 100 : Math.round((100 * (required - missing)) / required);
}
