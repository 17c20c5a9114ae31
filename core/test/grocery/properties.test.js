import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  adviseLine,
  catalogRecipes,
  editGrocery,
  groceryFormOf,
  groceryFormSchema,
  groceryRowSchema,
  missingGroceries,
} from "../../src/index.js";
import { addTo, linesOf, listOf, wantedBy } from "../support/groceries.js";
import { DAIRY_FREE, MODERATE, RELAXED, STRICT } from "../support/recipes.js";

const SEEDED = { seed: 5, numRuns: 150 };

const dinners = fc.array(
  fc
    .tuple(fc.constantFrom(...catalogRecipes()), fc.integer({ min: 1, max: 24 }))
    .map(([recipe, servings]) =>
      missingGroceries(recipe, { servings, profile: STRICT, pantry: [] }),
    ),
  { minLength: 1, maxLength: 5 },
);

test("adding the last recipe again changes nothing", () => {
  const holds = (additions) => {
    const list = listOf(...additions);
    assert.deepEqual(linesOf(addTo(list, additions.at(-1))), linesOf(list));
  };
  fc.assert(fc.property(dinners, holds), SEEDED);
});

test("every row can be restored, and saved from its form, unchanged", () => {
  const holds = (additions) => {
    for (const { id, ...row } of listOf(...additions)) {
      assert.deepEqual(groceryRowSchema.parse(row), row);
      assert.deepEqual(editGrocery(row, groceryFormSchema.parse(groceryFormOf(row))), row);
    }
  };
  fc.assert(fc.property(dinners, holds), SEEDED);
});

test("merging never loses the advice on a line", () => {
  const kinds = ["", "gluten-free ", "dairy-free ", "regular ", "zorblax "];
  const notes = ["", ", chopped", ", breaded", ", gluten-free", ", regular", ", tossed in butter"];
  const form = fc.tuple(fc.constantFrom(...kinds), fc.constantFrom(...notes));
  const food = fc.constantFrom("oats", "cod", "pasta", "chocolate", "stock");
  const profile = fc.constantFrom(DAIRY_FREE, MODERATE, RELAXED);
  const holds = (name, forms, diet) => {
    const additions = forms.map(([kind, note], at) =>
      wantedBy(`R${at}`, [`1 cup ${kind}${name}${note}`]),
    );
    const adviceIn = (rows) =>
      new Set(
        rows.map((row) => adviseLine(row, diet)).map(({ gluten, dairy }) => `${gluten} ${dairy}`),
      );
    assert.deepEqual(adviceIn(listOf(...additions)), adviceIn(additions.flat()));
  };
  const forms = fc.array(form, { minLength: 2, maxLength: 3 });
  fc.assert(fc.property(food, forms, profile, holds), { ...SEEDED, numRuns: 1500 });
});
