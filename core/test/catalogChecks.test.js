import assert from "node:assert/strict";
import { test } from "node:test";
import { readEntry } from "../src/recipes/catalog/readEntry.js";
import { faultsOf } from "./support/catalog/faults.js";

const ENTRY = {
  id: "mash",
  title: "Mash",
  summary: "Smooth potatoes.",
  meals: ["side"],
  cuisine: "British",
  art: "potato",
  servings: 4,
  prep: 5,
  cook: 20,
  rest: 0,
  difficulty: "easy",
  skills: [],
  ingredients: [
    ["900 g (2 lb)", "potatoes"],
    ["2 tbsp", "butter", "warm"],
    ["1 cup", "milk"],
    ["2 tbsp", "parmesan", "optional, grated"],
  ],
  steps: ["Boil the potatoes for 15 to 20 minutes.", "Mash with the butter, milk and parmesan."],
  dairyFree: {
    swap: { butter: "olive oil", milk: ["3/4 cup", "soy milk"], parmesan: null },
    steps: { 2: "Mash with the oil and soy milk." },
  },
};
const withStep = (step) => ({ steps: [...ENTRY.steps, step] });
const withLine = (name) => ({ ingredients: [...ENTRY.ingredients, ["1", name]] });

test("an entry gives a recipe and its dairy-free version", () => {
  const [original, version] = readEntry(ENTRY);
  const { quantity, unit, note, optional } = original.ingredients[3];
  assert.deepEqual([quantity, unit, note, optional], [2, "tbsp", "grated", true]);
  assert.deepEqual([original.isDairyFree, original.totalMinutes], [false, 25]);
  assert.deepEqual(
    [version.id, version.variantOf, version.isDairyFree],
    ["mash-dairy-free", "mash", true],
  );
  assert.deepEqual(
    version.ingredients.map((line) => [line.text, line.substitutedFrom]),
    [
      ["900 g (2 lb) potatoes", undefined],
      ["2 tbsp olive oil, warm", "butter"],
      ["3/4 cup soy milk", "milk"],
    ],
  );
  assert.deepEqual(version.steps, [ENTRY.steps[0], ENTRY.dairyFree.steps[2]]);
});

test("the checks pass a sound entry, with cookware, portions and overlapping steps", () => {
  const step = "Meanwhile, put 2 tbsp in each cup of a muffin pan and warm it for 15 minutes.";
  assert.deepEqual(faultsOf({ ...ENTRY, ...withStep(step) }), []);
});

for (const [change, fault] of [
  [{ art: "rocket" }, "art: not a food picture's name"],
  [withLine("zorblax"), 'unknown food "zorblax"'],
  [withLine("baguette"), 'gluten in "1 baguette"'],
  [withLine("onion"), 'no step uses "onion"'],
  [withStep("Serve with bread."), 'step 3 names unlisted "bread"'],
  [withStep("Top with sour cream."), 'step 3 names unlisted "sour cream"'],
  [withStep("Set aside 200 g of potatoes."), 'step 3 repeats the amount "200 g"'],
  [withStep("Bake until brown."), "no step gives the oven's heat"],
  [withStep("Bake at 400°F (160°C)."), "step 3 needs 400°F in both °F and °C"],
  [withStep("Fry for 2 to 3 minutes per side."), "steps take 26 minutes, not 25"],
  [withLine("chicken thigh"), "no step cooks the meat to 165°F"],
  [withLine("ground pork"), "no step cooks the meat to 160°F"],
  [{ summary: "Smooth, buttery potatoes." }, 'summary still names "buttery"'],
  [{ skills: ["piping"] }, "the rubric makes it medium"],
  [{ dairyFree: { swap: ENTRY.dairyFree.swap } }, 'step 2 still names "butter"'],
  [{ dairyFree: { swap: { butter: "olive oil" } } }, 'dairy in "1 cup milk"'],
]) {
  test(`the checks report: ${fault}`, () => {
    const faults = faultsOf({ ...ENTRY, ...change });
    assert.ok(
      faults.some((found) => found.endsWith(fault)),
      faults.join("\n"),
    );
  });
}
