import assert from "node:assert/strict";
import { test } from "node:test";
import { readLookup } from "../src/index.js";

test("a search that asks whether a food is gluten-free is about the ordinary food", () => {
  for (const typed of [
    "soy sauce gluten free",
    "is soy sauce gluten-free?",
    "soy sauce, gluten free, dairy free",
    "soy sauce GF",
  ]) {
    assert.deepEqual(readLookup(typed), { kind: "food", name: "soy sauce", q: "soy sauce" }, typed);
  }
  assert.equal(readLookup("gluten-free soy sauce").name, "gluten-free soy sauce");
});

test("digits are a barcode once there are enough of them", () => {
  assert.deepEqual(readLookup("2000 0000-00015"), { kind: "barcode", barcode: "2000000000015" });
  assert.deepEqual(readLookup("2000"), { kind: "barcode", barcode: undefined });
});

test("a list, or more text than a name, is a label", () => {
  for (const typed of ["farine de blé, sucre, sel", "rice ".repeat(30)])
    assert.equal(readLookup(typed).kind, "label");
});

test("one letter searches no products", () => {
  assert.deepEqual(readLookup("r"), { kind: "food", name: "r", q: undefined });
});
