import assert from "node:assert/strict";
import { test } from "node:test";
import { foodsMentioned, pantryKeyOf, tokenize, wordsKey } from "../../src/foods/index.js";
import { createPhraseMatcher } from "../../src/foods/phraseMatcher.js";

const spansOf = (text, found) => found.map(({ start, end }) => text.slice(start, end));

test("words are lower-case, unaccented and singular", () => {
  for (const [text, key] of [
    ["Crème  FRAÎCHE", "creme fraiche"],
    ["cre\u0302pes", "crepe"],
    ["Weißbrot œufs", "weissbrot oeuf"],
    ["ｗｈｅａｔ", "wheat"],
    ["bar\u00adley whe\u200bat", "barley wheat"],
    ["brewer’s yeast", "brewer yeast"],
    ["mac&cheese", "mac and cheese"],
    ["tomatoes berries peaches cookies leaves", "tomato berry peach cookie leaf"],
    ["hummus couscous molasses cress", "hummus couscous molasses cress"],
    [" 🍞 ", ""],
  ]) {
    assert.equal(wordsKey(text), key);
  }
});

test("offsets index the text as it was written", () => {
  const text = "🍞 Cre\u0300me, _wheat_ baker's";
  assert.deepEqual(spansOf(text, tokenize(text)), ["Cre\u0300me", "wheat", "baker's"]);
});

test("punctuation parts words and a hyphen joins them", () => {
  const isParted = (gap) => tokenize(`rice${gap}flour`)[1].pause;
  for (const gap of [",", "; ", " (", "/", "\n", " - ", " – ", "—"]) assert.ok(isParted(gap), gap);
  for (const gap of [" ", "-", "–", "\u00a0", "_ "]) assert.ok(!isParted(gap), gap);
});

const matcher = createPhraseMatcher([
  ["rice", 0],
  ["flour", 1],
  ["rice flour", 2],
  ["sweet rice flour", 3],
  ["Flours", 4],
]);
const valuesIn = (text) => matcher.findAll(tokenize(text)).map(({ value }) => value);

test("the longest phrase wins, and the later of two equal ones", () => {
  assert.deepEqual(valuesIn("sweet rice flour and rice flour"), [3, 2]);
  assert.deepEqual(valuesIn("flour"), [4]);
});

test("a phrase that is begun and not finished hides no shorter one", () => {
  assert.deepEqual(valuesIn("sweet rice pudding"), [0]);
  assert.equal(matcher.matchAt(tokenize("sweet rice"), 0), null);
});

test("no phrase spans punctuation or matches inside a word", () => {
  assert.deepEqual(valuesIn("rice, flour"), [0, 4]);
  assert.deepEqual(valuesIn("licorice cauliflour"), []);
});

test("foods are found in a sentence, each with its own claim", () => {
  const text = "Toss the gluten-free dried pasta with Soy Sauce and breadcrumbs.";
  const found = foodsMentioned(text);
  assert.deepEqual(spansOf(text, found), ["gluten-free dried pasta", "Soy Sauce", "breadcrumbs"]);
  assert.deepEqual(
    found.map(({ food }) => food.gluten),
    ["none", "contains", "contains"],
  );
});

test("all names of one food have one pantry key", () => {
  for (const [name, key] of [
    ["hummus", "hummus"],
    ["molasses", "molasses"],
    ["bay leaves", "bay leaf"],
    ["large Courgettes", "zucchini"],
    ["mature cheddar cheese", "cheddar"],
    ["pasta (GF)", "gluten free pasta"],
    ["pepper", "pepper"],
    ["mixed peppers", "bell pepper"],
    ["Zorblax Berries", "zorblax berry"],
  ]) {
    assert.equal(pantryKeyOf(name), key);
  }
});
