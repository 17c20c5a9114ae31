import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { allFoods } from "../src/foods/dictionary.js";
import {
  adviseLine,
  ingredientText,
  parseAmount,
  parseIngredientLine,
  scaledAmount,
} from "../src/index.js";
import { DAIRY_FREE } from "./support/recipes.js";

const LINES = [
  ["1/3 cup milk", 1 / 3, "cup", "milk"],
  ["15 grams sesame seeds", 15, "g", "sesame seeds"],
  ["1,5 kg potatoes", 1.5, "kg", "potatoes"],
  ["1,000 g flour", 1000, "g", "flour"],
  ["0,125 l water", 0.125, "l", "water"],
  ["1-1/2 cups rice", 1.5, "cup", "rice"],
  ["1 and 1/2 Cups of rice", 1.5, "cup", "rice"],
  ["▢ 1½\u00a0Tbsp. honey", 1.5, "tbsp", "honey"],
  ["🥚 half a dozen eggs", 6, null, "eggs"],
  ["1 T sugar", 1, "tbsp", "sugar"],
  ["1 t sugar", 1, "tsp", "sugar"],
  ["1 T-bone steak", 1, null, "T-bone steak"],
  ["2 rib eye steaks", 2, null, "rib eye steaks"],
  ["2% milk", null, null, "2% milk"],
  ["00 flour", null, null, "00 flour"],
  ["200 g 00 flour", 200, "g", "00 flour"],
  ["five-spice powder", null, null, "five-spice powder"],
  ["half and half", null, null, "half and half"],
  ["4 cloves", 4, null, "cloves"],
  ["6 lasagne sheets", 6, null, "lasagne sheets"],
  ["constructor", null, null, "constructor"],
  ["Flour: 200 g", 200, "g", "Flour"],
  ["eggs x2", 2, null, "eggs"],
  ["X2 eggs", 2, null, "eggs"],
  ["Onion – 1 large", 1, null, "Onion", { note: "large" }],
  ["Sixteen prawns", 16, null, "prawns"],
  ["a third of a cup of milk", 1 / 3, "cup", "milk"],
  ["3 and a half tbsp butter", 3.5, "tbsp", "butter"],
  ["1/4th tsp turmeric", 0.25, "tsp", "turmeric"],
  ["a heaping 1/2 cup oats", 0.5, "cup", "oats", { note: "a heaping" }],
  ["a scant cup sugar", 1, "cup", "sugar", { note: "scant" }],
  ["2 lightly packed cups basil", 2, "cup", "basil", { note: "lightly packed" }],
  ["1 (12 fluid ounce) can or bottle beer", 1, "can", "beer", { packSize: "12 fluid ounce" }],
  ["300ml pot double cream", 300, "ml", "double cream", { note: "pot" }],
  ["12 pot stickers", 12, null, "pot stickers"],
  ["zest and juice 1 lemon", 1, null, "lemon", { note: "zest and juice" }],
  ["Lemon juice 2 tbsp", 2, "tbsp", "Lemon juice"],
  ["Egg yolks 4 large", null, null, "Egg yolks 4 large"],
  ["Leaves from 4 sprigs thyme", 4, "sprig", "thyme", { note: "Leaves" }],
  ["To serve: crusty bread", null, null, "crusty bread", { note: "to serve" }],
  ["Topping: 1/2 cup breadcrumbs", 0.5, "cup", "breadcrumbs", { note: "topping" }],
  ["1 lb boneless, skinless chicken thighs", 1, "lb", "boneless, skinless chicken thighs"],
  ["500g minced beef", 500, "g", "minced beef"],
  ["2 tbsp butter (or olive oil)", 2, "tbsp", "butter or olive oil"],
  ["1 lb cod, hake, or haddock, cubed", 1, "lb", "cod, hake, or haddock", { note: "cubed" }],
  ["3 garlic cloves, minced or pressed", 3, "clove", "garlic", { note: "minced or pressed" }],
  ["2 large eggs ((beaten))", 2, null, "eggs", { note: "large, beaten" }],
  ["1 cup chili with beans", 1, "cup", "chili with beans"],
  ["4 oz sliced turkey", 4, "oz", "sliced turkey"],
  ["1 can of chili", 1, "can", "canned chili"],
  ["glass noodles", null, null, "glass noodles"],
  ["1 cup rice I use basmati", 1, "cup", "rice", { note: "I use basmati" }],
  ["100 g gram flour", 100, "g", "gram flour"],
  ["Juice of 2 limes", 2, null, "limes", { note: "Juice" }],
  ["large pinch of salt", 1, "pinch", "salt", { note: "large" }],
  ["salt to taste", null, null, "salt", { note: "to taste" }],
  ["½ cup raisins, dredged in flour", 0.5, "cup", "raisins", { note: "dredged in flour" }],
  ["2 to 3 tbsp oil", 2, "tbsp", "oil", { quantityMax: 3 }],
  ["750g–1kg beef", 750, "g", "beef", { quantityMax: 1000 }],
  ["1 tbsp capers (optional)", 1, "tbsp", "capers", { optional: true }],
  ["Optional: 1 tbsp capers", 1, "tbsp", "capers", { optional: true }],
  ["1 tsp salt (not optional)", 1, "tsp", "salt", { note: "not optional" }],
  ["1 cup flour (sifting is optional)", 1, "cup", "flour", { note: "sifting is optional" }],
  ["1 cup milk, plus optional extra", 1, "cup", "milk", { note: "plus optional extra" }],
  ["1 (14-ounce) can diced tomatoes", 1, "can", "diced tomatoes", { packSize: "14-ounce" }],
  ["2 x 400g tins beans", 2, "tin", "beans", { packSize: "400g" }],
  ["1 - 14 oz can beans", 1, "can", "beans", { packSize: "14 oz" }],
  ["400g can beans", 1, "can", "beans", { packSize: "400g" }],
  ["2 steaks (6 oz each)", 2, null, "steaks", { packSize: "6 oz each" }],
  ["1 cup plus 2 tbsp sugar", 1, "cup", "sugar", { plus: { quantity: 2, unit: "tbsp" } }],
  [
    "250ml/9fl oz milk",
    250,
    "ml",
    "milk",
    { equivalent: { quantity: 9, quantityMax: null, unit: "fl oz" } },
  ],
  [
    "500g/1lb 2oz beef",
    500,
    "g",
    "beef",
    { equivalent: { quantity: 18, quantityMax: null, unit: "oz" } },
  ],
  [
    "4 potatoes (about 2 lb)",
    4,
    null,
    "potatoes",
    { equivalent: { quantity: 2, quantityMax: null, unit: "lb" } },
  ],
];

function fieldsOf(line) {
  const { text, pantryKey, ...fields } = parseIngredientLine(line);
  return fields;
}

for (const [line, quantity, unit, name, others] of LINES) {
  test(`reads "${line}", and its editable text the same`, () => {
    const expected = {
      ...parseAmount(""),
      note: null,
      optional: false,
      quantity,
      unit,
      name,
      ...others,
    };
    assert.deepEqual(fieldsOf(line), expected);
    assert.deepEqual(fieldsOf(ingredientText(expected)), expected);
  });
}

test("a line keeps its text and gets its pantry key", () => {
  const { text, pantryKey } = parseIngredientLine("1 tin tuna, drained");
  assert.deepEqual([text, pantryKey], ["1 tin tuna, drained", "tuna"]);
});

test("an amount in brackets scales, also beside a remark", () => {
  const doubled = (text) => scaledAmount(parseIngredientLine(text), 1, 2);
  assert.equal(doubled("9 oz ricotta (250 grams, drained)"), "18 oz (500 g)");
  assert.equal(doubled("½ cup (1 stick / 113 g) butter"), "1 cup (2 sticks)");
  assert.equal(doubled("1 cup rice (or quinoa, 170 g)"), "2 cups");
  assert.equal(doubled("270 ml (1 cup + 2 tbsp) milk"), "540 ml (2¼ cups)");
});

test("reading a line never changes whether its food is ruled out", () => {
  for (const name of allFoods().flatMap(({ names }) => names)) {
    const { conflicts } = adviseLine(parseIngredientLine(`100 g ${name}`), DAIRY_FREE);
    assert.deepEqual(conflicts, adviseLine({ name }, DAIRY_FREE).conflicts, name);
  }
});

const pieces = fc.array(
  fc.constantFrom(
    ..."1 2 0 1/0 ½ 1,5 - / ( ) [ , ; x a of or to and plus cup g can cloves large finely chopped optional juice each about rice 🥚".split(
      " ",
    ),
  ),
  { maxLength: 8 },
);

test("no line loses a word that matters to the diet", () => {
  fc.assert(
    fc.property(
      pieces,
      fc.constantFrom("wheat", "buttered", "gluten-free"),
      pieces,
      (before, word, after) => {
        const { name, note } = parseIngredientLine([...before, word, ...after].join(" "));
        assert.ok(`${name} ${note}`.includes(word));
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test("any text gives a usable ingredient", () => {
  const texts = fc.oneof(
    fc.string({ unit: "binary" }),
    pieces.map((all) => all.join(" ")),
    pieces.map((all) => all.join("")),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const line = parseIngredientLine(text);
      assert.equal(typeof line.name, "string");
      assert.ok(line.quantity === null || line.quantity > 0);
      assert.doesNotMatch(scaledAmount(line, 4, 7), /NaN|Infinity|undefined|null/);
    }),
    { seed: 2, numRuns: 3000 },
  );
});

test("a line too long to be an ingredient is kept whole", () => {
  const text = "1 g/".repeat(5000);
  assert.equal(parseIngredientLine(text).name, text);
});
