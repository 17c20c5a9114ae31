import { ANY_CAMERA } from "../support/fakeCamera.js";
import { loadProducts } from "../support/products.js";

export const options = {
  profile: { dairyFree: true },
  browser: ANY_CAMERA,
  expectedProblems: /404/,
};

export default async function (app, visit) {
  const search = (text) => app.type("Ingredient, product or barcode", text);
  await loadProducts(app.backend);
  await app.tap("Check", "tab");
  await app.see("Scan a barcode");
  await visit("Check");
  await app.tap("Scan a barcode");
  await app.see(/^Hold the barcode/);
  await visit("scanner");
  await app.tap("Back");
  await search("butter");
  await visit("an ingredient");
  await search("test crunch");
  await app.see("Test Malt Crunch");
  await visit("products");
  await app.tap(/^Test Malt Crunch/);
  await visit("a product");
  await app.tap("Close");
  await search("2000000000039");
  await app.see("Product not found");
  await visit("a product that wasn't found");
  await app.tap("Paste the label");
  await app.type("Label text", "Rolled oats, honey, sunflower oil. May contain wheat and milk.");
  await visit("a label");
}
