import { tokenize } from "../../foods/tokenize.js";
import { addAll, countOf, emptySet, intersect, unite } from "./bitset.js";
import { readingsOf } from "./readingsOf.js";
import { isClaimWord } from "./searchTerms.js";

/** A longer search finds nothing, at once. */
export const MAX_SEARCH_LENGTH = 200;

const LONGEST_NAME = 4;
// Shorter beginnings would bring in recipes through synonyms that the user can't see.
const SHORTEST_SYNONYM_PREFIX = 3;

function listsUnder(terms, { key, plurals, prefix }, isUnfinished) {
  // "Meat balls" are meatballs.
  const keys = new Set([key, key.replaceAll(" ", "")]);
  if (isUnfinished) {
    plurals.forEach((plural) => keys.add(plural));
    terms.forEach((_, term) => term.startsWith(prefix) && keys.add(term));
  }
  return [...keys].map((term) => terms.get(term) ?? []);
}

/** The kinds of term that a typed word or phrase may be only the start of. */
function startsAllowed({ titles, tags, lines }, key, isLast, reach) {
  if (reach === "whole") return {};
  const isWord = !key.includes(" ");
  // "No" may become "noodles", but "vegan" must not stand for "vegan butter".
  if (isClaimWord(key)) return { words: isLast };
  const isFood = titles.names.has(key) || lines.names.has(key);
  if (isLast && !isFood && reach === "any") return { words: isWord, names: true, phrases: true };
  const isKnown = isFood || titles.words.has(key) || tags.words.has(key);
  return {
    words: isWord && (isLast || !isKnown),
    names: isLast && !isKnown && key.length >= SHORTEST_SYNONYM_PREFIX,
  };
}

/** The recipes that one word, or one food's name, finds. */
function findPhrase(index, { fields, reach }, typed, isLast) {
  const readings = readingsOf(typed);
  const starts = startsAllowed(index.text(), readings.key, isLast, reach);
  const found = emptySet(index.recipes.length);
  listsUnder(index.text().phrases, readings, starts.phrases).forEach((list) => addAll(found, list));
  for (const { words, names, recipesOf } of fields) {
    const lists = [
      ...(words ? listsUnder(words, readings, starts.words) : []),
      ...listsUnder(names, readings, starts.names),
    ];
    for (const texts of lists) for (const text of texts) addAll(found, recipesOf[text]);
  }
  return found;
}

function findAllWords(index, how, text) {
  if (text.length > MAX_SEARCH_LENGTH) return emptySet(index.recipes.length);
  const tokens = tokenize(text);
  // upTo[n] holds the recipes that account for the first n words, singly or as longer names.
  const upTo = [null];
  for (let to = 1; to <= tokens.length; to++) {
    const ways = [];
    for (let from = Math.max(0, to - LONGEST_NAME); from < to; from++) {
      const typed = text.slice(tokens[from].start, tokens[to - 1].end);
      ways.push(intersect(upTo[from], findPhrase(index, how, typed, to === tokens.length)));
    }
    upTo.push(ways.reduce(unite));
  }
  return upTo[tokens.length];
}

const isBlank = (text) => text.length <= MAX_SEARCH_LENGTH && !tokenize(text).length;

/** The set of recipes with every word of `text` in their title, tags or lines; null for no words. */
export function searchText(index, text) {
  if (isBlank(text)) return null;
  const { titles, tags, lines } = index.text();
  const fields = [titles, tags, lines];
  const found = findAllWords(index, { fields, reach: "starts" }, text);
  // Rather than blink empty at "chicken wi", let the last word be the start of anything.
  return countOf(found) > 0 ? found : findAllWords(index, { fields, reach: "any" }, text);
}

/**
 * The sets of the best hits, best first: whole words of a title, then whole foods (peas before
 * peanuts, rice before rice vinegar), then the starts of a title's words. Null for no words.
 */
export function searchTiers(index, text) {
  if (isBlank(text)) return null;
  const { titles, tags, lines } = index.text();
  return [
    { fields: [titles, tags], reach: "whole" },
    { fields: [titles, tags, { ...lines, words: null }], reach: "whole" },
    { fields: [titles], reach: "starts" },
  ].map((how) => findAllWords(index, how, text));
}
