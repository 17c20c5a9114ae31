import assert from "node:assert/strict";
import { test } from "node:test";
import {
  countMenu,
  diningTips,
  orderingTips,
  rateMenu,
  restaurantById,
  STRICTNESS_LEVELS,
} from "../../src/index.js";

const rated = (id, name, profile) =>
  rateMenu(restaurantById(id), profile).find((item) => item.name === name);
const wordsOf = (topics) => topics.flatMap(({ tips }) => tips).join(" ");

// Strict, Moderate, Relaxed.
const CASES = [
  ["a gluten ingredient", "mcdonalds", "French Fries", "avoid avoid avoid"],
  ["a topping with gluten", "wendys", "Chili & Cheese Baked Potato", "avoid avoid avoid"],
  ["a shared fryer", "wendys", "French Fries", "avoid ask safer"],
  ["a fryer that nobody reports on", "nandos", "Chips", "avoid ask safer"],
  ["loose flour", "kfc", "Coleslaw", "avoid ask safer"],
  ["a warning to celiacs", "dominos", "Gluten Free Crust (crust only)", "avoid ask safer"],
  ["a warning of traces", "chipotle", "Tortilla Chips", "avoid ask safer"],
  ["no wheat declared", "mcdonalds", "Vanilla Shake", "ask ask safer"],
  ["no data", "red-robin", "Bottomless Steamed Broccoli", "ask ask ask"],
  ["an old report", "red-robin", "Gluten-free bun", "ask ask ask"],
  ["no data and loose flour", "kfc", "Green Beans", "avoid ask ask"],
  ["a shared kitchen", "chipotle", "Chicken", "ask safer safer"],
  ["a wrapped item", "chick-fil-a", "Gluten Free Bun", "safer safer safer"],
  ["an accredited dish", "pizzaexpress", "Gluten-Free Dough Balls", "safer safer safer"],
];

for (const [evidence, id, name, expected] of CASES) {
  test(`${evidence} gives ${expected}`, () => {
    const ratings = STRICTNESS_LEVELS.map((strictness) => rated(id, name, { strictness }).rating);
    assert.equal(ratings.join(" "), expected);
  });
}

test("an unknown level is rated as Strict", () => {
  for (const strictness of [undefined, "lenient"])
    assert.equal(rated("wendys", "French Fries", { strictness }).rating, "avoid");
});

test("a reason opens with its worst finding", () => {
  assert.match(rated("wendys", "French Fries", {}).note, /^The frying oil/);
});

test("an Ask has only the questions that matter at the level", () => {
  const questionsAt = (strictness) => rated("subway", "Tuna Salad", { strictness }).questions;
  assert.match(questionsAt("strict").join(" "), /barley.*fresh tub/);
  assert.deepEqual(questionsAt("moderate"), ["Is there any barley, malt, rye or oats in it?"]);
});

test("dairy-free reorders items within a rating, and changes no rating", () => {
  const menu = rateMenu(restaurantById("nandos"), { strictness: "relaxed", dairyFree: true });
  const safer = menu.filter(({ rating }) => rating === "safer");
  const dairyRuns = safer
    .map(({ dairy }) => dairy)
    .filter((dairy, at, all) => dairy !== all[at - 1]);
  assert.deepEqual(dairyRuns, ["none_found", "unknown", "contains"]);
  assert.equal(safer.length, countMenu(restaurantById("nandos"), { strictness: "relaxed" }).safer);
});

test("a dairy-free profile is offered nothing that has dairy or wasn't checked for it", () => {
  const offer = (id) => countMenu(restaurantById(id), { strictness: "moderate", dairyFree: true });
  assert.deepEqual(offer("chipotle"), { safer: 17, ask: 3, avoid: 2, dairy: 3, dairyUnchecked: 0 });
  assert.deepEqual(offer("pizzaexpress"), {
    safer: 0,
    ask: 0,
    avoid: 11,
    dairy: 0,
    dairyUnchecked: 22,
  });
});

test("a chain's tips never steer Strict towards what it avoids", () => {
  const tipsAt = (strictness) => wordsOf(orderingTips(restaurantById("ihop"), { strictness }));
  assert.doesNotMatch(tipsAt("strict"), /Ask for the Gluten-Friendly Pancakes/);
  assert.match(
    tipsAt("moderate"),
    /Ask for the Gluten-Friendly Pancakes.*over the gluten-free limit/,
  );
  assert.doesNotMatch(tipsAt("relaxed"), /over the gluten-free limit/);
});

test("general tips follow the level and dairy-free, and leave no topic empty", () => {
  assert.match(wordsOf(diningTips({ strictness: "strict" })), /new gloves/);
  assert.doesNotMatch(wordsOf(diningTips({ strictness: "relaxed" })), /gloves|same oil|butter/);
  assert.match(wordsOf(diningTips({ strictness: "relaxed", dairyFree: true })), /butter/);
  for (const strictness of STRICTNESS_LEVELS)
    assert.ok(diningTips({ strictness }).every(({ tips }) => tips.length > 0));
});
