import questions from "../../data/words/questions.json" with { type: "json" };
import { createPhraseMatcher } from "../foods/phraseMatcher.js";
import { tokenize } from "../foods/tokenize.js";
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
