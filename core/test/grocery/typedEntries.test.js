import assert from "node:assert/strict";
import { test } from "node:test";
import {
  editGrocery,
  groceryFormOf,
  groceryFormSchema,
  groceryRowSchema,
  storeFormSchema,
} from "../../src/index.js";
import { groupsOf, linesOf, listOf, typed, wantedBy } from "../support/groceries.js";

const problemIn = (schema, value) => schema.safeParse(value).error?.issues[0].message;
const edit = (row, fields) =>
  editGrocery(row, groceryFormSchema.parse({ ...groceryFormOf(row), ...fields }));

for (const [text, ...expected] of [
  ["2 kg potatoes", "2 kg potatoes"],
  ["1,2 kg potatoes, 6 eggs", "1.2 kg potatoes", "6 eggs"],
  ["12.5 oz cheddar", "12½ oz cheddar"],
  ["milk x2", "2 milk"],
  ["2 large lemons", "2 lemons, large"],
  [
    "Shopping list\r\n\r\n- 500 g rice\r\n2. 3 apples\r\n[ ] honey",
    "500 g rice",
    "3 apples",
    "honey",
  ],
  ["1 egg\n2 eggs\neggs", "3 eggs"],
]) {
  test(`typing ${JSON.stringify(text)}`, () => {
    assert.deepEqual(linesOf(listOf(typed(text))), expected);
  });
}

test("editing 2 kg of potatoes to 2 leaves no unit", () => {
  const row = edit(typed("2 kg potatoes")[0], { amount: "2" });
  assert.deepEqual([row.quantity, row.unit, ...linesOf([row])], [2, null, "2 potatoes"]);
  assert.deepEqual(linesOf([edit(row, { amount: " " })]), ["potatoes"]);
  assert.deepEqual(linesOf([edit(row, { amount: "1,5 kg + 2 bags" })]), [
    "1.5 kg + 2 bags potatoes",
  ]);
});

test("an edit keeps the shares, unless it sets a new total", () => {
  const [row] = listOf(wantedBy("A", ["300 g rice"]), wantedBy("B", ["200 g rice"]));
  assert.deepEqual(groupsOf([edit(row, { name: "brown rice" })], "recipe"), [
    ["A", "300 g brown rice"],
    ["B", "200 g brown rice"],
  ]);
  assert.deepEqual(groupsOf([edit(row, { amount: "1 kg" })], "recipe"), [
    ["A", "rice"],
    ["B", "rice"],
    [null, "1 kg rice"],
  ]);
});

test("the item form refuses what it can't keep", () => {
  const problem = (fields) =>
    problemIn(groceryFormSchema, { ...groceryFormOf(typed("rice")[0]), ...fields });
  for (const amount of ["lots", "0", "-2", "2 kg rice", "2 +", "1/0"]) {
    assert.equal(problem({ amount }), "amount", amount);
  }
  assert.equal(problem({ name: " " }), "empty");
  assert.equal(problem({ name: "a".repeat(81) }), "too_long");
  assert.equal(problem({ note: "a".repeat(201) }), "too_long");
});

test("a store's name has 1 to 40 characters, and is no other store's", () => {
  const problem = (name) => problemIn(storeFormSchema([{ name: "Farmers' market" }]), { name });
  assert.equal(problem("a"), undefined);
  assert.equal(problem("a".repeat(40)), undefined);
  assert.equal(problem("a".repeat(41)), "too_long");
  assert.equal(problem("  "), "empty");
  assert.equal(problem(" farmers’  MARKET "), "duplicate");
});

test("a stored row needs only a name, and can't carry an answer that clears it", () => {
  assert.deepEqual(groceryRowSchema.parse({ name: "rice" }), typed("rice")[0]);
  for (const fields of [
    { name: "" },
    { quantity: -1 },
    { moreShares: [7] },
    { answers: { glutenFree: true } },
  ]) {
    assert.ok(problemIn(groceryRowSchema, { name: "rice", ...fields }), JSON.stringify(fields));
  }
});
