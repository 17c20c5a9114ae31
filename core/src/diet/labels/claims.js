import sources from "../../../data/words/sources.json" with { type: "json" };
import { once } from "../../memo.js";
import { LANGUAGES, keysOf } from "./lexicon.js";

const JOINS = ["and", "or", "with", "contains", "precaution"];
const CLAIM_ROLES = ["denied", "free", "without", "nor", "certified", "vegan", "and", "or"];
const MOST_FOODS_IN_NAME = 2;

const namedSources = once(() => {
  const wordsFor = (concern) =>
    new Set([
      ...sources[concern],
      ...Object.values(LANGUAGES).flatMap((each) => keysOf(each.namedSources?.[concern] ?? [])),
    ]);
  return { gluten: wordsFor("gluten"), dairy: wordsFor("dairy") };
});

/** Whether a term names a gluten grain or a part of milk outright, so that nothing clears it. */
export function namesSource(term, concern) {
  return term.words.some((word) => namedSources()[concern].has(word));
}

/** Records that a term's food is no sign of this concern, "gluten" or "dairy". */
export function clear(term, concern) {
  term.cleared = { ...term.cleared, [concern]: true };
}

/** Lets "gluten-free", "sans lait" or "vegan" clear the one ingredient that it qualifies. */
export function applyClaims({ terms, head }) {
  if (!terms.some(concernClaimed) || terms.some(weakensClaim)) return;
  for (const phrase of phrasesOf(terms)) {
    for (const concern of ["gluten", "dairy"]) {
      const at = phrase.findIndex((term) => concernClaimed(term) === concern);
      if (at < 0) continue;
      const qualified = terms.some(isFood)
        ? foodsQualified(phrase, at)
        : headQualified(head, terms);
      for (const term of qualified) if (!namesSource(term, concern)) clear(term, concern);
    }
  }
}

// "No added gluten", "no gluten ingredients", "not vegan", "regular or gluten-free"
function weakensClaim({ role }, at, terms) {
  if (role === "hedge") return terms[at + 1]?.role === "vegan";
  if (role === "or") return terms[at - 1]?.role === "filler";
  return role === "notAdded" || (role === "heading" && at > 0);
}

// "Wheat-free" leaves barley, and "lactose-free" leaves milk.
function concernClaimed({ role, food }) {
  if (role === "vegan" || (role === "denied" && food?.id === "milk")) return "dairy";
  return role === "denied" && food?.id === "vital-wheat-gluten" ? "gluten" : null;
}

/** Splits terms at words such as "and" and "with", which start another ingredient. */
export function phrasesOf(terms) {
  const phrases = [[]];
  for (const term of terms) {
    if (JOINS.includes(term.role)) phrases.push([]);
    else phrases.at(-1).push(term);
  }
  return phrases;
}

// "Sans gluten" follows its food; "gluten-free" mostly comes first.
function foodsQualified(phrase, at) {
  const after = phrase.slice(at).filter(isFood);
  const looksBack = ["without", "nor"].includes(phrase[at - 1]?.role) || after.length === 0;
  const nearestFirst = looksBack ? phrase.slice(0, at).filter(isFood).reverse() : after;
  // A longer run is a list that has lost its commas.
  return nearestFirst.length > MOST_FOODS_IN_NAME ? nearestFirst.slice(0, 1) : nearestFirst;
}

// "Oats (gluten free)"
function headQualified(head, terms) {
  const isOnlyClaim = head?.list[0].terms === terms && terms.every(isClaimWord);
  return isOnlyClaim ? phrasesOf(head.terms).at(-1).filter(isFood) : [];
}

const isFood = (term) => term.role === "food";
const isClaimWord = (term) => CLAIM_ROLES.includes(term.role);

/** Whether a sentence says nothing but that the whole product is gluten-free. */
export function isGlutenFreeClaim(sentence) {
  return (
    sentence.every(({ terms }) => terms.every(isClaimWord)) &&
    sentence.some(({ terms }) => terms.some((term) => concernClaimed(term) === "gluten"))
  );
}
