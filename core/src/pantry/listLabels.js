import { isClaim } from "../foods/claims.js";
import { lineageOf } from "../foods/dictionary.js";
import { identifyFood } from "../foods/readFoodName.js";
import { isRiskier } from "../recipes/lines/fullerName.js";
import { parseIngredientLine } from "../recipes/lines/parseIngredientLine.js";
import {
  isListed,
  isOtherFood,
  itemIn,
  itemsIn,
  joinLooseWords,
  namesSomething,
  termsOf,
} from "./listItems.js";
import { isHeading } from "./listLayout.js";

const renamed = (items, rename) => items.map((item) => ({ ...item, name: rename(item.name) }));

/** After "Flour:", rice is rice flour. After "Cheese:", cheddar needs no noun. */
function kindOf(food, name) {
  const noun = food.plain ?? food;
  const claims = food.name.slice(0, food.name.length - noun.name.length);
  const named = identifyFood(name);
  const isAlike = ["group", "gluten", "dairy"].every((trait) => named?.[trait] === noun[trait]);
  const isWhole = isAlike || lineageOf(named).includes(noun);
  const whole = `${name} ${noun.name}`;
  const needsNoun = !isWhole || isOtherFood(whole, name);
  return claims + (needsNoun ? whole : name);
}

function isBareFood(piece) {
  const { name, note } = parseIngredientLine(piece);
  return !note && isListed(name);
}

function isKindOf(label, piece) {
  const { name } = itemIn(piece);
  return namesSomething(piece) || (name !== "" && isListed(`${name} ${label}`));
}

/** What precedes a colon is an item ("Rice: 2 kg"), a food with kinds, a claim or a heading. */
function itemsUnder(label, pieces) {
  if (!pieces.join("").trim()) return [];
  const isKind = (piece) => isKindOf(label, piece);
  if (!isHeading(label)) {
    if (!isKind(pieces[0])) return itemsIn([`${label}:${pieces[0]}`, ...pieces.slice(1)]);
    const food = identifyFood(label);
    const kinds = pieces.every(isKind) ? pieces : joinLooseWords(pieces);
    if (food) return renamed(kinds.map(itemIn), (name) => kindOf(food, name));
    // "Breaded: cod" must not become plain cod.
    const isEvidence = termsOf(label).some((term) => term.food || term.kind === "meatless");
    if (isEvidence) return renamed(itemsIn(pieces), (name) => `${name} (${label.toLowerCase()})`);
  }
  // Any other word might be an exception to the claim: "bread (regular)".
  const isFreeFrom = termsOf(label).every(isClaim) && pieces.every(isBareFood);
  return renamed(itemsIn(pieces), (name) => {
    const fuller = `${label.toLowerCase()} ${name}`;
    return isFreeFrom || isOtherFood(fuller, name) ? fuller : name;
  });
}

/** The items in the pieces of one line. A label holds only across commas. */
function itemsOnLine(pieces) {
  const groups = [{ pieces: [] }];
  for (const { text, followsComma } of pieces) {
    const colon = text.indexOf(":");
    if (colon >= 0) groups.push({ label: text.slice(0, colon).trim(), pieces: [] });
    else if (groups.at(-1).label && !followsComma && namesSomething(text))
      groups.push({ pieces: [] });
    groups.at(-1).pieces.push(text.slice(colon + 1));
  }
  return groups.flatMap((group) =>
    termsOf(group.label ?? "").length
      ? itemsUnder(group.label, group.pieces)
      : itemsIn(group.pieces),
  );
}

/** The items on a run of lines. On the lines under "Soups:", a tomato is tomato soup. */
export function itemsOnLines(lines) {
  let heading = null;
  return lines.flatMap((pieces) => {
    const text = pieces.map((piece) => piece.text).join(",");
    if (text.includes(":")) heading = text.trimEnd().endsWith(":") ? identifyFood(text) : null;
    return renamed(itemsOnLine(pieces), (name) =>
      heading && isRiskier(`${name} ${heading.name}`, name) ? `${name} ${heading.name}` : name,
    );
  });
}
