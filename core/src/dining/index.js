export { menuRatingFor } from "./menuRatings.js";
