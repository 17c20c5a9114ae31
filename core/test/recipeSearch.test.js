import assert from "node:assert/strict";
import { test } from "node:test";
import searchWords from "../data/search.json" with { type: "json" };
import { allFoods, findRecipes, indexRecipes, suggestLoosening } from "../src/index.js";
import { STRICT, recipeOf, titlesOf } from "./support/recipes.js";

const CREPES = "Buckwheat crêpes";
const FRITTERS = "Zucchini fritters";
const STIR_FRY = "Chicken stir-fry";
const CURRY = "Weeknight curry";
const index = indexRecipes([
  recipeOf(CREPES, ["buckwheat flour", "eggs", "milk", "blueberries"]),
  recipeOf(FRITTERS, ["zucchini", "cheddar", "1 egg"]),
  recipeOf(STIR_FRY, ["chicken thighs", "scallions", "rice"]),
  recipeOf(CURRY, ["paneer", "tomatoes", "onion", "ground beef"], {
    keywords: ["keema"],
    cuisine: "Indian",
    meals: ["dinner"],
    cookMinutes: 40,
  }),
]);
const search = (text) => titlesOf(findRecipes(index, { profile: STRICT, text })).sort();

for (const [what, texts, titles] of [
  ["case, accents and plurals", ["crepe", "CRÊPES", "cre\u0302pe", " blueberry "], [CREPES]],
  ["hyphens and word order", ["stir fry", "fry, chicken", "rice-chicken"], [STIR_FRY]],
  ["words closed up or split", ["stirfry", "chick en"], [STIR_FRY]],
  ["keywords, cuisine and meal", ["keema", "indian", "easy dinner"], [CURRY]],
  ["quick, for half an hour or less", ["quick cheese"], [FRITTERS]],
  ["filler words", ["chicken and rice", "gluten-free stir-fry recipe"], [STIR_FRY]],
  ["dairy-free as a phrase", ["dairy-free", "dairy free rice", "no dairy"], [STIR_FRY]],
  ["synonyms", ["courgette", "courgettes fritter"], [FRITTERS]],
  ["broader foods", ["cheese"], [CURRY, FRITTERS]],
  ["a narrower food alone", ["cheddar"], [FRITTERS]],
  ["no stray word of a synonym", ["onion"], [CURRY]],
  ["several half-typed words", ["week cur"], [CURRY]],
  ["nothing unless every word is there", ["chicken crepe", "wheat", "egg yolk", "constructor"], []],
  ["nothing in an overlong search", ["rice ".repeat(1000)], []],
  ["everything when there is no word", ["", "  ", "?!"], [CREPES, STIR_FRY, CURRY, FRITTERS]],
]) {
  test(`search: ${what}`, () => {
    for (const text of texts) assert.deepEqual(search(text), titles, text);
  });
}

test("a promise of absence is found only in a title that makes it", () => {
  const claims = indexRecipes([
    recipeOf("Egg-free cake", ["almonds", "gluten-free flour", "vegan butter"]),
    recipeOf("No-bake vegan bars", ["dates"]),
    recipeOf("Egg noodle bowl", ["free-range eggs", "rice noodles"]),
  ]);
  const found = (text) => titlesOf(findRecipes(claims, { profile: STRICT, text }));
  assert.deepEqual(found("egg free"), ["Egg-free cake"]);
  assert.deepEqual(found("vegan butter"), ["Egg-free cake"]);
  assert.deepEqual(found("vegan"), ["No-bake vegan bars"]);
  assert.deepEqual(found("no bake"), ["No-bake vegan bars"]);
  for (const text of ["nut-free", "no egg", "no dates", "without almonds", "vegan cake"]) {
    assert.deepEqual(found(text), [], text);
  }
});

test("whole words of a title lead, then whole foods, then beginnings", () => {
  const ranked = [
    recipeOf("Pea soup", ["peas"], { cookMinutes: 40 }),
    recipeOf("Risotto", ["rice", "peas"], { cookMinutes: 30 }),
    recipeOf("Peanut sauce", ["peanuts"], { cookMinutes: 20 }),
    recipeOf("Brittle", ["peanuts"]),
  ];
  assert.deepEqual(
    titlesOf(findRecipes(indexRecipes(ranked), { profile: STRICT, text: "pea" })),
    ranked.map((recipe) => recipe.title),
  );
});

test("a recipe stays in view at every keystroke from the third", () => {
  for (const [text, title] of [
    ["blueberries", CREPES],
    ["tomatoes", CURRY],
    ["cheeses", FRITTERS],
    ["courgette fritters", FRITTERS],
    ["spring onions", STIR_FRY],
    ["chicken with rice", STIR_FRY],
    ["gluten-free crepes", CREPES],
    ["chicken spring onion", STIR_FRY],
  ]) {
    for (let end = 3; end <= text.length; end++) {
      assert.ok(search(text.slice(0, end)).includes(title), text.slice(0, end));
    }
  }
});

test("a typo finds nothing, and gets a spelling that does", () => {
  for (const [typed, text] of [
    ["chikcen", "chicken"],
    ["zuchini friters", "zucchini fritter"],
    ["corgette", "courgette"],
    ["weeknigt curry", "weeknight curry"],
    ["Rice chiken", "Rice chicken"],
  ]) {
    assert.deepEqual(search(typed), []);
    const offered = suggestLoosening(index, { profile: STRICT, text: typed });
    assert.equal(offered.find(({ filter }) => filter === "spelling")?.change.text, text);
  }
});

test("the groups that search has names for are in the dictionary", () => {
  const groups = new Set(allFoods().map((food) => food.group));
  assert.deepEqual(
    Object.keys(searchWords.groupNames).filter((group) => !groups.has(group)),
    [],
  );
});
