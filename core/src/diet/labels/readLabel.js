import { applyClaims } from "./claims.js";
import { markClauses } from "./clauses.js";
import { resolveForms } from "./forms.js";
import { sentencesOf, splitItems } from "./layout.js";
import { markNegations } from "./negations.js";
import { judgeByOwnList } from "./sublists.js";
import { addTerms } from "./terms.js";
import { markColorings, markVagueWords } from "./vagueWords.js";

/** Reads a label into sentences of items of terms. Each step adds to what the last one marked. */
export function readLabel(text) {
  const items = splitItems(text);
  const sentences = sentencesOf(items);
  sentences.forEach(addTerms);
  sentences.forEach(markClauses);
  sentences.forEach(markNegations);
  items.forEach(resolveForms);
  sentences.forEach(markVagueWords);
  items.forEach(markColorings);
  items.forEach(applyClaims);
  items.forEach(judgeByOwnList);
  return { sentences, items, terms: items.flatMap((item) => item.terms) };
}
