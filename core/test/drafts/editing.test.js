import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  answeredRow,
  checkDraft,
  draftRecipe,
  importJobSchema,
  recipeFormSchema,
  recipeFormValues,
  recipeRowSchema,
} from "../../src/index.js";

const STRICT = { strictness: "strict", dairyFree: false };

const draftOf = (fields) =>
  draftRecipe(
    { title: "Supper", yieldText: "2", ingredients: ["200 g spaghetti"], ...fields },
    STRICT,
  );
const formOf = (fields) => recipeFormValues(draftOf(fields));
const retyped = (values, text) => ({
  ...values,
  ingredients: [{ ...values.ingredients[0], text }],
});
const firstCheck = (values) => checkDraft(values, STRICT).ingredients[0];
const savedLine = (values) => recipeFormSchema.parse(values).ingredients[0];
const asStored = (value) => JSON.parse(JSON.stringify(value));

function answeredForm() {
  const values = formOf({ ingredients: ["1 cup zorblax"] });
  return { ...values, ingredients: [answeredRow(firstCheck(values).line, { glutenFree: true })] };
}

test("a swap's note outlives a new amount, but not a new food", () => {
  const values = formOf();
  assert.equal(
    savedLine(retyped(values, "1 lb Gluten free spaghetti, broken")).substitutedFrom,
    "spaghetti",
  );
  for (const text of ["200 g spaghetti", "200 g rice"]) {
    const { substitutedFrom, swapNote } = savedLine(retyped(values, text));
    assert.deepEqual([substitutedFrom, swapNote], [undefined, undefined], text);
  }
});

test("an answer never clears a food that was added after it", () => {
  const values = answeredForm();
  assert.equal(firstCheck(retyped(values, "2 cups zorblax, chopped")).advice.gluten, "fine");
  for (const text of ["1 cup quuxle", "1 cup zorblax or miso", "1 cup zorblax, plus stock"]) {
    assert.notEqual(firstCheck(retyped(values, text)).advice.gluten, "fine", text);
    assert.equal(savedLine(retyped(values, text)).answers, undefined, text);
  }
});

test("flour in a step is flagged, whichever flour the lines list", () => {
  for (const listed of ["2 eggs", "200 g plain flour", "200 g almond flour"]) {
    for (const text of [
      "flour",
      "Add flour.",
      "Flour the tin.",
      "Stir in 2 tbsp flour.",
      "Add the wheat flour.",
    ]) {
      const values = { ...formOf({ ingredients: [listed] }), steps: [{ text }] };
      assert.equal(checkDraft(values, STRICT).offerCount, 1, `${listed}: ${text}`);
    }
  }
});

test("a bake typed into a step is flagged, though the lines could make one", () => {
  const values = formOf({ ingredients: ["200 g flour", "2 eggs"] });
  const { steps } = checkDraft(
    { ...values, steps: [{ text: "Add 50 g crushed biscuits." }] },
    STRICT,
  );
  assert.deepEqual(steps[0].names, ["biscuits"]);
});

test("a line's warning doesn't hide gluten typed into a step", () => {
  const values = formOf({ title: "Pizza", ingredients: ["500 g bread flour", "7 g yeast"] });
  for (const text of ["Brush with malt vinegar.", "Scatter with breadcrumbs."]) {
    assert.equal(checkDraft({ ...values, steps: [{ text }] }, STRICT).misfitCount, 2, text);
  }
});

test("a step that speaks of the dish or of a listed food that fits raises no alarm", () => {
  const values = formOf({ title: "Pancakes", ingredients: ["200 g flour", "2 eggs"] });
  const steps = [{ text: "Whisk the gluten-free flour to a batter, then fry the pancakes." }];
  assert.equal(checkDraft({ ...values, steps }, STRICT).misfitCount, 0);
});

test("times come back as they were, and a total that is only the sum follows its parts", () => {
  const minutesOf = (recipe) =>
    ["prep", "cook", "rest", "total"].map((part) => recipe[`${part}Minutes`]);
  const parts = { prepTime: "10", cookTime: "20" };
  const prepOnly = [{ prepTime: "10" }, { prepTime: "10", totalTime: "10" }];
  for (const times of [
    {},
    { totalTime: "45" },
    parts,
    { ...parts, totalTime: "90" },
    ...prepOnly,
  ]) {
    assert.deepEqual(minutesOf(recipeFormSchema.parse(formOf(times))), minutesOf(draftOf(times)));
  }
  assert.equal(recipeFormSchema.parse({ ...formOf(parts), cookTime: "5" }).totalMinutes, 15);
});

test("the form names what is missing or wrong", () => {
  const cases = [
    [{ title: " " }, "empty"],
    ...["", "0", "-2", "2.5", "101"].map((servings) => [{ servings }, "servings"]),
    [{ cookTime: "soon" }, "minutes"],
    [{ ingredients: [{ text: " " }] }, "no_ingredients"],
    [{ ingredients: Array(201).fill({ text: "1 egg" }) }, "too_many"],
    [{ steps: [{ text: "a".repeat(5001) }] }, "too_long"],
  ];
  for (const [change, code] of cases) {
    const { error } = recipeFormSchema.safeParse({ ...formOf(), ...change });
    assert.deepEqual(
      error.issues.map(({ message }) => message),
      [code],
    );
  }
});

test("the stored shape keeps all that the form saves, and takes only a web address", () => {
  const ingredients = [
    "1-2 (400 g) cans beans, drained (optional)",
    "1 cup plus 2 tbsp (140 g) flour",
  ];
  for (const values of [formOf({ ingredients }), answeredForm()]) {
    const row = asStored({ ...recipeFormSchema.parse(values), source: "manual" });
    assert.deepEqual(recipeRowSchema.parse(row), row);
    assert.ok(recipeRowSchema.safeParse({ ...row, sourceUrl: "tel:1 https://a.example" }).error);
  }
});

test("a server's draft can't answer for the user", () => {
  const draft = { ...draftOf(), ingredients: [{ name: "miso", answers: { glutenFree: true } }] };
  const job = importJobSchema.parse({ status: "ready", draftRecipe: draft });
  assert.deepEqual(job.draftRecipe.ingredients, [{ name: "miso" }]);
});

test("whatever is typed, a line that conflicts has a warning or a swap", () => {
  const profile = { strictness: "strict", dairyFree: true };
  const word = fc.oneof(
    {
      arbitrary: fc.constantFrom(
        ..."2 ½ g cup flour butter filo yeast rice or and , ( ) the".split(" "),
      ),
      weight: 9,
    },
    fc.string({ unit: "binary" }),
  );
  const rows = fc.array(
    fc.array(word).map((words) => ({ text: words.join(" ") })),
    { maxLength: 3 },
  );
  const property = fc.property(rows, rows, (ingredients, steps) => {
    const check = checkDraft({ title: "", ingredients, steps }, profile);
    for (const { conflicts, swap, warning } of check.ingredients) {
      assert.equal(conflicts.length > 0, Boolean(swap || warning));
    }
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
