export { PantryItemScreen } from "./PantryItemScreen.js";
export { PantryScreen } from "./PantryScreen.js";
