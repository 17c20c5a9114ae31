import sources from "../../data/words/sources.json" with { type: "json" };

const CLAIM_KINDS = {
  gluten: ["glutenFree", "bothFree"],
  dairy: ["dairyFree", "bothFree", "vegan"],
};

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
  // "Gluten-free if needed" promises nothing, and nor might an unknown word: "almost gluten-free".
  if (terms.some(({ kind }) => kind === "hedge") || terms[at - 1]?.kind === "unknown") return false;
  const qualifiesWhatFollows = terms.slice(at).some(({ food }) => food);
  const followsConcern = terms.slice(0, at).some(({ food }) => food?.[concern] === "contains");
  return !(qualifiesWhatFollows && followsConcern);
}

// No claim clears a gluten grain or a milk protein that is named outright.
function namesSource({ food, tokens }, concern) {
  return Boolean(food) && tokens.some(({ word }) => sources[concern].includes(word));
}
