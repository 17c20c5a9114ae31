import assert from "node:assert/strict";
import { test } from "node:test";
import { adviseIngredient } from "../../src/diet/index.js";
import { suggestFoods, suggestSpellings } from "../../src/foods/index.js";

const completionsOf = (typed, limit) => suggestFoods(typed, limit).map(({ name }) => name);

test("a typo gets suggestions, never a silent guess", () => {
  for (const [typo, meant] of [
    ["fluor", "flour"],
    ["semolena", "semolina"],
    ["brocoli", "broccoli"],
    ["worchestershire sauce", "worcestershire sauce"],
    ["organic brocoli", "organic broccoli"],
    ["gluten-free spagetti", "gluten-free spaghetti"],
  ]) {
    const { gluten, dairy, food } = adviseIngredient(typo);
    assert.deepEqual([gluten, dairy, food], ["not_checked", "unknown", null], typo);
    assert.equal(suggestSpellings(typo)[0], meant);
  }
});

test("a known name, and text that is near nothing, get no spellings", () => {
  for (const typed of ["rice", "xqzvwk", ""]) assert.deepEqual(suggestSpellings(typed), []);
});

test("completions put the exact name first, and match only at the start of a word", () => {
  assert.equal(completionsOf("Rice")[0], "rice");
  assert.equal(completionsOf("creme fr")[0], "crème fraîche");
  assert.ok(completionsOf("rice", 200).includes("brown rice"));
  assert.ok(!completionsOf("rice", 200).includes("licorice"));
  assert.deepEqual(completionsOf(" "), []);
});

test("completions keep to the limit, with one for each food", () => {
  assert.equal(new Set(suggestFoods("chi", 20).map(({ food }) => food.id)).size, 20);
  assert.equal(completionsOf("chi", 20).length, 20);
});

test("a typed claim is kept, and offered only where it changes the food", () => {
  assert.equal(completionsOf("gluten free spag")[0], "gluten-free spaghetti");
  assert.deepEqual(completionsOf("gluten-free carro"), []);
});
