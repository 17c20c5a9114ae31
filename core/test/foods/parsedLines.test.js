import assert from "node:assert/strict";
import { test } from "node:test";
import {
  adviseLine,
  allFoods,
  ingredientText,
  parseIngredientLine,
  readFoodList,
} from "../../src/index.js";
import { DAIRY_FREE } from "../support/recipes.js";

const adviceOn = (text) => adviseLine(parseIngredientLine(text), DAIRY_FREE);

test("a unit or a note that makes a riskier food goes into the name", () => {
  for (const [text, name] of [
    ["1 tbsp yeast (brewer's)", "brewer's yeast"],
    ["1 lb crab, imitation, chopped", "imitation crab"],
    ["2 cups corn (flakes)", "corn flakes"],
    ["1 cup cornmeal, self-rising", "self-rising cornmeal"],
    ["2 cubes chicken", "chicken stock"],
    ["1 loaf banana", "banana bread"],
    ["4 sticks crab", "crab sticks"],
    ["1 scoop vanilla", "vanilla ice cream"],
    ["1 tin steak", "canned steak"],
    ["1 tub strawberries", "strawberries"],
    ["4 potatoes, mashed", "potatoes"],
    ["50 g butter (peanut)", "butter"],
    ["1 lb chicken (cutlets, or 2 breasts)", "chicken"],
  ]) {
    const line = parseIngredientLine(text);
    assert.equal(line.name, name);
    assert.equal(parseIngredientLine(ingredientText(line)).name, name);
  }
});

for (const [rule, advice, lines] of [
  [
    "a choice that a note offers in short counts",
    "avoid",
    [
      "1 cup almond flour (or regular)",
      "1 cup rice flour (or 1/2 cup plain)",
      "200 g gluten-free pasta (or regular if not coeliac)",
      "4 lettuce leaves or 4 wraps",
    ],
  ],
  [
    "a kitchen verb can be a food",
    "avoid",
    ["2 eggs, toast to serve", "4 fish fillets, rolled in crumbs"],
  ],
  [
    "a note can put a food in doubt",
    "not_checked",
    ["1 cup rice (or 1 cup zorblax)", "1 lb chicken, Korean style", "1 cup rice, microwave"],
  ],
  [
    "a denial covers its whole list",
    "fine",
    [
      "1 cup rice, no wheat, barley or rye",
      "1 tsp cumin, one with no wheat, barley, or rye in it",
      "1 cup rice (free from wheat and barley)",
      "1 cup rice (not orzo or couscous)",
    ],
  ],
  [
    "a denial covers nothing else",
    "avoid",
    [
      "1 lb cod (not haddock, breaded or battered)",
      "1 cup rice (not barley, or couscous)",
      "1 cup rice (not free from wheat)",
      "1 cup rice (no salt and soy sauce to serve)",
      "1 cup rice (no nuts, barley)",
    ],
  ],
  [
    "a shape or a second amount is no food",
    "fine",
    [
      "2 zucchini, spiralized into noodles",
      "2 potatoes, cut into fries",
      "1 cup almonds, ground to a flour",
      "1 cup sugar (plus 2 Tbs for the streaks)",
    ],
  ],
]) {
  test(rule, () => {
    for (const line of lines) assert.equal(adviceOn(line).gluten, advice, line);
  });
}

test("a note can offer dairy in short", () => {
  for (const line of ["1 cup almond milk (or regular)", "1 cup coconut cream (or use heavy)"]) {
    assert.equal(adviceOn(line).dairy, "contains", line);
  }
});

test("a list keeps the words that matter", () => {
  for (const [text, names] of [
    ["Soups:\r\ntomato\r\n\r\nchicken", ["tomato soup", "chicken"]],
    ["Noodles:\negg\nFridge:\negg", ["egg noodles", "egg"]],
    ["Meat-free: mince", ["mince (meat-free)"]],
    ["fish, sticks", ["fish sticks"]],
    ["rice (no wheat, barley or rye)", ["rice"]],
  ]) {
    const read = readFoodList(text).items.map((item) => item.name);
    assert.deepEqual(read, names);
  }
});

test("no listed food loses its gluten or dairy to an amount", () => {
  const lost = allFoods()
    .filter(({ gluten, dairy }) => gluten === "contains" || dairy === "contains")
    .flatMap((food) => food.names)
    .filter((name) => adviceOn(`200 g ${name}`).conflicts.length === 0);
  assert.deepEqual(lost, []);
});
