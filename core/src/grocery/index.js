export { groceryRowFor, mergeIntoList, missingGroceries } from "./addToList.js";
export { describeGrocery, groceryWarnings } from "./describeGrocery.js";
export { pantryFoodOf } from "./foodOfRow.js";
export {
  editGrocery,
  groceryFormOf,
  groceryFormSchema,
  MAX_GROCERY_DETAIL,
  MAX_GROCERY_NAME,
  storeFormSchema,
} from "./forms.js";
export { groceryListText } from "./groceryListText.js";
export { groupGroceries } from "./groupGroceries.js";
export { groceryRowSchema, MAX_STORE_NAME, storeRowSchema } from "./storedRows.js";
