import { phrasesOf } from "./claims.js";
import { LANGUAGES } from "./lexicon.js";

// Some product databases keep only this many characters of a list.
const TRUNCATED_LENGTHS = [254, 255];
// A last comma is not among them: many whole lists are stored with one.
const OPEN_ENDINGS = [":", "...", "…"];
const OPEN_ROLES = ["and", "or", "of", "with", "contains", "precaution"];
const SHORT_LIST = 5;
const PROSE_WORDS = 4;

const isUnknown = (term) => term.role === "unknown";
const isFood = (term) => term.role === "food";

/**
 * Whether enough of a label was understood for the lack of a warning to mean something.
 * @returns {{ unknownBecause: string | null, unrecognised: string[] }}
 */
export function assessLegibility(text, { sentences, items, terms }) {
  const listed = sentences.filter((sentence, at) => at === 0 || !isProse(sentence)).flat();
  const unknown = listed.flatMap((item) => item.terms.filter(isUnknown));
  const suspects = terms.filter((term) => term.sense.resembles);
  const words = [...unknown, ...suspects].map(({ start, end }) => text.slice(start, end));
  const unrecognised = [...new Set(words)];

  let unknownBecause = null;
  if (text.trim() === "") unknownBecause = "blank";
  else if (!terms.some(isIngredient))
    unknownBecause = words.length ? "unrecognised" : "placeholder";
  else if (isCutOff(text, items)) unknownBecause = "cut_off";
  else if (isMuchUnknown(listed)) unknownBecause = "unrecognised";
  return { unknownBecause, unrecognised };
}

// "Contains: milk" and "May contain nuts" are not ingredient lists.
function isIngredient(term) {
  if (!isFood(term) || term.clause === "traces") return false;
  return term.clause === "list" || !term.sense.isAllergen;
}

// Storage advice, addresses and the like: long runs of words that name no food.
function isProse(sentence) {
  const isRunOfWords = ({ tokens }) => tokens.length >= PROSE_WORDS;
  const namesFood = (term) => ["food", "contains", "precaution"].includes(term.role);
  return sentence.some(isRunOfWords) && !sentence.some(({ terms }) => terms.some(namesFood));
}

function isCutOff(text, items) {
  if (TRUNCATED_LENGTHS.includes(text.length)) return true;
  const trimmed = text.trimEnd();
  if (OPEN_ENDINGS.some((ending) => trimmed.endsWith(ending))) return true;
  if (trimmed.endsWith(".")) return false;
  if (items.some((item) => !item.isClosed)) return true;
  const last = items.at(-1).terms.at(-1);
  // A single letter is more likely a vitamin than the Italian "e" or the French "d'".
  return OPEN_ROLES.includes(last?.role) && last.end - last.start > 1;
}

function isMuchUnknown(items) {
  const terms = items.flatMap((item) => item.terms).filter(({ role }) => role !== "amount");
  if (terms.filter(isUnknown).length * 2 > terms.length) return true;
  const ingredients = items
    .filter((item) => !isRemark(item))
    .flatMap((item) => phrasesOf(item.terms))
    .map((phrase) => phrase.filter((term) => isFood(term) || isUnknown(term)))
    .filter((name) => name.length > 0 && (name[0].clause !== "traces" || couldBeAnything(name)));
  return ingredients.filter(couldBeAnything).length * SHORT_LIST >= ingredients.length;
}

// The species, variety or origin of a plain food: "hazelnuts (Giffoni)".
function isRemark({ head, terms }) {
  if (!head || head.list.length > 2 || terms.some(isFood)) return false;
  const foods = head.terms.filter(isFood);
  return foods.length > 0 && foods.every(({ food }) => !food || food.gluten === "none");
}

// "Medjool dates" are dates, but "almond zorblax" or "zorbled cod" could be anything.
function couldBeAnything(name) {
  const food = name.find(isFood);
  if (!food) return true;
  const noun = name.at(LANGUAGES[food.language]?.nounStands === "first" ? 0 : -1);
  return isUnknown(noun) || name.some((term) => isUnknown(term) && term.words[0].endsWith("ed"));
}
