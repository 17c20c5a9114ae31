export { STRICTNESS_LEVELS, adviceFor, strictnessRank } from "./strictness.js";
export { MENU_RATINGS, menuRatingFor } from "./menuRatings.js";
export { adviseIngredient, adviseLine } from "./advise.js";
export { foodAskedAbout } from "./question.js";
