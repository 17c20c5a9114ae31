import dairy from "../../../data/swaps/dairy.json" with { type: "json" };
import gluten from "../../../data/swaps/gluten.json" with { type: "json" };
import roles from "../../../data/swaps/roles.json" with { type: "json" };
import words from "../../../data/swaps/words.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { once } from "../../memo.js";
import { inNumberOf } from "../../recipes/lines/inflect.js";
import { adviseIngredient } from "../advise.js";
import { recipeToSee } from "./recipeToSee.js";
import { concernWith } from "./mentions.js";
import { targetsIn } from "./targets.js";
import { genericName, nameToBuy, suitableForm } from "./wording.js";

// In the data, "gluten-free *" stands for the same food sold free from gluten.
const SAME_FOOD = "*";
const NONE_KNOWN = {
  name: null,
  note: "We know no reliable swap. Change it yourself or leave it out.",
};
// For a food that is ruled out only by how it was prepared: "breaded cod", "creamed spinach".
const PREPARED = [
  { name: SAME_FOOD, note: "Buy one with that on its label, or start from the plain food." },
];

const byFood = (rules) =>
  new Map(rules.flatMap(({ foods, swaps }) => foods.map((id) => [id, swaps])));
const tables = once(() => ({ gluten: byFood(gluten), dairy: byFood(dairy) }));

/** The swaps listed for a food, or else for its nearest parent, or else for its group. */
function listedSwaps(food, concern) {
  const table = tables()[concern];
  for (let next = food; next; next = next.plain ?? foodById(next.parent)) {
    if (table.has(next.id)) return table.get(next.id);
  }
  return table.get(`group:${food.group}`) ?? [];
}

/** The first wording of a swap that suits the whole profile, or null. */
function suitableName(template, target, profile) {
  if (!template.includes(SAME_FOOD)) return suitableForm(template, profile);
  const formOf = (name) =>
    suitableForm(
      template.replace(SAME_FOOD, () => inNumberOf(target.written, name)),
      profile,
    );
  const listed = { ...target, written: (target.food.plain ?? target.food).name };
  return formOf(genericName(target)) ?? formOf(genericName(listed));
}

/** The swaps for a `{ food, written }` that is ruled out, in the author's words where they fit. Never empty. */
export function swapsForTarget(target, profile) {
  const concern = concernWith(target.food, profile);
  const suitable = (concern ? listedSwaps(target.food, concern) : PREPARED).flatMap((swap) => {
    const name = swap.name && suitableName(swap.name, target, profile);
    const brings = swap.brings?.filter(
      (allergen) => !words.alreadyHas[allergen]?.includes(target.food.id),
    );
    return swap.name && !name ? [] : { ...swap, name, brings };
  });
  return (suitable.length > 0 ? suitable : [NONE_KNOWN]).map((swap) => describe(swap, profile));
}

/** A swap as the data has it, with every field filled in for the profile. */
export function describe(swap, profile) {
  return {
    role: swap.role ?? null,
    use: roles.uses[swap.role] ?? null,
    name: swap.name && nameToBuy(swap.name, profile),
    plainName: swap.name,
    ratio: swap.ratio ?? 1,
    prepare: swap.prepare ?? null,
    note: swap.note,
    brings: swap.brings ?? [],
    seeRecipeId: recipeToSee(swap, profile),
  };
}

/**
 * What to use in place of an ingredient that conflicts with the profile; empty if it needs nothing.
 * A swap whose `name` is null says that there is no reliable one for that use.
 */
export function swapsFor(name, profile) {
  if (adviseIngredient(name, profile).conflicts.length === 0) return [];
  const target = targetsIn(name, profile).at(-1);
  return target ? swapsForTarget(target, profile) : [describe(NONE_KNOWN, profile)];
}
