/** Upper limits on prep, cooking and resting together, in minutes. Each is inclusive. */
export const TIME_LIMITS = [15, 30, 45, 60];

export const DIFFICULTIES = ["easy", "medium", "hard"];

export const MEALS = ["breakfast", "lunch", "dinner", "soup", "side", "snack", "baking", "dessert"];

/** Upper limits on the number of required foods that the pantry lacks. */
export const MISSING_LIMITS = [0, 1, 2];

export const SORTS = ["match", "quickest", "easiest"];
