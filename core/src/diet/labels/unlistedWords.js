import { memoize, once } from "../../memo.js";
import { splitCompound } from "./compoundWords.js";
import { LANGUAGES, lexicon } from "./lexicon.js";
import { foodResembling } from "./nearMisses.js";

const LONGEST_WORD = 48;
const SHORTEST_STEM = 3;
const AMOUNT = /^\d+(g|mg|kg|ml|cl|l|oz|gr|ppm)?$/;
const ADDITIVE_OR_VITAMIN = /^((e|ins|sin)?\d{3,4}[a-j]?[iv]{0,3}|[bdk]\d{1,2})$/;
const SPELLED_OUT_UMLAUT = /([aou])e/g;

const inflections = once(() =>
  Object.entries(LANGUAGES).flatMap(([language, { endings }]) =>
    endings.flatMap((line) => line.split(", ")).map((rule) => [language, ...rule.split(">")]),
  ),
);

/** The terms in a token that no list has: a number, an inflection, a compound or an unknown word. */
export function readUnlistedWord({ word, start, end }) {
  return piecesOf(word).map((piece) => ({ start, end, words: [piece.word], senses: piece.senses }));
}

const piecesOf = memoize((word) => {
  if (word.length > LONGEST_WORD) return [unknown(word)];
  if (AMOUNT.test(word)) return [{ word, senses: [{ role: "amount" }] }];
  if (ADDITIVE_OR_VITAMIN.test(word)) return [{ word, senses: [{ role: "food" }] }];

  const senses = inflectedSenses(word);
  if (senses.length > 0) return [{ word, senses }];
  const pieces = splitCompound(word);
  if (pieces.every(isKnown)) return pieces;
  const respelled = splitCompound(word.replace(SPELLED_OUT_UMLAUT, "$1"));
  if (respelled.every(isKnown)) return respelled;
  return partlyKnown(word, pieces);
});

function inflectedSenses(word) {
  return inflections().flatMap(([language, ending, plainEnding]) => {
    const stemLength = word.length - ending.length;
    if (stemLength < SHORTEST_STEM || !word.endsWith(ending)) return [];
    const senses = lexicon().senses.get(word.slice(0, stemLength) + plainEnding) ?? [];
    return senses.filter((sense) => sense.language === language);
  });
}

// "Weizen" inside an unknown word is wheat, but a short name such as "malt" can be there by chance.
function partlyKnown(word, pieces) {
  const named = pieces.filter((piece) => piece.senses?.some((sense) => sense.food));
  const sure = named.filter((piece) => piece.word.length > 4 && piece.senses[0].isAllergen);
  const stretches = pieces.filter((piece) => !isKnown(piece) && piece.word.length > 3);
  const doubtful = [word, ...[...named, ...stretches].map((piece) => piece.word)];
  return [...sure, unknown(word, doubtful.map(foodResembling).find(Boolean))];
}

const isKnown = (piece) => piece.senses;
const unknown = (word, resembles) => ({ word, senses: [{ role: "unknown", resembles }] });
