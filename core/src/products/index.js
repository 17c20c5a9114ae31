export * from "./barcodes.js";
export * from "./lookupInput.js";
export * from "./packs/foodsOnPacks.js";
export * from "./readLookup.js";
