import sources from "../../data/words/sources.json" with { type: "json" };
import { once } from "../memo.js";
import { wordsKey } from "./tokenize.js";

const CLAIM_KINDS = {
  gluten: ["glutenFree", "bothFree"],
  dairy: ["dairyFree", "bothFree", "vegan"],
};

const brands = once(() => sources.brands.map(wordsKey));

/** Whether a term says "gluten-free", "dairy-free" or the like. */
export function isClaim({ kind }) {
  return CLAIM_KINDS.gluten.includes(kind) || CLAIM_KINDS.dairy.includes(kind);
}

/** The free-from claims that hold for the one food that these terms name. */
export function claimsOf(terms) {
  return { glutenFree: holds("gluten", terms), dairyFree: holds("dairy", terms) };
}

function holds(concern, terms) {
  const at = terms.findIndex(({ kind }) => CLAIM_KINDS[concern].includes(kind));
  if (at < 0 || terms.some((term) => namesSource(term, concern))) return false;
  const nextFoodAt = terms.findIndex(({ food }, index) => food && index > at);
  // "Pasta, gluten-free if needed" promises nothing, unlike "gluten-free pasta, if needed".
  const reach = nextFoodAt < 0 ? terms : terms.slice(0, nextFoodAt);
  if (reach.some(({ kind }) => kind === "hedge")) return false;
  // An unknown word might undo the claim: "almost gluten-free".
  if (terms[at - 1]?.kind === "unknown") return false;
  const followsConcern = terms.slice(0, at).some(({ food }) => food?.[concern] === "contains");
  return !(nextFoodAt >= 0 && followsConcern);
}

// No claim clears a gluten grain or a milk protein that is named outright, or a warning.
// Nor does it clear a brand: typing "gluten-free Twix" does not make one.
function namesSource({ kind, food, tokens }, concern) {
  if (kind === "trace") return food[concern] === "may_contain";
  if (!food) return false;
  const words = tokens.map(({ word }) => word);
  if (concern === "gluten" && brands().includes(words.join(" "))) return true;
  return words.some((word) => sources[concern].includes(word));
}
