import assert from "node:assert/strict";
import { test } from "node:test";
import { z } from "zod/v3";
import dairy from "../../data/swaps/dairy.json" with { type: "json" };
import gluten from "../../data/swaps/gluten.json" with { type: "json" };
import makings from "../../data/swaps/makings.json" with { type: "json" };
import recipes from "../../data/swaps/recipes.json" with { type: "json" };
import roles from "../../data/swaps/roles.json" with { type: "json" };
import words from "../../data/swaps/words.json" with { type: "json" };
import { recipeToSee } from "../../src/diet/swaps/recipeToSee.js";
import { allFoods, foodById } from "../../src/foods/dictionary.js";
import { adviseIngredient, catalogRecipes, recipeFits } from "../../src/index.js";
import { PROFILES } from "../support/conversion.js";
import { DAIRY_FREE } from "../support/recipes.js";

const ALLERGENS = { soy: /soy|tofu|tamari|miso/, nuts: /almond|cashew|\bnuts/, egg: /\beggs?\b/ };

const swapSchema = z
  .object({
    role: z.enum(Object.keys(roles.uses)).optional(),
    name: z.string().min(1).nullable(),
    ratio: z.number().positive().max(2).optional(),
    prepare: z.string().min(1).optional(),
    note: z.string().endsWith("."),
    brings: z.array(z.enum(Object.keys(ALLERGENS))).optional(),
    seeRecipeId: z.string().optional(),
  })
  .strict();

const recipeById = (id) => catalogRecipes().find((recipe) => recipe.id === id);
const isKnown = (id) => allFoods().some((food) => [food.id, `group:${food.group}`].includes(id));

function nameFaults({ name, prepare, brings = [] }, foods, concern) {
  if (!name) return [];
  const names = new Set(
    foods.flatMap((id) => foodById(id) ?? []).map((food) => name.replace("*", food.name)),
  );
  if (!name.includes("*")) names.add(name);
  return [
    ...[...names].flatMap((each) => {
      const { food, conflicts } = adviseIngredient(each, DAIRY_FREE);
      if (conflicts.includes(concern)) return `${each} has ${concern}`;
      return food ? [] : `${each} is not a food`;
    }),
    ...Object.entries(ALLERGENS)
      .filter(([allergen, signs]) => signs.test(`${name} ${prepare}`) && !brings.includes(allergen))
      .map(([allergen]) => `${name} brings ${allergen}`),
  ];
}

function faultsOf({ foods, swaps }, concern) {
  return [
    ...foods.filter((id) => !isKnown(id)).map((id) => `${id} is not a food`),
    ...(swaps[0].role ? [`${foods[0]} has no general swap first`] : []),
    ...swaps.flatMap((swap) => [
      ...(swapSchema.safeParse(swap).error?.issues.map(({ path }) => `bad ${path}`) ?? []),
      ...nameFaults(swap, foods, concern),
      ...(swap.seeRecipeId && !recipeById(swap.seeRecipeId)
        ? [`no recipe ${swap.seeRecipeId}`]
        : []),
    ]),
  ];
}

for (const [concern, rules] of Object.entries({ gluten, dairy })) {
  test(`the ${concern} swaps are sound, and list each food once`, () => {
    assert.deepEqual(
      rules.flatMap((rule) => faultsOf(rule, concern)),
      [],
    );
    const ids = rules.flatMap(({ foods }) => foods);
    assert.deepEqual(
      ids.filter((id, at) => ids.indexOf(id) < at),
      [],
    );
  });
}

for (const [concern, food, swap, fault] of [
  ["gluten", "flour", { name: "rye flour" }, "rye flour has gluten"],
  ["gluten", "barley", { name: "gluten-free *" }, "gluten-free barley has gluten"],
  ["dairy", "butter", { name: "ghee" }, "ghee has dairy"],
  ["dairy", "whey", { name: "dairy-free *" }, "dairy-free whey has dairy"],
  ["dairy", "milk", { name: "zorblat" }, "zorblat is not a food"],
  ["dairy", "zorblat", { name: "water" }, "zorblat is not a food"],
  ["dairy", "milk", { name: "almond milk" }, "almond milk brings nuts"],
  ["dairy", "milk", { name: "water", ratio: 0 }, "bad ratio"],
  ["gluten", "phyllo", { name: null, seeRecipeId: "lost" }, "no recipe lost"],
]) {
  test(`the check refuses: ${fault}`, () => {
    const rule = { foods: [food], swaps: [{ note: "Use it.", ...swap }] };
    assert.deepEqual(faultsOf(rule, concern), [fault]);
  });
}

test("a recipe that a warning points to exists and fits the profile", () => {
  const ids = [
    ...gluten.flatMap(({ swaps }) => swaps.flatMap((swap) => swap.seeRecipeId ?? [])),
    ...Object.values(recipes.byTitle).flatMap(Object.keys),
  ];
  for (const profile of PROFILES) {
    for (const seeRecipeId of ids) {
      const recipe = recipeById(recipeToSee({ seeRecipeId }, profile));
      assert.ok(recipe && recipeFits(recipe, profile), seeRecipeId);
    }
  }
});

test("the cues name only foods and groups that the dictionary has", () => {
  const groups = [roles.doughGroups, words.flavorGroups, makings.boughtGroups, makings.flourGroups];
  const ids = [
    roles.raisingAgents,
    roles.savoryFoods,
    words.broadNouns,
    makings.flours,
    ...Object.values({ ...words.alreadyHas, ...makings.preparations }),
    ...makings.foods.flatMap(({ foods, from }) => [foods, from]),
  ];
  const all = [...ids.flat(), ...groups.flat().map((group) => `group:${group}`)];
  assert.deepEqual(
    all.filter((id) => id !== "unrecognised" && !isKnown(id.replace("kept:", "group:"))),
    [],
  );
});
