import { readFoodName } from "../../foods/readFoodName.js";
import { parseIngredientLine } from "../lines/parseIngredientLine.js";
import { isMeasuredFood } from "./classifyLine.js";
import { MAX_INGREDIENT_LINES, MAX_RECIPE_TEXT_LENGTH } from "./limits.js";
import { findRecipeFacts } from "./recipeFacts.js";
import { splitLines } from "./splitLines.js";

const LONGEST_TITLE = 90;
const LONGEST_LIST_LINE = 14;

const hasFood = (line) => line.foods.length > 0;
const isMarked = (line) => line.bulleted || line.numbered;
const isBrief = (line) => line.tokens.length <= LONGEST_LIST_LINE;
const isSentence = (line) => line.tokens.length > 6 && /[.!?]$/.test(line.text);
const isListedAmount = (line) => isMeasuredFood(line) && (line.bulleted || !isSentence(line));
const isNamedFood = (line) => line.kind === "phrase" && hasFood(line);

const isNutrition = (line) => line?.kind === "nutrition";
const isCapitals = ({ text }) => text === text.toUpperCase() && text !== text.toLowerCase();

const continuesNutrition = (line, above) =>
  isNutrition(above[above.length - 1]) &&
  /^[\d.,: mg]*(?:sugars?|salt)[\d.,: mg]*$/i.test(line.text);

/** Runs of lines between blanks and headings, each with the section that it falls under. */
function groupParagraphs(lines) {
  const paragraphs = [{ section: null, lines: [] }];
  let main = null;
  for (const line of lines) {
    const current = paragraphs[paragraphs.length - 1];
    if (line.kind === "heading") {
      const isMain = line.section === "ingredients" || line.section === "steps";
      main = isMain ? line.section : null;
      paragraphs.push({ section: main ?? "aside", lines: [], followsHeading: true });
    } else if (line.kind === "blank") {
      if (current.lines.length) paragraphs.push({ section: main, lines: [] });
    } else if (!continuesNutrition(line, current.lines)) current.lines.push(line);
  }
  return paragraphs;
}

function isList({ section, lines, followsHeading }) {
  if (section === "aside") return lines.some((line) => isListedAmount(line) && hasFood(line));
  if (lines[0]?.kind === "label" && lines[1] && isNamedFood(lines[1])) return true;
  if (section === "steps") return lines.some((line) => isListedAmount(line) && !line.numbered);
  if (lines.some(isListedAmount) || (section === "ingredients" && followsHeading)) return true;
  return lines.filter(isNamedFood).length >= Math.max(3, lines.length / 2);
}

/** Inside a list every line is an ingredient unless it is plainly something else. */
function roleInList(line, { lines, section }) {
  if (isNutrition(line)) {
    // Alone among foods, "30 g protein" is protein powder.
    const isAlone = lines.filter(isNutrition).length === 1 && line.tokens.length <= 3;
    return isAlone && line.amount?.unit ? "ingredient" : null;
  }
  if (line.kind === "step" || (section === "steps" && line.numbered)) return "step";
  if (line.kind === "amount") return line.amount.isBare && !hasFood(line) ? null : "ingredient";
  if (line.kind === "chatter")
    return hasFood(line) && (line.bulleted || isBrief(line)) ? "ingredient" : null;
  if (line.kind === "hint") return hasFood(line) ? "ingredient" : "step";
  const at = lines.indexOf(line);
  if (line.kind === "phrase") {
    const standsApart =
      lines[1] && (isMarked(lines[1]) || (isCapitals(line) && !isCapitals(lines[1])));
    return at === 0 && !isMarked(line) && standsApart && !/\d/.test(line.text)
      ? null
      : "ingredient";
  }
  if (/^\(.*\)$/.test(line.text) && !isBrief(line)) return "step";
  const isAmid = lines.slice(0, at).some(isMeasuredFood) && lines.slice(at).some(isMeasuredFood);
  const isItem = isSentence(line)
    ? hasFood(line) && (line.bulleted || line.foods[0].start <= line.tokens[2].start)
    : hasFood(line) || line.bulleted;
  return isAmid || isItem ? "ingredient" : "step";
}

/** After a list, a stray "crusty bread" is still an ingredient, until the steps begin. */
function roleOutsideList(line, { section, lines }, recipe) {
  if (section === "aside" || isNutrition(line) || line.amount?.isBare) return null;
  if (line.kind === "chatter") return section === "steps" && isMarked(line) ? "step" : null;
  if (section === "steps" || line.kind === "step" || line.kind === "hint") return "step";
  const isListOpen = section === "ingredients" && !recipe.steps.length;
  if (!recipe.ingredients.length && !isListOpen) return null;
  if (line.kind === "prose") {
    if (isListOpen && (line.bulleted || (hasFood(line) && !isSentence(line)))) return "ingredient";
    const isAmongSteps = lines.some(({ kind }) => kind === "step");
    return hasFood(line) || line.numbered || isAmongSteps ? "step" : null;
  }
  if (isMarked(line)) return isListOpen || line.bulleted ? "ingredient" : "step";
  // Where the list has bullets, a line without one needs a food in it to belong.
  const matchesList = isListOpen && !recipe.ingredients.some(isMarked);
  return (matchesList || hasFood(line)) && !/[!?]$/.test(line.text) ? "ingredient" : null;
}

function findTitle(lines) {
  const end = lines.findIndex((line) => line.section === "ingredients" || isListedAmount(line));
  const first = lines
    .slice(0, end < 0 ? 1 : end)
    .find((line) => !["blank", "noise", "nutrition", "chatter"].includes(line.kind));
  const isTitle = first && first.kind !== "heading" && !first.bulleted && !/[.:]$/.test(first.text);
  return isTitle && first.text.length <= LONGEST_TITLE ? first : null;
}

/** "Spaghetti" straight above "2 eggs" may be the dish or its first ingredient, so it is both. */
function couldBeIngredient({ text }) {
  const { name, unit } = parseIngredientLine(text);
  const { foods, unknownWords } = readFoodName(name);
  return (
    Boolean(unit) ||
    (foods.length === 1 && !unknownWords.length && foods[0].category !== "prepared")
  );
}

function sortLines(lines, title) {
  const recipe = { ingredients: [], steps: [] };
  for (const paragraph of groupParagraphs(lines)) {
    const roleOf = isList(paragraph) ? roleInList : roleOutsideList;
    for (const line of paragraph.lines) {
      if (line.kind === "noise" || line.kind === "label") continue;
      if (line === title && !couldBeIngredient(line)) continue;
      const role = roleOf(line, paragraph, recipe);
      const hasBegun = recipe.ingredients.length > 0 || paragraph.section !== null;
      if (role === "ingredient") recipe.ingredients.push(line);
      if (role === "step" && hasBegun) recipe.steps.push(line);
    }
  }
  return recipe;
}

/**
 * Reads a caption or a pasted recipe into `{ title, ingredients, steps, yieldText, prepTime,
 * cookTime, totalTime }`, all as written and null when absent. A doubtful line is kept, since a
 * lost one could hide gluten. Null when there is no ingredient list, or past the limits.
 */
export function readRecipeText(text) {
  if (typeof text !== "string" || text.length > MAX_RECIPE_TEXT_LENGTH) return null;
  const lines = splitLines(text);
  const title = findTitle(lines);
  const { ingredients, steps } = sortLines(lines, title);
  const evidence = ingredients.filter(
    (line) => isMeasuredFood(line) || (hasFood(line) && !line.linked),
  );
  const isHeaded = lines.some((line) => line.section === "ingredients") && ingredients.length > 1;
  if (evidence.length < (isHeaded ? 1 : 2) || ingredients.length > MAX_INGREDIENT_LINES)
    return null;
  return {
    title: title?.text.replace(/[!? ]+$/, "") ?? null,
    ingredients: ingredients.map((line) => line.text),
    steps: steps.map((line) => line.text),
    ...findRecipeFacts(lines.map((line) => line.text).join("\n")),
  };
}
