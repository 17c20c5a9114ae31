import { column, defineRepository } from "./defineRepository.js";

/** Names are stored plain: labels and warnings are computed, and so follow the profile. */
export const groceryRepository = defineRepository("groceryItems", {
  name: column.plain,
  note: column.plain,
  answers: column.json,
  quantity: column.plain,
  unit: column.plain,
  packSize: column.plain,
  recipeId: column.plain,
  recipeTitle: column.plain,
  moreShares: column.json,
  storeId: column.plain,
  checked: column.boolean,
});
