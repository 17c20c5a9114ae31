import { memoize } from "../memo.js";
import { readPart } from "./readPart.js";
import { splitName } from "./splitName.js";

/** Only this many characters of a name are read. What follows them counts as unknown. */
export const MAX_NAME_LENGTH = 500;

/**
 * Reads an ingredient's name. Any one of `alternatives` ("A or B") will do. Each of them, and the
 * reading as a whole, has `{ food, foods, glutenFree, dairyFree, unknownWords, key }`: `foods` is
 * every food named, and `food` is the main one, or null unless all of the name is understood.
 * `parts` has the same for each thing named, with its `start` in the name. Results are shared.
 */
export const readFoodName = memoize((name) => {
  const pieces = splitName(name.slice(0, MAX_NAME_LENGTH));
  if (name.length > MAX_NAME_LENGTH)
    pieces.push({ terms: [], joint: "and", start: MAX_NAME_LENGTH });
  const parts = pieces.map(({ terms, joint, start, sharesNoun }) => ({
    ...readPart(terms),
    joint,
    start,
    sharesNoun,
  }));
  const choices = [];
  for (const part of parts) {
    if (part.joint === "or") choices.push([]);
    choices.at(-1).push(part);
  }
  const alternatives = choices.map((choice) => summarize(choice, " and "));
  return { ...summarize(alternatives, " or "), alternatives, parts };
});

/** The food that a name stands for (the first, if it offers several), or null if unsure. */
export function identifyFood(name) {
  return readFoodName(name).food;
}

/** A lower-case singular key that is equal for all names of one food. */
export function pantryKeyOf(name) {
  return readFoodName(name).key;
}

function summarize(readings, conjunction) {
  const foods = [...new Set(readings.flatMap((reading) => reading.foods))];
  const isUnderstood = readings.every((reading) => reading.food);
  return {
    food: isUnderstood ? (foods.find((food) => !food.staple) ?? foods[0]) : null,
    foods,
    glutenFree: readings.every((reading) => reading.glutenFree),
    dairyFree: readings.every((reading) => reading.dairyFree),
    unknownWords: readings.flatMap((reading) => reading.unknownWords),
    key: [...new Set(readings.map((reading) => reading.key))].join(conjunction),
  };
}
