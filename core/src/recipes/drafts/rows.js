import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { wordsKey } from "../../foods/tokenize.js";
import { memoize } from "../../memo.js";
import { parseIngredientLine } from "../lines/parseIngredientLine.js";
import { ingredientText } from "../lines/scale.js";

// Every line is read again on each keystroke.
const parseLine = memoize((text) => parseIngredientLine(text));

const subjectOf = memoize((text) => {
  const { name, note } = parseLine(text);
  return [wordsKey(name), ...foodsMentioned(note ?? "").map(({ food }) => food.id)].join("\n");
});

/** A line in the editor: its `text`, and what is `known` about the food that it named at first. */
const rowOf = ({ text, substitutedFrom, swapNote, answers }) => ({
  text,
  known: { text, substitutedFrom, swapNote, answers },
});

// A swapped line's own text is still the author's.
export const rowOfLine = (line) =>
  rowOf({ ...line, text: (!line.substitutedFrom && line.text) || ingredientText(line) });

export const rowOfStep = (text) => ({ text });

/** The line that a row now says. An answer or a swap's note holds only while the food is the same. */
export function lineOfRow({ text, known }) {
  const isSameFood = known && subjectOf(known.text) === subjectOf(text);
  return { ...(isSameFood && known), ...parseLine(text) };
}

/** The row for a line that `lineOfRow` gave, with the user's answer about its food. */
export const answeredRow = (line, answer) =>
  rowOf({ ...line, answers: { ...line.answers, ...answer } });
