import { ApiError } from "../ApiError.js";
import { hasValidCheckDigit } from "../core.js";
import { hasProducts, productByBarcode, searchProducts } from "../models/products/index.js";

async function bestMatch(db, text) {
  const [best, ...otherMatches] = await searchProducts(db, text);
  return best && { ...best, otherMatches };
}

function explainMiss(barcode) {
  if (!barcode) return "No product matches that search.";
  return hasValidCheckDigit(barcode)
    ? "No product has that barcode."
    : "No product has that barcode, and one of its digits looks mistyped.";
}

export function lookUpProduct({ db }) {
  return async (req, res) => {
    const { barcode, q } = req.input;
    if (!barcode && !q) throw new ApiError(400, "query_required", "Give either barcode or q.");
    const product = barcode ? await productByBarcode(db, barcode) : await bestMatch(db, q);
    if (product) return res.json(product);
    throw (await hasProducts(db))
      ? new ApiError(404, "product_not_found", explainMiss(barcode))
      : new ApiError(404, "no_products", "No products have been loaded on this server.");
  };
}
