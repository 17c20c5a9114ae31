import assert from "node:assert/strict";
import { test } from "node:test";
import { draftRecipe } from "../../src/index.js";

const draft = (fields) =>
  draftRecipe({ ingredients: ["200 g spaghetti", "2 eggs"], ...fields }, { strictness: "strict" });
const times = ({ prepMinutes, cookMinutes, restMinutes, totalMinutes }) => [
  prepMinutes,
  cookMinutes,
  restMinutes,
  totalMinutes,
];

test("lines are parsed and converted, and what is absent stays unknown", () => {
  const recipe = draft();
  const [pasta, eggs] = recipe.ingredients;
  assert.deepEqual(
    [pasta.quantity, pasta.unit, pasta.substitutedFrom, eggs.name],
    [200, "g", "spaghetti", "eggs"],
  );
  assert.match(pasta.name, /gluten-free/);
  assert.deepEqual([recipe.baseServings, recipe.difficulty, ...times(recipe)], Array(6).fill(null));
  assert.equal(recipe.source, "manual");
});

test("a group's name is no ingredient, but a line with food after its colon is", () => {
  const { ingredients } = draft({
    ingredients: ["For the crust:", "2 eggs", "TO FINISH", "To serve: rice"],
  });
  assert.deepEqual(
    ingredients.map((line) => line.text),
    ["2 eggs", "To serve: rice"],
  );
});

const keptOf = (ingredients, title) =>
  draft({ ingredients, title }).ingredients.map(({ text }) => text);

for (const [name, ...group] of [
  ["Sourdough Version", "100 g sourdough starter"],
  ["Dry Ingredients", "2 cups flour"],
  ["Final Dough", "300 g water", "500 g bread flour"],
  ["To brush on the rolls after baking", "1 egg"],
  ["White Frosting", "4 oz cream cheese", "2 cups powdered sugar"],
  ["Pink Icing", "1 batch buttercream", "2 drops food coloring"],
  ["Apple filling", "6 apples", "2 tbsp sugar"],
  ["Topping (optional)", "chopped nuts"],
]) {
  test(`"${name}" only names the lines under it`, () => {
    assert.deepEqual(keptOf([name, ...group]), group);
  });
}

test("a line with no amount stays if it could be bought", () => {
  for (const lines of [
    ["Soy Sauce", "200 g noodles", "1 cup soy milk"],
    ["Yum Yum Sauce", "1 cup mayonnaise", "2 tbsp oil"],
    ["Pizza Dough", "1 cup marinara", "2 tbsp flour"],
    ["Pie Crust", "6 apples", "1 cup flour"],
    ["Store-bought pastry", "200 g flour"],
    ["Cherry Pie Filling", "1 cup cherries", "1 pie crust"],
    ["To serve crusty bread", "2 eggs"],
    ["To top the soup croutons", "2 eggs"],
  ]) {
    assert.deepEqual(keptOf(["Wet ingredients", "1 egg", ...lines]), ["1 egg", ...lines]);
  }
});

test("a product's name is a group's only beside other groups, or as the title", () => {
  const crust = ["Pie Crust", "2 cups flour"];
  assert.deepEqual(keptOf(crust), crust);
  assert.deepEqual(keptOf(["For the pie", ...crust]), crust);
  assert.deepEqual(keptOf([...crust, "Topping", "1 egg"]), ["2 cups flour", "1 egg"]);
  assert.deepEqual(keptOf(["Pancakes", "2 cups flour"], "Pancakes"), ["2 cups flour"]);
});

test("steps lose their numbers", () => {
  const { steps } = draft({ steps: ["Step 1", "Step 2\nBoil.", "3. Drain.", "1.5 cups go in."] });
  assert.deepEqual(steps, ["Boil.", "Drain.", "1.5 cups go in."]);
});

test("servings count people", () => {
  for (const yieldText of [
    "4",
    "4 servings",
    "Serves 4-6",
    "Serves 4.0",
    "4 to 6 people",
    "Servings: 4",
    "Serves 4 as a side",
    "12 tacos (serves 4)",
    "Makes about 4 large portions",
    "2 cups, 4 servings",
    "4 serving(s)",
    "4 Portionen",
  ]) {
    assert.equal(draft({ yieldText }).baseServings, 4, yieldText);
  }
});

test("any other yield gives no servings and keeps its words", () => {
  for (const yieldText of [
    "about 3 dozen",
    "0.75 cup",
    "1/2",
    "24 cookies",
    "1 loaf",
    "Makes 12",
    "1 (9-inch) pie",
    "0",
    "5000",
    "2 cups per serving",
  ]) {
    const recipe = draft({ yieldText });
    assert.deepEqual([recipe.baseServings, recipe.yieldText], [null, yieldText]);
  }
});

test("times are read as machines and people write them", () => {
  for (const totalTime of [
    "PT1H30M",
    "PT90M",
    "PT1.5H",
    "PT5400S",
    "P0Y0M0DT1H30M0.000S",
    "1 hr 30 mins",
    "1½ hours",
    "1 1/2 hours",
    "1,5 h",
    "1h30",
    "80-90 minutes",
    "1 hour to 90 minutes",
    "90",
  ]) {
    assert.equal(draft({ totalTime }).totalMinutes, 90, totalTime);
  }
  for (const totalTime of ["PT0M", "PT", "overnight", "PT-5M"]) {
    assert.equal(draft({ totalTime }).totalMinutes, null, totalTime);
  }
});

test("what a total has beyond prep and cooking is resting time", () => {
  assert.deepEqual(
    times(draft({ prepTime: "PT10M", cookTime: "PT0M", totalTime: "PT4H10M" })),
    [10, 0, 240, 250],
  );
  assert.deepEqual(times(draft({ prepTime: "PT10M", cookTime: "PT20M", totalTime: "PT20M" })), [
    10,
    20,
    null,
    30,
  ]);
});
