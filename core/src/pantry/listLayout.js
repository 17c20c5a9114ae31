import words from "../../data/pantry.json" with { type: "json" };
import { readFoodName } from "../foods/readFoodName.js";
import { wordsKey } from "../foods/tokenize.js";
import { once } from "../memo.js";

// A piece runs to the next separator, past those in brackets or quotes and decimal commas.
const PIECE = /(?:\([^()]*\)|"[a-z][^"]*"|\d,\d|[^,;\t•|，、])+/gi;
// "6 eggs and 2 lemons" is two items, and "1 and 1/2 lb rice" is one.
const JOINING_WORD = /, (?:and|&|plus) |([a-z)]) (?:(?:and|&) (?=\d)|plus (?=[a-z]))/gi;
// A full stop after a short word ends an abbreviation: "2 tbsp. sugar".
const SPACED_SEPARATOR = / [/+·] |([a-z]{5})\. /gi;
const LIST_MARK = /^\s*(?:\d+[.)]\s|[a-z]\)\s|(?:[-*]\s*)?\[[ x]?\])/i;
const PRICE = /[$£€]\s?\d+(?:[.,]\d\d)?|\d+(?:[.,]\d\d)?\s?€/g;

const aisleKeys = once(() => new Set(words.aisles.map((aisle) => wordsKey(aisle))));

/** Whether a text names a list or a part of one: "Weekly shop", "Fridge", "Meat & fish". */
export function isHeading(text) {
  const key = wordsKey(text);
  const parts = key.split(" ");
  return (
    parts.every((word) => words.headingWords.includes(word)) ||
    aisleKeys().has(key) ||
    (parts.some((word) => words.titleWords.includes(word)) && !readFoodName(text).foods.length)
  );
}

function piecesOf(written) {
  const line = written
    .replace(LIST_MARK, "")
    .replace(PRICE, "")
    .replace(JOINING_WORD, "$1,")
    .replace(SPACED_SEPARATOR, "$1;");
  return [...line.matchAll(PIECE)].map(({ 0: piece, index }) => ({
    text: piece.replace(/^\s*"(.*)"\s*$/, "$1"),
    followsComma: line[index - 1] === ",",
  }));
}

/**
 * The runs of lines between a list's headings and blank lines. Each line is without its marks and
 * prices, and split at its separators.
 */
export function runsOfLines(text) {
  const lines = text.trim().split(/\r\n?|\n/);
  const runs = [[]];
  for (const line of lines) {
    if (line.trim() && (lines.length === 1 || !isHeading(line))) runs.at(-1).push(piecesOf(line));
    else runs.push([]);
  }
  return runs;
}
