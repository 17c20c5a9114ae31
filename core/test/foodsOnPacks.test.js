import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { adviseIngredient, FOOD_CATEGORIES, foodsOnPacks, pantryItemSchema } from "../src/index.js";

/** A pack's lines, parted by " / " and centred. One in capitals is large, and any other is small. */
function pack(print, { left = 0, top = 0 } = {}) {
  let bottom = top;
  return print.split(" / ").map((text) => {
    const size = text === text.toUpperCase() ? 40 : 16;
    const width = (text.length * size) / 2;
    bottom += size + 4;
    return { text, x: left - width / 2, y: bottom - size, width, height: size, size };
  });
}

const namesOn = (...packs) => foodsOnPacks(packs.flat().reverse()).map(({ name }) => name);

function reads(title, cases) {
  test(title, () => {
    const read = Object.keys(cases).map((print) => [print, namesOn(pack(print)).join(" + ")]);
    assert.deepEqual(Object.fromEntries(read), cases);
  });
}

reads("a pack gives one item, however its name is laid out", {
  "ZORB'S / PEANUT / BUTTER / Net wt 12 oz": "peanut butter",
  "ORGANIC / COCONUT / Milk": "coconut milk",
  "TOMATO / KETCHUP / ZORB": "ketchup",
  "STRAWBERRY / Yogurt": "strawberry yogurt",
  "DICED TOMATOES / in tomato juice": "canned tomatoes",
  "TUNA / in olive oil": "tuna",
  "SOUR CREAM & ONION / CHIPS": "sour cream & onion chips",
  PEANUTBUTTER: "peanut butter",
  "12EGGS": "egg",
  CAPRICE: "",
  BUCKWHEAT: "buckwheat",
});

reads("an ingredient list, a table or a shopping list gives no items", {
  "BLACK BEANS / Ingredients: black beans, water, sugar, / onion, garlic, / cumin": "black beans",
  "INGREDIENTS: / RICE / SUGAR": "",
  "sugar, rice flour, eggs, / butter": "",
  "rice (97%), canola oil (3%)": "",
  "sugar rice flour eggs / butter cocoa": "",
  "NUTRITIONFACTS / Sugars 4g": "",
  "May contain / peanuts": "",
  "SHOPPING LIST / LEMONS / BUTTER": "",
  "Simple ingredients / HUMMUS": "hummus",
});

reads("what a pack lacks, tastes of or goes with is not an item", {
  "ZORBADE / No added sugar": "",
  "SUGAR FREE": "",
  "WHEAT & EGG / FREE": "",
  "GLUTEN / FREE": "",
  "ZORBIES / Made with / real butter": "",
  "ZORBIES / Strawberry flavour": "",
  "PESTO / Great with pasta": "pesto",
  "COCONUT / Shampoo": "",
  "CHICKEN / Dog food": "",
});

reads("a name is gluten-free only where the pack says so", {
  "GLUTEN FREE / SPAGHETTI": "gluten-free spaghetti",
  "GLUTEN / FREE / SPAGHETTI": "gluten-free spaghetti",
  "NOT GLUTEN FREE / SPAGHETTI": "spaghetti",
  "SPAGHETTI / Try our gluten free spaghetti": "spaghetti",
  "SPAGHETTI / Also in gluten free": "spaghetti",
  "SPAGHETTI / Gluten free version available": "spaghetti",
  "SPAGHETTI / Gluten free options sold separately": "spaghetti",
  "Ask about our / gluten free / SPAGHETTI": "spaghetti",
  "Almost gluten free / SPAGHETTI": "spaghetti",
  "LOW GLUTEN / SPAGHETTI": "spaghetti",
});

test("a claim stays on its own pack", () => {
  const labelled = pack("GLUTEN FREE / CRACKERS");
  const expected = ["gluten-free crackers", "spaghetti"];
  assert.deepEqual(namesOn(labelled, pack("SPAGHETTI", { left: 260 })), expected);
  assert.deepEqual(namesOn(pack("GLUTEN FREE"), pack("SPAGHETTI", { top: 100 })), ["spaghetti"]);
});

test("a product is never cut down to a harmless part of its name", () => {
  const prints = [
    "RICE ZORBS",
    "RICE / ZORBS",
    "BREADED / CHICKEN",
    "CHICKEN / in breadcrumbs",
    "CHICKEN / STICKS",
    "CHICKEN FLAVORED / RICE",
    "BEER BATTERED / Zorb Bay / COD",
    "LENTILS / with barley",
    "HONEY / Zorb / Wheat",
    "VEGAN / CHICKEN",
    "MALT / VINEGAR",
  ];
  for (const name of prints.flatMap((print) => namesOn(pack(print)))) {
    assert.notEqual(adviseIngredient(name, { strictness: "strict" }).gluten, "fine", name);
  }
});

test("two packs of one food give one item, with its aisle", () => {
  const lines = [...pack("CHICKPEAS"), ...pack("GARBANZO BEANS", { left: 900 })];
  assert.deepEqual(foodsOnPacks(lines), [{ name: "chickpeas", category: "legumes" }]);
});

test("any print gives valid pantry items, and no claim that it lacks", () => {
  const words =
    "rice PASTA with no & SALT free flavored Zorb , / / milk OATS 12 sticks é 米 vegan or";
  const prints = fc.array(fc.constantFrom(...words.split(" ")), { maxLength: 12 });
  fc.assert(
    fc.property(prints, (print) => {
      for (const item of foodsOnPacks(pack(print.join(" ")))) {
        pantryItemSchema.parse(item);
        assert.ok(FOOD_CATEGORIES.includes(item.category));
        assert.doesNotMatch(item.name, /gluten/);
      }
    }),
    { seed: 6, numRuns: 1000 },
  );
});
