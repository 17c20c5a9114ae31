import assert from "node:assert/strict";
import { test } from "node:test";
import { catalogRecipes, convertRecipe } from "../../src/index.js";
import { converted } from "../support/conversion.js";
import { DAIRY_FREE, RELAXED, STRICT } from "../support/recipes.js";

const NO_DAIRY = { ...RELAXED, dairyFree: true };

function check(profile, lines, step, expected = step, title = "Supper") {
  test(`with [${lines}], "${step}" reads "${expected}"`, () => {
    const recipe = converted({ title, lines, steps: [step] }, profile);
    assert.deepEqual(recipe.steps, [expected]);
    assert.deepEqual(convertRecipe(recipe, profile), recipe);
  });
}

// Steps follow their lines.
for (const row of [
  [["8 oz penne"], "Drain the pasta.", "Drain the gluten-free pasta."],
  [["8 oz spaghetti"], "Toss the noodles.", "Toss the gluten-free noodles.", "Sesame noodles"],
  [["8 flour tortillas"], "Fill each tortilla.", "Fill each gluten-free tortilla."],
  [["1 cup cheddar", "1 cup gouda"], "Add the cheeses.", "Add the dairy-free cheeses."],
  [["1 cup cheddar"], "Cheddar cheese goes last.", "Dairy-free cheddar cheese goes last."],
  [["1 can evaporated milk"], "Warm the milk.", "Warm the coconut milk."],
  [["200 g paneer"], "Brown the paneer.", "Brown the extra-firm tofu."],
  [["1 tbsp soy sauce"], "Add the light soy sauce.", "Add the gluten-free tamari."],
  [["1 stick butter"], "Mash butter and garlic.", "Mash dairy-free butter and garlic."],
  [["1 stick butter"], "Cream butter and sugar.", "Cream dairy-free butter and sugar."],
  [
    ["1 cup heavy cream"],
    "Whip the cream; serve with ice cream.",
    "Whip the coconut cream; serve with dairy-free ice cream.",
  ],
  [
    ["4 tbsp butter", "1 onion"],
    "Melt 2 tbsp of the butter in a skillet.",
    "Heat 1½ tbsp of the olive oil in a skillet.",
  ],
  [["2 tbsp flour"], "Add 2 tablespoons flour to thicken.", "Add 1 tbsp cornstarch to thicken."],
])
  check(NO_DAIRY, ...row);

// Gluten that no line lists.
for (const row of [
  ["Serve with crusty bread.", "Serve with gluten-free crusty bread."],
  ["Spoon over toast.", "Spoon over gluten-free toast."],
  ["Serve with a roll.", "Serve with a gluten-free roll."],
  ["Serve with breaded cod.", "Serve with gluten-free breaded cod."],
  ["Crush the cookies.", "Crush the gluten-free cookies."],
  ["Pour into a prepared crust.", "Pour into a prepared gluten-free crust."],
  ["Flour the tin.", "Dust the tin with gluten-free flour."],
  [
    "Grease and flour bottom and sides of a pan.",
    "Grease and dust bottom and sides of a pan with gluten-free flour.",
  ],
  ["Line it and lightly flour.", "Line it and lightly dust with gluten-free flour."],
  ["Tip onto a lightly floured board.", "Tip onto a board lightly dusted with gluten-free flour."],
  ["Fill a greased and floured tin.", "Fill a tin greased and dusted with gluten-free flour."],
  ["Wrap in filo.", "Wrap in filo (contains gluten)."],
])
  check(STRICT, ["4 tomatoes"], ...row);

// Dairy that no line lists.
for (const row of [
  ["Butter the dish.", "Grease the dish."],
  ["Lightly butter an 8- or 9-inch pan.", "Lightly grease an 8- or 9-inch pan."],
  ["Butter and flour two cake pans.", "Grease and dust two cake pans with gluten-free flour."],
  ["Tip into a buttered dish.", "Tip into a greased dish."],
  ["Butter the corn.", "Spread dairy-free butter on the corn."],
  ["Serve over buttered rice.", "Serve over dairy-free buttered rice."],
  ["Heat oil and butter in a pan.", "Heat oil and dairy-free butter in a pan."],
  ["If it looks dry add milk.", "If it looks dry add soy milk."],
  ["For a richer texture add cream.", "For a richer texture add dairy-free cream."],
  ["Crumble blue cheese on top.", "Crumble blue cheese (contains dairy) on top."],
])
  check(NO_DAIRY, ["4 tomatoes"], ...row);

// A shared word doesn't make a food listed.
for (const row of [
  [["1 cup peanut butter"], "Melt the butter.", "Melt the dairy-free butter."],
  [["1 tsp cream of tartar"], "Serve with cream.", "Serve with dairy-free cream."],
  [["1 cup almond flour"], "Dust with flour.", "Dust with almond flour."],
  [["1 cup gluten-free flour"], "Dust with flour.", "Dust with gluten-free flour."],
  [["4 tomatoes"], "Toss with pasta.", "Toss with gluten-free pasta.", "Pasta sauce"],
  [["4 tomatoes"], "Cook the pasta.", "Cook the gluten-free pasta.", "Tomato pasta"],
  [
    ["4 tomatoes"],
    "Top with croutons.",
    "Top with gluten-free dairy-free croutons.",
    "Soup with croutons",
  ],
])
  check(NO_DAIRY, ...row);

// A line speaks only for its own food.
const YEAST_DOUGH = ["500 g bread flour", "7 g yeast"];
for (const row of [
  [["200 g gluten-free flour"], "Add the wheat flour.", "Add the gluten-free flour."],
  [["200 g gluten-free penne"], "Boil the regular penne.", "Boil the gluten-free penne."],
  [["200 g gluten-free plain flour"], "Add the plain flour."],
  [["200 g flour"], "Add 50 g crushed biscuits.", "Add 50 g crushed gluten-free biscuits."],
  [["200 g flour"], "Top with an Oreo.", "Top with a gluten-free sandwich cookie."],
  [["50 g butter"], "mix flour butter and sugar", "mix gluten-free flour butter and sugar"],
  [YEAST_DOUGH, "Brush with malt vinegar.", "Brush with apple cider vinegar."],
  [YEAST_DOUGH, "Scatter with breadcrumbs.", "Scatter with gluten-free breadcrumbs."],
  [YEAST_DOUGH, "Knead in the flour on a floured board."],
])
  check(STRICT, ...row);

// Words that put no gluten or dairy in the dish.
for (const step of [
  "Fold in the flour.",
  "Toast the nuts, then roll up and wrap well.",
  "In a bowl, cream together ½ cup oil and the sugar.",
  "Line a cookie sheet, and find a pastry brush and an ice cream scoop.",
  "Rub until it looks like breadcrumbs.",
  "Thin the batter to the consistency of heavy cream.",
  "Bake until the top is set and a skewer comes out with a few crumbs.",
  "Cool the cake.",
])
  check(DAIRY_FREE, ["2 cups almond flour"], step);

check(STRICT, ["4 tomatoes"], "Butter the dish and top with cheese.");
check(STRICT, ["1 box zorblat"], "Cool the cookies.");

test("no catalog recipe is changed for a profile that it fits", () => {
  for (const recipe of catalogRecipes()) {
    const profile = { strictness: recipe.minStrictness, dairyFree: recipe.isDairyFree };
    assert.deepEqual(convertRecipe(recipe, profile), recipe);
  }
});
