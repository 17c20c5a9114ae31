import descriptors from "../../data/words/descriptors.json" with { type: "json" };
import doubts from "../../data/words/doubts.json" with { type: "json" };
import { once } from "../memo.js";
import { lineageOf } from "./dictionary.js";
import { wordsKey } from "./tokenize.js";

const rules = once(() =>
  doubts.map(({ words, groups = [], ...rule }) => ({
    ...rule,
    keys: new Set([...words, ...groups.flatMap((group) => descriptors[group])].map(wordsKey)),
  })),
);

/** What a rule in doubts.json can call a food: its category, its group, or an id in its lineage. */
export function tagsOf(food) {
  const ids = lineageOf(food).map(({ id }) => id);
  return [`category:${food.category}`, `group:${food.group}`, ...ids];
}

const keyOf = (term) => term.tokens.map(({ word }) => word).join(" ");

/** Whether a descriptor casts doubt on some foods wherever it stands: "frozen", "Korean". */
export function castsDoubt(term) {
  const key = keyOf(term);
  return rules().some((rule) => !rule.afterFood && rule.keys.has(key));
}

/**
 * Turns a descriptor into an unknown word where it could make a dish or a product of the food:
 * "celery sticks" are celery, but "chicken sticks" may be breaded.
 */
export function withDoubts(terms) {
  const nounAt = terms.findLastIndex(({ kind }) => kind === "food");
  if (nounAt < 0) return terms;
  return terms.map((term, at) => {
    if (term.kind !== "descriptor") return term;
    const key = keyOf(term);
    const isAfterFood = at === nounAt + 1 && !term.tokens[0].pause;
    const isDoubted = rules().some(
      (rule) =>
        rule.keys.has(key) &&
        (isAfterFood || !rule.afterFood) &&
        !(rule.singular && term.tokens[0].isPlural) &&
        covers(rule, terms[nounAt].food),
    );
    return isDoubted ? { ...term, kind: "unknown" } : term;
  });
}

function covers(rule, food) {
  const tags = tagsOf(food);
  const isIn = (list) => list.some((tag) => tags.includes(tag));
  return (!rule.with || isIn(rule.with)) && !isIn(rule.except ?? []);
}
