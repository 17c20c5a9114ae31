import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  DIFFICULTIES,
  MEALS,
  MISSING_LIMITS,
  SORTS,
  STRICTNESS_LEVELS,
  TIME_LIMITS,
  buyOneThing,
  catalogRecipes,
  findRecipes,
  indexRecipes,
  missingNames,
  pantryCovers,
  reviewRecipe,
  suggestLoosening,
} from "../src/index.js";
import { recipeOf } from "./support/recipes.js";

const NAMES = (
  "eggs, rice, basmati rice, olive oil, garlic, onion, lemon, lemon juice, potatoes, sugar, " +
  "butter, cheese, cheddar, dairy-free milk, dark chocolate, flour, gluten-free flour, oats, " +
  "gluten-free oats, regular oats, trail mix, chicken stock, salt, zorblax, zorblax rice, " +
  "rice or quinoa, butter or olive oil, water or stock, zorblax or eggs, garlic and onion"
).split(", ");

const maybe = (...choices) => fc.option(fc.constantFrom(...choices), { freq: 2 });
const name = fc.constantFrom(...NAMES);
const answers = fc.option(
  fc.record({ glutenFree: fc.boolean(), dairyFree: fc.boolean() }, { requiredKeys: [] }),
  { freq: 2 },
);
const line = fc.tuple(
  fc.oneof(
    name,
    name,
    name.map((text) => `${text} (optional)`),
  ),
  answers,
);
const ownRecipes = fc
  .array(
    fc.tuple(
      fc.array(line, { minLength: 1, maxLength: 4 }),
      fc.record({
        prepMinutes: maybe(10),
        cookMinutes: maybe(5, 40),
        difficulty: maybe(...DIFFICULTIES),
      }),
    ),
    { minLength: 10, maxLength: 40 },
  )
  .map((drafts) => drafts.map(([lines, fields], at) => recipeOf(`Mine ${at}`, lines, fields)));
const profile = fc.record({
  strictness: fc.constantFrom(...STRICTNESS_LEVELS),
  dairyFree: fc.boolean(),
});
const pantry = fc.array(fc.record({ name, answers }), { maxLength: 20, size: "max" });

const recipes = [...catalogRecipes(), ...fc.sample(ownRecipes, { seed: 1, numRuns: 1 })[0]];
const index = indexRecipes(recipes);
const query = fc.record({
  profile,
  pantry,
  text: maybe("rice", "chee", "chiken", "egg potato", "mine"),
  maxMinutes: maybe(...TIME_LIMITS),
  difficulties: fc.subarray(DIFFICULTIES),
  usesPantry: fc.boolean(),
  maxMissing: maybe(...MISSING_LIMITS, 5),
  meal: maybe(...MEALS),
  favouritesOnly: maybe(true, false),
  favouriteIds: fc.subarray(recipes.map((recipe) => recipe.id)),
  sort: maybe(...SORTS),
});

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4, numRuns: 200 });
const countWith = (asked, change) => findRecipes(index, { ...asked, ...change }).results.length;

test("every count is the number of results that its choice gives", () => {
  check(query, (asked) => {
    const each = (filter, choices, valueOf = (choice) => choice) =>
      Object.fromEntries([
        ["any", countWith(asked, { [filter]: null })],
        ...choices.map((choice) => [choice, countWith(asked, { [filter]: valueOf(choice) })]),
      ]);
    const { hiddenByProfile, ...counts } = findRecipes(index, asked).counts;
    assert.deepEqual(counts, {
      total: countWith(asked, {}),
      maxMinutes: each("maxMinutes", TIME_LIMITS),
      difficulties: each("difficulties", DIFFICULTIES, (choice) => [choice]),
      maxMissing: each("maxMissing", MISSING_LIMITS),
      meal: each("meal", MEALS),
      usesPantry: countWith(asked, { usesPantry: true }),
      favouritesOnly: countWith(asked, { favouritesOnly: true }),
    });
  });
});

test("every result passes every filter, and no dish comes twice", () => {
  check(query, (asked) => {
    const { results } = findRecipes(index, asked);
    const dishes = new Set(results.map(({ recipe }) => recipe.variantOf ?? recipe.id));
    assert.equal(dishes.size, results.length);
    for (const { recipe, matchPercent, missingCount } of results) {
      if (asked.maxMinutes) assert.ok((recipe.totalMinutes ?? Infinity) <= asked.maxMinutes);
      if (asked.difficulties.length) assert.ok(asked.difficulties.includes(recipe.difficulty));
      if (asked.meal) assert.ok(recipe.meals.includes(asked.meal));
      if (asked.usesPantry) assert.ok(matchPercent > 0);
      assert.ok(missingCount <= (asked.maxMissing ?? Infinity));
    }
  });
});

test("a stricter profile never gets a dish that a looser one lacks", () => {
  const catalog = catalogRecipes().slice(0, 80);
  check(ownRecipes, profile, (own, looser) => {
    const all = indexRecipes([...catalog, ...own]);
    const dishesFor = (change) =>
      findRecipes(all, { profile: { ...looser, ...change } }).results.map(
        ({ recipe }) => recipe.variantOf ?? recipe.id,
      );
    const stricter = STRICTNESS_LEVELS.slice(0, STRICTNESS_LEVELS.indexOf(looser.strictness));
    const offered = new Set(dishesFor({}));
    for (const change of [{ dairyFree: true }, ...stricter.map((strictness) => ({ strictness }))]) {
      assert.ok(dishesFor(change).every((dish) => offered.has(dish)));
    }
  });
});

test("the list and the open recipe agree on fit, match and what is missing", () => {
  check(
    ownRecipes,
    fc.subarray(
      recipes.filter((recipe) => !recipe.variantOf && recipe.source),
      { maxLength: 5 },
    ),
    profile,
    pantry,
    (own, bundled, who, items) => {
      const all = [...own, ...bundled];
      const { results } = findRecipes(indexRecipes(all), { profile: who, pantry: items });
      for (const recipe of all) {
        const review = reviewRecipe(recipe, who, items);
        const result = results.find((found) => found.recipe.id === recipe.id);
        assert.equal(Boolean(result), review.fits);
        assert.equal(
          review.lines.every(({ blocks }) => !blocks.length),
          review.fits,
        );
        assert.equal(missingNames(recipe, who, items).length, review.missingCount);
        assert.equal(
          review.lines.some(({ status }) => status === "missing"),
          review.missingCount > 0,
        );
        if (result)
          assert.deepEqual(
            [result.matchPercent, result.missingCount],
            [review.matchPercent, review.missingCount],
          );
      }
    },
  );
});

test("a line is ticked exactly when pantryCovers says so", () => {
  const everything = recipeOf("Everything", NAMES);
  check(name, profile, (owned, who) => {
    const { lines } = reviewRecipe(everything, who, [{ name: owned }]);
    for (const { ingredient, status } of lines.filter((each) => each.status !== "staple")) {
      assert.equal(status === "have", pantryCovers(owned, ingredient.name, who));
    }
  });
});

test("no search is a dead end, and every loosening gives its count", () => {
  check(query, (asked) => {
    const suggestions = suggestLoosening(index, asked);
    assert.ok(countWith(asked, {}) > 0 || suggestions.length > 0);
    for (const { change, count } of suggestions) {
      assert.equal(countWith(asked, change), count);
      assert.ok(count > countWith(asked, {}) && !("profile" in change));
    }
  });
});

test("buying the one thing completes as many recipes as promised", () => {
  check(query, (asked) => {
    const ready = (items) => countWith(asked, { pantry: items, maxMissing: 0, usesPantry: false });
    for (const { name: bought, recipeCount } of buyOneThing(index, asked, 3)) {
      assert.equal(ready([...asked.pantry, { name: bought }]) - ready(asked.pantry), recipeCount);
    }
  });
});
