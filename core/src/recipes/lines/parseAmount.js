import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { leadingPhrase, takePhrase } from "./leadingPhrase.js";
import { readMeasure, readUnit, withSecondPart } from "./readMeasure.js";
import { findUnit, unitsPer } from "./units.js";

export const NO_AMOUNT = {
  quantity: null,
  quantityMax: null,
  unit: null,
  plus: null,
  equivalent: null,
  packSize: null,
};

const BRACKET = /^[([] ?([^()[\]]*?) ?[)\]] ?/;
const SEPARATOR = /^(?:[/|=]|or\b) ?/;
const TIMES = /^(?:[x×*](?![a-z])|[-–] ?(?=\d)) ?/i;
const wholeAmount = leadingPhrase(["total", "in total", "in all", "total weight"]);
const article = leadingPhrase(["a", "an"]);

const consumed = (text, rest) => text.slice(0, text.length - rest.length).trim();
const isCountable = (read) => read?.kind === "container" || read?.kind === "piece";
const isSize = (read) => read?.kind === "measure" || read?.kind === "length";

export const tidySpaces = (text) =>
  String(text ?? "")
    .replace(/[\s\u200b]+/g, " ")
    .trim();

function asEquivalent({ quantity, quantityMax, unit, plus }) {
  const ratio = plus && unitsPer(unit, plus.unit);
  if (!ratio) return { quantity, quantityMax, unit };
  // "18 oz" reads well for "1 lb 2 oz", but nobody measures out 18 tbsp.
  if (unit === "cup")
    return { quantity: quantity + plus.quantity / ratio, quantityMax: null, unit };
  return { quantity: quantity * ratio + plus.quantity, quantityMax: null, unit: plus.unit };
}

/** One amount, perhaps in several systems: "250ml/9fl oz/1 cup". The second is its equivalent. */
function readMeasures(text) {
  const first = readMeasure(text);
  const separator = (isSize(first) || first?.unit === "stick") && SEPARATOR.exec(first.rest)?.[0];
  const others = separator && readMeasures(first.rest.slice(separator.length));
  if (others && !others.unit && separator[0] === "/")
    return { ...first, equivalent: null, rest: others.rest };
  if (!others?.unit) return first && { ...first, equivalent: null };
  return { ...first, equivalent: asEquivalent(others), rest: others.rest };
}

/**
 * Takes in an aside such as "180 g": the size of each can, which never scales, or the same amount
 * in other units, which does. Null when the aside says anything else.
 */
export function withAside(amount, aside, { beforeName = false } = {}) {
  const read = readMeasures(aside);
  if (!read?.unit) return null;
  const [total, rest] = takePhrase(wholeAmount, read.rest);
  const each = rest.toLowerCase() === "each";
  if (rest && !each) return null;
  const sizesOne =
    each ||
    read.hyphenated ||
    read.kind === "length" ||
    findUnit(amount.unit)?.kind === "container" ||
    (beforeName && !amount.unit && !read.hedged);
  if (sizesOne && !total) return amount.packSize ? null : { ...amount, packSize: aside };
  return amount.equivalent ? null : { ...amount, equivalent: asEquivalent(read) };
}

function withBracket(read) {
  const bracket = BRACKET.exec(read.rest);
  const amount = bracket && withAside(read.amount, bracket[1], { beforeName: true });
  return amount ? { ...read, amount, rest: read.rest.slice(bracket[0].length) } : read;
}

/** The size after a count: "2 x 400g", "1 12-ounce". */
function withBareSize(read) {
  const text = read.rest.replace(TIMES, "");
  const size = readMeasures(text);
  if (!isSize(size)) return { ...read, rest: text };
  return {
    ...read,
    amount: { ...read.amount, packSize: consumed(text, size.rest) },
    rest: size.rest,
  };
}

function withLateUnit(read) {
  const unit = readUnit(read.rest);
  if (!unit) return read;
  return { amount: { ...read.amount, unit: unit.unit }, sizes: unit.sizes, rest: unit.rest };
}

/** "Large pinch of", "400 g can" and "2-inch piece" each mean one. */
function readOne(unit, packSize = null) {
  const amount = { ...NO_AMOUNT, quantity: 1, unit: unit.unit, packSize };
  return withBracket({ amount, sizes: unit.sizes, rest: unit.rest });
}

function readUncounted(text) {
  const unit = readUnit(takePhrase(article, text)[1]);
  if (!isCountable(unit) && !(unit?.kind === "measure" && unit.rest.startsWith("of "))) return null;
  if (unit.rest.startsWith("from ")) return null;
  const written = consumed(text, unit.rest);
  if (!written.toLowerCase().endsWith(findUnit(unit.unit).plural) || !isCountable(unit))
    return readOne(unit);
  // "A few sprigs" has no number to scale, so its words go to the note.
  return { amount: { ...NO_AMOUNT, unit: unit.unit }, sizes: [written], rest: unit.rest };
}

/** The amount that opens `text`, as `{ amount, sizes, rest }`, or null. */
export function readAmount(text) {
  const first = readMeasures(text);
  if (!first) return readUncounted(text);
  const { quantity, quantityMax, unit, plus, equivalent, hedged, rest } = first;
  const amount = { ...NO_AMOUNT, quantity, quantityMax, unit, plus, equivalent };
  const read = withBracket({ amount, sizes: [hedged, ...first.sizes].filter(Boolean), rest });
  if (!unit) return withBracket(withLateUnit(withBareSize(read)));
  const holder = isSize(first) ? readUnit(read.rest) : null;
  const isOneHolder = isCountable(holder) && !consumed(read.rest, holder.rest).endsWith("s");
  if (isOneHolder) return readOne(holder, consumed(text, rest));
  // Recipe sites sometimes print the unit twice: "2 tbsp tablespoons sugar". But gram flour is a food.
  if (holder?.unit === unit && foodsMentioned(read.rest)[0]?.start !== 0)
    return { ...read, rest: holder.rest };
  const sum = withSecondPart({ ...first, rest: read.rest });
  // In "½ cup (1 stick) plus 2 tbsp" the bracket is not the whole amount, so it isn't kept.
  return sum.plus === plus
    ? read
    : withBracket({ ...read, amount: { ...amount, plus: sum.plus }, rest: sum.rest });
}

/** Reads an amount on its own: "450 g (1 lb)", "1 can (400 g/14 oz)", "2–3". */
export function parseAmount(text) {
  return readAmount(tidySpaces(text))?.amount ?? { ...NO_AMOUNT };
}
