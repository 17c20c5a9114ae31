export * from "./barcodes.js";
export * from "./lookupInput.js";
