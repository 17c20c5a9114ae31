import { Router } from "express";
import { query } from "express-validator";
import { lookUpProduct } from "../controllers/products.controller.js";
import {
  barcodeSchema,
  MAX_PRODUCT_SEARCH,
  MIN_PRODUCT_SEARCH,
  productSearchSchema,
} from "../core.js";
import { bySchema, checkInput } from "../middleware/checkInput.js";
import { limitRequests } from "../middleware/limitRequests.js";

const MESSAGES = {
  barcode_invalid: "A barcode has 8 to 14 digits.",
  search_too_short: `Give one search of at least ${MIN_PRODUCT_SEARCH} characters.`,
  search_too_long: `A search can't be longer than ${MAX_PRODUCT_SEARCH} characters.`,
};

export function productRoutes(context) {
  return Router().get(
    "/products",
    limitRequests(context, { name: "products", limit: 1200, minutes: 1, perInstance: true }),
    checkInput(
      bySchema(query("barcode").optional({ values: "falsy" }), barcodeSchema, MESSAGES),
      bySchema(query("q").optional({ values: "falsy" }), productSearchSchema, MESSAGES),
    ),
    lookUpProduct(context),
  );
}
