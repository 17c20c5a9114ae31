import { readFoodName } from "../../foods/readFoodName.js";
import { isWorse } from "../../foods/severity.js";
import { findCue } from "./cues.js";
import { packTerms } from "./packTerms.js";
import { isClearlyLarger } from "./panels.js";

const MAX_FOODS_IN_A_NAME = 3;
const FINISHED_GOODS = ["bakery", "condiments", "drinks", "prepared", "snacks"];

const isFood = ({ kind, food }) => kind === "food" && food.category !== "additives";
const isInName = ({ role, kind }) => role === "name" && kind !== "unknown";
const isFiller = ({ kind }) => ["descriptor", "and", "or"].includes(kind);
const isAmount = ({ kind, text }) => kind === "descriptor" && /^\d/.test(text);
const isWarning = ({ gluten, dairy }) =>
  ["contains", "oats"].includes(gluten) || dairy === "contains";

/** The known words around the food in the largest print, and the term that follows them. */
function nameAmong(terms) {
  const foods = terms.filter((term) => isFood(term) && isInName(term) && !term.food.staple);
  if (foods.length === 0) return null;
  const largest = foods.reduce((best, term) => (term.line.size >= best.line.size ? term : best));
  let from = terms.indexOf(largest);
  let to = from + 1;
  while (from > 0 && isInName(terms[from - 1])) from--;
  while (to < terms.length && isInName(terms[to])) to++;
  return { name: terms.slice(from, to), next: terms[to] };
}

/** "Rice Zorbs" are not rice. Read as rice, they would pass for gluten-free. */
function endsInUnknownWord({ name, next }) {
  if (next?.kind !== "unknown" || next.role !== "name") return false;
  const noun = name.findLast(isFood);
  if (next.line === noun.line) return true;
  const isNextLine = name.at(-1).line === noun.line && !isClearlyLarger(noun.line, next.line);
  return (
    isNextLine && noun.food.gluten !== "contains" && !FINISHED_GOODS.includes(noun.food.category)
  );
}

function isListOrRemark(name) {
  const [{ tokens }, ...otherFoods] = name.filter(isFood);
  if (otherFoods.length > 0) return otherFoods.length >= MAX_FOODS_IN_A_NAME;
  const after = name.slice(name.findIndex(isFood) + 1).flatMap((term) => term.tokens);
  const vague = findCue("tooVague", tokens);
  return Boolean(findCue("flavors", after)) || (vague?.from === 0 && vague.to === tokens.length);
}

const textOf = (terms) => terms.map((term) => term.text).join(" ");

/** The dictionary's name for one known food. Anything else keeps the pack's own words. */
function wordingOf(name) {
  const { food } = readFoodName(textOf(name));
  if (food && new Set(name.flatMap((term) => term.food ?? [])).size === 1) return food.name;
  const from = name.findIndex((term) => !isFiller(term));
  const to = name.findLastIndex((term) => !isFiller(term)) + 1;
  // The word after the food may be what makes it unknown: "chicken sticks".
  const keepsNext = !food && name[to]?.kind === "descriptor";
  const brief = textOf(name.slice(from, keepsNext ? to + 1 : to));
  return readFoodName(brief).food?.id === food?.id ? brief : textOf(name);
}

/** The one product that a panel names, as `{ name, category }`, or null. */
export function itemOnPanel(panel) {
  const terms = packTerms(panel);
  const found = nameAmong(terms);
  const tokens = terms.flatMap((term) => term.tokens);
  if (!found || findCue("notFood", tokens)) return null;
  if (endsInUnknownWord(found) || isListOrRemark(found.name)) return null;

  const wording = wordingOf(found.name.filter((term) => !isAmount(term)));
  const { foods } = readFoodName(wording);
  // Gluten or dairy that the pack names elsewhere stays in the name: "soup with barley".
  const warnings = terms
    .filter((term) => term.food && term.role !== "remarks" && !found.name.includes(term))
    .filter(({ food }) => isWarning(food) && foods.every((named) => isWorse(food, named)));
  const additions = [...new Set(warnings.map((term) => term.text))].join(" and ");
  return {
    name: additions ? `${wording} with ${additions}` : wording,
    category: found.name.findLast((term) => isFood(term) && !term.food.staple).food.category,
  };
}
