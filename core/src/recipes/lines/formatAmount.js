import { findUnit, unitsPer } from "./units.js";

const KITCHEN_FRACTIONS = [
  [0, ""],
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [1 / 2, "½"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
  [1, ""],
];
const ALL_FRACTIONS = [
  ...KITCHEN_FRACTIONS,
  [1 / 8, "⅛"],
  [3 / 8, "⅜"],
  [5 / 8, "⅝"],
  [7 / 8, "⅞"],
];
const WHOLE_FROM = 10;
const TOLERANCE = 0.1;
const EPSILON = 1e-9;
// Halfway from ⅛ tsp up to ¼, and from ⅛ down to the sixteenth that a pinch holds.
const EIGHTH_UP_TO = 3 / 16;
const PINCH_UNDER = 3 / 32;

function roundForKitchen(value) {
  if (value >= WHOLE_FROM) return Math.round(value);
  const whole = Math.floor(value);
  const distance = (fraction) => Math.abs(value - whole - fraction);
  const nearer = (best, [fraction]) =>
    distance(fraction) <= distance(best) + EPSILON ? fraction : best;
  return whole + KITCHEN_FRACTIONS.reduce(nearer, 0);
}

const roundsWell = (value) =>
  Math.abs(roundForKitchen(value) - value) <= value * TOLERANCE + EPSILON;
const decimalText = (value) => String(Number(value < 1 ? value.toPrecision(3) : value.toFixed(3)));

function fractionText(value) {
  const whole = Math.floor(value);
  const match = ALL_FRACTIONS.find(([fraction]) => Math.abs(value - whole - fraction) < 0.004);
  return match?.[1] ? `${whole || ""}${match[1]}` : decimalText(value);
}

function roundedText(value, unit) {
  if (unit?.id === "tsp" && value <= EIGHTH_UP_TO) return "⅛";
  const isTinyMeasure =
    unit?.kind === "measure" && unit.id !== "tsp" && value < 1 / 4 && !roundsWell(value);
  if (isTinyMeasure) return String(Number(value.toPrecision(1)));
  return fractionText(roundForKitchen(value) || 1 / 4);
}

const endsOf = ({ quantity, quantityMax }) => (quantityMax ? [quantity, quantityMax] : [quantity]);

function withUnit(numbers, unitName) {
  const range = [...new Set(numbers)].join("–");
  const last = numbers[numbers.length - 1];
  const isPlural = last !== "1" && parseInt(last, 10) >= 1;
  const unit = findUnit(unitName);
  const word = unit ? (isPlural ? unit.plural : unit.id) : unitName;
  return word ? `${range} ${word}` : range;
}

/** Whether a count shows as more than one once it is rounded. */
export const showsAsSeveral = (count) => roundForKitchen(count) > 1;

/** An amount with no rounding: "⅜ cup", "1.2 kg". */
export function exactAmount(amount) {
  return withUnit(
    endsOf(amount).map(findUnit(amount.unit)?.metric ? decimalText : fractionText),
    amount.unit,
  );
}

/** An amount rounded to what a cook can measure, in a smaller unit if need be; "" with no quantity. */
export function formatAmount(amount) {
  if (!(amount.quantity > 0)) return "";
  const unit = findUnit(amount.unit);
  const ends = endsOf(amount);
  if (unit?.smaller && !ends.every(roundsWell)) {
    const [quantity, quantityMax] = ends.map((end) => end * unitsPer(unit.id, unit.smaller));
    return formatAmount({ quantity, quantityMax, unit: unit.smaller });
  }
  const largest = Math.max(...ends);
  if ((unit?.id === "tsp" && largest < PINCH_UNDER) || (unit?.id === "pinch" && largest < 1))
    return "a pinch";
  return withUnit(
    ends.map((end) => roundedText(end, unit)),
    amount.unit,
  );
}
