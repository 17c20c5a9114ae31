import additives from "../../data/foods/additives.json" with { type: "json" };
import bakery from "../../data/foods/bakery.json" with { type: "json" };
import baking from "../../data/foods/baking.json" with { type: "json" };
import condiments from "../../data/foods/condiments.json" with { type: "json" };
import dairy from "../../data/foods/dairy.json" with { type: "json" };
import drinks from "../../data/foods/drinks.json" with { type: "json" };
import grains from "../../data/foods/grains.json" with { type: "json" };
import labelIngredients from "../../data/foods/label-ingredients.json" with { type: "json" };
import legumes from "../../data/foods/legumes.json" with { type: "json" };
import meat from "../../data/foods/meat.json" with { type: "json" };
import nuts from "../../data/foods/nuts.json" with { type: "json" };
import oils from "../../data/foods/oils.json" with { type: "json" };
import other from "../../data/foods/other.json" with { type: "json" };
import prepared from "../../data/foods/prepared.json" with { type: "json" };
import produce from "../../data/foods/produce.json" with { type: "json" };
import reasons from "../../data/foods/reasons.json" with { type: "json" };
import seafood from "../../data/foods/seafood.json" with { type: "json" };
import snacks from "../../data/foods/snacks.json" with { type: "json" };
import spices from "../../data/foods/spices.json" with { type: "json" };
import { once } from "../memo.js";
import { freeFromForm } from "./freeFrom.js";
import { wordsKey } from "./tokenize.js";

const FILES = {
  produce,
  meat,
  seafood,
  dairy,
  grains,
  bakery,
  baking,
  legumes,
  nuts,
  spices,
  oils,
  condiments,
  snacks,
  drinks,
  prepared,
  additives,
  other,
};
const FREE_FROM_PREFIXES = [
  ["gluten-free-", { glutenFree: true }],
  ["dairy-free-", { dairyFree: true }],
];

/** The aisles that foods are sorted into. "dairy" also holds eggs and dairy alternatives. */
export const FOOD_CATEGORIES = Object.keys(FILES);

/** Every listed food. Free-from forms and compounds are derived from these when a name is read. */
export const allFoods = once(() =>
  [...Object.entries(FILES), ["additives", labelIngredients]].flatMap(([category, groups]) =>
    Object.entries(groups).flatMap(([group, entries]) =>
      entries.map((entry) => toFood(entry, category, group)),
    ),
  ),
);

const foodsById = once(() => new Map(allFoods().map((food) => [food.id, food])));

/** The food with this id, which may be a free-from form such as "gluten-free-pasta", or null. */
export function foodById(id) {
  const listed = foodsById().get(id);
  if (listed) return listed;
  const [prefix, claims] = FREE_FROM_PREFIXES.find(([start]) => id?.startsWith(start)) ?? [];
  const plain = prefix && foodById(id.slice(prefix.length));
  return plain ? freeFromForm(plain, claims) : null;
}

/**
 * Every food that this one can be used as: itself, its parents, and what they give (a lemon gives
 * lemon juice). A free-from form is also its plain form, and the same form of each parent.
 */
export function lineageOf(food) {
  if (!food) return [];
  if (food.plain) return freeFromLineage(food);
  return [food, ...lineageOf(foodById(food.parent)), ...(food.gives ?? []).map(foodById)];
}

function freeFromLineage({ plain, claims }) {
  const { glutenFree, dairyFree } = claims;
  const forms = lineageOf(plain).flatMap((food) =>
    [claims, { glutenFree }, { dairyFree }, {}].map((kept) => freeFromForm(food, kept)),
  );
  return forms.filter((form, at) => forms.findIndex(({ id }) => id === form.id) === at);
}

// A food that stands in for no other has its group as parent. A group is not a food: nothing meets it.
function toFood(entry, category, group) {
  const { names, parent = `group:${group}`, gluten, dairy, reason, dairyReason } = entry;
  return {
    id: wordsKey(names[0]).replaceAll(" ", "-"),
    name: names[0],
    names,
    parent,
    group,
    category,
    gluten,
    dairy,
    reason: reason && (reasons[reason] ?? reason),
    dairyReason: dairyReason && (reasons[dairyReason] ?? dairyReason),
    staple: entry.staple,
    flavored: entry.flavored,
    gives: entry.gives,
    oatVersions: entry.oatVersions,
  };
}
