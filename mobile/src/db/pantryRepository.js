import { column, defineRepository } from "./defineRepository.js";

export const pantryRepository = defineRepository("pantryItems", {
  name: column.plain,
  pantryKey: column.plain,
  category: column.plain,
  addedVia: column.plain,
  answers: column.json,
});
