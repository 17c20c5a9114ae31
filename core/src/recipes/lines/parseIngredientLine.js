import words from "../../../data/lines/words.json" with { type: "json" };
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { identifyFood, pantryKeyOf } from "../../foods/readFoodName.js";
import { withFullerName } from "./fullerName.js";
import { plainWord } from "./leadingPhrase.js";
import { NO_AMOUNT, readAmount, tidySpaces, withAside } from "./parseAmount.js";
import { splitName, trimMarks } from "./splitName.js";
import { findUnit } from "./units.js";
import { isAnotherFood } from "./wholeFood.js";

const MAX_LINE_LENGTH = 1000;
const BULLET = /^(?:[-–—*•·+> \u2190-\u2bff\ud800-\udfff]|\ufe0f|\u200d)+/;
// Only where it speaks of the whole line: not "sifting is optional" or "plus optional extra".
const OPTIONAL = /(^|[(,;–—-] ?)optional\b:? ?|(\b(?:is|are|not))? optional$/gi;
const DIGIT = /^[x×]?[\d¼-¾⅐-⅞]/;

/** "Juice of 2 lemons" and "zest 2 lemons" are two lemons. */
function readPartOf(text) {
  const parts = text.split(" ");
  const link = parts.findIndex(
    (word, at) =>
      (["of", "from"].includes(word) || DIGIT.test(word)) &&
      words.parts.includes(parts[at - 1]?.toLowerCase()),
  );
  const read =
    link > 0 &&
    readAmount(
      parts
        .slice(link)
        .join(" ")
        .replace(/^(?:of|from) /, ""),
    );
  // "Lemon juice 2 tbsp" has its amount last.
  if (!read || (DIGIT.test(parts[link]) && (read.amount.unit || !foodsMentioned(read.rest).length)))
    return null;
  return { ...read, sizes: [parts.slice(0, link).join(" "), ...read.sizes] };
}

/** "To serve: rice" is rice, to serve. */
function withPurposeLast(text) {
  return text.replace(/^([^:]+): ?(.+)/, (written, purpose, rest) =>
    words.purposes.includes(purpose.toLowerCase()) ? `${rest} (${purpose.toLowerCase()})` : written,
  );
}

/** The name comes first: "Flour: 200 g", "milk (1 cup)", "eggs x2". */
function readAmountAfterName(text) {
  const parts = text.split(" ");
  const at = parts.findIndex((word) => DIGIT.test(word.replace("(", "")));
  if (at < 1) return null;
  const name = parts.slice(0, at).join(" ");
  const read = readAmount(
    parts
      .slice(at)
      .join(" ")
      .replace(/^\(?[x×]?/, ""),
  );
  if (
    !read ||
    findUnit(read.amount.unit)?.kind === "length" ||
    /\b(?:or|plus|with|in|into|from|of|per)\b/.test(name)
  )
    return null;
  const isMarked = /(?:[:=,–—-]| [x×])$/.test(name) || /^[x×(]/.test(parts[at]);
  const isCount = ["", ")", ...words.sizes].includes(read.rest.split(",")[0]);
  if (!read.amount.unit && !(isMarked && isCount)) return null;
  return { ...read, rest: `${name.replace(/ [x×=]$/, "")}, ${read.rest}` };
}

// A can of chili is a stew, not a pepper, and a tin of steak comes in gravy.
function differsInCan(name) {
  const canned = `canned ${name}`;
  return isAnotherFood(canned, name) || Boolean(identifyFood(name) && !identifyFood(canned));
}

/** "3 garlic cloves" counts cloves of garlic, but in "4 cloves" they are the food. */
function settleUnit(amount, name, text) {
  const parts = name.split(" ");
  const trailing = findUnit(parts[parts.length - 1]);
  if (!amount.unit && trailing?.follows?.includes(plainWord(parts[parts.length - 2] ?? ""))) {
    const leftover = amount.quantity ? "" : parts[parts.length - 1];
    return { ...amount, unit: trailing.id, name: parts.slice(0, -1).join(" "), leftover };
  }
  if (["can", "tin"].includes(amount.unit) && differsInCan(name)) {
    return { ...amount, name: `canned ${name}` };
  }
  if (name || findUnit(amount.unit)?.kind !== "piece") return { ...amount, name };
  const written = text.split(/[^a-z]+/i).find((word) => findUnit(word)?.id === amount.unit);
  return { ...amount, unit: null, name: written ?? amount.unit };
}

/** "1 cup raspberries 250 mL" means "(250 mL)". */
function bracketLastMeasure({ amount, rest }) {
  return rest.replace(/ [\d.]+ ?(?:ml|l|g|kg)$/i, (measure) =>
    amount.unit && !/\b(?:or|plus|and|with|in)\b/.test(rest) ? ` (${measure})` : measure,
  );
}

/** Takes the amount out of an aside, so that it scales, also beside a remark: "250 g, softened". */
function takeAside(amount, aside) {
  if (!amount.quantity) return { amount, note: aside };
  const whole = withAside(amount, aside);
  if (whole) return { amount: whole, note: "" };
  const clauses = aside.split(", ");
  const at = clauses.findIndex((clause) => withAside(amount, clause)?.equivalent);
  const note = clauses.filter((_, other) => other !== at).join(", ");
  // Beside another number or food, the amount may belong to that.
  if (at < 0 || amount.equivalent || /\d|\b(?:or|plus|each|per)\b/.test(note))
    return { amount, note: aside };
  return { amount: withAside(amount, clauses[at]), note };
}

function readLine(line) {
  let optional = false;
  const unmarked = line
    .replace(BULLET, "")
    .replace(OPTIONAL, (written, before = "", negated) => {
      optional ||= !negated;
      return negated ? written : before;
    })
    .replace(/^\(\) ?|^[x×](?=\d)/i, "");
  const text = withPurposeLast(unmarked);
  const read = readAmount(text) ?? readPartOf(text) ?? readAmountAfterName(text);
  let amount = read?.amount ?? NO_AMOUNT;
  const soldPrepared = findUnit(amount.unit)?.kind === "container";
  const { name, notes, asides } = splitName(read ? bracketLastMeasure(read) : text, {
    soldPrepared,
  });
  for (const aside of asides) {
    const taken = takeAside(amount, aside);
    amount = taken.amount;
    notes.push(taken.note);
  }
  const { leftover = "", ...settled } = settleUnit(amount, name, text);
  const note = [read?.sizes.join(" ") ?? "", leftover, ...notes]
    .map(trimMarks)
    .filter(Boolean)
    .join(", ");
  return { ...settled, name: settled.name || note, note: (settled.name && note) || null, optional };
}

/**
 * Reads a line as people write it. Words that are neither amount nor name go to the note.
 * A line too long to be one ingredient is kept whole as its name.
 */
export function parseIngredientLine(line) {
  const text = tidySpaces(line);
  const read =
    text.length > MAX_LINE_LENGTH
      ? { ...NO_AMOUNT, name: text, note: null, optional: false }
      : withFullerName(readLine(text));
  return { ...read, pantryKey: pantryKeyOf(read.name), text };
}
