export { STRICTNESS_LEVELS, adviceFor, strictnessRank } from "./strictness.js";
export { adviseIngredient, adviseLine } from "./advise.js";
export { foodAskedAbout } from "./question.js";
