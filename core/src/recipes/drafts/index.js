export { checkDraft } from "./checkDraft.js";
export { classifyLine, isMeasuredFood, withoutStepNumber } from "./classifyLine.js";
export { draftRecipe } from "./draftRecipe.js";
export { findLink } from "./findLink.js";
export {
  IMPORT_STAGES,
  importJobSchema,
  importLinkSchema,
  pastedRecipeSchema,
} from "./importInput.js";
export {
  IMPORT_TIMEOUT_MS,
  MAX_INGREDIENT_LINES,
  MAX_RECIPE_TEXT_LENGTH,
  MAX_RECIPE_TITLE,
  MAX_ROW_LENGTH,
  MAX_STATED_SERVINGS,
} from "./limits.js";
export { readRecipeText } from "./readRecipeText.js";
export { findRecipeFacts, readServings } from "./recipeFacts.js";
export { recipeFormSchema, recipeFormValues } from "./recipeForm.js";
export { recipeRowSchema } from "./recipeShapes.js";
export { answeredRow } from "./rows.js";
