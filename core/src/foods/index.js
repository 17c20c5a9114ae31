export { FOOD_CATEGORIES, allFoods, foodById, lineageOf } from "./dictionary.js";
export { foodsMentioned } from "./foodsMentioned.js";
export { identifyFood, pantryKeyOf, readFoodName } from "./readFoodName.js";
export { suggestFoods, suggestSpellings } from "./suggest.js";
export { tokenize, wordsKey } from "./tokenize.js";
