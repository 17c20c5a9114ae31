export { advisePantryItem } from "./advisePantryItem.js";
export { commonPantryItems, searchPantry } from "./browse.js";
export { pantryCovers } from "./matching.js";
export { MAX_PANTRY_NAME, describePantryItem, pantryItemSchema } from "./pantryItem.js";
export { parsePantryEntry } from "./parsePantryEntry.js";
export { photoSuggestions } from "./photoSuggestions.js";
export { MAX_PANTRY_PASTE, readFoodList } from "./readFoodList.js";
