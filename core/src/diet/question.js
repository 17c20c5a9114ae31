import questions from "../../data/words/questions.json" with { type: "json" };
import { isClaim } from "../foods/claims.js";
import { createPhraseMatcher } from "../foods/phraseMatcher.js";
import { tokenize } from "../foods/tokenize.js";
import { readTerms } from "../foods/vocabulary.js";
import { memoize, once } from "../memo.js";

const matcherOf = (phrases) => once(() => createPhraseMatcher(phrases.map((each) => [each, each])));
const openers = matcherOf(questions.openers);
const closers = matcherOf(questions.closers);

/** The food that a question asks about: "is soy sauce gluten-free" claims nothing. */
export const subjectOf = memoize((text) => {
  const tokens = tokenize(text);
  const opener = openers().matchAt(tokens, 0);
  if (!opener && !text.trimEnd().endsWith("?")) return text;
  const rest = tokens.slice(opener?.to ?? 0);
  const closer = closers()
    .findAll(rest)
    .find(({ to }) => to === rest.length);
  const subject = rest.slice(0, closer?.from);
  return subject.length > 0 ? text.slice(subject[0].start, subject.at(-1).end) : text;
});

/**
 * The food that a look-up asks about. In a search box "soy sauce gluten free" is a question, though
 * in a recipe or a pantry the same words name a kind of soy sauce.
 */
export function foodAskedAbout(typed) {
  const text = subjectOf(typed);
  const terms = readTerms(tokenize(text));
  const kept = withoutTrailingClaims(terms);
  if (kept.length === terms.length) return text;
  while (["and", "or"].includes(kept.at(-1).kind)) kept.pop();
  return kept
    .map(({ tokens }, at) => {
      const gap = tokens[0].pause ? ", " : " ";
      return (at > 0 ? gap : "") + text.slice(tokens[0].start, tokens.at(-1).end);
    })
    .join("");
}

function withoutTrailingClaims(terms) {
  const firstNoun = terms.findIndex(({ kind }) => kind === "food" || kind === "unknown");
  if (firstNoun < 0) return terms;
  const kept = [];
  let foodFollows = false;
  for (let at = terms.length - 1; at >= 0; at--) {
    const term = terms[at];
    if (!isClaim(term) || foodFollows || at < firstNoun) kept.push(term);
    if (!isClaim(term) && term.kind !== "descriptor") foodFollows = Boolean(term.food);
    if (term.tokens[0].pause) foodFollows = false;
  }
  return kept.reverse();
}
