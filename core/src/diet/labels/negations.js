import { lexicon } from "./lexicon.js";

const DENIES_NEXT = ["without", "nor", "notAdded"];
const CLAUSE_CUES = ["contains", "precaution", "heading"];
const HEDGE_REACH = 12;

const isAllergen = (term) => Boolean(term?.sense.isAllergen);
const isCue = ({ role }) => role === "free" || DENIES_NEXT.includes(role);
const isJoin = (term) => ["and", "or", "nor"].includes(term?.role);

/**
 * Turns the allergens that a sentence denies ("wheat-free", "sans gluten ni lait") into terms with
 * the role "denied". Only a bare allergen name beside the cue is denied, so "fat free milk" stands.
 */
export function markNegations(sentence) {
  if (!sentence.some((item) => item.terms.some(isCue))) return;
  const parts = [sentence, ...sentence.filter(opensWithFreeFrom).map((item) => [item])];
  parts.flatMap(deniedAsList).forEach(deny);
  sentence.forEach(denyInItem);
}

// Inside a list "free from soy and milk" denies both, but "no preservatives and milk" may not.
const opensWithFreeFrom = ({ terms: [first] }) =>
  first?.role === "without" && first.words.length > 1;

function denyInItem(item) {
  const { terms, next, isAnswer } = item;
  if (terms.length === 1 && isAllergen(terms[0]) && isPlainNo(next)) deny(terms[0]);
  if (isRefused(item)) return;
  terms.forEach(({ role }, at) => {
    // In "Nuts: no Gluten: yes", the "no" answers the nuts.
    if (at === 0 && isAnswer && next?.isAnswer) return;
    let allergens = [];
    if (role === "free") allergens = [terms[at - 1]].filter(isAllergen);
    else if (DENIES_NEXT.includes(role)) allergens = allergensFrom(terms, at + 1);
    if (allergens.length > 0) allergens.forEach(isHedged(terms, at) ? warnOf : deny);
  });
}

const deny = (term) => (term.role = "denied");
const warnOf = (term) => (term.clause = "traces");

const isNo = (term) => term?.role === "without" || term?.role === "hedge";
const saysNo = (item) => isNo(item?.terms[0]) && (item.terms.length === 1 || item.next?.isAnswer);

// The answer in "Gluten: no", but not in "Gluten: maybe".
const isPlainNo = (item) => saysNo(item) && item.isAnswer && item.terms[0].role === "without";

// "Gluten free? No", "Gluten free (no)", "Gluten free No", "Gluten free ✗"
function isRefused({ terms, next, isCrossed }) {
  return isCrossed || saysNo(next) || (terms.at(-2)?.role === "free" && isNo(terms.at(-1)));
}

// "We cannot guarantee that this is wheat or gluten free"
function isHedged(terms, cue) {
  const isHedgeWord = (word) => lexicon().senses.get(word)?.[0].role === "hedge";
  for (let at = cue - 1; at >= Math.max(0, cue - HEDGE_REACH); at--) {
    const { role, words } = terms[at];
    if (role === "hedge" || (role === "precaution" && isHedgeWord(words[0]))) return true;
    if (role === "food" && !isAllergen(terms[at])) break;
  }
  return false;
}

// "No wheat or milk" denies both, but "pain sans gluten et lait" may list milk.
function allergensFrom(terms, from) {
  const allergens = [];
  for (let at = from; isAllergen(terms[at]); at += 2) {
    allergens.push(terms[at]);
    if (terms[at + 1]?.role !== "or") break;
  }
  return allergens;
}

// "Free from gluten, milk and egg" and "Wheat and dairy free", but not "Milk, lactose free".
// The list has to open its sentence or item, and ends at a word such as "contains".
function deniedAsList(sentence) {
  const words = sentence.flatMap((item) => item.terms).filter(({ role }) => role !== "filler");
  const end = words.findIndex(({ role }) => CLAUSE_CUES.includes(role));
  const terms = end < 0 ? words : words.slice(0, end);
  let names = [];
  if (terms[0]?.role === "without") names = terms.slice(1);
  else if (terms.at(-1)?.role === "free") names = terms.slice(0, -1);
  const isList =
    isJoin(names.at(-2)) ||
    sentence[0].terms.at(-1)?.role === "without" ||
    (opensWithFreeFrom(sentence[0]) && sentence.length > 2);
  const allergens = names.filter((term) => !isJoin(term));
  return isList && !sentence.some(isRefused) && allergens.every(isAllergen) ? allergens : [];
}
