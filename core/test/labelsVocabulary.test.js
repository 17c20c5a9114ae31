import assert from "node:assert/strict";
import { describe, it } from "node:test";
import watchWords from "../data/labels/watch-words.json" with { type: "json" };
import { LANGUAGES, keysOf } from "../src/diet/labels/lexicon.js";
import { allFoods, foodById } from "../src/foods/dictionary.js";
import { wordsKey } from "../src/foods/tokenize.js";
import { checkProduct } from "../src/index.js";

const languages = Object.values(LANGUAGES);

describe("the label vocabulary", () => {
  it("points only at foods that exist, since a word with no food reads as harmless", () => {
    const groups = languages.flatMap(({ foods, vague, slips }) => [foods, vague, slips ?? {}]);
    const ids = [...groups, ...Object.values(watchWords)].flatMap(Object.keys);
    assert.deepEqual(
      ids.filter((id) => !foodById(id)),
      [],
    );
  });

  it("gives no word two foods in one language, also without its accents", () => {
    for (const { foods } of languages) {
      const keys = Object.values(foods).flatMap((lines) => [...new Set(keysOf(lines))]);
      assert.deepEqual(
        keys.filter((key, at) => keys.indexOf(key) !== at),
        [],
      );
    }
  });

  it("keys its words as the tokenizer reads them", () => {
    const lines = languages.flatMap(({ foods, cues, harmless, fillers }) =>
      [Object.values(foods), Object.values(cues), harmless, fillers].flat(2),
    );
    assert.deepEqual(keysOf(lines), lines.join(",").split(",").map(wordsKey));
  });

  for (const [concern, field] of [
    ["gluten", "verdict"],
    ["dairy", "dairy"],
  ]) {
    it(`clears no name that the food dictionary says has ${concern}`, () => {
      const cleared = allFoods()
        .filter((food) => food[concern] === "contains")
        .flatMap((food) => food.names)
        .filter(
          (name) =>
            checkProduct({ ingredientsText: `sugar, ${name}, water` })[field] === "none_found",
        );
      assert.deepEqual(cleared, []);
    });
  }
});
