import { numericQuantity } from "numeric-quantity";
import words from "../../../data/lines/words.json" with { type: "json" };
import { leadingPhrase, plainWord, takePhrase } from "./leadingPhrase.js";
import { findUnit, unitsPer } from "./units.js";

// Each reader takes text that starts at what it reads, and gives its values and the `rest`, or null.

const FRACTION =
  /^(?:(\d+)(?:(?: and | & | ?\+ ?|[ -])|(?=[¼-¾⅐-⅞])))?([¼-¾⅐-⅞]|\d{1,2} ?[/⁄] ?\d{1,2}(?!\d))(?:(?:rd|th)s?\b)?/;
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3}|[. ]000)+(?!\d)/;
const DECIMAL = /^(?:\d+[.,]\d+|\.\d+|\d+)/;
const NOT_A_COUNT = /^(?: ?[%°]|(?:st|nd|rd|th| percent)\b)/;
const UNIT = /^(?:- ?)?((?:fl|fluid)\b[. -]*)?([a-z]+|["”″])(?:\(e?s\))?\.?(?![a-zà-ÿ'’])/i;
const DIMENSION = /^-(?:thick|long|wide)\b/;
const OTHER_CONTAINER = /^ or (?:can|bottle|jar|carton)s?\b/i;
const RANGE = /^(?:-? ?(?:to|or)[ -]|[-–—~]) ?/i;
const PLUS = /^(?:plus|and|\+) ?/i;

const numberWord = leadingPhrase(Object.keys(words.numbers));
const notAnAmount = leadingPhrase(words.notAmounts);
const hedge = leadingPhrase(words.hedges);
const unitSize = leadingPhrase(words.sizes, words.unitSizes);
const article = leadingPhrase(["a", "an", "of a", "of an"]);
const dozen = leadingPhrase(["dozen", "doz"]);

function matchNumber(text) {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const plain = `${fraction[1] ?? ""} ${fraction[2].replaceAll(" ", "")}`;
    return [fraction[0], numericQuantity(plain, { round: false })];
  }
  const thousands = THOUSANDS.exec(text)?.[0];
  if (thousands) return [thousands, Number(thousands.replace(/\D/g, ""))];
  const decimal = DECIMAL.exec(text)?.[0];
  if (decimal) return [decimal, Number(decimal.replace(",", "."))];
  const [word] = takePhrase(numberWord, text);
  return [word, words.numbers[plainWord(word)]];
}

function readNumber(text) {
  const [written, value] = matchNumber(text);
  if (!(value > 0 && value < Infinity) || takePhrase(notAnAmount, text)[0]) return null;
  if (NOT_A_COUNT.test(text.slice(written.length))) return null;
  const after = text.slice(written.length).trimStart();
  // "Two and a half".
  const part = /^and [a-z]/i.test(after) && readNumber(after.slice("and ".length));
  if (part && part.value < 1) return { ...part, value: value + part.value };
  const [dozens, rest] = takePhrase(dozen, value < 1 ? takePhrase(article, after)[1] : after);
  return { value: dozens ? value * 12 : value, rest };
}

/** A unit with the words that size it: "heaped tbsp". */
export function readUnit(text) {
  const [size, afterSize] = takePhrase(unitSize, text);
  if (size) {
    const read = readUnit(afterSize);
    return read && { ...read, sizes: [size, ...read.sizes] };
  }
  const match = UNIT.exec(text);
  const unit = match && findUnit(match[1] ? `fl ${match[2]}` : match[2]);
  if (!unit || takePhrase(notAnAmount, text)[0]) return null;
  const rest = text.slice(match[0].length).replace(DIMENSION, "").replace(OTHER_CONTAINER, "");
  const startsCompound = text[0] !== "-" && unit.kind !== "length" && /^-[a-z]/i.test(rest);
  return startsCompound
    ? null
    : {
        unit: unit.id,
        kind: unit.kind,
        sizes: [],
        hyphenated: text[0] === "-",
        rest: rest.trimStart(),
      };
}

function readSingle(text) {
  const number = readNumber(text);
  if (!number) return null;
  const bare = { unit: null, kind: null, sizes: [], rest: number.rest };
  return {
    quantity: number.value,
    quantityMax: null,
    plus: null,
    ...(readUnit(number.rest) ?? bare),
  };
}

function withRange(low) {
  const link = RANGE.exec(low.rest)?.[0];
  const high = link && readSingle(low.rest.slice(link.length));
  if (!high) return low;
  const quantityMax = high.quantity * (low.unit ? unitsPer(high.unit, low.unit) : 1);
  // "1 - 14 oz can" is one can, not a range.
  const isPackSize =
    !low.unit && high.kind === "measure" && low.quantity * 3 < quantityMax && readUnit(high.rest);
  if (!(quantityMax > low.quantity) || isPackSize) return low;
  return { ...high, quantity: low.quantity, quantityMax, unit: low.unit ?? high.unit };
}

/** "1 cup plus 2 tbsp", "1 lb 2 oz". */
export function withSecondPart(first) {
  if (first.kind !== "measure") return first;
  const link = PLUS.exec(first.rest)?.[0] ?? "";
  const second = readSingle(first.rest.slice(link.length));
  if (second?.kind !== "measure" || !(link || unitsPer(first.unit, second.unit) > 1)) return first;
  return { ...first, plus: { quantity: second.quantity, unit: second.unit }, rest: second.rest };
}

/** A number or range, with its unit if it has one: "about 1½ to 2 heaped cups". */
export function readMeasure(text) {
  const [hedged, rest] =
    text[0] === "~" ? ["~", text.slice(1).trimStart()] : takePhrase(hedge, text);
  const afterHedge = readSingle(rest);
  // In "a scant cup" the "a" is the number.
  const single = afterHedge ?? (hedged && readSingle(text));
  if (!single || !(afterHedge || single.unit)) return null;
  const measure = withSecondPart(withRange(single));
  const startsName = !measure.unit && /^-[a-z]/i.test(measure.rest);
  return startsName ? null : { ...measure, hedged: afterHedge ? hedged : "" };
}
