import { distance } from "fastest-levenshtein";
import { typosBetween } from "../../foods/suggest.js";
import { tokenize } from "../../foods/tokenize.js";
import { memoizeByIdentity } from "../../memo.js";
import { MAX_SEARCH_LENGTH } from "./search.js";
import { isClaimWord } from "./searchTerms.js";

const LETTERS_PER_TYPO = 2.5;
const MAX_TYPOS = 2;
const GUESSES = 3;

/** Every word that narrows a search, those in the most texts first. */
const knownWords = memoizeByIdentity(({ phrases, titles, tags, lines }) => {
  const uses = new Map();
  const count = (word, times) => uses.set(word, (uses.get(word) ?? 0) + times);
  for (const { words, names } of [titles, tags, lines]) {
    words.forEach((texts, word) => count(word, texts.length));
    names.forEach((_, name) => name.split(" ").forEach((word) => count(word, 0)));
  }
  return [...uses.keys()]
    .filter((word) => !phrases.has(word))
    .sort((a, b) => uses.get(b) - uses.get(a));
});

function nearest(word, known) {
  const allowed = Math.min(MAX_TYPOS, Math.round(word.length / LETTERS_PER_TYPO));
  return known
    .filter(
      (other) =>
        Math.abs(other.length - word.length) <= allowed && distance(word, other) <= allowed,
    )
    .sort((a, b) => typosBetween(word, a) - typosBetween(word, b))
    .slice(0, GUESSES);
}

/** The text with its unknown words replaced by words of the indexed recipes, likeliest first. */
export function respellings(index, text) {
  const tokens = text.length > MAX_SEARCH_LENGTH ? [] : tokenize(text);
  let guesses = [text];
  // From the right, so that the offsets of the words still to come stay true.
  for (const { word, start, end } of tokens.reverse()) {
    const known = knownWords(index.text());
    if (known.includes(word) || index.text().phrases.has(word) || isClaimWord(word)) continue;
    guesses = nearest(word, known)
      .flatMap((near) => guesses.map((guess) => guess.slice(0, start) + near + guess.slice(end)))
      .slice(0, GUESSES * GUESSES);
  }
  return guesses.filter((guess) => guess !== text);
}
