import { pantryKeyOf } from "../../foods/readFoodName.js";
import { memoize } from "../../memo.js";
import { withFlags } from "../guidance/flags.js";
import { parseAmount } from "../lines/parseAmount.js";

const OPTIONAL = "optional";

// The same few hundred amounts make up thousands of lines.
const amountOf = memoize((amount) => parseAmount(amount));

function buildLine([amount, name, remark = ""]) {
  const optional = remark.startsWith(OPTIONAL);
  return {
    ...amountOf(amount),
    name,
    note: (optional ? remark.slice(OPTIONAL.length + 1).trim() : remark) || null,
    optional,
    pantryKey: pantryKeyOf(name),
    text: `${amount} ${name}${remark && `, ${remark}`}`.trim(),
  };
}

// Recipes share equal lines, so that "1/2 tsp salt" is read and judged once.
const readLine = memoize(buildLine, (line) => line.join("\n"));

function originalOf(entry) {
  return {
    id: entry.id,
    source: "catalog",
    sourceUrl: null,
    variantOf: null,
    title: entry.title,
    keywords: entry.keywords ?? [],
    summary: entry.summary,
    meals: entry.meals,
    cuisine: entry.cuisine,
    art: entry.art,
    baseServings: entry.servings,
    prepMinutes: entry.prep,
    cookMinutes: entry.cook,
    restMinutes: entry.rest,
    difficulty: entry.difficulty,
    ingredients: entry.ingredients.map((line) => readLine(line)),
    steps: entry.steps,
  };
}

/** A name keeps the line's amount and note, a whole line replaces it, and null drops it. */
function swapLine([amount, name, remark], change) {
  if (change === null) return [];
  const line = Array.isArray(change) ? change : [amount, change, remark];
  return { ...readLine(line), substitutedFrom: name };
}

function dairyFreeVersionOf(original, { ingredients, dairyFree: changes }) {
  const swaps = new Map(Object.entries(changes.swap));
  return {
    ...original,
    id: `${original.id}-dairy-free`,
    variantOf: original.id,
    title: changes.title ?? original.title,
    summary: changes.summary ?? original.summary,
    ingredients: original.ingredients.flatMap((line, at) =>
      swaps.has(line.name) ? swapLine(ingredients[at], swaps.get(line.name)) : line,
    ),
    steps: original.steps.map((step, at) => changes.steps?.[at + 1] ?? step),
  };
}

/** The recipes in one entry of a catalog file: the original, then its dairy-free version if any. */
export function readEntry(entry) {
  const original = originalOf(entry);
  const versions = entry.dairyFree ? [original, dairyFreeVersionOf(original, entry)] : [original];
  return versions.map(withFlags);
}
