export { formatAmount } from "./formatAmount.js";
export { parseAmount } from "./parseAmount.js";
export { parseIngredientLine } from "./parseIngredientLine.js";
export {
  addAmounts,
  ingredientText,
  MAX_SERVINGS,
  MIN_SERVINGS,
  scaledAmount,
  scaledName,
} from "./scale.js";
