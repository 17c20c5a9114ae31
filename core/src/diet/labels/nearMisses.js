import { distance } from "fastest-levenshtein";
import watchWords from "../../../data/labels/watch-words.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { once } from "../../memo.js";
import { keysOf } from "./lexicon.js";

const LONG_WORD = 8;

const watched = once(() =>
  Object.entries(watchWords).flatMap(([id, lines]) => keysOf(lines).map((name) => ({ id, name }))),
);

/** The gluten or milk food that an unknown word may be a misspelling or a foreign name of. */
export function foodResembling(word) {
  const match = watched().find(({ name }) => isNear(word, name));
  return match && foodById(match.id);
}

function isNear(word, name) {
  const allowed = name.length >= LONG_WORD ? 2 : 1;
  if (word.length < 3 || Math.abs(word.length - name.length) > allowed) return false;
  const edits = distance(word, name);
  return edits <= allowed || (edits === 2 && sortedLetters(word) === sortedLetters(name));
}

const sortedLetters = (word) => [...word].sort().join("");
