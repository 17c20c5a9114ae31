export { buyOneThing } from "./buyOneThing.js";
export { DIFFICULTIES, MEALS, MISSING_LIMITS, SORTS, TIME_LIMITS } from "./choices.js";
export { findRecipes } from "./findRecipes.js";
export { indexRecipes, recipeCountsByLevel } from "./indexRecipes.js";
export { suggestLoosening } from "./loosening.js";
