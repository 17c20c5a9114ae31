import { adviseIngredient } from "../diet/advise.js";
import { isClaim } from "../foods/claims.js";
import { lineageOf } from "../foods/dictionary.js";
import { identifyFood, readFoodName } from "../foods/readFoodName.js";
import { tokenize } from "../foods/tokenize.js";
import { readTerms } from "../foods/vocabulary.js";
import { parseIngredientLine } from "../recipes/lines/parseIngredientLine.js";
import { isHeading } from "./listLayout.js";

const AND = / (?:and|&) /i;
const CHATTER = /^\s*(?:I|we)(?: have|['’]ve)(?: got)? |\ba bit of /gi;

const termsOf = (text) => readTerms(tokenize(text));

/** Whether the dictionary lists these very words as one food. */
function isListed(text) {
  const terms = termsOf(text);
  return terms.length === 1 && terms[0].kind === "food";
}

/** Whether more words make another food: "canned tomatoes" do, and "frozen peas" don't. */
const isOtherFood = (fuller, name) =>
  isListed(fuller) && identifyFood(fuller) !== identifyFood(name);

function namesSomething(piece) {
  const { foods, unknownWords } = readFoodName(parseIngredientLine(piece).name);
  return foods.length > 0 || unknownWords.length > 0;
}

/** Words that name nothing stay with a neighbor: "tuna, drained". */
function joinLooseWords(pieces) {
  const joined = [];
  let leading = "";
  for (const piece of pieces) {
    if (namesSomething(piece)) joined.push(joined.length ? piece : leading + piece);
    else if (joined.length) joined[joined.length - 1] += `, ${piece}`;
    else leading += `${piece} `;
  }
  return joined.length ? joined : [leading];
}

/** The name without amount or preparation, but with a note that matters: "cod (breaded)". */
function nameIn(piece) {
  const { name, note } = parseIngredientLine(piece.replace(CHATTER, ""));
  if (!note) return name;
  const ofKind = `${note} ${name.toLowerCase()}`;
  if (isOtherFood(ofKind, name)) return ofKind;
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

const namesIn = (pieces) => joinLooseWords(pieces).map(nameIn).flatMap(splitAtAnd);

/** After "Flour:", rice is rice flour. After "Cheese:", cheddar needs no noun. */
function kindOf(food, name) {
  const noun = food.plain ?? food;
  const claims = food.name.slice(0, food.name.length - noun.name.length);
  const named = identifyFood(name);
  const isWhole = lineageOf(named).includes(noun) || named?.group === noun.group;
  const whole = `${name} ${noun.name}`;
  const needsNoun = !isWhole || isOtherFood(whole, name);
  return claims + (needsNoun ? whole : name);
}

function isKindOf(label, piece) {
  const name = nameIn(piece);
  return namesSomething(piece) || (name !== "" && isListed(`${name} ${label}`));
}

/** What precedes a colon is an item ("Rice: 2 kg"), a food with kinds, a claim or a heading. */
function namesUnder(label, pieces) {
  if (!pieces.join("").trim()) return [];
  const isKind = (piece) => isKindOf(label, piece);
  if (!isHeading(label)) {
    if (!isKind(pieces[0])) return namesIn([`${label}:${pieces[0]}`, ...pieces.slice(1)]);
    const food = identifyFood(label);
    const kinds = pieces.every(isKind) ? pieces : joinLooseWords(pieces);
    if (food) return kinds.map((piece) => kindOf(food, nameIn(piece)));
  }
  const isFreeFrom = termsOf(label).every(isClaim);
  return namesIn(pieces).map((name) => {
    const fuller = `${label.toLowerCase()} ${name}`;
    return isFreeFrom || isOtherFood(fuller, name) ? fuller : name;
  });
}

/** The names of the items in the pieces of one line. A label holds only across commas. */
export function namesOnLine(pieces) {
  const groups = [{ pieces: [] }];
  for (const { text, followsComma } of pieces) {
    const colon = text.indexOf(":");
    if (colon >= 0) groups.push({ label: text.slice(0, colon).trim(), pieces: [] });
    else if (groups.at(-1).label && !followsComma && namesSomething(text))
      groups.push({ pieces: [] });
    groups.at(-1).pieces.push(text.slice(colon + 1));
  }
  return groups.flatMap((group) =>
    tokenize(group.label ?? "").length
      ? namesUnder(group.label, group.pieces)
      : namesIn(group.pieces),
  );
}
