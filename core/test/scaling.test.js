import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  addAmounts,
  MAX_SERVINGS,
  MIN_SERVINGS,
  parseAmount,
  parseIngredientLine,
  scaledAmount,
  scaledName,
} from "../src/index.js";

const AMOUNTS = [
  ["200 g", 4, 6, "300 g"],
  ["2 1/2 cups", 2, 4, "5 cups"],
  ["1 cup (180 g)", 2, 4, "2 cups (360 g)"],
  ["¼ tsp", 4, 1, "a pinch"],
  ["¼ tsp", 4, 2, "⅛ tsp"],
  ["0.1 l", 1, 3, "300 ml"],
  ["1 cup", 4, 6, "1½ cups"],
  ["2 cups", 4, 1, "½ cup"],
  ["¼ cup", 4, 2, "2 tbsp"],
  ["1 tbsp", 6, 1, "½ tsp"],
  ["1 lb", 8, 1, "2 oz"],
  ["25 g", 4, 2, "13 g"],
  ["1 g", 24, 1, "0.04 g"],
  ["1", 24, 1, "¼"],
  ["2-3 cloves", 2, 4, "4–6 cloves"],
  ["1 can (400 g/14 oz)", 2, 4, "2 cans (400 g/14 oz)"],
  ["2 (about 450 g)", 2, 4, "4 (900 g total)"],
  ["½ cup (1 stick) plus 2 tbsp", 2, 4, "1 cup + 4 tbsp"],
  ["3/8 cup", 4, 4, "⅜ cup"],
  ["12.5 g", 4, 4, "12.5 g"],
  ["1.2 kg", null, 6, "1.2 kg"],
  ["", 4, 8, ""],
];

for (const [written, base, target, shown] of AMOUNTS) {
  test(`"${written}" for ${base} is "${shown}" for ${target}`, () => {
    assert.equal(scaledAmount(parseAmount(written), base, target), shown);
  });
}

test("no scaled amount shows as zero", () => {
  const servings = fc.integer({ min: MIN_SERVINGS, max: MAX_SERVINGS });
  const amount = fc.record({
    quantity: fc.integer({ min: 1, max: 400 }).map((hundredths) => hundredths / 100),
    unit: fc.constantFrom(null, "tsp", "cup", "g", "kg", "l", "lb", "pint", "can"),
  });
  fc.assert(
    fc.property(
      amount,
      servings,
      servings,
      (line, base, target) => parseAmount(scaledAmount(line, base, target)).quantity > 0,
    ),
    { seed: 3, numRuns: 2000 },
  );
});

test("names agree in number", () => {
  const named = (line, target) => scaledName(parseIngredientLine(line), 2, target);
  assert.equal(named("1 egg", 6), "eggs");
  assert.equal(named("2 eggs", 1), "egg");
  assert.equal(named("2 bay leaves", 1), "bay leaf");
  assert.equal(named("2 red chillies", 1), "red chilli");
  assert.equal(named("1 rack of lamb", 4), "racks of lamb");
  assert.equal(named("1 lemon or lime", 4), "lemons or limes");
  assert.equal(named("1 red or yellow pepper", 4), "red or yellow peppers");
  assert.equal(named("1 cup rice", 4), "rice");
});

test("like units add up and unlike units stay apart", () => {
  const total = (...amounts) => addAmounts(amounts.map(parseAmount));
  assert.deepEqual(total("300 g", "200 g", ""), [{ quantity: 500, unit: "g" }]);
  assert.deepEqual(total("500 g", "1 kg"), [{ quantity: 1.5, unit: "kg" }]);
  assert.deepEqual(total("200 g", "1 cup", "2", "3"), [
    { quantity: 200, unit: "g" },
    { quantity: 1, unit: "cup" },
    { quantity: 5, unit: null },
  ]);
});
