import assert from "node:assert/strict";
import { test } from "node:test";
import {
  STRICTNESS_LEVELS,
  adviceFor,
  adviseIngredient,
  strictnessRank,
} from "../../src/diet/index.js";

const TABLE = [
  ["contains", "avoid avoid avoid", "semolina, malt vinegar, soy sauce, flour"],
  [
    "varies",
    "buy_labelled check_label check_label",
    "stock, miso, sausage, tamari, mustard, Dijon mustard",
  ],
  ["oats", "buy_labelled buy_labelled note", "rolled oats, oat milk"],
  [
    "oats_uncertified",
    "avoid avoid note",
    "regular oats, ordinary rolled oats, oats (not certified)",
  ],
  [
    "may_contain",
    "avoid check_label note",
    "trail mix, bulk-bin rice, lentils (may contain wheat)",
  ],
  ["often_contaminated", "buy_labelled note fine", "buckwheat flour, cornmeal"],
  ["unrecognised", "not_checked not_checked not_checked", "zorblax, zorblax rice"],
  ["none", "fine fine fine", "rice, egg, gluten-free oats"],
];

const atEachLevel = (name, field, answers) =>
  STRICTNESS_LEVELS.map((strictness) => adviseIngredient(name, { strictness }, answers)[field]);

for (const [evidence, advice, examples] of TABLE) {
  test(`${evidence} gives ${advice}`, () => {
    for (const name of examples.split(", ")) {
      assert.equal(atEachLevel(name, "gluten").join(" "), advice, name);
      assert.deepEqual(atEachLevel(name, "evidence"), [evidence, evidence, evidence], name);
    }
  });
}

test("levels rank from Strict down, and anything unknown is treated with most care", () => {
  assert.deepEqual([...STRICTNESS_LEVELS, "lax", undefined].map(strictnessRank), [2, 1, 0, 2, 2]);
  assert.equal(adviseIngredient("trail mix").gluten, "avoid");
  assert.equal(adviceFor(undefined, "relaxed"), "not_checked");
});

test("of several foods, the one with the worst advice at the level decides", () => {
  const { gluten, reason } = adviseIngredient("trail mix and miso", { strictness: "relaxed" });
  assert.equal(gluten, "check_label");
  assert.match(reason, /miso/);
});

test("an answer settles only what is unknown or depends on the pack", () => {
  for (const [name, glutenFree, advice] of [
    ["zorblax", true, "fine fine fine"],
    ["zorblax", false, "avoid avoid avoid"],
    ["zorblax", null, "not_checked not_checked not_checked"],
    ["stock", true, "fine fine fine"],
    ["stock", false, "avoid check_label check_label"],
    ["oats", true, "fine fine fine"],
    ["oats", false, "avoid avoid note"],
    ["flour", true, "avoid avoid avoid"],
    ["zorblax barley", true, "avoid avoid avoid"],
    ["regular oats", true, "avoid avoid note"],
  ]) {
    assert.equal(atEachLevel(name, "gluten", { glutenFree }).join(" "), advice, name);
  }
});

test("the name says what to buy", () => {
  const oats = "certified gluten-free oats";
  assert.deepEqual(atEachLevel("oats", "shownName"), [oats, oats, "oats"]);
  for (const [name, shown = name] of [
    ["chicken or vegetable stock", "certified gluten-free chicken or vegetable stock"],
    ["water or stock", "water or certified gluten-free stock"],
    ["Dijon mustard", "certified gluten-free Dijon mustard"],
    [oats],
    ["flour"],
    ["zorblax"],
  ]) {
    assert.deepEqual(atEachLevel(name, "shownName"), [shown, name, name]);
  }
});
