import words from "../../../data/lines/words.json" with { type: "json" };
import { identifyFood } from "../../foods/readFoodName.js";
import { isWorse } from "../../foods/severity.js";
import { findUnit } from "./units.js";
import { isAnotherFood } from "./wholeFood.js";

const LONGEST_KIND = 2;

// "4 potatoes, mashed" are bought as potatoes.
function mayBeKind(clause) {
  const parts = clause.toLowerCase().split(" ");
  return parts.length <= LONGEST_KIND && !words.preparations.includes(parts.at(-1));
}

/** Whether more words make a listed food that is worse. A kinder one is never worth a guess. */
export function isRiskier(fuller, name) {
  if (!isAnotherFood(fuller, name)) return false;
  const [food, plain] = [identifyFood(fuller), identifyFood(name)];
  return Boolean(food && plain) && !isWorse(plain, food);
}

/**
 * Completes a name whose unit or note makes it a riskier food: "2 cubes chicken" are stock, and
 * "yeast (brewer's)" is brewer's yeast.
 */
export function withFullerName(line) {
  const { name, note, unit } = line;
  // A tub of strawberry is ice cream, and a tub of strawberries is fruit.
  const implied = !/s$/i.test(name) && findUnit(unit)?.implies;
  if (implied && isRiskier(`${name} ${implied}`, name))
    return { ...line, name: `${name} ${implied}` };
  // "Chicken (breasts, cutlets or thighs)" leaves the kind open.
  if (!note || /\bor\b/.test(note)) return line;
  const clauses = note.split(", ");
  for (const kind of clauses.filter(mayBeKind)) {
    const fuller = [`${kind} ${name}`, `${name} ${kind}`].find((each) => isRiskier(each, name));
    const rest = () => clauses.filter((clause) => clause !== kind).join(", ");
    if (fuller) return { ...line, name: fuller, note: rest() || null };
  }
  return line;
}
