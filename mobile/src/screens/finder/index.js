export { RecipesScreen } from "./RecipesScreen.js";
export { WhatCanIMakeScreen } from "./WhatCanIMakeScreen.js";
