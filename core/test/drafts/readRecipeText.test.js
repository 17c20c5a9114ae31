import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { findLink, MAX_RECIPE_TEXT_LENGTH, readRecipeText } from "../../src/index.js";

const RUNS = { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };
const LINES = ["200 g noodles", "2 eggs", "1 tbsp soy sauce"];
const STEPS = ["Boil the noodles.", "Stir in the rest."];
const marked = (mark, lines) => lines.map((line) => mark + line).join("\n");
const CLEAN = `Quick supper\n\nIngredients\n${marked("", LINES)}\n\nMethod\n${marked("", STEPS)}`;

const SAME_RECIPE = {
  headings: CLEAN,
  "Windows line ends": CLEAN.replaceAll("\n", "\r\n"),
  "double spacing": CLEAN.replaceAll("\n", "\n \n"),
  "no headings or blank lines": ["Quick supper", ...LINES, ...STEPS].join("\n"),
  Markdown: `# Quick supper\n**Ingredients:**\n${marked("- [ ] ", LINES)}\n## Steps\n${marked("1. ", STEPS)}`,
  "a numbered list": `Quick supper\nINGREDIENTS (serves 2)\n${marked("1) ", LINES)}\nDIRECTIONS -\n${marked("Step 1: ", STEPS)}`,
  "emoji, nutrition and chatter": `🔥 Quick supper 🔥\n\n420 calories\n43g protein\n5g sugar\n\n${marked("👩🏽‍🍳 ", LINES)}\n.\n${marked("1️⃣ ", STEPS)}\n\nFollow me for more noodles!\n#easy #dinner`,
  "a pointer and a credit": `Recipe below 👇\n\n${CLEAN}\n\nRecipe by @cook`,
  "group names": `Quick supper\n\nBase\n${marked("- ", LINES.slice(0, 2))}\n\nFor the sauce:\n${LINES[2]}\n\n${marked("", STEPS)}`,
  "one line with commas": `Quick supper! Ingredients: ${LINES.join(", ")} Method: 1. ${STEPS[0]} 2. ${STEPS[1]} #food`,
  "one line with only spaces": `Quick supper Ingredients: ${LINES.join(" ")}. ${STEPS.join(" ")}`,
  "amounts above their names": CLEAN.replace(/(200 g|2|1 tbsp) /g, "$1\n"),
  "amounts below their names": CLEAN.replace(/(200 g|2|1 tbsp) (.+)/g, "$2\n$1"),
};

for (const [name, text] of Object.entries(SAME_RECIPE)) {
  test(`reads a recipe with ${name}`, () => {
    const { title, ingredients, steps } = readRecipeText(text);
    assert.deepEqual([title, ingredients, steps], ["Quick supper", LINES, STEPS]);
  });
}

const DOUBTFUL = [
  "Flour",
  "Toast",
  "Wrap of your choice",
  "Stir fry sauce",
  "Slice of bread",
  "Serve with naan",
  "Grandma's zorblax",
  "Flour for dusting the work surface and the rolling pin",
  "Optional: croutons",
  "For the topping: breadcrumbs",
  "Soy sauce (link in bio)",
  "30 g protein",
  "2 minute noodles",
  "Top with crushed pretzels",
  "Sprinkle of panko or any other crumbs that you have around.",
  "Roll mix or 2 cups of biscuit mix, whichever you have",
];

test("a doubtful line is kept wherever it stands in a list", () => {
  for (const line of DOUBTFUL) {
    for (const [heading, mark] of [
      ["Ingredients\n", ""],
      ["Ingredients\n", "- "],
      ["Supper\n\n", ""],
      ["", "• "],
    ]) {
      for (const lines of [
        [line, ...LINES],
        [LINES[0], line, LINES[1]],
        [...LINES, line],
      ]) {
        const text = heading + marked(mark, lines);
        assert.deepEqual(readRecipeText(text).ingredients, lines, text);
      }
    }
  }
});

test("a first line that is a food is not lost as the title", () => {
  for (const gap of ["\n", "\n\n"]) {
    const lines = ["Spaghetti", ...LINES];
    assert.deepEqual(readRecipeText(lines.join(gap)).ingredients, lines);
  }
});

test("a list with no amounts, and one that follows the steps, are read", () => {
  assert.deepEqual(readRecipeText("Bread\nButter\nHam").ingredients, ["Bread", "Butter", "Ham"]);
  for (const topping of [
    ["50 g panko", "Parsley"],
    ["Panko", "Parsley"],
  ]) {
    const { ingredients } = readRecipeText(`${CLEAN}\n\nTopping:\n${marked("", topping)}`);
    assert.deepEqual(ingredients, [...LINES, ...topping]);
  }
});

test("a sentence among the steps is a step, even if it names no food", () => {
  const steps = [STEPS[0], "It should be done after about ten minutes or a little more.", STEPS[1]];
  assert.deepEqual(readRecipeText(`${marked("", LINES)}\n\n${marked("", steps)}`).steps, steps);
});

test("stated servings and times are found, and a step's time is not taken for one", () => {
  const { yieldText, prepTime, cookTime, ingredients } = readRecipeText(
    `Serves 2\nPrep: 5 min\n${marked("", LINES)}\nCook 3 minutes.`,
  );
  assert.deepEqual(
    [yieldText, prepTime, cookTime, ingredients],
    ["Serves 2", "5 min", null, LINES],
  );
});

test("text with no ingredient list, or past the limit, gives null", () => {
  const texts = [
    "",
    null,
    "Best chicken sandwich ever 🍗 #chicken",
    "3 ingredient cookies\n15 minute pasta",
    "500 calories\n40g protein\n12g fat",
    "You'll need\nHot sauce: https://shop.example/1\nLoaf pan: https://shop.example/2",
    "Visit us\n12 High Street\n7 days a week",
    CLEAN.padEnd(MAX_RECIPE_TEXT_LENGTH + 1),
  ];
  for (const text of texts) assert.equal(readRecipeText(text), null, text);
});

test("any text gives plain lines or null", () => {
  const pieces = [
    ...LINES,
    ...STEPS,
    ...DOUBTFUL,
    "\n",
    "\n\n",
    "Ingredients:",
    "Method:",
    "Notes",
    "- ",
    "1. ",
    "½",
    "(",
    ")",
    ", ",
    "🥚",
    "#",
    "https://",
    "constructor",
  ];
  const piece = fc.oneof(
    fc.constantFrom(...pieces),
    fc.constant("\n"),
    fc.string({ unit: "binary" }),
  );
  const property = fc.property(fc.array(piece, { maxLength: 50, size: "max" }), (parts) => {
    const text = parts.join("");
    const { ingredients = [], steps = [] } = readRecipeText(text) ?? {};
    for (const line of [...ingredients, ...steps]) assert.match(line, /^\S[^\n]*$/);
    assert.match(findLink(text) ?? "http://", /^https?:\/\//);
  });
  fc.assert(property, RUNS);
});
