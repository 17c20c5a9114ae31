import cues from "../../data/words/notes.json" with { type: "json" };
import { isClaim } from "../foods/claims.js";
import { castsDoubt } from "../foods/doubts.js";
import { mentionsIn } from "../foods/foodsMentioned.js";
import { tokenize } from "../foods/tokenize.js";
import { readTerms } from "../foods/vocabulary.js";
import { withoutDenials } from "./denials.js";

const LONGEST_CUE = 3;
const KINDS_TO_BUY = ["ordinary", "meatless"];

/** The foods, and words such as "breaded", that a line's note adds to what its name says. */
export function foodsAddedBy(note, name) {
  const tokens = tokenize(withoutDenials(note));
  const nameWords = new Set(tokenize(name).map(({ word }) => word));
  return mentionsIn(tokens)
    .filter((mention) => isAddition(mention, tokens, nameWords))
    .map(({ food }) => food);
}

/** The note's opening clause if it only says what kind to buy ("gluten-free", "regular"), or null. */
export function qualifierIn(note) {
  const [clause] = note.split(/[,;]/);
  const terms = readTerms(tokenize(clause));
  const kinds = terms.filter(({ kind }) => kind !== "descriptor");
  const qualifies =
    kinds.length > 0
      ? kinds.every((term) => isClaim(term) || KINDS_TO_BUY.includes(term.kind))
      : terms.some(castsDoubt);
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
  const isCounted = /\d$/.test(before) && !tokens[from].pause;
  const isServed = cues.toServe.includes(`${tokens[to]?.word} ${tokens[to + 1]?.word}`);
  return !cues.verbs.includes(word) || follows(cues.served) || isCounted || isServed;
}
