export { convertRecipe } from "./convertRecipe.js";
export { swapsFor } from "./swapsFor.js";
