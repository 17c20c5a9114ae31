export { AssignStoresScreen } from "./AssignStoresScreen.js";
export { GroceryItemScreen } from "./GroceryItemScreen.js";
export { ListScreen } from "./ListScreen.js";
export { ShoppingScreen } from "./ShoppingScreen.js";
export { StoreScreen } from "./StoreScreen.js";
export { StoresScreen } from "./StoresScreen.js";
