/** The navigators' `screenLayout`. A phone needs none: there, `freezeOnBlur` rests covered screens. */
export const restWhileCovered = undefined;
