import { clear, phrasesOf } from "./claims.js";

const LONGEST_NAME = 4;

const isDoubtful = ({ sense }) => sense.alone || sense.slipFor;
const namesFood = (term) => term.role === "food" && !term.sense.isGeneric && !isDoubtful(term);
const hasFood = (item) => item.terms.some(namesFood);

/**
 * Some words only describe a food when one is named, and stand for a food when none is: "rice
 * flakes" but "wholegrain flakes", "mild chili" but "mild powder".
 */
export function markVagueWords(sentence) {
  const items = sentence.filter((item) => item.terms.some(isDoubtful) && !isExplained(item));
  if (items.length === 0) return;
  const isList = sentence.some(hasFood);
  for (const phrase of items.flatMap((item) => phrasesOf(item.terms))) {
    const name = phrase.filter(({ role }) => role !== "amount");
    const term = name.find(isDoubtful);
    if (!term || name.length > LONGEST_NAME || name.some(namesFood)) continue;
    if (isList || term.clause !== "list") standAlone(term);
  }
}

// "Filling (dates, salt)", "almonds (flakes)"
function isExplained({ head, list }) {
  return (
    list.some((item) => hasFood(item) || item.list.length > 0) ||
    (head?.list.length <= 2 && hasFood(head))
  );
}

/** Caramel is only burnt sugar where it is given as a color: "colorant : caramel". */
export function markColorings({ terms, list, head }) {
  if (!terms.at(-1)?.sense.isColoring) return;
  const named = list.filter((item, at) => at === 0 || item.head !== head);
  for (const term of named.flatMap((item) => item.terms)) {
    if (term.food?.id === "unspecified-caramel") clear(term, "dairy");
  }
}

function standAlone(term) {
  const { alone, slipFor } = term.sense;
  if (alone) Object.assign(term, { role: "food", food: alone });
  else Object.assign(term, { role: "unknown", sense: { resembles: slipFor } });
}
