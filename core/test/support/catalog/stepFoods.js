import { lineageOf } from "../../../src/foods/dictionary.js";
import { foodsMentioned } from "../../../src/foods/foodsMentioned.js";
import { readFoodName } from "../../../src/foods/readFoodName.js";
import { wordsKey } from "../../../src/foods/tokenize.js";

const SAYS_NOTHING = ["or", "and", "of", "gluten", "dairy", "free", "ground", "fresh", "dried"];
// In a step these name an action, or what the cook has just made, and not something bought.
const MADE_OR_DONE = [
  "batter",
  "cake",
  "crumb",
  "crumble",
  "crust",
  "curd",
  "dough",
  "loaf",
  "mash",
  "roll",
  "roux",
  "toast",
  "wrap",
];

const COOKWARE =
  /^[ -](pan|tin|dish|plate|cup|case|liner|iron|maker|cutter|stone|sheet|scoop|knife|press)/;

const padded = (text) => ` ${wordsKey(text)} `;
const wordsOf = (text) => wordsKey(text).split(" ");
const usesOf = (line) => readFoodName(line.name).foods.flatMap((food) => lineageOf(food));

/** The lines that no step names, by a word of their own or as what they are ("the cheese"). */
export function unusedLines({ ingredients, steps }) {
  const text = steps.join(" ");
  const mentioned = new Set(foodsMentioned(text).map(({ food }) => food.id));
  return ingredients.filter((line) => {
    // "Sesame oil" in a step is no use of the olive oil.
    const rest = ingredients
      .map((other) => padded(other.name))
      .filter((name) => !padded(line.name).includes(name))
      .reduce((left, name) => left.replaceAll(name, " "), padded(text));
    const isNamed = (word) => !SAYS_NOTHING.includes(word) && rest.includes(` ${word} `);
    return !wordsOf(line.name).some(isNamed) && !usesOf(line).some(({ id }) => mentioned.has(id));
  });
}

/** Whether a mention is a short way to name a line: "the flour" for gluten-free flour. */
function refersTo({ food, phrase }, line) {
  return (
    wordsOf(phrase).every((word) => wordsOf(line.name).includes(word)) ||
    usesOf(line).some(({ id }) => id === food.id)
  );
}

function concernsIn(text) {
  return foodsMentioned(text)
    .filter(({ food }) => food.gluten === "contains" || food.dairy === "contains")
    .filter(({ end }) => !COOKWARE.test(text.slice(end)))
    .map(({ food, start, end }) => ({ food, phrase: text.slice(start, end) }));
}

/** The gluten and dairy foods that a step names and that are neither a line nor the dish itself. */
export function unlistedFoods(step, { title, ingredients }) {
  const dish = wordsOf(title);
  return concernsIn(step)
    .filter(
      ({ phrase }) => !wordsOf(phrase).every((word) => [...dish, ...MADE_OR_DONE].includes(word)),
    )
    .filter((mention) => !ingredients.some((line) => refersTo(mention, line)))
    .map(({ phrase }) => phrase);
}

/** The places where a dairy-free version's text still names dairy lines that it replaced. */
export function replacedDairy(text, replacedLines) {
  return concernsIn(text)
    .filter(({ food }) => food.dairy === "contains")
    .filter((mention) => replacedLines.some((line) => refersTo(mention, line)))
    .map(({ phrase }) => phrase);
}
