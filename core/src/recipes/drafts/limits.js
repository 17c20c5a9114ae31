/** The server and the app both give up on an import after this long. */
export const IMPORT_TIMEOUT_MS = 30_000;

/** Characters of pasted text or caption. */
export const MAX_RECIPE_TEXT_LENGTH = 20_000;

export const MAX_LINK_LENGTH = 2048;

/** Ingredient lines in one recipe. A longer list is refused whole, never shortened. */
export const MAX_INGREDIENT_LINES = 200;

export const MAX_RECIPE_TITLE = 200;

/** Characters in one ingredient line or step in the editor. */
export const MAX_ROW_LENGTH = 5000;

/** A recipe may be written for more people than the servings stepper reaches. */
export const MAX_STATED_SERVINGS = 100;
