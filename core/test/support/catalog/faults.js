import { adviseLine } from "../../../src/diet/advise.js";
import { readEntry } from "../../../src/recipes/catalog/readEntry.js";
import { unnamedInsideHeat } from "./doneness.js";
import { entrySchema } from "./entrySchema.js";
import { rubricDifficulty } from "./rubric.js";
import { replacedDairy, unlistedFoods, unusedLines } from "./stepFoods.js";
import {
  lacksOvenHeat,
  minutesNamed,
  scalableAmounts,
  unpairedTemperatures,
} from "./stepNumbers.js";

const RELAXED_DAIRY_FREE = { strictness: "relaxed", dairyFree: true };
const SOUNDS_LIKE_DAIRY = /\b(?:buttery|buttered|cheesy|milky)\b/gi;

function* lineFaults(recipe) {
  for (const line of recipe.ingredients) {
    const { food, conflicts } = adviseLine(line, RELAXED_DAIRY_FREE);
    if (!food) yield `unknown food "${line.name}"`;
    if (conflicts.includes("gluten")) yield `gluten in "${line.text}"`;
    if (conflicts.includes("dairy") && recipe.variantOf) yield `dairy in "${line.text}"`;
    if (!line.quantity && /^\d/.test(line.text)) yield `unreadable amount in "${line.text}"`;
  }
  for (const line of unusedLines(recipe)) yield `no step uses "${line.name}"`;
}

function* stepFaults(recipe) {
  for (const [at, step] of recipe.steps.entries()) {
    const place = `step ${at + 1}`;
    for (const food of unlistedFoods(step, recipe)) yield `${place} names unlisted "${food}"`;
    for (const amount of scalableAmounts(step)) yield `${place} repeats the amount "${amount}"`;
    for (const heat of unpairedTemperatures(step)) yield `${place} needs ${heat} in both °F and °C`;
  }
  if (lacksOvenHeat(recipe.steps)) yield "no step gives the oven's heat";
  const inside = unnamedInsideHeat(recipe);
  if (inside) yield `no step cooks the meat to ${inside}°F`;
  const named = Math.floor(recipe.steps.reduce((sum, step) => sum + minutesNamed(step), 0));
  if (named > recipe.totalMinutes) yield `steps take ${named} minutes, not ${recipe.totalMinutes}`;
}

function* dairyFreeFaults({ swap, steps = {} }, original, version) {
  if (original.isDairyFree) yield "the original is already dairy-free";
  for (const [name, change] of Object.entries(swap)) {
    const lines = original.ingredients.filter((line) => line.name === name).length;
    if (lines === 0) yield `swaps "${name}", which is not a line`;
    if (lines > 1 && Array.isArray(change)) yield `gives one amount to ${lines} lines of "${name}"`;
  }
  for (const number of Object.keys(steps)) {
    if (!original.steps[number - 1]) yield `rewrites step ${number}, which does not exist`;
  }
  const replaced = original.ingredients.filter((line) => Object.hasOwn(swap, line.name));
  const texts = [
    ["title", version.title],
    ["summary", version.summary],
    ...version.steps.map((step, at) => [`step ${at + 1}`, step]),
  ];
  for (const [place, text] of texts) {
    const left = [...replacedDairy(text, replaced), ...(text.match(SOUNDS_LIKE_DAIRY) ?? [])];
    for (const food of left) yield `${place} still names "${food}"`;
  }
}

/** Everything that is wrong with an entry of a catalog file, each fault led by its recipe's id. */
export function faultsOf(entry) {
  const shape = entrySchema.safeParse(entry);
  if (!shape.success) {
    return shape.error.issues.map(
      ({ path, message }) => `${entry.id}: ${path.join(".")}: ${message}`,
    );
  }
  const [original, version] = readEntry(entry);
  const faults = new Set([...lineFaults(original), ...stepFaults(original)]);
  const difficulty = rubricDifficulty(entry);
  if (difficulty !== entry.difficulty) faults.add(`the rubric makes it ${difficulty}`);
  const ofVersion = version
    ? [
        ...lineFaults(version),
        ...stepFaults(version),
        ...dairyFreeFaults(entry.dairyFree, original, version),
      ]
    : [];
  return [
    ...[...faults].map((fault) => `${original.id}: ${fault}`),
    ...[...new Set(ofVersion)]
      .filter((fault) => !faults.has(fault))
      .map((fault) => `${version.id}: ${fault}`),
  ];
}
