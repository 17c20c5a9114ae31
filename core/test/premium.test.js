import assert from "node:assert/strict";
import { test } from "node:test";
import { entitlementAt, mayUse, NO_ENTITLEMENT, subscribe } from "../src/index.js";

const day = (date, month = 0, year = 2027) => new Date(year, month, date, 12);
const trial = subscribe(NO_ENTITLEMENT, "monthly", day(1));

test("the first purchase is a 7-day trial, which a change of plan doesn't extend", () => {
  const end = day(8).toISOString();
  assert.deepEqual(trial, { active: true, plan: "monthly", trialEndsAt: end, expiresAt: end });
  assert.deepEqual(subscribe(trial, "yearly", day(5)), { ...trial, plan: "yearly" });
});

test("an entitlement lapses at its end, and a later purchase gets no second trial", () => {
  assert.equal(entitlementAt(trial, day(7)).active, true);
  assert.deepEqual(entitlementAt(trial, day(8)), { ...trial, active: false, plan: "none" });
  assert.deepEqual(subscribe(trial, "monthly", day(10)), {
    ...trial,
    expiresAt: day(10, 1).toISOString(),
  });
  assert.equal(subscribe(trial, "yearly", day(10)).expiresAt, day(10, 0, 2028).toISOString());
});

for (const [feature, limit] of Object.entries({
  imports: 3,
  stores: 1,
  safeSpots: 5,
  photoAdd: 0,
})) {
  test(`${feature}: a free user gets ${limit}, and Premium has no limit until it lapses`, () => {
    const may = (used, entitlement, now = day(2)) => mayUse({ feature, used, entitlement, now });
    assert.equal([0, 1, 2, 3, 4, 5, 6].filter((used) => may(used, NO_ENTITLEMENT)).length, limit);
    assert.equal(may(100, trial), true);
    assert.equal(may(limit, trial, day(9)), false);
  });
}
