import assert from "node:assert/strict";
import { test } from "node:test";
import {
  advisePantryItem,
  describeGrocery,
  groceryListText,
  groupGroceries,
  pantryFoodOf,
} from "../../src/index.js";
import { linesOf, listOf, typed, wantedBy } from "../support/groceries.js";
import { DAIRY_FREE, MODERATE, RELAXED, STRICT } from "../support/recipes.js";

const codesOf = ([row], profile) =>
  describeGrocery({ row }, profile).warnings.map(({ code }) => code);

test("names are stored plain, and follow the profile", () => {
  const list = listOf(wantedBy("A", ["1 cup rolled oats"]));
  assert.equal(list[0].name, "rolled oats");
  assert.deepEqual(linesOf(list, STRICT), ["1 cup certified gluten-free rolled oats"]);
  assert.deepEqual(linesOf(list, RELAXED), ["1 cup rolled oats"]);
  assert.match(linesOf(typed("margarine"), DAIRY_FREE)[0], /dairy-free margarine$/);
});

for (const [text, profile, ...codes] of [
  ["rice", DAIRY_FREE],
  ["soy sauce", RELAXED, "avoid"],
  ["cod, breaded", STRICT, "avoid"],
  ["chicken stock", STRICT],
  ["chicken stock", MODERATE, "check_label"],
  ["rolled oats", RELAXED, "note"],
  ["butter", STRICT],
  ["butter", DAIRY_FREE, "contains"],
  ["margarine", DAIRY_FREE],
  ["zorblax", RELAXED, "not_checked"],
  ["chicken (zorblax)", STRICT, "not_checked"],
  ["zorblax", DAIRY_FREE, "not_checked", "unknown"],
]) {
  test(`“${text}” for ${JSON.stringify(profile)} warns of ${codes.join(", ") || "nothing"}`, () => {
    assert.deepEqual(codesOf(typed(text), profile), codes);
  });
}

test("a risk that only the note names is a warning, since the name can't carry it", () => {
  assert.deepEqual(codesOf(wantedBy("A", ["1 cup rice, cooked in stock"]), STRICT), [
    "buy_labelled",
  ]);
});

test("a yes about an unknown food clears nothing in the shop, and a no still warns", () => {
  const answered = (glutenFree) => wantedBy("A", [["zorblax", { glutenFree }]]);
  assert.deepEqual(codesOf(answered(true), STRICT), ["not_checked"]);
  assert.deepEqual(codesOf(listOf(typed("zorblax"), answered(false)), STRICT), ["avoid"]);
  assert.deepEqual(codesOf(listOf(answered(false), typed("zorblax")), STRICT), ["avoid"]);
  assert.deepEqual(codesOf(listOf(answered(false), answered(true)), STRICT), ["not_checked"]);
});

test("a bought row takes its risks to the pantry, and no claim about its label", () => {
  const [oats, cod] = wantedBy("A", ["1 cup rolled oats", "200 g cod, breaded"]).map((row) =>
    advisePantryItem(pantryFoodOf(row), STRICT),
  );
  assert.deepEqual(oats.questions, ["gluten"]);
  assert.deepEqual(cod.conflicts, ["gluten"]);
});

test("shared text has the heading, labels and warnings, and only what is still to buy", () => {
  const [rice, ...others] = listOf(
    wantedBy("Pilaf", ["1 cup rice"]),
    wantedBy("Porridge", ["1 cup rolled oats", "2 cups milk"]),
    typed("zorblax"),
  );
  const groups = groupGroceries([{ ...rice, checked: true }, ...others], "recipe");
  const wording = {
    heading: "Diet",
    rest: "Other",
    warning: ({ concern, code }) => `${concern} ${code}`,
  };
  assert.deepEqual(groceryListText(groups, DAIRY_FREE, wording).split("\n"), [
    "Diet",
    "",
    "Porridge",
    "- 1 cup certified gluten-free rolled oats",
    "- 2 cups milk [dairy contains]",
    "",
    "Other",
    "- zorblax [gluten not_checked] [dairy unknown]",
  ]);
});
