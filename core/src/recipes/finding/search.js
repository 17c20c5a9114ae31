import { tokenize } from "../../foods/tokenize.js";
import { addAll, countOf, emptySet, intersect, unite } from "./bitset.js";
import { readingsOf } from "./readingsOf.js";

/** A longer search finds nothing, at once. */
export const MAX_SEARCH_LENGTH = 200;

const LONGEST_NAME = 4;
// Shorter beginnings would bring in recipes through synonyms that the user can't see.
const SHORTEST_SYNONYM_PREFIX = 3;

function listsUnder(terms, { key, plurals, prefix }, isUnfinished) {
  const keys = new Set([key]);
  if (isUnfinished) {
    plurals.forEach((plural) => keys.add(plural));
    terms.forEach((_, term) => term.startsWith(prefix) && keys.add(term));
  }
  return [...keys].map((term) => terms.get(term) ?? []);
}

/** The recipes that one word, or one food's name, finds. */
function findPhrase(index, fields, typed, { isLast, isLenient }) {
  const readings = readingsOf(typed);
  const { phrases, titles, lines } = index.text();
  const isFood = titles.names.has(readings.key) || lines.names.has(readings.key);
  const isWord = !readings.key.includes(" ");
  const startsName = isLast && (isLenient || (!isFood && typed.length >= SHORTEST_SYNONYM_PREFIX));
  const found = emptySet(index.recipes.length);
  listsUnder(phrases, readings, isLast && isLenient).forEach((recipes) => addAll(found, recipes));
  for (const { words, names, recipesOf } of fields) {
    const lists = [
      ...(isWord ? listsUnder(words, readings, isLast || !isFood) : []),
      ...listsUnder(names, readings, startsName),
    ];
    for (const texts of lists) for (const text of texts) addAll(found, recipesOf[text]);
  }
  return found;
}

function findTokens(index, fields, text, tokens, isLenient) {
  // upTo[n] holds the recipes that account for the first n words, singly or as longer names.
  const upTo = [null];
  for (let to = 1; to <= tokens.length; to++) {
    const how = { isLast: to === tokens.length, isLenient };
    const ways = [];
    for (let from = Math.max(0, to - LONGEST_NAME); from < to; from++) {
      const typed = text.slice(tokens[from].start, tokens[to - 1].end);
      ways.push(intersect(upTo[from], findPhrase(index, fields, typed, how)));
    }
    upTo.push(ways.reduce(unite));
  }
  return upTo[tokens.length];
}

function findAllWords(index, text, fieldNames) {
  if (text.length > MAX_SEARCH_LENGTH) return emptySet(index.recipes.length);
  const tokens = tokenize(text);
  if (!tokens.length) return null;
  const fields = fieldNames.map((name) => index.text()[name]);
  const found = findTokens(index, fields, text, tokens, false);
  // Rather than blink empty at "chicken wi", let the last word be the start of anything.
  return countOf(found) > 0 ? found : findTokens(index, fields, text, tokens, true);
}

/** The set of recipes with every word of `text` in their title or lines; null if it has no words. */
export const searchText = (index, text) => findAllWords(index, text, ["titles", "lines"]);

/** The same, in titles alone. */
export const searchTitles = (index, text) => findAllWords(index, text, ["titles"]);
