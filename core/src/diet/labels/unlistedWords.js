import { vocabulary } from "../../foods/vocabulary.js";
import { memoize, once } from "../../memo.js";
import { splitCompound } from "./compoundWords.js";
import { LANGUAGES, lexicon } from "./lexicon.js";
import { foodsInside, foodsMisspelled, wordsOneSlipFrom } from "./nearMisses.js";

const LONGEST_WORD = 48;
const SHORTEST_STEM = 3;
const SHORTEST_RESPELLED = 5;
const AMOUNT = /^\d+(g|mg|mcg|kg|ml|cl|l|oz|gr|ppm|kj|kcal)?$/;
const ADDITIVE_OR_VITAMIN = /^((e|ins|sin)?\d{3,4}[a-j]?[iv]{0,3}|[bdk]\d{1,2})$/;
// Spelled-out umlauts, then the letters that text recognition confuses.
const RESPELLINGS = [
  [/([aou])e/g, "$1"],
  [/^l|1/g, "i"],
  [/^i|1/g, "l"],
  [/0/g, "o"],
  [/q/g, "g"],
  [/rn/, "m"],
  [/em/, "ern"],
  [/rm/, "rn"],
  [/vv/, "w"],
];

const inflections = once(() =>
  Object.entries(LANGUAGES).flatMap(([language, { endings }]) =>
    endings.flatMap((line) => line.split(", ")).map((rule) => [language, ...rule.split(">")]),
  ),
);

/** The terms in a token that no list has: a number, an inflection, a compound or an unknown word. */
export function readUnlistedWord({ word, start, end }) {
  return piecesOf(word).map((piece) => ({ start, end, words: [piece.word], senses: piece.senses }));
}

/** Whether the label words or the food dictionary have this word by itself. */
export function isListed(word) {
  return lexicon().senses.has(word) || vocabulary().matchAt([{ word }], 0) !== null;
}

/** Whether a word is listed, or can be read from listed ones. */
export function isReadable(word) {
  return isListed(word) || piecesOf(word).at(-1).senses[0].role !== "unknown";
}

const piecesOf = memoize((word) => {
  if (word.length > LONGEST_WORD) return unknown(word, foodsInside(word));
  if (AMOUNT.test(word)) return [{ word, senses: [{ role: "amount" }] }];
  if (ADDITIVE_OR_VITAMIN.test(word)) return [{ word, senses: [{ role: "food" }] }];

  const pieces = readParts(word);
  if (pieces.every(isKnown) && (pieces[0].word === word || pieces.some(namesFood))) return pieces;
  // A misspelled grain can fall into harmless parts by chance, so that is looked for first.
  const spellings = RESPELLINGS.map(([written, meant]) => word.replace(written, meant));
  const others = [...new Set(spellings)].filter((spelling) => spelling !== word);
  const misspelled = [word, ...others].flatMap(foodsMisspelled);
  if (misspelled.length > 0) return unknown(word, misspelled);
  if (pieces.every(isKnown)) return pieces;

  const readings = word.length < SHORTEST_RESPELLED ? [] : others.map(readParts);
  const respelled = readings.find((reading) => reading.every(isKnown));
  return respelled ?? readUnknown(word, pieces);
});

function readUnknown(word, pieces) {
  const inside = foodsInside(word);
  const readings = inside.length > 0 ? [] : wordsOneSlipFrom(word).map(readParts);
  const meant = readings.find((reading) => reading.some(namesFood)) ?? readings[0];
  // A guess at a cue such as "without" could clear the food beside it.
  if (meant?.[0].senses.every(({ role }) => role === "food" || role === "filler")) return meant;
  return [...pieces.filter(isUnmistakable), ...unknown(word, [...inside, ...foodsAtEnd(pieces)])];
}

// The last part says what a compound is: "Serviettenknödel" are dumplings.
function foodsAtEnd(pieces) {
  const { word, senses } = pieces.at(-1);
  const foods = word.length > SHORTEST_STEM && senses ? senses.map(({ food }) => food) : [];
  return foods.filter((food) => food?.gluten === "contains" || food?.dairy === "contains");
}

function readParts(word) {
  const senses = lexicon().senses.get(word) ?? inflectedSenses(word);
  return senses.length > 0 ? [{ word, senses }] : splitCompound(word);
}

function inflectedSenses(word) {
  return inflections()
    .filter(([, ending]) => word.endsWith(ending) && word.length - ending.length >= SHORTEST_STEM)
    .flatMap(([language, ending, plainEnding]) => {
      const plain = word.slice(0, word.length - ending.length) + plainEnding;
      return (lexicon().senses.get(plain) ?? []).filter((sense) => sense.language === language);
    });
}

const isKnown = (piece) => piece.senses;
const namesFood = (piece) => piece.senses?.some((sense) => sense.food);

// "Weizen" inside an unknown word is wheat, but a short name such as "lait" can be there by chance.
const isUnmistakable = (piece) =>
  piece.word.length > 4 &&
  piece.senses?.some(({ food, isAllergen, isGeneric }) => isGeneric || (food && isAllergen));

function unknown(word, foods) {
  const suspects = ["gluten", "dairy"].flatMap(
    (concern) => foods.find((food) => food[concern] === "contains") ?? foods.slice(0, 1),
  );
  return (suspects.length > 0 ? [...new Set(suspects)] : [undefined]).map((resembles) => ({
    word,
    senses: [{ role: "unknown", resembles }],
  }));
}
