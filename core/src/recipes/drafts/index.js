export { classifyLine, isMeasuredFood, withoutStepNumber } from "./classifyLine.js";
export { draftRecipe } from "./draftRecipe.js";
export { findLink } from "./findLink.js";
export { IMPORT_TIMEOUT_MS, MAX_INGREDIENT_LINES, MAX_RECIPE_TEXT_LENGTH } from "./limits.js";
export { readRecipeText } from "./readRecipeText.js";
export { findRecipeFacts, readServings } from "./recipeFacts.js";
