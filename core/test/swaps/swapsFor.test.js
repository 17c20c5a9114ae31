import assert from "node:assert/strict";
import { test } from "node:test";
import { allFoods } from "../../src/foods/dictionary.js";
import { adviseIngredient, adviseLine, parseIngredientLine, swapsFor } from "../../src/index.js";
import { converted, PROFILES } from "../support/conversion.js";
import { DAIRY_FREE, MODERATE, RELAXED, STRICT } from "../support/recipes.js";

const IMPOSSIBLE =
  /gluten-free (?:dairy-free )?(?:wheat|barley|rye|spelt|malt|seitan|couscous)\b|dairy-free (?:whey|casein|lactose|all-butter|whole.milk)/;
const ruledOut = (names, profile) =>
  names.filter((name) => adviseIngredient(name, profile).conflicts.length > 0);

for (const [name, profile, first] of [
  ["soy sauce", STRICT, "gluten-free tamari"],
  ["pearl barley", STRICT, "brown rice"],
  ["whole wheat spaghetti", STRICT, "gluten-free spaghetti"],
  ["macaroni noodles", STRICT, "gluten-free macaroni noodles"],
  ["breaded cod", STRICT, "gluten-free breaded cod"],
  ["Oreos", STRICT, "gluten-free sandwich cookies"],
  ["couscous", STRICT, "certified gluten-free quinoa"],
  ["couscous", RELAXED, "quinoa"],
  ["regular oats", MODERATE, "gluten-free oats"],
  ["croissant", STRICT, "gluten-free croissant"],
  ["croissant", DAIRY_FREE, "gluten-free dairy-free croissant"],
  ["gluten-free croissant", DAIRY_FREE, "gluten-free dairy-free croissant"],
  ["raita", { ...RELAXED, dairyFree: true }, "dairy-free raita"],
  ["Baileys", { ...RELAXED, dairyFree: true }, "dairy-free Irish cream"],
  ["whey", DAIRY_FREE, "pea protein"],
  ["seitan", STRICT, null],
]) {
  test(`${name} gives ${first ?? "no swap"}`, () => {
    assert.equal(swapsFor(name, profile)[0].name, first);
  });
}

test("a food that suits the profile, or is unrecognised, is offered nothing", () => {
  assert.deepEqual(swapsFor("butter", STRICT), []);
  assert.deepEqual(swapsFor("regular oats", RELAXED), []);
  assert.deepEqual(swapsFor("zorblat", DAIRY_FREE), []);
});

test("a dairy swap keeps to the gluten level, and says what it brings", () => {
  const offered = swapsFor("milk", DAIRY_FREE).filter(({ name }) => name);
  assert.deepEqual(
    offered.map(({ name, brings }) => [name, ...brings]),
    [["soy milk", "soy"], ["certified gluten-free oat milk"], ["almond milk", "nuts"]],
  );
});

test("a swap doesn't bring in what the original already has", () => {
  const broughtBy = (name) => swapsFor(name, DAIRY_FREE)[0].brings;
  assert.deepEqual(["soy sauce", "kecap manis", "Marmite"].map(broughtBy), [[], [], ["soy"]]);
});

for (const profile of PROFILES) {
  const label = `${profile.strictness}${profile.dairyFree ? ", dairy-free" : ""}`;

  test(`every ruled-out name is offered only what suits (${label})`, () => {
    for (const name of ruledOut(
      allFoods().flatMap(({ names }) => names),
      profile,
    )) {
      const swaps = swapsFor(name, profile);
      assert.ok(swaps.length > 0 && swaps.every(({ note }) => note), name);
      for (const swap of swaps.filter((each) => each.name)) {
        const { food, conflicts, gluten } = adviseIngredient(swap.name, profile);
        assert.ok(food && !conflicts.length && gluten !== "buy_labelled", `${name}: ${swap.name}`);
        assert.doesNotMatch(swap.name, IMPOSSIBLE);
      }
    }
  });

  test(`every ruled-out food's line is swapped or warned about (${label})`, () => {
    for (const name of ruledOut(
      allFoods().map((food) => food.name),
      profile,
    )) {
      const { ingredients, lines } = converted({ lines: [`100 g ${name}`] }, profile);
      const [line] = ingredients;
      if (line.warning) continue;
      assert.ok(line.substitutedFrom && line.swapNote, name);
      // The editor holds a line as text, so the swap must survive being read again.
      const { food, conflicts } = adviseLine(parseIngredientLine(lines[0]), profile);
      assert.ok(food && conflicts.length === 0, `${name}: ${lines[0]}`);
    }
  });
}
