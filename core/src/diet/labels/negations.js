const isAllergen = (term) => Boolean(term?.sense.isAllergen);

/**
 * Turns the allergens that a sentence denies ("wheat-free", "sans gluten ni lait") into terms with
 * the role "denied". Only a bare allergen name beside the cue is denied, so "fat free milk" stands.
 */
export function markNegations(sentence) {
  const denied = [...deniedByWholeSentence(sentence), ...sentence.flatMap(deniedInItem)];
  for (const term of denied) term.role = "denied";
}

function deniedInItem({ terms }) {
  return terms.flatMap(({ role }, at) => {
    if (role === "free") return isAllergen(terms[at - 1]) ? terms[at - 1] : [];
    if (role === "without") return allergensFrom(terms, at + 1);
    return [];
  });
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
function deniedByWholeSentence(sentence) {
  const terms = sentence.flatMap((item) => item.terms).filter(({ role }) => role !== "filler");
  let names = [];
  if (terms[0]?.role === "without") names = terms.slice(1);
  else if (terms.at(-1)?.role === "free") names = terms.slice(0, -1);
  const isJoin = (term) => term?.role === "and" || term?.role === "or";
  const isList = isJoin(names.at(-2)) || sentence[0].terms.at(-1)?.role === "without";
  const allergens = names.filter((term) => !isJoin(term));
  return isList && allergens.every(isAllergen) ? allergens : [];
}
