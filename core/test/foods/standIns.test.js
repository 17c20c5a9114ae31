import assert from "node:assert/strict";
import { test } from "node:test";
import { pantryCovers } from "../../src/index.js";
import { STRICT } from "../support/recipes.js";

for (const [owned, needed, covers] of [
  ["acv", "apple cider vinegar", true],
  ["semi skimmed", "milk", true],
  ["chopped tomatoes", "canned tomatoes", true],
  ["chicken legs", "chicken drumsticks", true],
  ["dried chickpeas", "chickpeas", true],
  ["canned chickpeas", "dried chickpeas", false],
  ["strawberry yogurt", "plain yogurt", false],
  ["canned salmon", "salmon fillets", false],
  ["powdered peanut butter", "peanut butter", false],
]) {
  test(`"${owned}" ${covers ? "can" : "cannot"} be used as "${needed}"`, () => {
    assert.equal(pantryCovers(owned, needed, STRICT), covers);
  });
}
