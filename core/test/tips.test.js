import assert from "node:assert/strict";
import { test } from "node:test";
import tips from "../data/tips.json" with { type: "json" };
import { STRICTNESS_LEVELS, allFoods, homeTip, kitchenTips } from "../src/index.js";
import { CATALOG_FILES } from "../src/recipes/catalog/files.js";
import { readEntry } from "../src/recipes/catalog/readEntry.js";
import { DAIRY_FREE, MODERATE, RELAXED, STRICT, recipeOf } from "./support/recipes.js";

const dish = (line, step) => recipeOf("Dish", [line], { steps: [step] });
const idsFor = (recipe, profile) => kitchenTips(recipe, profile).map((tip) => tip.id);
const homeIds = (profile, days) =>
  Array.from({ length: days }, (_, day) => homeTip(profile, 20000 + day).id);
const pasta = dish("gluten-free penne", "Boil the penne and drain it.");

test("tips have unique ids, name known foods and call nothing safe", () => {
  for (const list of Object.values(tips)) {
    assert.equal(new Set(list.map((tip) => tip.id)).size, list.length);
  }
  const known = new Set(allFoods().flatMap((food) => [food.id, food.group]));
  assert.deepEqual(
    tips.byRecipe.flatMap((tip) => tip.foods ?? []).filter((id) => !known.has(id)),
    [],
  );
  assert.doesNotMatch(JSON.stringify(tips), /\bsafe/i);
});

test("kitchen tips follow what the recipe does", () => {
  for (const [line, step, ids] of [
    ["rice noodles", "Boil the noodles.", ["pasta-water"]],
    ["potatoes", "Boil and drain the potatoes.", []],
    ["potatoes", "Deep fry until golden.", ["frying-oil"]],
    ["gluten-free bread", "Toast the bread.", ["toaster-moderate"]],
    ["almonds", "Toast the almonds.", []],
    ["gluten-free flour", "Sift the flour.", ["baking-gear"]],
    ["peanut butter", "Spread it on.", ["spreads"]],
  ]) {
    assert.deepEqual(idsFor(dish(line, step), MODERATE), ids, step);
  }
});

test("every deep-fried recipe and homemade pasta in the catalog gets its tip", () => {
  const entries = Object.values(CATALOG_FILES).flat();
  const lacking = (id, isOfKind) =>
    entries
      .filter(isOfKind)
      .flatMap(readEntry)
      .filter((recipe) => !idsFor(recipe, STRICT).includes(id))
      .map((recipe) => recipe.id);
  assert.deepEqual(
    lacking("frying-oil", ({ skills }) => skills.includes("deep-frying")),
    [],
  );
  assert.deepEqual(
    lacking("pasta-water", ({ skills }) => skills.includes("fresh-pasta")),
    [],
  );
});

test("kitchen tips follow the level and dairy-free", () => {
  assert.deepEqual(idsFor(pasta, STRICT), ["pasta-water", "clean-start"]);
  assert.deepEqual(idsFor(pasta, { strictness: "lax" }), idsFor(pasta, STRICT));
  assert.deepEqual(idsFor(pasta, RELAXED), ["pasta-water-relaxed"]);
  const eggs = dish("eggs", "Scramble in a skillet.");
  assert.deepEqual(idsFor(eggs, STRICT), ["clean-start"]);
  assert.deepEqual(idsFor(eggs, DAIRY_FREE), ["buttery-pan", "clean-start"]);
});

test("a caregiver reads about the person they cook for, and about sharing a table", () => {
  const shown = kitchenTips(pasta, { ...STRICT, reason: "caregiver" });
  assert.match(shown[0].text, /their pasta/);
  assert.equal(shown.at(-1).id, "serve-first");
});

test("Home repeats no tip in two weeks, for any level and reason", () => {
  for (const strictness of STRICTNESS_LEVELS) {
    for (const reason of ["self", "caregiver", "preference"]) {
      assert.equal(new Set(homeIds({ strictness, reason }, 14)).size, 14);
    }
  }
});

test("Home keeps a tip to those it is for", () => {
  const gets = (id, profile) => homeIds(profile, tips.home.length).includes(id);
  for (const [id, profile] of [
    ["level-limits", MODERATE],
    ["lactose-free", DAIRY_FREE],
    ["top-shelf", { ...STRICT, reason: "caregiver" }],
    ["test-first", { ...STRICT, reason: "preference" }],
  ]) {
    assert.deepEqual([gets(id, profile), gets(id, STRICT)], [true, false], id);
  }
});
