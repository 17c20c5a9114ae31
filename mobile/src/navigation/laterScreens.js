// Every screen but the first ones. The web build fetches these after it has drawn.
export * from "../screens/account/index.js";
export * from "../screens/check/index.js";
export * from "../screens/dining/index.js";
export * from "../screens/finder/index.js";
export * from "../screens/grocery/index.js";
export * from "../screens/myRecipes/index.js";
export * from "../screens/pantry/index.js";
export * from "../screens/premium/index.js";
export * from "../screens/recipe/index.js";
export * from "../screens/settings/index.js";
export * from "../screens/snap/index.js";
