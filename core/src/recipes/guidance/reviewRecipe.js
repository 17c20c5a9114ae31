import { adviseIngredient, adviseLine } from "../../diet/advise.js";
import { conversionOf } from "../../diet/swaps/convertRecipe.js";
import { misfitsAmong } from "../../diet/swaps/steps/misfitsAmong.js";
import { once } from "../../memo.js";
import { labelDoubts, unanswered } from "../../pantry/advisePantryItem.js";
import {
  keysOffered,
  matchPercentOf,
  needsOf,
  requiredNeeds,
  supplierOf,
} from "../../pantry/matching.js";
import { lineBlocks, recipeFits } from "./flags.js";
import { stepFoodsOf } from "./stepFoodsOf.js";

/** Of the items that would do, one with no doubt about its label, then the very food asked for. */
function bestItem(items, need, profile) {
  const rated = items.map((item) => ({
    item,
    inDoubt: labelDoubts(adviseIngredient(item.name, profile, item.answers), profile).length > 0,
    isExact: need.keys.includes(keysOffered(item, profile)[0]),
  }));
  return rated.sort((a, b) => a.inDoubt - b.inDoubt || b.isExact - a.isExact)[0];
}

function stockOf(line, itemsFor, profile) {
  const found = needsOf(line.name).map((need) => bestItem(itemsFor(need), need, profile));
  if (found.length && found.every(Boolean)) {
    return { status: "have", metBy: found[0].item, checkLabel: found.some((one) => one.inDoubt) };
  }
  const lacking = line.optional ? "optional" : "missing";
  return { status: found.length ? lacking : "staple", metBy: null, checkLabel: false };
}

function questionsAbout(line, advice, profile) {
  const unknown = [];
  if (advice.gluten === "not_checked") unknown.push("gluten");
  if (profile.dairyFree && advice.dairy === "unknown") unknown.push("dairy");
  return unanswered(unknown, line.answers);
}

/**
 * A recipe as one person sees it: whether it fits, how well the pantry matches, and for each line
 * its advice, its pantry status, what it `blocks` and the `questions` that would settle it.
 * A line with no reliable swap may have a catalog recipe as `seeRecipeId`. Each of `steps` is a
 * list of the ruled-out foods that no line accounts for.
 */
export function reviewRecipe(recipe, profile, pantry = []) {
  const itemsFor = supplierOf(pantry, profile);
  const needs = requiredNeeds(recipe);
  const missingCount = needs.filter((need) => !itemsFor(need).length).length;
  const conversion = once(() => conversionOf(recipe, profile));
  return {
    fits: recipeFits(recipe, profile),
    lines: recipe.ingredients.map((ingredient, at) => {
      const advice = adviseLine(ingredient, profile);
      return {
        ingredient,
        advice,
        ...stockOf(ingredient, itemsFor, profile),
        blocks: lineBlocks(ingredient, advice, profile),
        seeRecipeId:
          (advice.conflicts.length > 0 && conversion().ingredients[at].seeRecipeId) || null,
        questions: questionsAbout(ingredient, advice, profile),
      };
    }),
    steps: stepFoodsOf(recipe, profile).map((foods) => misfitsAmong(foods, profile)),
    matchPercent: matchPercentOf(needs.length, missingCount),
    missingCount,
  };
}

/** The required foods that the pantry lacks, each once, named as this profile should buy them. */
export function missingNames(recipe, profile, pantry) {
  const itemsFor = supplierOf(pantry, profile);
  const names = new Map();
  for (const line of recipe.ingredients.filter(({ optional }) => !optional)) {
    const needs = needsOf(line.name);
    for (const need of needs) {
      if (names.has(need.id) || itemsFor(need).length) continue;
      const named = needs.length === 1 ? line : { name: need.names[0] };
      names.set(need.id, adviseLine(named, profile).shownName);
    }
  }
  return [...names.values()];
}
