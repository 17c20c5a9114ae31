// A share is one amount that one recipe, or the user, wants of a food. A row holds its first share
// in its own fields and any others in `moreShares`, so no total is stored.
import { exactAmount, formatAmount } from "../recipes/lines/formatAmount.js";
import { addAmounts } from "../recipes/lines/scale.js";
import { findUnit } from "../recipes/lines/units.js";

// Kitchen rounding would show 1.1 kg as 1 kg, and too little would be bought.
const SOLD_IN_DECIMALS = ["kg", "l"];

/** The shares for a parsed amount. A range asks for its upper end. */
export function sharesFor(amount, { recipeId = null, recipeTitle = null } = {}) {
  return [amount, amount.plus].filter(Boolean).map((part) => {
    const quantity = part.quantityMax || part.quantity || null;
    const { unit = null, packSize = null } = quantity ? part : {};
    return { quantity, unit, packSize, recipeId, recipeTitle };
  });
}

export function sharesOf({ quantity, unit, packSize, recipeId, recipeTitle, moreShares }) {
  return [{ quantity, unit, packSize, recipeId, recipeTitle }, ...moreShares];
}

export const withShares = (row, [first, ...moreShares]) => ({ ...row, ...first, moreShares });

/** The first share of each recipe, and the first of the user's own. */
export const sourcesOf = (shares) =>
  shares.filter((share) => share === shares.find(({ recipeId }) => recipeId === share.recipeId));

const areTyped = (shares) => shares.every(({ quantity, recipeId }) => !(quantity && recipeId));

/** Nobody sells 1¼ cans. Thirds can add up to a hair over a whole, which is not one more. */
function inWholeThings(total) {
  const isCounted = !total.unit || ["piece", "container"].includes(findUnit(total.unit)?.kind);
  return isCounted ? { ...total, quantity: Math.ceil(total.quantity - 1e-6) } : total;
}

/** What the shares add up to. Cans of different sizes stay apart, as unlike units do. */
export function totalsOf(shares) {
  const isTyped = areTyped(shares);
  const sizes = [...new Set(shares.map((share) => share.packSize))];
  const totals = sizes.flatMap((packSize) => {
    const ofSize = shares.filter((share) => share.packSize === packSize);
    return addAmounts(ofSize).map((total) => ({
      ...(isTyped ? total : inWholeThings(total)),
      packSize,
    }));
  });
  // A bare count goes last, next to the name that it counts: "300 g + 2 tomatoes".
  return totals.sort((a, b) => !a.unit - !b.unit);
}

/** "500 g" or "200 g + 1 cup". Amounts that the user typed are never rounded. */
export function amountText(shares) {
  const isTyped = areTyped(shares);
  return totalsOf(shares)
    .map((total) => {
      const isExact = isTyped || (SOLD_IN_DECIMALS.includes(total.unit) && total.quantity > 1);
      const text = isExact ? exactAmount(total) : formatAmount(total);
      return total.packSize ? `${text} (${total.packSize})` : text;
    })
    .join(" + ");
}
