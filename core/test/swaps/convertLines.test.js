import assert from "node:assert/strict";
import { test } from "node:test";
import { convertRecipe, pantryKeyOf, recipeFits } from "../../src/index.js";
import { converted } from "../support/conversion.js";
import { DAIRY_FREE, recipeOf, STRICT } from "../support/recipes.js";

const lineOf = (text, profile) => converted({ lines: [text] }, profile).ingredients[0];

for (const [line, expected] of [
  ["200 g Penne", "200 g gluten-free penne"],
  ["1 flour tortilla", "1 gluten-free tortilla"],
  ["2 cups bread cubes", "2 cups gluten-free bread cubes"],
  ["1 cup Greek yogurt", "1 cup dairy-free Greek yogurt"],
  ["9 oz cheese tortellini", "9 oz gluten-free dairy-free cheese tortellini"],
  ["1 sheet all-butter puff pastry", "1 sheet gluten-free puff pastry"],
  ["1 tbsp Zorblat soy sauce", "1 tbsp gluten-free tamari"],
  ["1 cup oats (regular)", "1 cup gluten-free oats"],
  ["1 cup regular rolled oats", "1 cup gluten-free oats, rolled"],
  ["3 cups cooked pasta", "3 cups gluten-free pasta, cooked"],
  ["100 g cold salted butter, cubed", "100 g dairy-free butter, cold, cubed"],
  ["1 cup buttermilk", "1 cup soy milk, soured with 1 tbsp lemon juice per cup"],
  ["2 tbsp butter or olive oil", "2 tbsp olive oil"],
  ["2 tbsp butter (melted, or extra virgin olive oil)", "2 tbsp extra virgin olive oil"],
  ["2 tbsp butter, melted (or coconut oil)", "2 tbsp coconut oil, melted"],
  ["1 cup rice, plus sour cream to serve", "1 cup rice, plus dairy-free sour cream to serve"],
  ["2 tbsp gochuchang", "2 tbsp gluten-free gochujang"],
  ["1 cup milk of choice", "1 cup soy milk"],
  ["1 cup strawberry yogurt", "1 cup dairy-free strawberry yogurt"],
  ["8 corn or flour tortillas", "8 corn tortillas"],
  ["1 scoop chocolate or vanilla ice cream", "1 scoop dairy-free chocolate ice cream"],
  ["4 slices rye or white bread", "4 slices gluten-free bread"],
  ["salsa and sour cream", "salsa and dairy-free sour cream"],
  ["1 lb pasta (such as penne, shells, etc.)", "1 lb gluten-free pasta"],
  ["1 lb linguine (gluten-free if needed)", "1 lb gluten-free linguine"],
  ["1 cup maida (plain flour)", "1 cup gluten-free flour"],
  ["1 cup coconut milk (or 1 cup heavy cream)", "1 cup coconut milk"],
  ["1 cup feta + ½ cup cheddar cheese", "1 cup dairy-free feta, + ½ cup dairy-free cheddar"],
  ["1 egg, beaten with 1 tbsp milk", "1 egg, beaten with 1 tbsp soy milk"],
]) {
  test(`"${line}" becomes "${expected}"`, () => {
    assert.deepEqual(converted({ lines: [line] }).lines, [expected]);
  });
}

test("a swapped line keeps the original, says why, and matches the pantry as the new food", () => {
  const { substitutedFrom, swapNote, pantryKey } = lineOf("1 cup whole milk");
  assert.deepEqual([substitutedFrom, pantryKey], ["whole milk", pantryKeyOf("soy milk")]);
  assert.equal(
    swapNote,
    "The original contains dairy. Use the same amount, unsweetened. This swap brings in soy.",
  );
});

test("lines that suit, vary by brand or are unrecognised are left as they are", () => {
  const recipe = recipeOf("Supper", [
    "1 cup buckwheat flour",
    "1 can butter beans",
    "1 tsp cream of tartar",
    "2 cups stock",
    "1 cup zorblat",
    "",
  ]);
  assert.deepEqual(convertRecipe(recipe, DAIRY_FREE), recipe);
  assert.equal(lineOf("2 tbsp butter", STRICT).substitutedFrom, undefined);
});

for (const [text, concern, seeRecipeId] of [
  ["6 sheets filo", "gluten", "pie-crust-dairy-free"],
  ["200 g seitan", "gluten", "crispy-baked-tofu"],
  ["50 g stilton", "dairy", null],
]) {
  test(`"${text}" stays, with a warning, and keeps the recipe from fitting`, () => {
    const recipe = converted({ lines: [text] });
    const [line] = recipe.ingredients;
    assert.match(line.warning, new RegExp(`^This contains ${concern}\\..*no reliable swap`));
    assert.deepEqual([recipe.lines[0], line.seeRecipeId], [text, seeRecipeId]);
    assert.equal(recipeFits(recipe, DAIRY_FREE), false);
  });
}

test("a name whose noun is unknown is warned about, not guessed at", () => {
  const { name, warning } = lineOf("1 cup barley zorblat");
  assert.equal(name, "barley zorblat");
  assert.match(warning, /^This contains gluten/);
});

test("a warning goes once the line no longer needs it", () => {
  const [line] = convertRecipe(converted({ lines: ["50 g stilton"] }), STRICT).ingredients;
  assert.deepEqual([line.warning, line.seeRecipeId], [undefined, undefined]);
});

test("a later swap still names the first original", () => {
  const [line] = convertRecipe(
    converted({ lines: ["2 croissants"] }, STRICT),
    DAIRY_FREE,
  ).ingredients;
  assert.deepEqual(
    [line.name, line.substitutedFrom],
    ["gluten-free dairy-free croissants", "croissants"],
  );
});

test("a food that the user said has gluten gets a warning", () => {
  assert.match(lineOf(["1 cup zorblat", { glutenFree: false }]).warning, /^This contains gluten/);
});
