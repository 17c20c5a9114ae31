import { isCutOff } from "./cutOff.js";
import { isMuchUnknown } from "./unknownShare.js";

const PROSE_WORDS = 4;

const isUnknown = (term) => term.role === "unknown";
const isFood = (term) => term.role === "food";

/**
 * Whether enough of a label was understood for the lack of a warning to mean something.
 * @returns {{ unknownBecause: string | null, unrecognised: string[] }}
 */
export function assessLegibility(text, { sentences, items, terms }, isRecord) {
  const listed = sentences.filter((sentence, at) => at === 0 || !isProse(sentence)).flat();
  const unknown = listed.flatMap((item) => item.terms.filter(isUnknown));
  const suspects = terms.filter((term) => term.sense.resembles);
  const words = [...unknown, ...suspects].map(({ start, end }) => text.slice(start, end));
  const unrecognised = [...new Set(words)];

  let unknownBecause = null;
  if (text.trim() === "") unknownBecause = "blank";
  else if (!terms.some(isIngredient))
    unknownBecause = words.length ? "unrecognised" : "placeholder";
  else if (isOnlyName(sentences, items) || isNutritionTable(terms)) unknownBecause = "placeholder";
  else if (isCutOff(text, items, isRecord)) unknownBecause = "cut_off";
  else if (isMuchUnknown(listed)) unknownBecause = "unrecognised";
  return { unknownBecause, unrecognised };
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
  if (isProse(sentences[0])) return true;
  const foods = named[0].terms.filter(isFood);
  return (
    foods.length <= 3 && foods.some(({ food, cleared }) => food?.gluten === "varies" && !cleared)
  );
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
