import assert from "node:assert/strict";
import { test } from "node:test";
import { converted } from "../support/conversion.js";
import { STRICT } from "../support/recipes.js";

// A role, its lines, its steps, and what the first line becomes.
for (const [role, lines, method, expected] of [
  [
    "flour in a cake",
    ["2 cups flour", "1 cup sugar", "2 tsp baking powder"],
    "Fold in the flour and bake.",
    "2 cups gluten-free flour",
  ],
  [
    "flour to thicken",
    ["¼ cup (30 g) flour", "1 onion"],
    "Whisk the flour with water and add it to thicken.",
    "2 tbsp (15 g) cornstarch, stirred into a little cold water",
  ],
  [
    "flour in a roux",
    ["2 tbsp flour", "2 tbsp butter"],
    "Melt the butter, add the flour and simmer.",
    "2 tbsp sweet rice flour",
  ],
  [
    "flour stirred over meat",
    ["2 tbsp flour", "1 lb beef"],
    "Sprinkle the flour over the beef to coat. Add water and simmer.",
    "2 tbsp sweet rice flour",
  ],
  [
    "flour to coat",
    ["1 cup flour", "4 cod fillets"],
    "Dredge the cod in the flour.",
    "1 cup rice flour",
  ],
  [
    "flour on two lines",
    ["2 tbsp flour", "2 cups flour"],
    "Whisk in some flour to thicken.",
    "2 tbsp gluten-free flour",
  ],
  [
    "flour beside unfed starter",
    ["1 cup flour", "½ cup sourdough starter", "½ cup honey"],
    "Mix and bake.",
    "1 cup gluten-free flour",
  ],
  [
    "butter to fry",
    ["4 tbsp butter, cubed", "1 onion"],
    "Fry the onion in the butter.",
    "3 tbsp olive oil",
  ],
  [
    "a knob of butter",
    ["1 knob butter", "1 onion"],
    "Fry the onion in the butter.",
    "1 knob dairy-free butter",
  ],
  [
    "butter to baste",
    ["2 tbsp butter", "1 clove garlic"],
    "Add the butter to the skillet. When it foams, spoon it over.",
    "2 tbsp dairy-free butter",
  ],
  [
    "butter with fruit",
    ["2 tbsp butter", "2 pears"],
    "Fry the pears in the butter.",
    "2 tbsp dairy-free butter",
  ],
  ["milk in a shake", ["1 cup milk", "1 scoop whey"], "Blend in the whey.", "1 cup soy milk"],
  [
    "flour on a plate",
    ["¼ cup flour", "2 sole fillets"],
    "Put the flour on a plate. Coat the sole in the flour and fry in oil.",
    "¼ cup rice flour",
  ],
  ["ghee in cookies", ["1 cup ghee", "1 cup coconut sugar"], "Beat and bake.", "1 cup coconut oil"],
  [
    "cream in a sauce",
    ["1 cup heavy cream", "1 onion"],
    "Stir in the cream.",
    "1 cup dairy-free cream",
  ],
  ["cream to whip", ["1 cup heavy cream"], "Whip the cream to soft peaks.", "1 cup coconut cream"],
  [
    "beer in a batter",
    ["1 cup beer", "1 cup rice flour"],
    "Whisk to a batter and fry.",
    "1 cup sparkling water",
  ],
  ["beer in a stew", ["1 cup stout", "1 lb beef"], "Simmer for 2 hours.", "1 cup gluten-free beer"],
]) {
  test(`${role} becomes ${expected}`, () => {
    assert.equal(converted({ lines, steps: [method] }).lines[0], expected);
  });
}

const YEASTED = ["3 cups bread flour", "¼ cup rye flour", "flour, for dusting", "2 tsp yeast"];

for (const [title, lines, method, seeRecipeId] of [
  ["Country loaf", YEASTED, "Knead in the flour on a floured board.", "sandwich-bread"],
  ["Friday pizza", YEASTED, "Stretch the pizza dough.", "pizza-dough"],
  ["Cinnamon buns", YEASTED, "Let the buns rise.", "cinnamon-rolls"],
  ["Garlic naan", YEASTED, "Brush the naan with oil.", "soft-yogurt-flatbreads"],
  ["Tagliatelle", ["300 g flour", "3 eggs"], "Knead, then roll thin.", "fresh-egg-pasta"],
  ["Pork dumplings", ["300 g flour"], "Knead, then roll thin.", "pork-potstickers"],
  [
    "Soft tortillas",
    ["2 cups flour", "1 tsp baking powder"],
    "Knead and roll out. Cook in a skillet on each side.",
    "homemade-corn-tortillas",
  ],
  ["Custard tarts", ["2 cups flour"], "Roll out and fold the dough in thirds.", "pie-crust"],
]) {
  test(`${title} keeps all its flour, with a warning, and points to ${seeRecipeId}`, () => {
    const recipe = converted({ title, lines, steps: [method] }, STRICT);
    assert.deepEqual([recipe.lines, recipe.steps], [lines, [method]]);
    for (const line of recipe.ingredients.filter(({ name }) => name.endsWith("flour"))) {
      assert.match(line.warning, /no reliable swap/);
      assert.equal(line.seeRecipeId, seeRecipeId);
    }
  });
}

test("milk that is made into cheese has no swap", () => {
  const recipe = converted({ lines: ["2 l milk"], steps: ["Curdle it and drain off the whey."] });
  assert.match(recipe.ingredients[0].warning, /no reliable swap/);
});
