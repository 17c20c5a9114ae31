import assert from "node:assert/strict";
import { test } from "node:test";
import carriers from "../../data/words/carriers.json" with { type: "json" };
import descriptors from "../../data/words/descriptors.json" with { type: "json" };
import doubts from "../../data/words/doubts.json" with { type: "json" };
import grammar from "../../data/words/grammar.json" with { type: "json" };
import shorthand from "../../data/words/shorthand.json" with { type: "json" };
import sources from "../../data/words/sources.json" with { type: "json" };
import { tagsOf } from "../../src/foods/doubts.js";
import { allFoods, foodById, identifyFood, lineageOf, tokenize } from "../../src/foods/index.js";
import { dictionaryFaults, repeated } from "../support/dictionaryFaults.js";

const foods = allFoods();
const names = foods.flatMap((food) => food.names);
const idsOf = (list) => list.map((food) => food.id);
const sample = (id, fields) => ({
  id,
  names: [id],
  group: "samples",
  parent: "group:samples",
  gluten: "none",
  dairy: "none_found",
  ...fields,
});

test("the dictionary has at least 1,000 foods and 3,000 names, and no fault", () => {
  assert.ok(foods.length >= 1000 && names.length >= 3000);
  assert.deepEqual(dictionaryFaults(foods), []);
});

for (const [fault, bad, expected] of [
  [
    "a name used twice",
    [sample("crepe"), sample("pancake", { names: ["Crêpes"] })],
    ['"Crêpes" is listed twice'],
  ],
  [
    "a cycle of parents",
    [sample("a", { parent: "b" }), sample("b", { parent: "gluten-free-a" })],
    ["a: is its own ancestor", "b: is its own ancestor"],
  ],
  ["a food that gives itself", [sample("a", { gives: ["a"] })], ["a: is its own ancestor"]],
  ["a missing parent", [sample("a", { parent: "b" })], ["a: b is missing"]],
  ["a missing gluten status", [sample("a", { gluten: undefined })], ["a: bad gluten"]],
  ["a missing dairy status", [sample("a", { dairy: undefined })], ["a: bad dairy"]],
  ["a mistyped status", [sample("a", { dairy: "none" })], ["a: bad dairy"]],
  [
    "a warning with no reason",
    [sample("a", { gluten: "varies", dairy: "contains" })],
    ["a: no reason", "a: no dairyReason"],
  ],
  ["a mistyped reason", [sample("a", { reason: "some-weat" })], ["a: bad reason"]],
  ["a name that can't be matched", [sample("a", { names: ["rice, wild"] })], ["a: bad names"]],
]) {
  test(`the checker refuses ${fault}`, () => assert.deepEqual(dictionaryFaults(bad), expected));
}

test("every name reads as its own food, or as the one that cooks mean by it", () => {
  for (const food of foods) {
    for (const name of food.names)
      assert.equal(identifyFood(name)?.id, shorthand[name] ?? food.id, name);
  }
});

test("no word has two meanings", () => {
  const words = [
    Object.values(descriptors),
    Object.values(grammar),
    carriers.map((each) => each.names),
  ];
  assert.deepEqual(repeated([...names, ...words.flat(2)]), []);
});

test("a food that is cleared against its name or its parent says why", () => {
  const namesGrain = (name) => tokenize(name).some(({ word }) => sources.gluten.includes(word));
  const isSurprising = (food) =>
    food.names.some(namesGrain) || foodById(food.parent)?.gluten === "contains";
  const unexplained = foods.filter((food) => food.gluten === "none" && !food.reason);
  assert.deepEqual(idsOf(unexplained.filter(isSurprising)), []);
});

test("every doubt names real descriptors and foods, and catches its example", () => {
  const tags = new Set(foods.flatMap(tagsOf));
  const words = new Set(Object.values(descriptors).flat());
  for (const rule of doubts) {
    const named = [...(rule.with ?? []), ...(rule.except ?? [])];
    assert.deepEqual(
      named.filter((tag) => !tags.has(tag)),
      [],
    );
    assert.deepEqual(
      rule.words.filter((word) => !words.has(word)),
      [],
    );
    assert.equal(identifyFood(rule.example), null, rule.example);
  }
});

test("a food can be used as its parents and as what it gives, never the reverse", () => {
  const usesOf = (name) => idsOf(lineageOf(identifyFood(name)));
  assert.deepEqual(usesOf("stilton"), ["stilton", "blue-cheese", "cheese"]);
  assert.deepEqual(usesOf("lemons"), ["lemon", "lemon-juice", "lemon-zest"]);
  assert.deepEqual(usesOf("chicken breast"), ["chicken-breast", "chicken"]);
  assert.deepEqual(usesOf("whole chicken"), ["whole-chicken", "chicken"]);
  assert.deepEqual(usesOf("rice vinegar"), ["rice-vinegar", "vinegar"]);
  assert.deepEqual(usesOf("gluten-free penne"), [
    "gluten-free-penne",
    "penne",
    "gluten-free-pasta",
    "pasta",
  ]);
});

test("a free-from form is found again by its id", () => {
  for (const name of ["gluten-free bread", "vegan yogurt", "gluten and dairy-free yogurt"]) {
    assert.deepEqual(foodById(identifyFood(name).id), identifyFood(name));
  }
  assert.equal(foodById("gluten-free-zorblax"), null);
});
