export * from "./barcodes.js";
export * from "./lookupInput.js";
export * from "./foodsOnPacks.js";
