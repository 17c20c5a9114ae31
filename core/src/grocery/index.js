export { groceryRowSchema, MAX_STORE_NAME, storeRowSchema } from "./storedRows.js";
