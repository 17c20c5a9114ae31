import assert from "node:assert/strict";
import { test } from "node:test";
import { advisePantryItem, missingNames, pantryCovers, reviewRecipe } from "../src/index.js";
import { DAIRY_FREE, RELAXED, STRICT, pantryOf, recipeOf } from "./support/recipes.js";

const review = (lines, pantry, profile = STRICT) =>
  reviewRecipe(recipeOf("Dish", lines), profile, pantry);
const statuses = ({ lines }) => lines.map((line) => line.status);
const match = ({ matchPercent, missingCount }) => [matchPercent, missingCount];
const bothWays = (a, b) => [pantryCovers(a, b, STRICT), pantryCovers(b, a, STRICT)];

test("a narrower food covers a broader one, never the reverse", () => {
  for (const [owned, needed] of [
    ["mature cheddar", "cheese"],
    ["basmati rice", "rice"],
    ["lemons", "lemon juice"],
    ["gluten-free flour", "flour"],
    ["gluten-free spaghetti", "gluten-free pasta"],
    ["certified gluten-free oats", "rolled oats"],
    ["gluten-free chicken stock", "chicken stock"],
    ["dairy-free dark chocolate", "dark chocolate"],
  ]) {
    assert.deepEqual(bothWays(owned, needed), [true, false], `${owned}, ${needed}`);
  }
});

test("synonyms and spellings of one food cover each other", () => {
  for (const [a, b] of [
    ["courgettes", "Zucchini"],
    ["spring onion", "scallions"],
    ["JALAPENO", "jalapeños"],
    ["Zorblax Pods", "zorblax-pod"],
    ["constructor", "Constructor"],
    ["salt", "Salt"],
  ]) {
    assert.deepEqual(bothWays(a, b), [true, true], `${a}, ${b}`);
  }
});

test("a shared word covers nothing", () => {
  for (const [a, b] of [
    ["rice vinegar", "rice"],
    ["peanut butter", "butter"],
    ["bell pepper", "pepper"],
    ["garlic powder", "garlic"],
    ["sweet potato", "potato"],
    ["zorblax rice", "rice"],
    ["", "rice"],
    ["", ""],
  ]) {
    assert.deepEqual(bothWays(a, b), [false, false], `${a}, ${b}`);
  }
});

test("an imported line is ticked, and the tick names the item", () => {
  const { lines } = review(
    ["1 tin tuna, drained", "50 g cheese"],
    pantryOf("mature cheddar", "tuna"),
  );
  assert.deepEqual(
    lines.map((line) => [line.status, line.metBy.name]),
    [
      ["have", "tuna"],
      ["have", "mature cheddar"],
    ],
  );
});

test("the tick prefers a labelled pack, then the very food asked for", () => {
  const pantry = pantryOf("cheddar", "cheese", "chicken stock", "gluten-free chicken stock");
  const { lines } = review(["cheese", "chicken stock"], pantry);
  assert.deepEqual(
    lines.map((line) => line.metBy.name),
    ["cheese", "gluten-free chicken stock"],
  );
});

test("the match counts distinct required foods", () => {
  assert.deepEqual(match(review(["1 cup rice", "½ onion"], pantryOf("rice"))), [50, 1]);
  const reviewed = review(
    ["rice", "1 onion", "2 onions", "salt", "parsley (optional)"],
    pantryOf("rice"),
  );
  assert.deepEqual(match(reviewed), [50, 1]);
  assert.deepEqual(statuses(reviewed), ["have", "missing", "missing", "staple", "optional"]);
});

test("staples alone are a full match, and their look-alikes are not staples", () => {
  assert.deepEqual(match(review(["2 cups water", "salt and black pepper"], [])), [100, 0]);
  assert.deepEqual(match(review(["1 bell pepper", "coconut water", "celery salt"], [])), [0, 3]);
});

test("either food meets 'A or B', and 'A and B' takes both", () => {
  assert.deepEqual(match(review(["rice or quinoa"], pantryOf("quinoa"))), [100, 0]);
  assert.deepEqual(match(review(["chicken or vegetable stock"], pantryOf("chicken"))), [0, 1]);
  assert.deepEqual(match(review(["zorblax or quinoa"], pantryOf("zorblax"))), [100, 0]);
  const both = recipeOf("Dish", ["carrots and celery"]);
  assert.deepEqual(statuses(reviewRecipe(both, STRICT, pantryOf("carrot"))), ["missing"]);
  assert.deepEqual(missingNames(both, STRICT, pantryOf("carrot")), ["celery"]);
});

test("an item that conflicts with the profile is flagged and ticks nothing", () => {
  assert.deepEqual(statuses(review(["gluten-free flour", "flour"], pantryOf("flour"))), [
    "missing",
    "missing",
  ]);
  assert.deepEqual(advisePantryItem({ name: "flour" }, RELAXED).conflicts, ["gluten"]);
  assert.equal(pantryCovers("butter", "butter or olive oil", DAIRY_FREE), false);
  assert.equal(pantryCovers("regular oats", "oats", STRICT), false);
  assert.equal(pantryCovers("regular oats", "oats", RELAXED), true);
});

test("an item that varies by brand ticks with a mark until the user answers", () => {
  const outcome = (answers) => {
    const item = { name: "chicken stock", answers };
    const [{ status, checkLabel }] = review(["chicken stock"], [item]).lines;
    return [status, checkLabel, advisePantryItem(item, STRICT).questions];
  };
  assert.deepEqual(outcome(undefined), ["have", true, ["gluten"]]);
  assert.deepEqual(outcome({ glutenFree: true }), ["have", false, []]);
  assert.deepEqual(outcome({ glutenFree: false }), ["missing", false, []]);
});

test("a confirmed pack meets a line that asks for a labelled one, but wheat never does", () => {
  const pantry = ["oats", "flour"].map((name) => ({ name, answers: { glutenFree: true } }));
  assert.deepEqual(statuses(review(["gluten-free oats", "gluten-free flour"], pantry)), [
    "have",
    "missing",
  ]);
});

test("only a dairy-free user is asked about dairy", () => {
  const item = { name: "dark chocolate", answers: { glutenFree: true } };
  assert.deepEqual(advisePantryItem(item, STRICT).questions, []);
  assert.deepEqual(advisePantryItem(item, DAIRY_FREE).questions, ["dairy"]);
  assert.deepEqual(advisePantryItem({ name: "milk" }, DAIRY_FREE).questions, []);
});

test("missing foods are named once, as the profile should buy them", () => {
  const recipe = recipeOf("Oatmeal", ["1 cup oats", "2 tbsp oats", "1 banana", "water"]);
  assert.deepEqual(missingNames(recipe, STRICT, pantryOf("bananas")), [
    "certified gluten-free oats",
  ]);
  assert.deepEqual(missingNames(recipe, RELAXED, []), ["oats", "banana"]);
});
