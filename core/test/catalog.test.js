import assert from "node:assert/strict";
import { test } from "node:test";
import { wordsKey } from "../src/foods/tokenize.js";
import { requiredNeeds } from "../src/pantry/matching.js";
import { parsePantryEntry } from "../src/pantry/parsePantryEntry.js";
import { catalogRecipes } from "../src/recipes/catalog/catalog.js";
import { CATALOG_FILES } from "../src/recipes/catalog/files.js";
import { MEALS } from "../src/recipes/finding/choices.js";
import { findRecipes } from "../src/recipes/finding/findRecipes.js";
import { indexRecipes, recipeCountsByLevel } from "../src/recipes/finding/indexRecipes.js";
import { faultsOf } from "./support/catalog/faults.js";
import { KITCHENS } from "./support/catalog/kitchens.js";
import { titlesOf } from "./support/recipes.js";

const originals = () => catalogRecipes().filter((recipe) => !recipe.variantOf);
const forStrictest = (query) =>
  findRecipes(indexRecipes(catalogRecipes()), {
    profile: { strictness: "strict", dairyFree: true },
    ...query,
  });

function assertNone(faults) {
  assert.ok(faults.length === 0, faults.map((fault) => `\n- ${fault}`).join(""));
}

function assertAtLeast(count, least, what) {
  assert.ok(count >= least, `${count} ${what}; at least ${least} are needed`);
}

function overlap(a, b) {
  const shared = [...a].filter((member) => b.has(member)).length;
  return shared / (a.size + b.size - shared);
}

function fingerprintOf(recipe) {
  const words = wordsKey(recipe.steps.join(" ")).split(" ");
  return {
    id: recipe.id,
    title: wordsKey(recipe.title).split(" ").sort().join(" "),
    foods: new Set(requiredNeeds(recipe).map((need) => need.id)),
    phrases: new Set(words.slice(2).map((_, at) => words.slice(at, at + 3).join(" "))),
  };
}

// Pancakes and waffles share their foods, so like foods count only beside like wording.
function areTwins(a, b) {
  const foods = overlap(a.foods, b.foods);
  if (a.title === b.title) return true;
  return foods > 0.2 && overlap(a.phrases, b.phrases) > (foods > 0.75 ? 0.25 : 0.45);
}

for (const [file, entries] of Object.entries(CATALOG_FILES)) {
  test(`every recipe in ${file}.json is sound`, () => assertNone(entries.flatMap(faultsOf)));
}

test("ids are unique", () => {
  const ids = catalogRecipes().map((recipe) => recipe.id);
  assertNone(ids.filter((id, at) => ids.indexOf(id) !== at));
});

test("no recipe is a near-duplicate of another", () => {
  const prints = originals().map(fingerprintOf);
  assertNone(
    prints.flatMap((a, at) =>
      prints
        .slice(0, at)
        .filter((b) => areTwins(a, b))
        .map((b) => `${a.id} is too like ${b.id}`),
    ),
  );
});

test("there are 300 recipes of many cuisines, 80 of them with six foods or fewer", () => {
  const short = originals().filter((recipe) => requiredNeeds(recipe).length <= 6);
  assertAtLeast(originals().length, 300, "recipes");
  assertAtLeast(short.length, 80, "short recipes");
  assertAtLeast(new Set(originals().map((recipe) => recipe.cuisine)).size, 20, "cuisines");
});

test("a strict, dairy-free cook has plenty: quick, hard and for every meal", () => {
  const { counts } = forStrictest({});
  assertAtLeast(counts.total, 200, "recipes");
  assertAtLeast(counts.maxMinutes[15], 25, "within 15 minutes");
  assertAtLeast(counts.difficulties.hard, 10, "hard recipes");
  for (const meal of MEALS) assertAtLeast(counts.meal[meal], 10, `for ${meal}`);
});

test("a strict, dairy-free cook finds the dishes that people miss most", () => {
  const searches = ["cheese", "bread", "pizza", "pasta", "pancakes", "gravy", "birthday cake"];
  const isTitled = (text) =>
    titlesOf(forStrictest({ text })).some((title) => title.toLowerCase().includes(text));
  assertNone(searches.filter((text) => !isTitled(text)));
});

test("dishes are found by the other names that people know them by", () => {
  for (const [text, title] of [
    ["porridge", "Creamy oatmeal"],
    ["no-bake", "Cocoa date bites"],
    ["chicken curry", "Chicken tikka masala"],
    ["indian dinner", "Chana masala"],
    ["soup", "Minestrone"],
  ]) {
    assert.ok(titlesOf(forStrictest({ text })).includes(title), text);
  }
});

test("a search for a diet that isn't judged finds nothing", () => {
  const searches = ["nut-free", "egg free", "no eggs", "without nuts", "vegan", "vegetarian beef"];
  assertNone(searches.filter((text) => forStrictest({ text }).counts.total > 0));
});

test("some recipes suit only Moderate, and some only Relaxed", () => {
  const { strict, moderate, relaxed } = recipeCountsByLevel(indexRecipes(catalogRecipes()), false);
  assert.ok(strict < moderate && moderate < relaxed, `${strict}, ${moderate}, ${relaxed}`);
  assert.equal(relaxed, originals().length);
});

for (const [kind, list] of Object.entries(KITCHENS)) {
  test(`the ${kind} kitchen is at most one item short of five recipes`, () => {
    const pantry = parsePantryEntry(list).items;
    const { counts } = forStrictest({ pantry, usesPantry: true, maxMissing: 1 });
    assert.equal(pantry.length, 15);
    assertAtLeast(counts.total, 5, "recipes");
  });
}
