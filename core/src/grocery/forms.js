import { z } from "zod/v3";
import { MAX_PANTRY_NAME, pantryItemSchema } from "../pantry/pantryItem.js";
import { readAmount, tidySpaces } from "../recipes/lines/parseAmount.js";
import { choicesOf } from "./foodOfRow.js";
import { amountText, sharesFor, sharesOf, sourcesOf, withShares } from "./shares.js";
import { storeRowSchema } from "./storedRows.js";

/** A name must also fit the pantry, where bought rows go. */
export const MAX_GROCERY_NAME = MAX_PANTRY_NAME;
export const MAX_GROCERY_DETAIL = 200;

/** The amounts in "200 g + 1 cup", or null if the text says anything else. */
function amountsIn(text) {
  if (text === "") return [{}];
  const parts = text.split("+").map((part) => readAmount(tidySpaces(part)));
  const isAmount = (part) => part?.amount.quantity > 0 && !part.rest && part.sizes.length === 0;
  return parts.every(isAmount) ? parts.map((part) => part.amount) : null;
}

const detail = z.string().trim().max(MAX_GROCERY_DETAIL, "too_long");

/** The fields of the list item form. */
export const groceryFormSchema = z.object({
  name: pantryItemSchema.shape.name,
  amount: detail.pipe(z.string().refine(amountsIn, "amount")),
  note: detail,
  storeId: z.string().nullable(),
});

/** The form's values for a row. */
export function groceryFormOf(row) {
  const { name, note, storeId } = row;
  return { name, amount: amountText(sharesOf(row)), note: note ?? "", storeId };
}

/** A new total can't be divided among several recipes, so they keep only their tags. */
function sharesWithTotal(shares, text) {
  const sources = sourcesOf(shares);
  const total = (source) => amountsIn(text).flatMap((amount) => sharesFor(amount, source));
  if (sources.length === 1) return total(sources[0]);
  const tags = sources.filter(({ recipeId }) => recipeId).flatMap((tag) => sharesFor({}, tag));
  return [...tags, ...total()];
}

/** The row after the form's values, which `groceryFormSchema` has checked. */
export function editGrocery(row, { name, amount, note, storeId }) {
  const renamed = { ...row, name: tidySpaces(name), note: tidySpaces(note) || null };
  const isSameFood = String(choicesOf(renamed)) === String(choicesOf(row));
  const shares = sharesOf(row);
  return withShares(
    { ...renamed, storeId, answers: isSameFood ? row.answers : null },
    amount === amountText(shares) ? shares : sharesWithTotal(shares, amount),
  );
}

const storeKey = (name) => tidySpaces(name).normalize().toLowerCase().replaceAll("’", "'");

/** The store form. Its name may not be that of one of `otherStores`, whatever its case. */
export function storeFormSchema(otherStores) {
  const isFree = (name) => otherStores.every((store) => storeKey(store.name) !== storeKey(name));
  return z.object({
    name: z
      .string()
      .transform(tidySpaces)
      .pipe(storeRowSchema.shape.name.refine(isFree, "duplicate")),
  });
}
