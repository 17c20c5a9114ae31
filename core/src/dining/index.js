export { restaurantById } from "./catalog.js";
export { countMenu, rateMenu } from "./rateMenu.js";
export { MAX_SPOT_NAME, MAX_SPOT_NOTE, MAX_SPOT_RATING, safeSpotRowSchema } from "./safeSpot.js";
export { searchRestaurants } from "./search.js";
export { diningTips, orderingTips } from "./tips.js";
