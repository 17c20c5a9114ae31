import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { checkProduct } from "../src/index.js";

const MOST_WORDS = 14;
const BEST_FIRST = ["none_found", "unknown", "may_contain", "likely_gluten"];
const GLUTEN = ["wheat flour", "barley malt", "farine de blé", "Roggenmehl", "cebada", "segale"];
const PLAIN = ["sugar", "rice", "crème", "œufs", "cafe\u0301", "Äpfel", "İ", "🍪", "👩‍🍳", "砂糖"];
const OTHER = [
  ..."oats, milk, flour, pasta, starch, filling, zorblax, whe, 12%, not, no, and, or".split(", "),
  ..."gluten-free, free from, sans, contains, may contain, Ingredients, vegan".split(", "),
];
const MARKS = [
  ", ",
  " ",
  ". ",
  ": ",
  " (",
  ")",
  "[",
  "\n",
  "-\n",
  "_",
  "|",
  "?",
  "&amp;",
  "<b>",
  "",
];

const textOf = (words, marks) =>
  fc
    .array(fc.tuple(fc.constantFrom(...words), fc.constantFrom(...marks)), {
      maxLength: MOST_WORDS,
    })
    .map((pairs) => pairs.flat().join(""));
const label = textOf([...GLUTEN, ...PLAIN, ...OTHER], MARKS);
const anyText = fc.oneof(label, fc.string(), fc.string({ unit: "binary" }));
const gluten = fc.constantFrom(...GLUTEN);

const check = (ingredientsText, tags) => checkProduct({ ingredientsText, ...tags });
const rank = (text) => BEST_FIRST.indexOf(check(text).verdict);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20, numRuns: 500 });

describe("any label", () => {
  it("never gets a better verdict when a gluten ingredient is added", () => {
    holds(label, gluten, (text, added) => {
      assert.equal(check(`${added}, sugar, ${text}`).verdict, "likely_gluten");
      // With commas to spare, one more does not change how the line breaks are read.
      const list = text + ", salt".repeat(MOST_WORDS);
      const least = Math.max(rank(list), BEST_FIRST.indexOf("may_contain"));
      assert.ok(rank(`${list}, ${added}`) >= least);
    });
  });

  it("is never cleared of dairy when whey is added", () => {
    holds(label, (text) => assert.match(check(`${text}, sugar, whey`).dairy, /contain/));
  });

  it("is likely gluten with a gluten allergen tag, whatever else it says", () => {
    const tags = { allergenTags: ["en:gluten"], labelTags: ["en:no-gluten"] };
    holds(anyText, (text) => assert.equal(check(text, tags).verdict, "likely_gluten"));
  });

  it("has highlights in order, inside the text, each with a reason", () => {
    holds(anyText, (text) => {
      let last = 0;
      for (const { start, end, reason } of check(text).highlights) {
        assert.ok(last <= start && start < end && end <= text.length && reason);
        last = start;
      }
    });
  });

  it("has the very words highlighted, after accents and emoji", () => {
    holds(textOf(PLAIN, [", ", " ", " &amp; "]), gluten, (before, word) => {
      const text = `${before}, ${word}, salt`;
      const { start, end } = check(text).highlights.findLast(({ concern }) => concern === "gluten");
      assert.equal(text.slice(start, end), word);
    });
  });

  it("gets a verdict for arbitrary text and tags, and a reason when it is unknown", () => {
    const tags = fc.array(anyText, { maxLength: 2 });
    holds(anyText, tags, tags, tags, (text, allergenTags, tracesTags, labelTags) => {
      const { verdict, unknownBecause } = check(text, { allergenTags, tracesTags, labelTags });
      assert.ok(BEST_FIRST.includes(verdict));
      if (verdict === "unknown") assert.ok(unknownBecause);
      if (verdict === "none_found") assert.equal(unknownBecause, null);
    });
  });
});
