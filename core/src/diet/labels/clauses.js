import { lexicon } from "./lexicon.js";

const CLAUSE_AFTER_CUE = {
  precaution: "traces",
  contains: "statement",
  allergenHeading: "statement",
  heading: "list",
};

const isAmount = (term) => term.role === "amount";

/**
 * Gives each term its `clause`: "list" for an ingredient, "statement" after "Contains", or "traces"
 * in a precautionary warning. A clause ends with its sentence, or with the brackets it began in.
 */
export function markClauses(sentence) {
  const clauseInside = new Map([[null, openingClause(sentence)]]);
  for (const item of sentence) {
    let clause = clauseInside.get(item.head) ?? "list";
    item.terms.forEach((term, at) => {
      clause = nextClause(clause, item.terms, at);
      term.clause = clause;
      if (clause !== "list") partAllergens(term);
    });
    clauseInside.set(item.head, clause).set(item, clause);
  }
}

function nextClause(clause, terms, at) {
  const term = terms[at];
  // "Contains 2% or less of" goes on with the ingredients.
  if (term.role === "contains" && terms.slice(at, at + 4).some(isAmount)) return "list";
  if (term.role === "precautionAfter") return "traces";
  // "May contain milk ingredients and wheat" starts no new list.
  if (term.role === "heading" && terms.length > 1) return clause;
  return CLAUSE_AFTER_CUE[term.role] ?? clause;
}

// "Wheat and milk may be present."
function openingClause(sentence) {
  if (sentence.at(-1).terms.at(-1)?.role !== "precautionAfter") return "list";
  const isIngredient = (term) => term.role === "food" && !term.sense.isAllergen;
  return sentence.some((item) => item.terms.some(isIngredient)) ? "list" : "traces";
}

// Commas get lost: "Contains wheat soy milk" names milk.
function partAllergens(term) {
  if (term.words.length < 2) return;
  const allergens = term.words.map((word) =>
    lexicon()
      .senses.get(word)
      ?.find((sense) => sense.isAllergen),
  );
  if (allergens.every(Boolean) && allergens.at(-1).food && !allergens[0].food) {
    term.food = allergens.at(-1).food;
  }
}
