import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import {
  allFoods,
  adviseIngredient,
  catalogRecipes,
  convertRecipe,
  findRecipes,
  indexRecipes,
  recipeFits,
  reviewRecipe,
  withFlags,
} from "../../src/index.js";
import { converted } from "../support/conversion.js";
import { DAIRY_FREE, recipeOf, STRICT, titlesOf } from "../support/recipes.js";

const namesIn = (recipe, profile) =>
  reviewRecipe(recipe, profile)
    .steps.flat()
    .map(({ name }) => name);
const soup = (step) => recipeOf("Soup", ["4 tomatoes"], { steps: ["Simmer.", step] });

// Model-labelled steps under "# title | lines". Brackets mark a food that a step brings in.
const labelled = readFileSync(new URL("fixtures/steps.txt", import.meta.url), "utf8");

for (const block of labelled.trim().split("\n\n")) {
  const [heading, ...steps] = block.split("\n");
  const [title, lines] = heading.slice(2).split(" | ");
  test(`the steps for ${title} are flagged as labelled, and converting mends them`, () => {
    const listed = converted({ title, lines: lines.split("; ") });
    for (const marked of steps) {
      const recipe = { ...listed, steps: [marked.replace(/[[\]]/g, "")] };
      assert.equal(namesIn(recipe, DAIRY_FREE).length > 0, marked.includes("["), marked);
      const mended = convertRecipe(recipe, DAIRY_FREE);
      const isWarned = mended.steps[0].includes("(contains");
      assert.equal(namesIn(mended, DAIRY_FREE).length > 0, isWarned, mended.steps[0]);
    }
  });
}

test("a review names each step's unlisted foods, and why they are ruled out", () => {
  const steps = ["Drain the pasta.", "Serve the pasta with bread and stilton.", "Flour the tin."];
  assert.deepEqual(reviewRecipe(recipeOf("Supper", ["8 oz penne"], { steps }), DAIRY_FREE).steps, [
    [],
    [
      { name: "bread", conflicts: ["gluten"] },
      { name: "stilton", conflicts: ["dairy"] },
    ],
    [{ name: "flour", conflicts: ["gluten"] }],
  ]);
});

test("a step sets the flags as a line would", () => {
  for (const [step, ...flags] of [
    ["Serve with rice.", "strict", true],
    ["Top with trail mix.", "moderate", true],
    ["Butter the dish.", "strict", false],
    ["Serve with bread.", null, true],
  ]) {
    const { minStrictness, isDairyFree } = withFlags(soup(step));
    assert.deepEqual([minStrictness, isDairyFree], flags, step);
  }
});

test("a recipe saved with dairy in a step leaves search when dairy-free is turned on", () => {
  const index = indexRecipes([convertRecipe(soup("Serve with bread and butter."), STRICT)]);
  const found = (profile) => titlesOf(findRecipes(index, { profile }));
  assert.deepEqual([STRICT, DAIRY_FREE].map(found), [["Soup"], []]);
});

test("no step is skipped that adds a ruled-out food, by any of its names", () => {
  for (const profile of [STRICT, DAIRY_FREE]) {
    const missed = allFoods()
      .flatMap(({ names }) => names)
      .filter((name) => adviseIngredient(name, profile).conflicts.length > 0)
      .filter((name) => recipeFits(soup(`Add 50 g ${name.toUpperCase()}.`), profile));
    // These two are what a cook shares out, not something new.
    assert.deepEqual(missed, ["dough", "batter"]);
  }
});

test("no catalog step has gluten or dairy that its lines don't list", () => {
  for (const recipe of catalogRecipes()) {
    assert.deepEqual(namesIn({ ...recipe, source: "manual" }, DAIRY_FREE), [], recipe.id);
  }
});
