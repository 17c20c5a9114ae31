import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { allFoods } from "../../src/foods/dictionary.js";
import {
  adviseIngredient,
  adviseLine,
  catalogRecipes,
  convertRecipe,
  reviewRecipe,
} from "../../src/index.js";
import { converted, PROFILES } from "../support/conversion.js";
import { DAIRY_FREE, recipeOf } from "../support/recipes.js";

const oneOf = (text) => fc.constantFrom(...text.split("|"));
const filled = (templates, food) =>
  fc
    .tuple(oneOf(templates), food, food)
    .map(([template, a, b]) => template.replace("@", a).replace("#", b));

const names = allFoods().flatMap((food) => food.names);
const food = fc.oneof(
  oneOf("flour|butter|milk|cream|cheddar cheese|pasta|yeast|sugar|onion|almond flour|zorblat"),
  fc.constantFrom(...names.filter((name) => adviseIngredient(name, DAIRY_FREE).conflicts.length)),
  fc.constantFrom(...names),
);
const recipes = fc.record({
  title: food,
  lines: fc.array(
    filled(
      "2 cups @|2 tbsp @, melted|1 cup @ or #|@ and #|100 g @ (such as #)|3 @, plus # to serve",
      food,
    ),
    { maxLength: 5 },
  ),
  steps: fc.array(
    filled(
      "Melt the @ in a skillet.|Whisk 2 tbsp @ into the # to thicken.|Serve with @ or #.|Knead the @ and roll it out on a floured board.|Butter and flour the tin, then add @.",
      food,
    ),
    { maxLength: 3 },
  ),
});
const profiles = fc.constantFrom(...PROFILES);

function assertNoStepSlips(recipe, profile) {
  reviewRecipe(recipe, profile).steps.forEach((misfits, at) => {
    if (misfits.length > 0) assert.match(recipe.steps[at], /\((?:may )?contain/);
  });
}

function assertNothingSlips({ ingredients }, profile) {
  for (const line of ingredients) {
    const isRuledOut = adviseLine(line, profile).conflicts.length > 0;
    assert.equal(Boolean(line.warning), isRuledOut, line.text);
  }
}

test("a line or step that is still ruled out has a warning, and converting twice changes nothing", () => {
  fc.assert(
    fc.property(recipes, profiles, (source, profile) => {
      const recipe = converted(source, profile);
      assertNothingSlips(recipe, profile);
      assertNoStepSlips(recipe, profile);
      assert.deepEqual(convertRecipe(recipe, profile), recipe);
    }),
    { seed: 1, numRuns: 800 },
  );
});

test("a recipe fits exactly when no line and no step is marked", () => {
  fc.assert(
    fc.property(recipes, profiles, ({ title, lines, steps }, profile) => {
      const review = reviewRecipe(recipeOf(title, ["salt", ...lines], { steps }), profile);
      const marks = [...review.lines.flatMap(({ blocks }) => blocks), ...review.steps.flat()];
      assert.equal(review.fits, marks.length === 0);
    }),
    { seed: 3, numRuns: 800 },
  );
});

test("the whole catalog is made dairy-free, once and for all", () => {
  for (const original of catalogRecipes()) {
    const recipe = convertRecipe(original, DAIRY_FREE);
    assertNothingSlips(recipe, DAIRY_FREE);
    assert.deepEqual(convertRecipe(recipe, DAIRY_FREE), recipe);
  }
});

test("any text is parsed and converted without a crash", () => {
  const pieces = fc.array(
    oneOf(
      "1|½|0|1/0|cup|g|(|)|,|.|-|/|+|$&|*|or|and|the|a|with|of|not|lightly|Melt|grease|flour|floured|Butter|buttered|cream|toast|filo|oats|regular|gluten-free|tin|constructor|İ|🥛",
    ),
    { maxLength: 10 },
  );
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    pieces.map((all) => all.join(" ")),
    pieces.map((all) => all.join("")),
  );
  const texts = fc.array(text, { maxLength: 4 });
  fc.assert(
    fc.property(
      fc.record({ title: text, lines: texts, steps: texts }),
      profiles,
      (source, profile) => {
        const recipe = converted(source, profile);
        assertNothingSlips(recipe, profile);
        assert.doesNotMatch([...recipe.lines, ...recipe.steps].join(), /NaN|undefined|null/);
      },
    ),
    { seed: 2, numRuns: 1500 },
  );
});

test("very long and repetitive text is converted to its end", () => {
  for (const piece of ["butter ", "flour, ", "milk or ", "(", "1 ", " "]) {
    const text = piece.repeat(2000);
    const { steps } = converted({
      lines: [text, text.slice(0, 990)],
      steps: [`${text}. Add beer.`],
    });
    assert.ok(steps[0].endsWith("Add gluten-free beer."), piece);
  }
});
