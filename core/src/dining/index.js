export { menuRatingFor } from "./menuRatings.js";
export { MAX_SPOT_NAME, MAX_SPOT_NOTE, MAX_SPOT_RATING, safeSpotRowSchema } from "./safeSpot.js";
