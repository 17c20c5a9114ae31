import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import carriers from "../../data/words/carriers.json" with { type: "json" };
import descriptors from "../../data/words/descriptors.json" with { type: "json" };
import grammar from "../../data/words/grammar.json" with { type: "json" };
import { STRICTNESS_LEVELS, adviseIngredient, adviseLine } from "../../src/diet/index.js";
import { allFoods, suggestFoods, suggestSpellings } from "../../src/foods/index.js";
import { DAIRY_FREE, STRICT } from "../support/recipes.js";

const KINDEST_FIRST = ["fine", "note", "check_label", "buy_labelled", "not_checked", "avoid"];

const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
const nameWhere = (keep) =>
  oneOf(
    allFoods()
      .filter(keep)
      .flatMap((food) => food.names),
  );
const foodName = nameWhere(() => true);
const word = fc.oneof(
  { arbitrary: foodName, weight: 3 },
  oneOf(Object.values(descriptors).flat()),
  oneOf(Object.values(grammar).flat()),
  oneOf(carriers.flatMap(({ names }) => names)),
  oneOf([",", "(", ")", "/", "?", "or", "and", "is", "2", "zorblax"]),
);
const phrase = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(" "));
const answer = fc.constantFrom(true, false, undefined);
const answers = fc.record({ glutenFree: answer, dairyFree: answer });
const level = fc.constantFrom(...STRICTNESS_LEVELS);

const always = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 500 });

test("a stricter level never gets kinder advice", () => {
  always(phrase, answers, (name, given) => {
    const [strict, moderate, relaxed] = STRICTNESS_LEVELS.map((strictness) =>
      KINDEST_FIRST.indexOf(adviseIngredient(name, { strictness }, given).gluten),
    );
    assert.ok(strict >= moderate && moderate >= relaxed && relaxed >= 0);
  });
});

test("dairy-free changes no gluten advice and removes no conflict", () => {
  always(phrase, (name) => {
    const [plain, dairyFree] = [STRICT, DAIRY_FREE].map((each) => adviseIngredient(name, each));
    assert.equal(dairyFree.gluten, plain.gluten);
    assert.ok(plain.conflicts.every((conflict) => dairyFree.conflicts.includes(conflict)));
  });
});

test("an unknown word beside a known food is never cleared", () => {
  const gap = oneOf([" ", "-", ", ", " (", " or ", " with "]);
  always(fc.oneof(foodName, phrase), gap, level, (name, between, strictness) => {
    for (const text of [`${name}${between}zorblax`, `zorblax${between}${name}`]) {
      const { gluten, dairy } = adviseIngredient(text, { strictness });
      assert.ok(["not_checked", "avoid"].includes(gluten) && dairy !== "none_found");
    }
  });
});

test("a food with gluten is to be avoided, whatever food is listed with it", () => {
  const withGluten = nameWhere((food) => food.gluten === "contains");
  always(withGluten, oneOf([", ", " and ", " or ", "/"]), foodName, (bad, joint, other) => {
    for (const text of [bad + joint + other, other + joint + bad]) {
      assert.equal(adviseIngredient(text, { strictness: "relaxed" }).gluten, "avoid");
    }
  });
});

test("case, accents and spacing change nothing", () => {
  const verdictOf = (name) => {
    const { gluten, dairy, food } = adviseIngredient(name, DAIRY_FREE);
    return [gluten, dairy, food?.id];
  };
  always(phrase, (name) => {
    for (const retyped of [
      name.toUpperCase(),
      name.replaceAll("e", "é"),
      name.replaceAll("a", "à").normalize("NFD"),
      ` ${name.replaceAll(" ", " \u00a0\t")} `,
    ]) {
      assert.deepEqual(verdictOf(retyped), verdictOf(name));
    }
  });
});

test("any text gets advice, and every warning has a reason", () => {
  const text = fc.oneof(phrase, fc.string({ unit: "binary" }));
  always(text, text, (name, note) => {
    const { gluten, dairy, reason, dairyReason } = adviseLine({ name, note }, DAIRY_FREE);
    assert.ok(gluten === "fine" || reason);
    assert.ok(dairy === "none_found" || dairyReason);
    assert.ok(suggestFoods(name).length <= 8 && suggestSpellings(name).length <= 3);
  });
});

test("very long text is never cleared, and gets no suggestions", () => {
  for (const piece of ["a", "(", "rice or ", "fresh, ", "gluten-free ", "e\u0301"]) {
    const long = piece.repeat(5000);
    assert.match(adviseIngredient(long, STRICT).gluten, /not_checked|avoid/);
    assert.match(adviseLine({ name: long, note: long }, STRICT).gluten, /not_checked|avoid/);
    assert.deepEqual([...suggestFoods(long), ...suggestSpellings(long)], []);
  }
});
