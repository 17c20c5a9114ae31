export { catalogRecipes } from "./catalog.js";
