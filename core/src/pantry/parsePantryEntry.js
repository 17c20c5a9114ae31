import words from "../../data/pantry.json" with { type: "json" };
import { adviseIngredient } from "../diet/advise.js";
import { identifyFood, pantryKeyOf, readFoodName } from "../foods/readFoodName.js";
import { tokenize } from "../foods/tokenize.js";
import { parseIngredientLine } from "../recipes/lines/parseIngredientLine.js";
import { MAX_PANTRY_NAME, describePantryItem } from "./pantryItem.js";

/** The most items that one entry may hold. */
export const MAX_PANTRY_PASTE = 200;

// A piece runs to the next separator, past those in brackets and decimal commas.
const PIECE = /(?:\([^()]*\)|\d,\d|[^,;\t•])+/g;
const LIST_MARK = /^\s*(?:\d+[.)]\s|(?:[-*]\s*)?\[[ xX]?\])/;
const LAST_COMMA = /, (?:and|&) /gi;
const AND = / (?:and|&) /i;

const refusal = (error) => ({ items: [], duplicates: [], error });

const isHeading = (text) => tokenize(text).every(({ word }) => words.headingWords.includes(word));

function namesSomething(piece) {
  const { foods, unknownWords } = readFoodName(parseIngredientLine(piece).name);
  return foods.length > 0 || unknownWords.length > 0;
}

/** Splits a line at its commas. Words that name nothing stay with a neighbor: "tuna, drained". */
function piecesOf(line) {
  const pieces = [];
  let leading = "";
  for (const piece of line.replace(LAST_COMMA, ",").match(PIECE) ?? []) {
    if (namesSomething(piece)) pieces.push(pieces.length ? piece : leading + piece);
    else if (pieces.length) pieces[pieces.length - 1] += `, ${piece}`;
    else leading += `${piece} `;
  }
  return pieces.length ? pieces : [leading];
}

/** The name without amount or preparation, but with a note that matters: "cod (breaded)". */
function nameIn(piece) {
  const { name, note } = parseIngredientLine(piece);
  if (!note) return name;
  const noted = `${name} (${note})`;
  const [bare, full] = [name, noted].map((text) => adviseIngredient(text, {}));
  const differs = full.evidence !== bare.evidence || full.dairy !== bare.dairy;
  return differs ? noted : name;
}

/** "Eggs and milk" is two items, and "macaroni and cheese" is one. */
function splitAtAnd(name) {
  const names = name.split(AND);
  const isList = names.length === readFoodName(name).parts.length;
  return isList && names.every((each) => identifyFood(each)) ? names : [name];
}

const namesIn = (text) => piecesOf(text).map(nameIn).flatMap(splitAtAnd);

/** What precedes a colon is a heading ("Fridge: eggs"), a food ("Rice: 2 kg") or a kind ("Flour: rye"). */
function namesOnLine(written) {
  const line = written.replace(LIST_MARK, "");
  const colon = line.indexOf(":");
  if (colon < 0) return namesIn(line);
  const [label, rest] = [line.slice(0, colon), line.slice(colon + 1)];
  if (!rest.trim() || isHeading(label)) return namesIn(rest);
  if (!readFoodName(rest).foods.length) return namesIn(line);
  return namesIn(rest).map((name) => {
    const ofKind = `${name} ${label.trim().toLowerCase()}`;
    return identifyFood(label) && identifyFood(ofKind) ? ofKind : name;
  });
}

/**
 * Reads one typed item or a pasted list. `duplicates` names what the pantry or the list already
 * holds. With an `error` ("empty", "too_long" or "too_many") there are no items.
 */
export function parsePantryEntry(text, pantry = []) {
  if (text.length > MAX_PANTRY_PASTE * MAX_PANTRY_NAME) return refusal("too_many");
  const found = text
    .split(/[\r\n]+/)
    .filter((line, _, lines) => lines.length === 1 || !isHeading(line))
    .flatMap(namesOnLine)
    .map(describePantryItem)
    .filter((item) => item.pantryKey);
  if (!found.length) return refusal("empty");
  if (found.length > MAX_PANTRY_PASTE) return refusal("too_many");
  if (found.some((item) => item.name.length > MAX_PANTRY_NAME)) return refusal("too_long");

  const held = new Set(pantry.map((item) => pantryKeyOf(item.name)));
  const items = [];
  const duplicates = [];
  for (const item of found) {
    if (held.has(item.pantryKey)) duplicates.push(item.name);
    else items.push(item);
    held.add(item.pantryKey);
  }
  return { items, duplicates, error: null };
}
