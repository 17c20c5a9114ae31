import { z } from "zod/v3";
import { normalizeBarcode } from "./barcodes.js";

export const MIN_PRODUCT_SEARCH = 2;
export const MAX_PRODUCT_SEARCH = 100;
const MIN_PRINTED_DIGITS = 8;

/** A scanned or typed barcode (8 to 14 digits; spaces and hyphens allowed), given normalized. */
export const barcodeSchema = z
  .string({ message: "barcode_invalid" })
  .refine(
    (text) => normalizeBarcode(text) && text.replace(/\D/g, "").length >= MIN_PRINTED_DIGITS,
    "barcode_invalid",
  )
  .transform(normalizeBarcode);

/** Text to search product names and brands for. */
export const productSearchSchema = z
  .string({ message: "search_too_short" })
  .trim()
  .min(MIN_PRODUCT_SEARCH, "search_too_short")
  .max(MAX_PRODUCT_SEARCH, "search_too_long");
