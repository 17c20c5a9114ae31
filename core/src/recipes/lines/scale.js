import { exactAmount, formatAmount, showsAsSeveral } from "./formatAmount.js";
import { inflectPhrase } from "./inflect.js";
import { unitsPer } from "./units.js";

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 24;

const factorOf = (base, target) => (base > 0 && target > 0 ? target / base : 1);

/** Multiplies both ends of an amount, its second part and its equivalent, but not a can's size. */
export function multiplyAmount(amount, factor) {
  const scaled = { ...amount };
  for (const end of ["quantity", "quantityMax"]) if (amount[end]) scaled[end] *= factor;
  for (const part of ["plus", "equivalent"]) {
    if (amount[part]) scaled[part] = multiplyAmount(amount[part], factor);
  }
  return scaled;
}

/** The amount to show for `target` servings: "2 cups (360 g)". At base servings nothing is rounded. */
export function scaledAmount(ingredient, base, target) {
  if (!(ingredient.quantity > 0)) return "";
  const factor = factorOf(base, target);
  const format = factor === 1 ? exactAmount : formatAmount;
  const amount = multiplyAmount(ingredient, factor);
  const { unit, plus, packSize, equivalent } = amount;
  return [
    format(amount),
    plus && `+ ${format(plus)}`,
    packSize && `(${packSize})`,
    // After a bare count, "2 (450 g)" would read as the weight of each.
    equivalent && `(${format(equivalent)}${unit && !packSize ? "" : " total"})`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** The name in the number that its scaled count needs: "1 egg", "3 eggs". */
export function scaledName(ingredient, base, target, name = ingredient.name) {
  const count = ingredient.quantityMax ?? ingredient.quantity;
  if (!count || ingredient.unit) return name;
  const several = showsAsSeveral(count * factorOf(base, target));
  if (several === showsAsSeveral(count)) return name;
  const choices = name.split(" or ");
  // In "red or yellow pepper" the first choice borrows the last one's noun.
  const sharesNoun = (choice) => !choice.includes(" ") && choices[choices.length - 1].includes(" ");
  return choices
    .map((choice) => (several && sharesNoun(choice) ? choice : inflectPhrase(choice, several)))
    .join(" or ");
}

/** A line to edit, which parses back to the same ingredient. */
export function ingredientText(ingredient) {
  const { name, note, optional } = ingredient;
  const line = [`${scaledAmount(ingredient, 1, 1)} ${name}`.trim(), note]
    .filter(Boolean)
    .join(", ");
  return optional && !/\boptional/i.test(line) ? `${line} (optional)` : line;
}

/** Sums amounts whose units convert exactly. Unlike units stay apart, and blank amounts drop out. */
export function addAmounts(amounts) {
  const totals = [];
  for (const { quantity, unit = null } of amounts.flatMap((amount) =>
    amount.plus ? [amount, amount.plus] : amount,
  )) {
    if (!(quantity > 0)) continue;
    const total = totals.find((other) => unitsPer(unit, other.unit));
    if (!total) totals.push({ quantity, unit });
    else {
      const larger = unitsPer(unit, total.unit) > 1 ? unit : total.unit;
      total.quantity =
        total.quantity / unitsPer(larger, total.unit) + quantity / unitsPer(larger, unit);
      total.unit = larger;
    }
  }
  return totals;
}
