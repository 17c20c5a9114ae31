import { foodAskedAbout } from "../diet/question.js";
import { barcodeSchema, MAX_PRODUCT_SEARCH, productSearchSchema } from "./lookupInput.js";

const ONLY_DIGITS = /^[\d\s-]+$/;
const LIST_OF_THREE = /,[^,]+,/;

/**
 * What a search asks about. `kind` is "barcode" (with no `barcode` until it is whole), "label" for
 * an ingredient list, or "food" with its `name` and, if that is long enough, a product search `q`.
 */
export function readLookup(typed) {
  if (ONLY_DIGITS.test(typed))
    return { kind: "barcode", barcode: barcodeSchema.safeParse(typed).data };
  if (typed.length > MAX_PRODUCT_SEARCH) return { kind: "label" };
  const name = foodAskedAbout(typed);
  if (LIST_OF_THREE.test(name)) return { kind: "label" };
  return { kind: "food", name, q: productSearchSchema.safeParse(name).data };
}
