export { DiningTipsScreen } from "./DiningTipsScreen.js";
export { EatOutScreen } from "./EatOutScreen.js";
export { RestaurantScreen } from "./RestaurantScreen.js";
export { SafeSpotScreen } from "./SafeSpotScreen.js";
export { SafeSpotsScreen } from "./SafeSpotsScreen.js";
