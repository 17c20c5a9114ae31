import vocabulary from "../../../data/lines/words.json" with { type: "json" };
import { leadingPhrase, plainWord } from "./leadingPhrase.js";
import { wholeFood } from "./wholeFood.js";

const { sizes, vague, preparations, manners } = vocabulary;
const opener = leadingPhrase(sizes, vague, preparations, ["each"]);
const preparation = leadingPhrase(preparations);
const manner = leadingPhrase(manners);
const product = leadingPhrase(vocabulary.products);
const adjective = leadingPhrase(vocabulary.adjectives, sizes);
const noteOpener = leadingPhrase(vocabulary.noteOpeners);
const notAlternative = leadingPhrase(vocabulary.notAlternatives);
const joiner = leadingPhrase(["and", "or", "to", "&", "and/or"]);

const NUMBER = /^[1-9¼-¾⅐-⅞][^%]*$/;
const LONGEST_ALTERNATIVE = 5;
const wordsOf = (text) => text.split(" ").filter(Boolean);

/** Lifts out what is in brackets, however they nest. An unclosed one runs to the end. */
function liftBrackets(text) {
  const asides = [];
  let outside = "";
  let depth = 0;
  for (const character of text) {
    if ("([".includes(character)) {
      if (depth++ === 0) asides.push({ text: "", at: outside.length });
      else asides[asides.length - 1].text += ", ";
    } else if (")]".includes(character)) {
      depth = Math.max(0, depth - 1);
      if (depth > 0) asides[asides.length - 1].text += ", ";
      else outside += " ";
    } else if (depth > 0) asides[asides.length - 1].text += character;
    else outside += character;
  }
  return { outside, asides };
}

/** Length of a phrase that may have adverbs before it: "very finely chopped". */
function withManners(lengthAt, words, at) {
  let skipped = 0;
  while (!lengthAt(words, at + skipped) && manner(words, at + skipped)) skipped += 1;
  const length = product(words, at + skipped) ? 0 : lengthAt(words, at + skipped);
  return length && skipped + length;
}

/** Where the name starts, after "large peeled and deveined". */
function nameStart(words) {
  let start = 0;
  for (;;) {
    const joined = start > 0 ? joiner(words, start) : 0;
    const length = withManners(opener, words, start + joined);
    if (!length || start + joined + length >= words.length) break;
    start += joined + length;
  }
  return joiner(words, start) ? 0 : start;
}

function clauseEnd(words, start) {
  for (let at = start + 1; at < words.length; at += 1) {
    const previous = words[at - 1];
    const needsNoun = adjective(words, at - 1) || joiner(words, at - 1);
    const prepared = withManners(preparation, words, at);
    const next = at + prepared;
    const nounFollows =
      next < words.length &&
      !(prepared && words[next - 1].endsWith(",")) &&
      !noteOpener(words, next);
    if (!needsNoun && joiner(words, at) && NUMBER.test(words[at + 1] ?? "")) return at;
    if (noteOpener(words, at) || previous.endsWith(";") || previous.endsWith(":")) return at;
    if (needsNoun && nounFollows) at = Math.max(at, next - 1);
    else if (previous.endsWith(",")) return at;
    else if (prepared && (!nounFollows || /^(?:and|in|into|on|to|\w+ly)$/.test(words[next])))
      return at;
  }
  return words.length;
}

function isAlternative(words) {
  return (
    words.length > 0 &&
    words.length <= LONGEST_ALTERNATIVE &&
    !notAlternative(words) &&
    !noteOpener(words) &&
    !/[\d¼-¾⅐-⅞]|ed,?$/.test(words.join(" "))
  );
}

/** Where the name ends. It runs on through a list of choices: "cod, hake, or haddock". */
function nameEnd(words, start) {
  const first = clauseEnd(words, start);
  for (let at = first; at < words.length && words[at - 1].endsWith(",");) {
    const end = clauseEnd(words, at);
    const clause = words.slice(at, end);
    const or = clause.findIndex((word) => word === "or" || word === "and/or");
    if (withManners(preparation, clause, 0)) break;
    if (or !== 0 && !isAlternative(or < 0 ? clause : clause.slice(0, or))) break;
    if (or >= 0) return isAlternative(clause.slice(or + 1)) ? end : first;
    at = end;
  }
  return first;
}

/** Drops stray punctuation at the ends and doubled commas inside. */
export const trimMarks = (text) =>
  text.replace(/[ ,]*,(?!\d) */g, ", ").replace(/^[ ,;:.*–—-]+|[ ,;:.*–—-]+$/g, "");

/**
 * Splits what follows the amount into the food's `name`, the `notes` around it and the bracketed
 * `asides`. Every word lands in one of them. A can of "diced tomatoes" is `soldPrepared`.
 */
export function splitName(text, { soldPrepared }) {
  const { outside, asides } = liftBrackets(text);
  const words = wordsOf(
    outside.replace(/ *([,;])(?!\d)/g, "$1 ").replace(/^[ ,.:–—-]*(?:of )?/i, ""),
  );
  const first = soldPrepared ? 0 : nameStart(words);
  const [start, end] = wholeFood(words, first, nameEnd(words, first));
  let name = trimMarks(words.slice(start, end).join(" "));
  const others = [];
  for (const aside of asides) {
    const [link = "", ...choice] = wordsOf(trimMarks(aside.text));
    const offersChoice =
      plainWord(link) === "or" && isAlternative(choice) && clauseEnd(choice, 0) === choice.length;
    if (offersChoice && name && outside.slice(0, aside.at).trimEnd().endsWith(name)) {
      name += ` or ${choice.join(" ")}`;
    } else others.push(trimMarks(aside.text));
  }
  return {
    name,
    notes: [words.slice(0, start).join(" "), words.slice(end).join(" ")],
    asides: others,
  };
}
