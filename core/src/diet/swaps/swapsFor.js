import dairy from "../../../data/swaps/dairy.json" with { type: "json" };
import gluten from "../../../data/swaps/gluten.json" with { type: "json" };
import roles from "../../../data/swaps/roles.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { once } from "../../memo.js";
import { adviseIngredient } from "../advise.js";
import { adviceFor } from "../strictness.js";

// In the data, "gluten-free *" stands for the same food sold free from gluten.
const SAME_FOOD = "*";
const NONE_KNOWN = {
  name: null,
  note: "We know no reliable swap. Leave it out or choose another recipe.",
};

const byFood = (rules) =>
  new Map(rules.flatMap(({ foods, swaps }) => foods.map((id) => [id, swaps])));
const tables = once(() => ({ gluten: byFood(gluten), dairy: byFood(dairy) }));

/** The swaps listed for a food, or else for its nearest parent, or else for its group. */
export function listedSwaps(food, concern) {
  const table = tables()[concern];
  for (let next = food; next; next = next.plain ?? foodById(next.parent)) {
    if (table.has(next.id)) return table.get(next.id);
  }
  return table.get(`group:${food.group}`) ?? null;
}

/** The first wording of a swap that suits the whole profile, or null. */
function suitableName(template, names, profile) {
  const wordings = template.includes(SAME_FOOD)
    ? names.flatMap((name) => [
        template.replace(SAME_FOOD, () => name),
        `gluten-free dairy-free ${name}`,
      ])
    : [template, `dairy-free ${template}`];
  return wordings.find((wording) => {
    const { food, conflicts } = adviseIngredient(wording, profile);
    return food && conflicts.length === 0;
  });
}

/** Why a food is ruled out for the profile: "gluten", else "dairy", else null. */
export function concernWith(food, profile) {
  if (adviceFor(food.gluten, profile?.strictness) === "avoid") return "gluten";
  return profile?.dairyFree && food.dairy === "contains" ? "dairy" : null;
}

/** The swaps for a food that is ruled out, keeping its `written` name where they can. Never empty. */
export function swapsForFood(food, profile, written = food.name) {
  const names = [written, ...(food.plain ?? food).names];
  const suitable = (listedSwaps(food, concernWith(food, profile)) ?? []).flatMap((swap) => {
    const name = swap.name && suitableName(swap.name, names, profile);
    return name === undefined ? [] : { ...swap, name };
  });
  return (suitable.length > 0 ? suitable : [NONE_KNOWN]).map((swap) => describe(swap, profile));
}

function describe(swap, profile) {
  return {
    role: swap.role ?? null,
    use: roles.uses[swap.role] ?? null,
    name: swap.name && adviseIngredient(swap.name, profile).shownName,
    plainName: swap.name,
    ratio: swap.ratio ?? 1,
    note: swap.note,
    brings: swap.brings ?? [],
    seeRecipeId: swap.seeRecipeId ?? null,
  };
}

/**
 * What to use in place of an ingredient that conflicts with the profile; empty if it needs nothing.
 * A swap whose `name` is null says that there is no reliable one for that use.
 */
export function swapsFor(name, profile) {
  const { conflicts } = adviseIngredient(name, profile);
  if (conflicts.length === 0) return [];
  const { foods } = readFoodName(name);
  const food = foods.findLast((each) => concernWith(each, profile));
  return food ? swapsForFood(food, profile) : [describe(NONE_KNOWN, profile)];
}
