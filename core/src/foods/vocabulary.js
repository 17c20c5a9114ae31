import carriers from "../../data/words/carriers.json" with { type: "json" };
import descriptors from "../../data/words/descriptors.json" with { type: "json" };
import grammar from "../../data/words/grammar.json" with { type: "json" };
import shorthand from "../../data/words/shorthand.json" with { type: "json" };
import { once } from "../memo.js";
import { allFoods, foodById } from "./dictionary.js";
import { createPhraseMatcher } from "./phraseMatcher.js";

/** The most words in one known name. */
export const LONGEST_PHRASE = 6;
const AMOUNT = /^\d+(g|kg|ml|l|oz|lbs?|cm|mm|in)?$/;

/**
 * Matches every known phrase to `{ kind, food? }`. The kind is "food", "carrier" (a word such as
 * "breaded", whose `food` is the evidence that it brings), "trace" (a carrier that is a "may
 * contain" warning), "descriptor" or a key of grammar.json.
 */
export const vocabulary = once(() => {
  const entries = [];
  const add = (names, meaning) => names.forEach((name) => entries.push([name, meaning]));
  add(Object.values(descriptors).flat(), { kind: "descriptor" });
  for (const [kind, names] of Object.entries(grammar)) add(names, { kind });
  for (const { names, kind = "carrier", ...evidence } of carriers) {
    for (const name of names) add([name], { kind, food: { name, ...evidence } });
  }
  for (const food of allFoods()) add(food.names, { kind: "food", food });
  return createPhraseMatcher(entries);
});

/**
 * Reads a name's tokens as terms, `{ kind, food?, tokens }`, leaving as few of kind "unknown" as
 * it can. The longest phrase wins from the right, where English puts the noun: "brown rice
 * noodles" are rice noodles, not brown rice and noodles.
 */
export function readTerms(tokens) {
  // The best reading of the first n tokens, as its last term and its count of unknown words.
  const best = [{ unknowns: 0 }];
  for (let end = 1; end <= tokens.length; end++) best.push(bestEnding(tokens, end, best));
  const terms = [];
  for (let end = tokens.length; end > 0; end -= best[end].size) {
    terms.push(toTerm(best[end].meaning, tokens.slice(end - best[end].size, end)));
  }
  return terms.reverse();
}

// To a cook "peppers" are a vegetable and "soy" may be the sauce, which is not so on a label.
function toTerm(meaning, tokens) {
  const [{ word, isPlural }] = tokens;
  const other = meaning.food && tokens.length === 1 && shorthand[isPlural ? `${word}s` : word];
  return other ? { ...meaning, food: foodById(other), tokens } : { ...meaning, tokens };
}

function bestEnding(tokens, end, best) {
  const window = tokens.slice(Math.max(0, end - LONGEST_PHRASE), end);
  let ending = { meaning: { kind: "unknown" }, size: 1, unknowns: best[end - 1].unknowns + 1 };
  for (let size = 1; size <= window.length; size++) {
    const match = vocabulary().matchAt(window, window.length - size);
    const meaning =
      match?.to === window.length ? match.value : size === 1 && asAmount(tokens[end - 1]);
    const { unknowns } = best[end - size];
    if (meaning && unknowns <= ending.unknowns) ending = { meaning, size, unknowns };
  }
  return ending;
}

function asAmount({ word }) {
  return AMOUNT.test(word) ? { kind: "descriptor" } : null;
}
