import {
  classifyLine,
  findRecipeFacts,
  isMeasuredFood,
  parseIngredientLine,
  readRecipeText,
} from "../../../core.js";

const MAX_PAGE_TEXT = 300_000;
const MAX_LINES = 10_000;
const MAX_LISTS = 12;
const NEARBY_LINES = 12;
const FACTS_REACH = 1500;

const isLoneMeasure = (line) => Boolean(line?.amount?.isBare && line.amount.unit);

/** The page's lines with their offsets. One that is wholly bold works as a heading. */
function linesOf(page) {
  const bold = page.elements.filter(({ tag }) => tag === "b" || tag === "strong");
  const boldStarts = new Map(bold.map(({ start, end }) => [end, start]));
  const matches = [...page.text.matchAll(/.+/g)];
  if (matches.length > MAX_LINES) return [];
  const lines = matches.map(({ 0: text, index: start }) => {
    const end = start + text.length;
    return { ...classifyLine(text), start, end, isBold: boldStarts.get(end) <= start };
  });
  return lines.map((line, at) => ({ ...line, followsAmount: isLoneMeasure(lines[at - 1]) }));
}

const isBrief = (line) => line.tokens.length <= 16;
const isFoodItem = (line) => line.foods.length > 0 && line.kind === "phrase";
const hasAmount = (line) =>
  isBrief(line) &&
  (isMeasuredFood(line) ||
    (isFoodItem(line) && (line.followsAmount || /\d ?[a-z]{1,4}$/.test(line.text))));
const hasUnit = (line) => hasAmount(line) && line.amount?.unit !== null;
const isHeadingLine = (line) =>
  line.kind === "heading" || line.titled || (line.isBold && isBrief(line));
const isInstruction = (line) => line.kind === "step" || line.section === "steps";

const countFrom = (lines, at, span, test) => lines.slice(at, at + span).filter(test).length;

const headingsOver = (lines, test) =>
  [...lines.keys()].filter(
    (at) =>
      lines[at].section === "ingredients" &&
      (/\d/.test(lines[at].rest) || countFrom(lines, at, NEARBY_LINES, test) >= 2),
  );

/** Where ingredient lists begin. Blogs often discuss them, with no amounts, under the same heading. */
function findStarts(lines) {
  const headings = headingsOver(lines, hasAmount);
  if (headings.length > 0) return headings;

  let start = lines.findIndex(
    (line, at) =>
      hasAmount(line) &&
      countFrom(lines, at, 5, hasAmount) >= 3 &&
      countFrom(lines, at, NEARBY_LINES, hasUnit) > 0,
  );
  if (start < 0) return headingsOver(lines, isFoodItem);
  // The list may open with lines that have no amount.
  const leadsInto = (line, next) =>
    line.bulleted === next.bulleted &&
    (line.end + 1 === next.start || isFoodItem(line) || hasAmount(line));
  while (start > 0 && leadsInto(lines[start - 1], lines[start])) start--;
  return [start];
}

/** The end of the smallest element around both lines, which leaves out sidebars and footers. */
function endOfContainer(page, first, last) {
  const around = page.elements.findLast(
    ({ start, end }) => start <= first.start && end >= last.end,
  );
  return around?.end ?? page.text.length;
}

/** Whether this line, somewhere after the first step, begins what follows the recipe. */
function endsSteps(line, at, lines) {
  if (line.section === "aside" || line.section === "end") return true;
  const leavesList = lines[at - 1].bulleted && !line.bulleted;
  if (!isHeadingLine(line) && !leavesList) return false;
  return !lines.slice(at, at + 3).some((next) => isInstruction(next) || hasAmount(next));
}

/** From the start of an ingredient list to the end of its steps. */
function recipeLines(page, rest) {
  const stepsHeading = rest.findIndex((line, at) => at > 1 && line.section === "steps");
  const firstStep = rest.findIndex((line, at) => at > stepsHeading && line.kind === "step");
  const anchor = rest[firstStep] ?? rest[stepsHeading] ?? rest.findLast(hasAmount) ?? rest.at(-1);
  const limit = endOfContainer(page, rest[0], anchor);
  const lines = rest.filter((line) => line.end <= limit);
  const end = lines.findIndex(
    (line, at) => line.start > anchor.start && endsSteps(line, at, lines),
  );
  return end < 0 ? lines : lines.slice(0, end);
}

/** The steps under their own heading, for a page that has them above the list or far from it. */
function stepsApart(lines) {
  const isStep = (line) => line.kind === "step";
  const heading = lines.findIndex(
    (line, at) => line.section === "steps" && countFrom(lines, at, 3, isStep) > 0,
  );
  if (heading < 0) return [];
  const rest = lines.slice(heading);
  const end = rest.findIndex(
    (line, at) => at > 0 && (line.section === "ingredients" || endsSteps(line, at, rest)),
  );
  return rest
    .slice(1, end < 0 ? undefined : end)
    .filter((line) => isStep(line) || line.numbered || /[.!]$/.test(line.text))
    .map((line) => line.text);
}

const foodsIn = (lines) =>
  new Set(
    lines.filter(hasAmount).flatMap((line) => line.foods.slice(0, 1).map(({ food }) => food.id)),
  );

/** A page may give one recipe twice, in the post and on a card, or a dish and its sauce apart. */
function withoutRepeats(parts) {
  const foods = parts.map(foodsIn);
  const repeats = (at, other) =>
    (foods[other].size - foods[at].size || other - at) > 0 &&
    [...foods[at]].every((id) => foods[other].has(id));
  return parts.filter((_, at) => !parts.some((_, other) => repeats(at, other)));
}

/** A switch between US and metric amounts leaves both lists in the page, one after the other. */
function inOneSystem(ingredients) {
  const lines = ingredients.map((line) => parseIngredientLine(line));
  const repeatsAfter = (size, field) =>
    lines.every((line, at) => line[field] === lines[at % size][field]);
  const size = [...lines.keys()].find(
    (count) => count > 2 && lines.length % count === 0 && repeatsAfter(count, "pantryKey"),
  );
  return size && !repeatsAfter(size, "unit") ? ingredients.slice(0, size) : ingredients;
}

/** A page with no recipe markup: finds where the recipe sits and reads it as pasted text. */
export function readPlainPage({ page: flattened }) {
  const page = flattened();
  const lines = page.text.length > MAX_PAGE_TEXT ? [] : linesOf(page);
  const starts = findStarts(lines);
  if (starts.length === 0 || starts.length > MAX_LISTS) return null;
  const parts = withoutRepeats(
    starts.map((start, at) => recipeLines(page, lines.slice(start, starts[at + 1]))),
  );
  const textOf = (part, reach = 0) =>
    page.text.slice(Math.max(0, part[0].start - reach), part.at(-1).end);
  const recipe = readRecipeText(parts.map((part) => `Ingredients\n${textOf(part)}`).join("\n\n"));
  if (!recipe) return null;
  const { yieldText, ...times } = findRecipeFacts(textOf(parts.at(-1), FACTS_REACH));
  return {
    ingredients: inOneSystem(recipe.ingredients),
    steps: recipe.steps.length > 0 ? recipe.steps : stepsApart(lines),
    yields: yieldText && [yieldText],
    ...times,
  };
}
