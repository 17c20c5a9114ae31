export * from "./barcodes.js";
export * from "./lookupInput.js";
export * from "./packs/foodsOnPacks.js";
