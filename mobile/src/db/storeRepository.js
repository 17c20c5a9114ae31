import { column, defineRepository } from "./defineRepository.js";

export const storeRepository = defineRepository("stores", {
  name: column.plain,
  sortOrder: column.plain,
});
