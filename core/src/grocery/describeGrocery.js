import { adviseLine } from "../diet/advise.js";
import { showsAsSeveral } from "../recipes/lines/formatAmount.js";
import { scaledName } from "../recipes/lines/scale.js";
import { amountText, sharesOf, sourcesOf, totalsOf } from "./shares.js";

const LABELS = { buy_labelled: "certified gluten-free", may_contain: "dairy-free" };

/** The name in the number that its total needs. One typed line stays as it was typed. */
function countedName(name, shares) {
  const total = totalsOf(shares).at(-1);
  if (!total || total.unit || (shares.length === 1 && !shares[0].recipeId)) return name;
  // The stored name may be in either number, so it is scaled from the opposite one.
  const opposite = showsAsSeveral(total.quantity) ? 1 : 2;
  return scaledName({ name, quantity: opposite }, opposite, total.quantity);
}

/** All that is short of clear in a food's advice, as `{ concern: "gluten" | "dairy", code }`. */
export function groceryWarnings({ gluten, dairy }, profile) {
  return [
    gluten !== "fine" && { concern: "gluten", code: gluten },
    profile.dairyFree && dairy !== "none_found" && { concern: "dairy", code: dairy },
  ].filter(Boolean);
}

/**
 * A row, or some of its `shares`, as this profile should read it. `warnings` holds all advice
 * that the name doesn't already give.
 * @returns {{ amount: string, name: string, note: string | null, recipeTitles: string[],
 *   warnings: { concern: "gluten" | "dairy", code: string }[] }}
 */
export function describeGrocery({ row, shares = sharesOf(row) }, profile) {
  const advice = adviseLine(row, profile);
  const isInName = (label) =>
    label && advice.shownName.includes(label) && !row.name.includes(label);
  return {
    amount: amountText(shares),
    name: countedName(advice.shownName, shares),
    note: row.note,
    recipeTitles: sourcesOf(shares).flatMap((share) => share.recipeTitle ?? []),
    warnings: groceryWarnings(advice, profile).filter(({ code }) => !isInName(LABELS[code])),
  };
}
