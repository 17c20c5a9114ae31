import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { findUnit } from "../../../recipes/lines/units.js";
import { hasPhrase, sentenceBefore, wordsBefore } from "./wordsBefore.js";

const CLAUSE_REACH = 10;
const LOOK_AHEAD = 30;
const SERVED = /\b(?:serv\w+|enjoy|garnish)\b.*\b(?:with|over|on|in|alongside)\b/i;
const TOPPED = /\btop(?:ped)? (?:\w+ ){0,2}with\b/i;
const FROM_PACK = /^ (?:from|according to|as per) (?:an? |the )?(?:granules|pack|box)/i;
// A warning that conversion put in parts a food from the words that showed it to be bought.
const WARNED = /^ \((?:contains|may contain) /;
const BESIDE = /^ (?:on the side|alongside|for (?:dipping|dunking))\b/i;

/** The words that describe a mention: "a few crushed" in "top with a few crushed cookies". */
function describers(mention, tokens) {
  const before = wordsBefore(tokens, mention);
  return before.slice(before.findLastIndex((word) => cues.links.includes(word)) + 1);
}

/** Whether a mention points back to something: "the cooked noodles", "each tortilla". */
export const isDefinite = (mention, tokens) =>
  hasPhrase(describers(mention, tokens), cues.definite);

const textAfter = ({ end }, step) => step.slice(end, end + LOOK_AHEAD);

export const isBought = (mention, tokens, step) =>
  hasPhrase(describers(mention, tokens), cues.bought) ||
  [FROM_PACK, WARNED].some((cue) => cue.test(textAfter(mention, step)));

export const isBroken = (mention, tokens) => hasPhrase(describers(mention, tokens), cues.broken);

/** "50 g biscuits" and "a cup of milk", but not "12 biscuits" or "2 tbsp per biscuit". */
export function isMeasured(mention, tokens) {
  const words = describers(mention, tokens);
  const isUnit = (word) => findUnit(word.replace(/^\d+/, ""))?.kind === "measure";
  return !words.includes("per") && words.some(isUnit);
}

/** Whether a step says that a food comes from outside the recipe: "serve with crusty bread". */
export function isBroughtIn(mention, tokens, step) {
  if (isBought(mention, tokens, step)) return true;
  if (isDefinite(mention, tokens)) return false;
  const sentence = sentenceBefore(tokens, mention, step);
  return SERVED.test(sentence) || TOPPED.test(sentence) || BESIDE.test(textAfter(mention, step));
}

/** The word that links a mention to its sentence: "with" in "finish with a splash of cream". */
export const linkBefore = (mention, tokens) =>
  wordsBefore(tokens, mention, CLAUSE_REACH).findLast((word) => cues.links.includes(word));

/** Whether a food goes into something ("fold in cookies"), rather than being worked on ("cool cookies"). */
export function isAdded({ from }, tokens) {
  for (let at = from - 1; at >= Math.max(0, from - CLAUSE_REACH); at -= 1) {
    const { word } = tokens[at];
    const isParted = tokens[at + 1].pause || word === "and" || word === "or";
    // "With berries and cookies" is a list, but "with sugar and cool cookies" starts a new clause.
    if (isParted && at < from - 1) return false;
    if (cues.adding.includes(word)) return true;
    if (cues.mixing.includes(tokens[at - 1]?.word) && cues.particles.includes(word))
      return word !== "over" || tokens[at - 1].word === "sprinkle";
    if (cues.placing.includes(word)) return false;
  }
  return false;
}
