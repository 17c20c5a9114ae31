import { once } from "../../memo.js";

/** A word as the lists hold it: lower case, without the punctuation after it. */
export function plainWord(word) {
  const last = word[word.length - 1];
  return (word.length > 1 && ",.:".includes(last) ? word.slice(0, -1) : word).toLowerCase();
}

/**
 * Gives `(words, at) => length` of the longest listed phrase that starts there, or 0.
 * Unlike food matching, the grammar of a line depends on plurals, hyphens and signs.
 */
export function leadingPhrase(...lists) {
  const byFirstWord = once(() => {
    const index = new Map();
    const phrases = lists.flat().map((phrase) => phrase.split(" "));
    for (const phrase of phrases.sort((a, b) => b.length - a.length)) {
      index.set(phrase[0], [...(index.get(phrase[0]) ?? []), phrase]);
    }
    return index;
  });
  return (words, at = 0) =>
    byFirstWord()
      .get(plainWord(words[at] ?? ""))
      ?.find((phrase) => phrase.every((word, i) => plainWord(words[at + i] ?? "") === word))
      ?.length ?? 0;
}

const LONGEST_PHRASE = 4;

/** Splits `text` into the phrase that opens it ("" if none does) and the rest. */
export function takePhrase(lengthAt, text) {
  const words = text.split(" ", LONGEST_PHRASE);
  const phrase = words.slice(0, lengthAt(words)).join(" ");
  return [phrase, text.slice(phrase.length).trimStart()];
}
