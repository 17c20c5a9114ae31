import carriers from "../../data/words/carriers.json" with { type: "json" };
import descriptors from "../../data/words/descriptors.json" with { type: "json" };
import grammar from "../../data/words/grammar.json" with { type: "json" };
import { once } from "../memo.js";
import { allFoods } from "./dictionary.js";
import { createPhraseMatcher } from "./phraseMatcher.js";

const LONGEST_PHRASE = 6;
const AMOUNT = /^\d+(g|kg|ml|l|oz|lbs?|cm|mm|in)?$/;

/**
 * Matches every known phrase to `{ kind, food? }`. The kind is "food", "carrier" (a word such as
 * "breaded", whose `food` is the evidence that it brings), "descriptor" or a key of grammar.json.
 */
export const vocabulary = once(() => {
  const entries = [];
  const add = (names, meaning) => names.forEach((name) => entries.push([name, meaning]));
  add(Object.values(descriptors).flat(), { kind: "descriptor" });
  for (const [kind, names] of Object.entries(grammar)) add(names, { kind });
  for (const { names, ...evidence } of carriers) {
    for (const name of names) add([name], { kind: "carrier", food: { name, ...evidence } });
  }
  for (const food of allFoods()) add(food.names, { kind: "food", food });
  return createPhraseMatcher(entries);
});

/**
 * Reads a name's tokens as terms, `{ kind, food?, tokens }`, with kind "unknown" for the rest.
 * It works from the right, where English puts the noun: "brown rice noodles" are rice noodles,
 * not brown rice and noodles.
 */
export function readTerms(tokens) {
  const terms = [];
  let end = tokens.length;
  while (end > 0) {
    const term = lastTerm(tokens.slice(Math.max(0, end - LONGEST_PHRASE), end));
    terms.push(term);
    end -= term.tokens.length;
  }
  return terms.reverse();
}

function lastTerm(tokens) {
  for (let from = 0; from < tokens.length; from++) {
    const match = vocabulary().matchAt(tokens, from);
    if (match?.to === tokens.length) return { ...match.value, tokens: tokens.slice(from) };
  }
  const last = tokens.slice(-1);
  return { kind: AMOUNT.test(last[0].word) ? "descriptor" : "unknown", tokens: last };
}
