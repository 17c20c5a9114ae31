import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeIntoList } from "../../src/index.js";
import { addTo, groupsOf, linesOf, listOf, typed, wantedBy } from "../support/groceries.js";

test("adds what the pantry lacks, tagged with the recipe, without staples or optional lines", () => {
  const lines = ["3 eggs", "200 g rice", "2 tbsp butter", "1 tsp salt", "chives (optional)"];
  const list = listOf(wantedBy("A", lines, { pantry: ["eggs"] }));
  assert.deepEqual(linesOf(list), ["200 g rice", "2 tbsp butter"]);
  const [{ name, quantity, unit, storeId, recipeId, checked }] = list;
  assert.deepEqual(
    { name, quantity, unit, storeId, recipeId, checked },
    { name: "rice", quantity: 200, unit: "g", storeId: null, recipeId: "A", checked: false },
  );
});

test("a pantry item that conflicts with the diet supplies nothing", () => {
  const rows = wantedBy("A", ["200 g gluten-free flour"], { pantry: ["flour"] });
  assert.deepEqual(linesOf(rows), ["200 g gluten-free flour"]);
});

test("200 g of rice for 4 is 300 g for 6", () => {
  const rows = wantedBy("A", ["200 g rice", "1 egg", "parsley"], { servings: 6 });
  assert.deepEqual(linesOf(rows), ["300 g rice", "2 eggs", "parsley"]);
});

test("whole things are rounded up once, in their total", () => {
  const list = listOf(wantedBy("A", ["½ onion", "1¼ cans chickpeas"]), wantedBy("B", ["½ onion"]));
  assert.deepEqual(linesOf(list), ["1 onion", "2 cans chickpeas"]);
  assert.deepEqual(linesOf(typed("½ watermelon")), ["½ watermelon"]);
});

test("a note keeps what to buy, and drops how to prepare it", () => {
  const rows = wantedBy("A", ["500 g chicken, boneless thighs, cut into chunks", "1 onion, diced"]);
  assert.deepEqual(linesOf(rows), ["500 g chicken, boneless thighs", "1 onion"]);
  const denial = wantedBy("A", ["200 g rice, no wheat, barley or rye variety"]);
  assert.deepEqual(linesOf(denial), ["200 g rice"]);
});

test("a second recipe joins the row: the total shows by store, and the shares by recipe", () => {
  const first = listOf(wantedBy("A", ["300 g rice", "1 onion"]));
  const second = wantedBy("B", ["200 g rice", "2 onions"]);
  assert.equal(mergeIntoList(first, second).added.length, 0);
  const list = addTo(first, second);
  assert.deepEqual(groupsOf(list, "store"), [[null, "3 onions", "500 g rice"]]);
  assert.deepEqual(groupsOf(list, "recipe"), [
    ["A", "300 g rice", "1 onion"],
    ["B", "200 g rice", "2 onions"],
  ]);
});

test("adding a recipe again replaces all of its share, and nobody else's", () => {
  const lines = ["200 g rice", "100 g rice"];
  const list = listOf(wantedBy("A", lines), wantedBy("B", ["200 g rice"]), typed("50 g rice"));
  assert.deepEqual(linesOf(list), ["550 g rice"]);
  assert.deepEqual(linesOf(addTo(list, wantedBy("A", lines, { servings: 8 }))), ["850 g rice"]);
});

test("a checked row is already bought, so the food gets a new row", () => {
  const bought = listOf(typed("1 kg rice")).map((row) => ({ ...row, checked: true }));
  assert.deepEqual(linesOf(addTo(bought, wantedBy("A", ["200 g rice"]))), [
    "1 kg rice",
    "200 g rice",
  ]);
});

for (const [first, second, ...expected] of [
  ["200 g rice", "1 cup rice", "200 g + 1 cup rice"],
  ["1 kg potatoes", "100 g potatoes", "1.1 kg potatoes"],
  ["2 tomatoes", "300 g tomatoes", "300 g + 2 tomatoes"],
  ["2 scallions", "1 green onion", "3 scallions"],
  ["2-3 apples", "apples", "3 apples"],
  ["1 tbsp plus 1 tsp honey", "2 tsp honey or maple syrup", "2 tbsp honey"],
  ["1 can (400 g) chickpeas", "1 can (400 g) chickpeas", "2 cans (400 g) chickpeas"],
  ["1 can (400 g) chickpeas", "1 can (800 g) chickpeas", "1 can (400 g) + 1 can (800 g) chickpeas"],
  ["100 g rice", "1 tbsp rice syrup", "100 g rice", /rice syrup$/],
  ["200 g canned salmon", "400 g salmon", "200 g canned salmon", "400 g salmon"],
  ["100 g pasta", "200 g gluten-free pasta", "100 g pasta", "200 g gluten-free pasta"],
  ["100 g pasta", "200 g pasta, gluten-free", "100 g pasta", /^200 g .*gluten-free/],
  ["100 g cod", "200 g cod, breaded", "100 g cod", /^200 g .*breaded/],
]) {
  test(`“${first}” and “${second}” make ${expected.length === 1 ? "one row" : "two rows"}`, () => {
    const lines = linesOf(listOf(wantedBy("A", [first]), wantedBy("B", [second])));
    assert.equal(lines.length, expected.length);
    expected.forEach((line, at) => (line.test ? assert.match : assert.equal)(lines[at], line));
  });
}

test("stores come in their own order, and rows of a deleted store go with the rest", () => {
  const storeIds = ["market", "deleted", "corner", null];
  const list = listOf(typed("rice, eggs, honey, apples")).map((row, at) => ({
    ...row,
    storeId: storeIds[at],
  }));
  const stores = ["corner", "unused", "market"].map((id) => ({ id, name: id }));
  assert.deepEqual(groupsOf(list, "store", stores), [
    ["corner", "honey"],
    ["market", "rice"],
    [null, "apples", "eggs"],
  ]);
});
