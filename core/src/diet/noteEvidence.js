import cues from "../../data/words/notes.json" with { type: "json" };
import { isClaim } from "../foods/claims.js";
import { mentionsIn } from "../foods/foodsMentioned.js";
import { tokenize } from "../foods/tokenize.js";
import { readTerms } from "../foods/vocabulary.js";

const LONGEST_CUE = 3;

/** The foods, and words such as "breaded", that a line's note adds to what its name says. */
export function foodsAddedBy(note, name) {
  const tokens = tokenize(note);
  const nameWords = new Set(tokenize(name).map(({ word }) => word));
  return mentionsIn(tokens)
    .filter((mention) => isAddition(mention, tokens, nameWords))
    .map(({ food }) => food);
}

/** The note's opening clause if it only says what kind to buy ("gluten-free", "regular"), or null. */
export function qualifierIn(note) {
  const [clause] = note.split(/[,;]/);
  const terms = readTerms(tokenize(clause)).filter(({ kind }) => kind !== "descriptor");
  const qualifies =
    terms.length > 0 && terms.every((term) => isClaim(term) || term.kind === "ordinary");
  // "Gluten-free, if needed" leaves the choice open.
  const isOpen = () =>
    readTerms(tokenize(note)).some(({ kind }) => kind === "hedge" || kind === "or");
  return qualifies && !isOpen() ? clause : null;
}

function isAddition({ from, to }, tokens, nameWords) {
  const before = tokens
    .slice(Math.max(0, from - LONGEST_CUE), from)
    .map(({ word }) => ` ${word}`)
    .join("");
  const follows = (phrases) =>
    !tokens[from].pause && phrases.some((phrase) => before.endsWith(` ${phrase}`));
  if (follows(cues.ruledOut)) return false;
  if (to - from > 1) return true;
  const { word } = tokens[from];
  // "Rice noodles, soak the noodles" names no second food, and "almonds, toast first" names none.
  if (nameWords.has(word) && follows(cues.sameFood)) return false;
  return !cues.verbs.includes(word) || follows(cues.served);
}
