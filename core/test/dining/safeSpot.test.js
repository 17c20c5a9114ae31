import assert from "node:assert/strict";
import { test } from "node:test";
import { safeSpotRowSchema } from "../../src/index.js";

const faultOf = (fields) =>
  safeSpotRowSchema.safeParse({ name: "Café", rating: 4, ...fields }).error?.issues[0].message;

test("a name and a rating are enough", () => {
  assert.deepEqual(safeSpotRowSchema.parse({ name: " 寿司 Café ", rating: 1 }), {
    restaurantId: null,
    name: "寿司 Café",
    note: "",
    rating: 1,
    strictness: null,
  });
});

test("a name has 1 to 80 characters that can be seen", () => {
  for (const name of ["", "  ", "\u200b"]) assert.equal(faultOf({ name }), "empty");
  assert.equal(faultOf({ name: "a".repeat(80) }), undefined);
  assert.equal(faultOf({ name: "a".repeat(81) }), "too_long");
});

test("a note has at most 500 characters", () => {
  assert.equal(faultOf({ note: "a".repeat(500) }), undefined);
  assert.equal(faultOf({ note: "a".repeat(501) }), "too_long");
});

test("a rating is a whole number from 1 to 5", () => {
  assert.equal(faultOf({ rating: 5 }), undefined);
  for (const rating of [0, 6, 2.5, "4", null, undefined, NaN])
    assert.equal(faultOf({ rating }), "unrated");
});

test("a chain that has left the catalog is accepted, and an unknown level is not", () => {
  assert.equal(faultOf({ restaurantId: "closed-down" }), undefined);
  assert.ok(faultOf({ strictness: "lenient" }));
});
