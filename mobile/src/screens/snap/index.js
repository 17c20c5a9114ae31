export { SnapPantryScreen } from "./SnapPantryScreen.js";
