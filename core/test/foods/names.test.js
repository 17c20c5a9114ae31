import assert from "node:assert/strict";
import { test } from "node:test";
import { adviseIngredient, adviseLine, foodAskedAbout } from "../../src/diet/index.js";
import { MAX_NAME_LENGTH } from "../../src/foods/readFoodName.js";
import { STRICT } from "../support/recipes.js";

for (const [rule, advice, names] of [
  [
    "wheat is found under its other names",
    "avoid",
    ["spelt", "freekeh", "seitan", "Triticum vulgare", "wheaten cornflour"],
  ],
  [
    "look-alikes are cleared",
    "fine",
    [
      "maltodextrin",
      "glutinous rice",
      "sweetbreads",
      "ginger ale",
      "pancake syrup",
      "walnut flour",
    ],
  ],
  [
    "a harmless food lends nothing to its neighbor",
    "avoid",
    ["battered cod", "almond biscotti", "crispy onions", "rice and orzo"],
  ],
  [
    "descriptors leave a food as it is",
    "fine",
    [
      "boneless, skinless chicken thighs",
      "celery sticks",
      "lemon slices",
      "Thai jasmine rice",
      "Italian parsley",
      "pork roast",
    ],
  ],
  [
    "a cuisine can make a dish of a food",
    "not_checked",
    ["Korean chicken", "Sichuan green beans", "chicken-style pieces", "spicy peanuts"],
  ],
  [
    "a shape can make a product of a food",
    "not_checked",
    ["cod bites", "almond thins", "nut clusters", "egg ribbons", "onion bits", "cheese danish"],
  ],
  [
    "two harmless foods can name a dish",
    "not_checked",
    ["garlic mushrooms", "honey garlic ribs", "salt and pepper cauliflower"],
  ],
  [
    "a food that is also sold breaded or dusted needs a label",
    "buy_labelled",
    ["chicken cutlets", "whitebait", "roast potatoes", "seafood mix", "sweet and sour prawns"],
  ],
  [
    "a name keeps its warning when its words are parted",
    "buy_labelled",
    ["beans, baked", "smoked firm tofu"],
  ],
  ["soy on its own may be the sauce", "buy_labelled", ["a splash of soy", "tuna in soy"]],
  [
    "a claim clears the food that it qualifies",
    "fine",
    [
      "gluten–free plain flour",
      "pasta (GF)",
      "gluten-free breaded chicken",
      "gluten-free flour (optional)",
    ],
  ],
  [
    "a claim clears no other food and no named grain",
    "avoid",
    [
      "gluten-free pasta and bread",
      "breaded gluten-free chicken",
      "gluten-free wheat starch",
      "gluten-free oats (may contain wheat)",
    ],
  ],
  [
    "a claim that is denied or only offered clears nothing",
    "avoid",
    [
      "not gluten-free pasta",
      "flour (or gluten-free)",
      "soy sauce, gluten-free if needed",
      "soy sauce (GF as needed)",
      "gluten-free? pasta",
    ],
  ],
  [
    "what only sounds like a claim clears nothing",
    "avoid",
    [
      "wheat-free bread",
      "almost gluten-free bread",
      "99% gluten-free pasta",
      "gluten-removed beer",
    ],
  ],
  [
    "an alternative is judged with the noun that it leaves out",
    "avoid",
    [
      "gluten-free or regular pasta",
      "gluten-free pasta or regular",
      "rice flour (or plain)",
      "all-purpose or almond flour",
    ],
  ],
  [
    "a shared noun raises no needless alarm",
    "fine",
    [
      "soy or almond milk",
      "peanut butter or similar",
      "light or full-fat coconut milk",
      "fresh thyme or dried",
    ],
  ],
  [
    "a claim does not clear a brand that is made with gluten",
    "avoid",
    ["gluten free Guinness", "gluten-free Kit Kat", "Maltesers (GF)", "gluten-free Rice Krispies"],
  ],
  [
    "a dish or a product is known though each of its words is harmless",
    "avoid",
    ["Mini Cheddars", "beef and broccoli", "chicken with cashews", "liver and onions"],
  ],
  [
    "harmless words that may name a product are not cleared",
    "not_checked",
    ["golden eggs", "hard iced tea", "raspberry twist", "coffee ring", "self-rising corn flour"],
  ],
  [
    "the same words leave other foods as they are",
    "fine",
    ["golden raisins", "hard cheese", "lemon twist", "pineapple rings", "broccoli crown"],
  ],
  [
    "meat with a vegetable or a wine is a dish, and its sauce is not named",
    "not_checked",
    ["chicken with broccoli", "beef with ginger and spring onion", "mussels in white wine"],
  ],
  [
    "a list, or what a food is packed in, is no dish",
    "fine",
    ["beef and pork", "peas and carrots", "bacon and eggs", "tuna in olive oil", "crab in brine"],
  ],
  [
    "a plain word can name a bake or a seasoned product",
    "not_checked",
    ["zucchini slice", "steak slice", "dried squid", "sweet pork", "canned coffee"],
  ],
  ["several slices are only a cut", "fine", ["zucchini slices", "apple slices", "steak slices"]],
  [
    "a descriptor and a food can be the name of a dish",
    "avoid",
    [
      "three cup chicken",
      "grilled eel",
      "baked clams",
      "red pork",
      "high tea",
      "cinnamon wheels",
      "Dutch apple",
    ],
  ],
  [
    "wheat is found in other languages, whatever is claimed",
    "avoid",
    ["farine de blé", "Weizenmehl", "pan rallado", "gluten-free harina de trigo"],
  ],
  [
    "a word for a plain food's kind raises no alarm",
    "fine",
    ["instant or dry active yeast", "creamy natural peanut butter", "gravy beef", "soup bones"],
  ],
  ["cuts are known", "fine", ["pork shoulder or butt", "elk steaks", "lamb backstrap"]],
  ["what is not eaten needs no check", "fine", ["bamboo skewers", "muffin cases"]],
  [
    "a question is no claim",
    "avoid",
    ["is soy sauce gluten free", "pasta gluten free?", "rice (contains gluten)"],
  ],
  [
    "a question is answered about its food",
    "fine",
    ["does rice have gluten", "Is cornflour gluten-free?", "can I eat eggs?"],
  ],
  [
    "text that names no known food is not checked",
    "not_checked",
    ["", " ", "fresh", "gluten-free", "gluten-free zorblax", "rice 麦", "constructor"],
  ],
]) {
  test(rule, () => {
    for (const name of names) assert.equal(adviseIngredient(name, STRICT).gluten, advice, name);
  });
}

test("the foods that people ask about first are explained", () => {
  for (const [name, reason] of [
    ["sourdough", /Fermenting does not remove/],
    ["cornflakes", /barley malt/],
    ["whisky", /distillation/],
    ["buckwheat", /not wheat/],
    ["fries", /shared fryer/],
    ["soy sauce gluten free", /only for a pack labelled.*brewed with wheat/],
  ]) {
    assert.match(adviseIngredient(name, STRICT).reason, reason);
  }
});

test("in a look-up, a claim after the food is a question", () => {
  for (const [typed, food] of [
    ["soy sauce gluten free", "soy sauce"],
    ["Soy Sauce (GF)", "Soy Sauce"],
    ["brewer's yeast, gluten-free", "brewer's yeast"],
    ["beer gluten free and vegan", "beer"],
    ["pasta gluten free and rice", "pasta and rice"],
    ["pesto dairy free", "pesto"],
    ["are oats gluten-free?", "oats"],
    ["gluten-free soy sauce", "gluten-free soy sauce"],
    ["rice and gluten free dried pasta", "rice and gluten free dried pasta"],
    ["gluten free", "gluten free"],
    ["", ""],
  ]) {
    assert.equal(foodAskedAbout(typed), food);
  }
});

test("a line's note can add a food or say what kind to buy", () => {
  for (const [name, note, advice] of [
    ["cod", "breaded", "avoid"],
    ["butter", "plus flour for dusting", "avoid"],
    ["lentils", "may contain wheat", "avoid"],
    ["oats", "regular", "avoid"],
    ["pasta", "gluten-free, if needed", "avoid"],
    ["pasta", "gluten-free", "fine"],
    ["cornstarch", "instead of flour", "fine"],
    ["almonds", "toast first", "fine"],
    ["eggs", "on toast", "avoid"],
  ]) {
    assert.equal(adviseLine({ name, note }, STRICT).gluten, advice, `${name}, ${note}`);
  }
});

test("a name that is too long to read whole is never cleared", () => {
  const padding = " ".repeat(MAX_NAME_LENGTH);
  assert.equal(adviseIngredient(`rice${padding}and flour`, STRICT).gluten, "not_checked");
  assert.equal(adviseIngredient(`flour${padding}and rice`, STRICT).gluten, "avoid");
});
