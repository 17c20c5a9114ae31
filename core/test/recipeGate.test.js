import assert from "node:assert/strict";
import { test } from "node:test";
import { findRecipes, indexRecipes, recipeFits, reviewRecipe, withFlags } from "../src/index.js";
import { DAIRY_FREE, MODERATE, RELAXED, STRICT, recipeOf } from "./support/recipes.js";

const SUITING = {
  strict: recipeOf("Oatmeal", ["rolled oats", "banana"]),
  moderate: recipeOf("Snack", ["trail mix", "banana"]),
  relaxed: recipeOf("Cheap oatmeal", ["regular oats", "banana"]),
};

function assertShown(recipe, profile, shown) {
  const { fits, lines } = reviewRecipe(recipe, profile, []);
  assert.equal(recipeFits(recipe, profile), shown);
  assert.equal(fits, shown);
  assert.equal(
    lines.every((line) => line.blocks.length === 0),
    shown,
  );
  assert.equal(findRecipes(indexRecipes([recipe]), { profile }).counts.total, Number(shown));
}

for (const [strictness, suits, shown] of [
  ["strict", "strict", true],
  ["strict", "moderate", false],
  ["strict", "relaxed", false],
  ["moderate", "strict", true],
  ["moderate", "moderate", true],
  ["moderate", "relaxed", false],
  ["relaxed", "strict", true],
  ["relaxed", "moderate", true],
  ["relaxed", "relaxed", true],
]) {
  test(`a ${strictness} user is ${shown ? "" : "not "}shown a recipe that suits ${suits}`, () => {
    assert.equal(withFlags(SUITING[suits]).minStrictness, suits);
    assertShown(SUITING[suits], { strictness, dairyFree: false }, shown);
  });
}

test("an unknown level is strict", () =>
  assertShown(SUITING.moderate, { strictness: "lax" }, false));

test("gluten suits no level, even in a note, and typed-in flags count for nothing", () => {
  const claims = { minStrictness: "strict", isDairyFree: true };
  const recipe = recipeOf("Patties", ["2 potatoes, plus flour for dusting", "milk"], claims);
  assert.equal(withFlags(recipe).minStrictness, null);
  assert.equal(withFlags(recipe).isDairyFree, false);
  assertShown(recipe, RELAXED, false);
});

test("dairy-free hides rice and butter, and keeps what can be bought dairy-free", () => {
  assertShown(recipeOf("Buttered rice", ["rice", "butter"]), DAIRY_FREE, false);
  assertShown(recipeOf("Ganache", ["dark chocolate", "coconut milk"]), DAIRY_FREE, true);
});

test("an optional line with gluten is warned of; one with dairy is never called dairy-free", () => {
  const soup = recipeOf("Soup", ["carrots", "croutons (optional)"]);
  assertShown(soup, STRICT, true);
  assert.equal(reviewRecipe(soup, STRICT, []).lines[1].advice.gluten, "avoid");
  assertShown(recipeOf("Rice", ["rice", "parmesan (optional)"]), DAIRY_FREE, false);
});

test("an unrecognised line hides a recipe at Strict and from dairy-free until answered", () => {
  const answered = (answers) => recipeOf("Mystery", [["zorblax", answers]]);
  const questions = (answers) => reviewRecipe(answered(answers), DAIRY_FREE, []).lines[0].questions;
  assertShown(answered(), STRICT, false);
  assertShown(answered(), MODERATE, true);
  assertShown(answered({ glutenFree: true }), STRICT, true);
  assertShown(answered({ glutenFree: false }), RELAXED, false);
  assertShown(answered({ glutenFree: true }), DAIRY_FREE, false);
  assertShown(answered({ glutenFree: true, dairyFree: true }), DAIRY_FREE, true);
  assert.deepEqual(questions(), ["gluten", "dairy"]);
  assert.deepEqual(questions({ glutenFree: true }), ["dairy"]);
});

test("a recipe with no lines is not cleared", () => {
  assert.equal(recipeFits(recipeOf("Blank", []), STRICT), false);
  assert.equal(withFlags(recipeOf("Blank", [])).isDairyFree, false);
});

test("one part of the time is not the total", () => {
  const totalOf = ([prepMinutes, cookMinutes, totalMinutes]) =>
    withFlags(recipeOf("Rice", ["rice"], { prepMinutes, cookMinutes, totalMinutes })).totalMinutes;
  const times = [
    [10, null],
    [null, 10],
    [10, 0],
    [10, null, 10],
    [10, null, 45],
    [20, null, 10],
  ];
  assert.deepEqual(times.map(totalOf), [null, null, 10, 10, 45, 20]);
});
