import { withDoubts } from "../../foods/doubts.js";
import { identifyFood } from "../../foods/readFoodName.js";
import { ANIMAL_CATEGORIES } from "../../foods/readPart.js";
import { readTerms } from "../../foods/vocabulary.js";
import { isCutOff } from "./cutOff.js";
import { weighUnknowns } from "./unknownShare.js";

const PROSE_WORDS = 4;
const DISH_NAME_WORDS = 3;

const isUnknown = (term) => term.role === "unknown";
const isFood = (term) => term.role === "food";

/**
 * Whether enough of a label was understood for the lack of a warning to mean something.
 * @returns {{ unknownBecause: string | null, unrecognised: string[], hasUnreadIngredient: boolean }}
 */
export function assessLegibility(text, { sentences, items, terms }, isRecord) {
  const listed = sentences.filter((sentence, at) => at === 0 || !isProse(sentence)).flat();
  const unknown = listed.flatMap((item) => item.terms.filter(isUnknown));
  const suspects = terms.filter((term) => term.sense.resembles);
  const words = [...unknown, ...suspects].map(({ start, end }) => text.slice(start, end));
  const unrecognised = [...new Set(words)];
  const { isMuchUnknown, hasUnreadIngredient } = weighUnknowns(listed);

  let unknownBecause = null;
  if (text.trim() === "") unknownBecause = "blank";
  else if (!terms.some(isIngredient))
    unknownBecause = words.length ? "unrecognised" : "placeholder";
  else if (isOnlyName(sentences, items) || isNutritionTable(terms)) unknownBecause = "placeholder";
  else if (isCutOff(text, items, isRecord)) unknownBecause = "cut_off";
  else if (isMuchUnknown) unknownBecause = "unrecognised";
  return { unknownBecause, unrecognised, hasUnreadIngredient };
}

// "Contains: milk" and "May contain nuts" are not ingredient lists.
function isIngredient(term) {
  if (!isFood(term) || term.clause === "traces") return false;
  return term.clause === "list" || !term.sense.isAllergen;
}

// "Tomato soup" and "Keep in a dry place. Add water." name a food, but not what is in the pack.
function isOnlyName(sentences, items) {
  const named = items.filter((item) => item.terms.some(isIngredient));
  if (named.length > 1) return false;
  if (isProse(sentences[0]) || (items.length === 1 && mayBeDish(items[0]))) return true;
  const foods = named[0].terms.filter(isFood);
  return (
    foods.length <= 3 && foods.some(({ food, cleared }) => food?.gluten === "varies" && !cleared)
  );
}

// Each word of "lemon drizzle" or "fried fish" is harmless, but the dictionary doubts the whole.
function mayBeDish({ tokens }) {
  if (tokens.length > DISH_NAME_WORDS) return false;
  const terms = readTerms(tokens);
  if (terms.length < 2 || terms.some(({ kind }) => kind === "unknown")) return false;
  const last = withDoubts(terms).at(-1);
  if (!ANIMAL_CATEGORIES.includes(last.food?.category)) return last.kind === "unknown";
  return identifyFood(tokens.map(({ word }) => word).join(" "))?.gluten !== last.food.gluten;
}

function isNutritionTable(terms) {
  const foods = terms.filter(isFood);
  return foods.every(({ sense }) => sense.isNutrient) && foods.some(({ sense }) => sense.isGeneric);
}

// Storage advice, addresses and the like: long runs of words that name no food.
function isProse(sentence) {
  const isRunOfWords = ({ tokens }) => tokens.length >= PROSE_WORDS;
  const namesFood = (term) => ["food", "contains", "precaution"].includes(term.role);
  return sentence.some(isRunOfWords) && !sentence.some(({ terms }) => terms.some(namesFood));
}
