export { recipeFits, withFlags } from "./flags.js";
export { missingNames, reviewRecipe } from "./reviewRecipe.js";
export { homeTip, kitchenTips } from "./tips.js";
