import { readFoodName } from "../foods/readFoodName.js";
import { tokenize } from "../foods/tokenize.js";
import { readTerms } from "../foods/vocabulary.js";
import { findUnit } from "../recipes/lines/units.js";

const CHOICE = /^\s*or /i;
const MEASURED = /^\s*(?:or|or use|plus|and) [\d¼-¾⅐-⅞]/i;
const PURPOSE = / (?:for|to|if|as|depending)\b.*/i;
const NAME_KINDS = ["descriptor", "ordinary", "food"];

/**
 * What a note offers in short, as the `parts` of a name: the wheat in "almond flour, or use plain",
 * and the unknown food in "rice, or 1 cup trahana".
 */
export function partsOfferedBy(note, name) {
  return note.split(/[,;]/).flatMap((clause) => {
    const [isChoice, isMeasured] = [CHOICE.test(clause), MEASURED.test(clause)];
    if (!isChoice && !isMeasured) return [];
    const tokens = tokenize(clause.replace(PURPOSE, "")).slice(1);
    const terms = readTerms(tokens).filter((term) => !isUnit(term));
    if (isMeasured && namesOnlyUnknown(terms)) return readFoodName(textOf(terms)).parts;
    const isName = isChoice && terms.every(({ kind }) => NAME_KINDS.includes(kind));
    return isName ? readFoodName(`${name} or ${textOf(terms)}`).parts.slice(1) : [];
  });
}

const isUnit = ({ kind, tokens }) => kind === "unknown" && findUnit(tokens[0].word);

function namesOnlyUnknown(terms) {
  const others = terms.filter(({ kind }) => kind !== "descriptor");
  return others.length > 0 && others.every(({ kind }) => kind === "unknown");
}

const textOf = (terms) => terms.flatMap(({ tokens }) => tokens.map(({ word }) => word)).join(" ");
