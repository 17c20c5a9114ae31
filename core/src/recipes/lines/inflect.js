import pluralize from "pluralize";
import words from "../../../data/lines/words.json" with { type: "json" };
import { tokenize } from "../../foods/tokenize.js";

function inflect(noun, several) {
  const lower = noun.toLowerCase();
  if (words.uncounted.includes(lower)) return noun;
  const listed = words.plurals.find((forms) => forms.includes(lower));
  return listed ? noun[0] + listed[several ? 1 : 0].slice(1) : pluralize(noun, several ? 2 : 1);
}

/** Inflects the noun that is counted: "rack of lamb", "egg yolk". */
export function inflectPhrase(phrase, several) {
  const parts = phrase.split(" ");
  const link = parts.findIndex(
    (word, at) => at > 0 && (["of", "in", "on", "with"].includes(word) || word[0] === "("),
  );
  const noun = (link > 0 ? link : parts.length) - 1;
  return parts.map((word, at) => (at === noun ? inflect(word, several) : word)).join(" ");
}

/** A name in the number of the `written` words that it replaces, when both end in the same noun. */
export function inNumberOf(written, name) {
  const [old, noun] = [tokenize(written).at(-1), tokenize(name).at(-1)];
  if (!old || old.word !== noun?.word) return name;
  return name.slice(0, noun.start) + written.slice(old.start, old.end).toLowerCase();
}
