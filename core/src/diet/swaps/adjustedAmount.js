import { formatAmount } from "../../recipes/lines/formatAmount.js";
import { parseAmount } from "../../recipes/lines/parseAmount.js";
import { multiplyAmount } from "../../recipes/lines/scale.js";
import { findUnit } from "../../recipes/lines/units.js";

const isMeasure = (unit) => findUnit(unit)?.kind === "measure";

export const hasNumber = (text) => /[\d¼-¾⅐-⅞]/.test(text ?? "");

/** A ratio means nothing for a "knob" or a "stick", and would leave a second amount out of date. */
export function takesRatio({ quantity, unit, plus, packSize, note }) {
  return (!quantity || isMeasure(unit)) && !plus && !packSize && !hasNumber(note);
}

function rounded(amount) {
  const { quantity, quantityMax, unit } = parseAmount(formatAmount(amount));
  return { quantity, quantityMax, unit };
}

/** An amount times a swap's ratio, rounded so that it can be measured. */
export function adjustedAmount(amount, ratio) {
  if (ratio === 1 || !amount.quantity) return amount;
  const { equivalent, ...scaled } = multiplyAmount(amount, ratio);
  return {
    ...scaled,
    ...rounded(scaled),
    equivalent: isMeasure(equivalent?.unit) ? rounded(equivalent) : null,
  };
}
