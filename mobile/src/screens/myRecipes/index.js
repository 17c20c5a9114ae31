export { ImportRecipeScreen } from "./ImportRecipeScreen.js";
export { MyRecipesScreen } from "./MyRecipesScreen.js";
export { PasteRecipeScreen } from "./PasteRecipeScreen.js";
export { RecipeEditorScreen } from "./RecipeEditorScreen.js";
