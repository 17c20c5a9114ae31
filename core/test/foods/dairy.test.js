import assert from "node:assert/strict";
import { test } from "node:test";
import { adviseIngredient } from "../../src/diet/index.js";
import { DAIRY_FREE, STRICT } from "../support/recipes.js";

const advise = (name, answers) => adviseIngredient(name, DAIRY_FREE, answers);

for (const [rule, dairy, names] of [
  [
    "any animal's milk, and what is made from it, is dairy",
    "contains",
    ["goat's milk", "ghee", "whey", "casein", "paneer", "lactose-free milk", "lactose-free cheese"],
  ],
  [
    "look-alikes are not dairy",
    "none_found",
    [
      "eggs",
      "coconut milk",
      "cocoa butter",
      "peanut butter",
      "butter beans",
      "cream of tartar",
      "lactic acid",
    ],
  ],
  [
    "a texture is not dairy",
    "none_found",
    ["creamy or crunchy peanut butter", "crisp, sweet apples"],
  ],
  [
    "non-dairy does not clear a creamer",
    "contains",
    ["non-dairy creamer", "non-dairy whipped topping"],
  ],
  [
    "non-dairy does not clear an alternative",
    "may_contain",
    ["non-dairy milk", "non-dairy yogurt"],
  ],
  [
    "some foods vary",
    "may_contain",
    ["dark chocolate", "margarine", "coconut yogurt", "guacamole", "mashed sweet potato"],
  ],
  [
    "dairy-free and vegan clear the food that they qualify",
    "none_found",
    ["dairy-free margarine", "vegan butter"],
  ],
  [
    "no claim clears a named milk, or another food",
    "contains",
    ["dairy-free whey", "dairy-free goat milk", "vegan butter and cream"],
  ],
  ["no claim clears a warning", "may_contain", ["vegan chocolate (may contain milk)"]],
  [
    "dairy is found where it is only implied",
    "contains",
    [
      "almond milk or whole",
      "almond milk or 2%",
      "coconut cream or heavy",
      "butter or green beans",
      "mashed russet potatoes",
      "baked ziti",

      "3 in 1 coffee",
      "masala tea",
      "Irish coffee",
    ],
  ],
  [
    "what is not recognised is not dairy-free",
    "unknown",
    ["zorblax", "zorblax rice", "turkey and swiss", "chicken pasta", ""],
  ],
]) {
  test(rule, () => {
    for (const name of names) assert.equal(advise(name).dairy, dairy, name);
  });
}

test("dairy is a conflict only for a dairy-free profile", () => {
  assert.deepEqual(advise("butter").conflicts, ["dairy"]);
  assert.deepEqual(advise("croissant").conflicts, ["gluten", "dairy"]);
  assert.deepEqual(adviseIngredient("butter", STRICT).conflicts, []);
});

test("a food that varies gets dairy-free in its name, unless it is to be avoided", () => {
  assert.equal(advise("dark chocolate").shownName, "dairy-free dark chocolate");
  assert.equal(advise("sausages").shownName, "certified gluten-free dairy-free sausages");
  assert.equal(advise("bread").shownName, "bread");
  assert.equal(adviseIngredient("margarine", STRICT).shownName, "margarine");
});

test("a dairy-free version may be made of oats", () => {
  assert.equal(advise("vegan yogurt").gluten, "buy_labelled");
  assert.equal(advise("milk (dairy-free)").gluten, "buy_labelled");
  assert.equal(advise("gluten-free vegan yogurt").gluten, "fine");
});

test("an answer settles dairy that is unknown or varies, and nothing else", () => {
  assert.equal(advise("zorblax", { dairyFree: true }).dairy, "none_found");
  assert.equal(advise("zorblax", { dairyFree: true }).gluten, "not_checked");
  assert.equal(advise("zorblax", { glutenFree: true }).dairy, "unknown");
  assert.equal(advise("margarine", { dairyFree: false }).dairy, "contains");
  assert.equal(advise("butter", { dairyFree: true }).dairy, "contains");
});
