export { RecipeScreen } from "./RecipeScreen.js";
