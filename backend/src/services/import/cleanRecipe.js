import { MAX_INGREDIENT_LINES, readServings, withoutStepNumber } from "../../core.js";
import { withoutMark } from "./flattenPage.js";

const MAX_RECIPE_LENGTH = 60_000;
const MAX_FIELD_LENGTH = 200;
const HAS_WORD = /[\p{L}\p{N}]/u;

const tidy = (text) =>
  withoutMark(
    text
      .toWellFormed()
      .replace(/[\s\p{Cc}\u200b]+/gu, " ")
      .trim(),
  );
const field = (text) => (text ? tidy(text.slice(0, MAX_FIELD_LENGTH)) : null);

/** One text may hold a whole list, under headings of its own. */
function linesOf(text) {
  const lines = text.split(/[\r\n]+/).filter((line) => HAS_WORD.test(line));
  return lines.filter((line) => lines.length === 1 || !/^# \D/.test(line)).map(tidy);
}

function cleanIngredients(texts) {
  // Among several items, line breaks are only wrapping, unless an amount or a mark follows one.
  const isWrapped = (text) => texts.length > 1 && !/[\r\n][ \t]*[\d¼-¾#-]/.test(text);
  const unwrap = (text) => (isWrapped(text) ? text.replace(/\s+/g, " ") : text);
  return texts
    .flatMap((text) => linesOf(unwrap(text)))
    .map((line) =>
      line
        .replace(/^[•▢□*] ?/, "")
        .replace(/\(\(([^()]*)\)\)/g, "($1)")
        .replace(/\( ?, ?/g, "(")
        .replace(/ ?⁄ ?/g, "/")
        .replace(/ ([,)])/g, "$1"),
    );
}

/** Sites give ["3", "3 dozen"]; the bare number would pass for servings. */
function chooseYield(yields) {
  const worded = yields.map(field).filter((text) => /\p{L}/u.test(text));
  return worded.find(readServings) ?? worded[0] ?? field(yields[0]);
}

/** Turns what any reader found into plain lines; null if it is no recipe or is past the limits. */
export function cleanRecipe({ title, ingredients = [], steps = [], yields = [], ...times }) {
  const length = [...ingredients, ...steps].reduce((sum, text) => sum + text.length, 0);
  if (length > MAX_RECIPE_LENGTH) return null;
  const lines = cleanIngredients(ingredients);
  if (lines.length === 0 || lines.length > MAX_INGREDIENT_LINES) return null;
  return {
    title: field(title),
    ingredients: lines,
    steps: steps
      .flatMap(linesOf)
      .map(withoutStepNumber)
      .filter((step) => /\p{L}/u.test(step)),
    yieldText: chooseYield(yields),
    prepTime: field(times.prepTime),
    cookTime: field(times.cookTime),
    totalTime: field(times.totalTime),
  };
}
