import { distance } from "fastest-levenshtein";
import { typosBetween } from "../../foods/suggest.js";
import { tokenize } from "../../foods/tokenize.js";
import { memoizeByIdentity } from "../../memo.js";
import { MAX_SEARCH_LENGTH } from "./search.js";

const LETTERS_PER_TYPO = 2.5;
const MAX_TYPOS = 2;
const GUESSES = 3;

/** Every word that search knows, those in the most titles and lines first. */
const knownWords = memoizeByIdentity(({ phrases, titles, lines }) => {
  const uses = (word) =>
    (titles.words.get(word)?.length ?? 0) + (lines.words.get(word)?.length ?? 0);
  const keys = [phrases, titles.words, titles.names, lines.words, lines.names].flatMap((terms) => [
    ...terms.keys(),
  ]);
  return [...new Set(keys.flatMap((key) => key.split(" ")))].sort((a, b) => uses(b) - uses(a));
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
    if (known.includes(word)) continue;
    guesses = nearest(word, known)
      .flatMap((near) => guesses.map((guess) => guess.slice(0, start) + near + guess.slice(end)))
      .slice(0, GUESSES * GUESSES);
  }
  return guesses.filter((guess) => guess !== text);
}
