import { tokenize, wordsKey } from "../../core.js";

// Letters and digits only, so that no word can be search syntax.
const plain = (word) => word.replace(/[^\p{L}\p{N}]/gu, "").slice(0, 40);

/**
 * The forms of each word in a text, from its singular to the word as written.
 * With all of them indexed, "berri" finds "Berries" and "joes" finds "Joe's".
 */
export function wordForms(text) {
  return tokenize(text).map(({ word, start, end }) => {
    if (!"sS".includes(text[end - 1])) return [plain(word)];
    const written = text.slice(start, end).replace(/['’‘`´]/, "");
    // The added letter keeps a plural from being made singular.
    return [word, wordsKey(written), wordsKey(`${written}x`).slice(0, -1)].map(plain);
  });
}

/** A search's singular `words`, and the `lastAsTyped`, which may be the start of a longer one. */
export function queryWords(text) {
  const forms = wordForms(text).filter(([word]) => word);
  return { words: forms.map(([word]) => word), lastAsTyped: forms.at(-1)?.at(-1) };
}
