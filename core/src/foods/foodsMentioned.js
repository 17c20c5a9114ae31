import { claimsOf, isClaim } from "./claims.js";
import { freeFromForm } from "./freeFrom.js";
import { tokenize } from "./tokenize.js";
import { vocabulary } from "./vocabulary.js";

/**
 * The foods named in free text, in order. "Gluten-free pasta" is one mention, of that form.
 * @returns {{ food: object, start: number, end: number }[]}
 */
export function foodsMentioned(text) {
  return mentionsIn(tokenize(text))
    .filter(({ kind }) => kind === "food")
    .map(({ food, start, end }) => ({ food, start, end }));
}

/** The foods and carrier words among tokens, as matches with a `kind` and a `food`. */
export function mentionsIn(tokens) {
  const mentions = [];
  // A claim and the descriptors after it, waiting for their food: "gluten-free dried ...".
  let run = [];
  for (const match of vocabulary().findAll(tokens)) {
    if (run.length === 0 && !match.value.food && !isClaim(match.value)) continue;
    const { value, ...place } = match;
    const term = { ...value, ...place, tokens: tokens.slice(place.from, place.to) };
    const isParted = tokens[term.from].pause && !isClaim(term);
    if (run.at(-1)?.to !== term.from || isParted) run = [];
    if (term.food) {
      const { from, start } = run[0] ?? term;
      mentions.push({
        ...term,
        from,
        start,
        food: freeFromForm(term.food, claimsOf([...run, term])),
      });
    }
    if (isClaim(term) || (run.length > 0 && term.kind === "descriptor")) run.push(term);
    else run = [];
  }
  return mentions;
}
