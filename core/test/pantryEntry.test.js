import assert from "node:assert/strict";
import { test } from "node:test";
import {
  MAX_PANTRY_NAME,
  MAX_PANTRY_PASTE,
  advisePantryItem,
  commonPantryItems,
  describePantryItem,
  identifyFood,
  pantryItemSchema,
  parsePantryEntry,
  searchPantry,
} from "../src/index.js";
import { DAIRY_FREE, STRICT, pantryOf } from "./support/recipes.js";

const namesOf = (items) => items.map((item) => item.name);

for (const [text, names] of [
  ["2 lbs Chicken Thighs, eggs", ["Chicken Thighs", "eggs"]],
  ["1,5 kg potatoes; 1,000 g rice", ["potatoes", "rice"]],
  [
    "Fridge:\r\n- milk\r\n\r\n• eggs\nSpices: cumin,paprika,\nRice: 2 kg",
    ["milk", "eggs", "cumin", "paprika", "Rice"],
  ],
  ["My pantry\n\nrice\nFreezer\npeas", ["rice", "peas"]],
  ["1. rice\n2) lentils\n- [x] honey\napples\t3", ["rice", "lentils", "honey", "apples"]],
  ["1 tin tuna, drained, 2 onions (large, chopped)", ["tuna", "onions"]],
  ["eggs, milk and butter, and rice", ["eggs", "milk", "butter", "rice"]],
  ["macaroni and cheese, half and half", ["macaroni and cheese", "half and half"]],
  [
    "pasta (gluten-free), cod (breaded)\nflour, gluten-free",
    ["pasta (gluten-free)", "cod (breaded)", "flour (gluten-free)"],
  ],
  ["Pasta: gluten-free", ["Pasta (gluten-free)"]],
  ["Flour: rice, almond\nFruit: apples, pears", ["rice flour", "almond flour", "apples", "pears"]],
  [
    "Cheese: cheddar\nBeans: black, kidney\nSoup: tomato",
    ["cheddar", "black beans", "kidney beans", "tomato soup"],
  ],
  ["Gluten-free: pasta, bread; soy sauce", ["gluten-free pasta", "gluten-free bread", "soy sauce"]],
  ["Gluten-free pasta: penne\nGluten free\nbread", ["gluten-free penne", "bread"]],
  ["eggs: 6, milk: 1 l, Canned: tomatoes", ["eggs", "milk", "canned tomatoes"]],
  [
    "## Weekly shop 12/03\nVeg\nleeks\nMeat & fish\nbacon £2.50\na) frozen veg",
    ["leeks", "bacon", "frozen veg"],
  ],
  ['Item,Qty,Unit\nrice,2,kg\n"tomatoes, canned"', ["rice", "canned tomatoes"]],
  ["eggs / milk | rice + peas，leeks", ["eggs", "milk", "rice", "peas", "leeks"]],
  ["I have eggs, some rice and a bit of cheese", ["eggs", "rice", "cheese"]],
  ["tortillas (corn)\n", ["corn tortillas"]],
  ["Flour:\nRice: 2 kg, eggs", ["Rice", "eggs"]],
  [
    "6 eggs and 2 lemons plus milk and a leek, 1 and 1/2 lb rice",
    ["eggs", "lemons", "milk", "leek", "rice"],
  ],
  ["fruit\n", ["fruit"]],
  ["bread, gluten-free pasta", ["bread", "gluten-free pasta"]],
  ["Nana’s  Zorblax", ["Nana’s Zorblax"]],
]) {
  test(`reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(namesOf(parsePantryEntry(text, []).items), names);
  });
}

test("items get a singular key and a category", () => {
  const { items } = parsePantryEntry("hummus, molasses, bay leaves", []);
  assert.deepEqual(
    items.map((item) => item.pantryKey),
    ["hummus", "molasses", "bay leaf"],
  );
  assert.deepEqual(describePantryItem(" Carrots "), {
    name: "Carrots",
    pantryKey: "carrot",
    category: "produce",
  });
  assert.deepEqual(describePantryItem("Zorbs"), {
    name: "Zorbs",
    pantryKey: "zorb",
    category: null,
  });
});

test("a label never hides gluten, and a claim never covers an exception", () => {
  for (const text of [
    "Breaded: cod",
    "Battered fish: cod",
    "Gluten-free: pasta, bread (regular)",
    "Gluten-free: pasta, bread (not gluten-free)",
    "Gluten-free: barley",
  ]) {
    const item = parsePantryEntry(text, []).items.at(-1);
    assert.deepEqual(advisePantryItem(item, STRICT).conflicts, ["gluten"], text);
  }
});

test("a food that is held or repeated is reported, under any of its names", () => {
  const { items, duplicates } = parsePantryEntry(
    "courgettes, egg, Eggs, gluten-free flour",
    pantryOf("zucchini", "flour"),
  );
  assert.deepEqual(namesOf(items), ["egg", "gluten-free flour"]);
  assert.deepEqual(duplicates, ["courgettes", "Eggs"]);
});

test("bad entries are refused whole, with the cause", () => {
  for (const [text, error] of [
    [" ,\n, ", "empty"],
    ["!!!", "empty"],
    [`rice, ${"z".repeat(MAX_PANTRY_NAME + 1)}`, "too_long"],
    ["rice,".repeat(MAX_PANTRY_PASTE + 1), "too_many"],
    ["z".repeat(1e6), "too_many"],
  ]) {
    assert.deepEqual(parsePantryEntry(text, []), { items: [], duplicates: [], error });
  }
});

test("the form's schema trims a name and gives short codes", () => {
  const messageFor = (name) => pantryItemSchema.safeParse({ name }).error.issues[0].message;
  assert.deepEqual(pantryItemSchema.parse({ name: " rice ", category: null }), {
    name: "rice",
    category: null,
  });
  assert.equal(messageFor(" - "), "empty");
  assert.equal(messageFor("z".repeat(MAX_PANTRY_NAME + 1)), "too_long");
});

test("common items are known foods, less what is held or conflicts", () => {
  const all = commonPantryItems([], STRICT, Infinity);
  assert.deepEqual(
    all.filter((name) => !identifyFood(name)),
    [],
  );
  const offered = commonPantryItems(pantryOf("Egg"), DAIRY_FREE, Infinity);
  assert.deepEqual(
    all.filter((name) => !offered.includes(name)),
    ["eggs", "butter", "milk", "cheddar", "yogurt", "parmesan"],
  );
});

test("pantry search knows beginnings, synonyms and broader foods", () => {
  const pantry = pantryOf("Cheddar", "courgettes", "Jalapeños", "blueberries", "Nana's zorblax");
  const found = (text) => namesOf(searchPantry(pantry, text));
  assert.deepEqual(found("chees"), ["Cheddar"]);
  assert.deepEqual(found("zucc"), ["courgettes"]);
  assert.deepEqual(found("JALAPENO"), ["Jalapeños"]);
  assert.deepEqual(found("blueberri"), ["blueberries"]);
  assert.deepEqual(found("zor nana"), ["Nana's zorblax"]);
  assert.deepEqual(found(" "), namesOf(pantry));
});
