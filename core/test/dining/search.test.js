import assert from "node:assert/strict";
import { test } from "node:test";
import { catalogRestaurants } from "../../src/dining/catalog.js";
import { searchRestaurants } from "../../src/index.js";

const idsFor = (text) => searchRestaurants(text).map(({ id }) => id);

const SPELLINGS = {
  mcdonalds: ["mcdonalds", "MCDONALD’S", "mc donalds", " McDónald's "],
  "chick-fil-a": ["chickfila", "chick fil a"],
  "pf-changs": ["pf changs", "P. F. Chang’s", "pfchangs"],
  "in-n-out": ["in n out", "in & out", "In-N-Out Burger"],
  pizzaexpress: ["pizza express"],
  "texas-roadhouse": ["texasroadhouse", "roadhouse texas"],
  kfc: ["K.F.C.", "kentucky fried"],
  chipotle: ["Chipotlé", "Chipotle on 5th Street"],
};

test("case, accents, apostrophes and spacing make no difference", () => {
  for (const [id, spellings] of Object.entries(SPELLINGS))
    for (const spelling of spellings) assert.deepEqual(idsFor(spelling), [id], spelling);
});

test("a chain stays in the results at every keystroke of its name", () => {
  for (const { id, name } of catalogRestaurants()) {
    for (const typed of [name, name.replace(/[^a-z]/gi, "")]) {
      for (let end = 1; end <= typed.length; end++)
        assert.ok(idsFor(typed.slice(0, end)).includes(id), typed.slice(0, end));
    }
  }
});

test("blank text gives every chain, and an unknown place none", () => {
  assert.equal(idsFor("  ").length, catalogRestaurants().length);
  for (const text of ["Denny's", "Papa Johns", "寿司", "A&W"])
    assert.deepEqual(idsFor(text), [], text);
});
