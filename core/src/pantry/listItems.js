import { adviseIngredient } from "../diet/advise.js";
import { withoutDenials } from "../diet/denials.js";
import { identifyFood, readFoodName } from "../foods/readFoodName.js";
import { tokenize } from "../foods/tokenize.js";
import { readTerms } from "../foods/vocabulary.js";
import { parseIngredientLine } from "../recipes/lines/parseIngredientLine.js";

const AND = / (?:and|&) /i;
const CHATTER = /^\s*(?:I|we)(?: have|['’]ve)(?: got)? |\ba bit of /gi;

export const termsOf = (text) => readTerms(tokenize(text));

/** Whether the dictionary lists these very words as one food. */
export function isListed(text) {
  const terms = termsOf(text);
  return terms.length === 1 && terms[0].kind === "food";
}

/** Whether more words make another food: "canned tomatoes" do, and "frozen peas" don't. */
export const isOtherFood = (fuller, name) =>
  isListed(fuller) && identifyFood(fuller) !== identifyFood(name);

export function namesSomething(piece) {
  const { foods, unknownWords } = readFoodName(parseIngredientLine(piece).name);
  return foods.length > 0 || unknownWords.length > 0;
}

/** Words that name nothing stay with a neighbor: "tuna, drained". */
export function joinLooseWords(pieces) {
  const joined = [];
  let leading = "";
  for (const piece of pieces) {
    if (namesSomething(piece)) joined.push(joined.length ? piece : leading + piece);
    else if (joined.length) joined[joined.length - 1] += `, ${piece}`;
    else leading += `${piece} `;
  }
  return joined.length ? joined : [leading];
}

/** A parsed line whose name takes in a note that matters: "cod (breaded)", "corn tortillas". */
export function itemIn(piece) {
  const item = parseIngredientLine(piece.replace(CHATTER, ""));
  const { name, note } = item;
  if (!note) return item;
  const ofKind = `${note} ${name.toLowerCase()}`;
  if (isOtherFood(ofKind, name)) return { ...item, name: ofKind, note: null };
  const [bare, full] = [name, `${name} (${withoutDenials(note)})`].map((text) =>
    adviseIngredient(text, {}),
  );
  const differs = full.evidence !== bare.evidence || full.dairy !== bare.dairy;
  return differs ? { ...item, name: `${name} (${note})`, note: null } : item;
}

/** "Eggs and milk" is two items, and "macaroni and cheese" is one. */
function splitAtAnd(item) {
  const names = item.name.split(AND);
  const isList = names.length === readFoodName(item.name).parts.length;
  if (!isList || !names.every((each) => identifyFood(each))) return [item];
  return [{ ...item, name: names[0] }, ...names.slice(1).map(itemIn)];
}

export const itemsIn = (pieces) => joinLooseWords(pieces).map(itemIn).flatMap(splitAtAnd);
