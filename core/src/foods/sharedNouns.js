import { isClaim } from "./claims.js";
import { readTerms } from "./vocabulary.js";

const isFood = ({ kind }) => kind === "food";

/** Whether a part has a noun of its own, known or not. */
export const namesSomething = ({ terms }) =>
  terms.some((term) => isFood(term) || term.kind === "unknown");

/** "Soy or fish sauce" offers soy sauce, and "regular or gluten-free pasta" regular pasta. */
export function shareNoun(part, next) {
  const noun = next.terms.findLast(isFood);
  if (!noun) return;
  const isBare = !namesSomething(part);
  // A noun that stands alone has nothing to lend: "rice or noodles" does not offer rice noodles.
  const first = next.terms.filter(isFood).length > 1 ? 0 : 1;
  // In "light or full-fat coconut milk" the whole noun is shared, not just "milk".
  const completed = isBare && next.terms[0] !== noun ? null : completedBy(noun, part, first);
  if (isBare) {
    part.terms = completed ?? [...part.terms, noun];
  } else if (completed) {
    part.terms = completed;
    next.sharesNoun = true;
    const isPackDependent = noun.food.gluten !== "contains" && noun.food.dairy !== "contains";
    if (isPackDependent) next.terms.unshift(...part.terms.filter(isClaim));
  }
}

/** "Almond milk or whole" offers whole milk, and "gluten-free pasta or regular" regular pasta. */
export function lendNoun(part, next) {
  const noun = part.terms.findLast(isFood);
  if (!noun) return;
  const isOrdinary = next.terms.some(({ kind }) => kind === "ordinary");
  const [head] = readTerms(noun.tokens.slice(-1));
  const ordinary = isOrdinary ? [isFood(head) ? head : noun] : [];
  next.terms = completedBy(noun, next, 0) ?? [...next.terms, ...ordinary];
}

/** The part's terms with the longest ending of `noun` that makes a known name with them. */
function completedBy(noun, part, first) {
  const own = part.terms.flatMap((term) => term.tokens);
  for (let from = first; from < noun.tokens.length; from++) {
    const ending = noun.tokens.slice(from);
    const terms = readTerms([...own, ...ending]);
    const last = terms.at(-1);
    if (isFood(last) && last.tokens.length > ending.length && !hidesConcern(last, part))
      return terms;
  }
  return null;
}

// "Butter or green beans" must not lose its butter to "butter beans".
function hidesConcern({ food }, { terms }) {
  return ["gluten", "dairy"].some(
    (concern) =>
      food[concern] !== "contains" &&
      terms.some((term) => isFood(term) && term.food[concern] === "contains"),
  );
}
