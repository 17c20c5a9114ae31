import { distance } from "fastest-levenshtein";
import { once } from "../memo.js";
import { allFoods } from "./dictionary.js";
import { MAX_NAME_LENGTH, identifyFood, pantryKeyOf, readFoodName } from "./readFoodName.js";
import { tokenize, wordsKey } from "./tokenize.js";
import { vocabulary } from "./vocabulary.js";

const CLAIMS = ["gluten-free", "dairy-free"];
const LETTERS_PER_TYPO = 3;
const MAX_TYPOS = 3;

// A food's own name comes before its synonyms, and a short name before a long one.
const knownNames = once(() =>
  allFoods()
    .flatMap((food) =>
      food.names.map((name, at) => ({ name, food, key: wordsKey(name), isSynonym: at > 0 })),
    )
    .sort((a, b) => a.isSynonym - b.isSynonym || a.key.length - b.key.length),
);

/**
 * Completions of a partly typed name, best first and one for each food.
 * @returns {{ name: string, food: object }[]}
 */
export function suggestFoods(typed, limit = 8) {
  const key = wordsKey(typed);
  if (!key) return [];
  const claim = CLAIMS.find((each) => `${key} `.startsWith(`${wordsKey(each)} `));
  const suggestions = new Map();
  for (const known of completions(claim ? key.slice(claim.length + 1) : key)) {
    if (suggestions.size >= limit) break;
    const name = claim ? `${claim} ${known.name}` : known.name;
    const food = claim ? identifyFood(name) : known.food;
    const isPointless = claim && (known.name.startsWith(claim) || !food?.name.startsWith(claim));
    if (!isPointless && !suggestions.has(food.id)) suggestions.set(food.id, { name, food });
  }
  return [...suggestions.values()];
}

/** Known names that `typed` may be a misspelling of, nearest first; none if it is understood. */
export function suggestSpellings(typed, limit = 3) {
  if (typed.length > MAX_NAME_LENGTH || identifyFood(typed)) return [];
  const names = [...namesNear(wordsKey(typed)), ...withWordRespelled(typed)];
  const keys = names.map(pantryKeyOf);
  return names.filter((_, at) => keys.indexOf(keys[at]) === at).slice(0, limit);
}

function namesNear(key) {
  const allowed = Math.min(MAX_TYPOS, Math.round(key.length / LETTERS_PER_TYPO));
  return knownNames()
    .filter(
      (known) =>
        Math.abs(known.key.length - key.length) <= allowed && distance(key, known.key) <= allowed,
    )
    .map(({ name, key: known }) => ({ name, typos: typosBetween(key, known) }))
    .sort((a, b) => a.typos - b.typos)
    .map(({ name }) => name);
}

// "Gluten-free spagetti" is near no listed name, but its one unknown word is.
function withWordRespelled(typed) {
  const { unknownWords } = readFoodName(typed);
  const tokens = tokenize(typed);
  if (unknownWords.length !== 1 || tokens.length === 1) return [];
  const token = tokens.find(({ word }) => word === unknownWords[0]);
  if (vocabulary().matchAt([token], 0)) return [];
  return namesNear(token.word)
    .map((name) => typed.slice(0, token.start) + name + typed.slice(token.end))
    .filter(identifyFood);
}

function completions(key) {
  const found = knownNames().filter((known) => known.key.includes(key));
  return [
    ...found.filter((known) => known.key === key),
    ...found.filter((known) => known.key.startsWith(key)),
    ...found.filter((known) => known.key.includes(` ${key}`)),
  ];
}

/** Edit distance, discounted for swapped letters ("fluor"), which are the commonest slip. */
export function typosBetween(typed, known) {
  const letters = (text) => [...text].sort().join("");
  return distance(typed, known) - (letters(typed) === letters(known) ? 1.5 : 0);
}
