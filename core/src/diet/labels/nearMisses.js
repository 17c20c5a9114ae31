import { distance } from "fastest-levenshtein";
import watchWords from "../../../data/labels/watch-words.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { memoize, once } from "../../memo.js";
import { keysOf, lexicon, wordsStartingLike } from "./lexicon.js";

const LONG_WORD = 7;
const SHORT_WORD = 3;

const namesIn = (groups) =>
  once(() =>
    Object.entries(groups).flatMap(([id, lines]) =>
      keysOf(lines).map((name) => ({ name, food: foodById(id), letters: lettersOf(name) })),
    ),
  );
const everyday = namesIn(watchWords.everyday);
const inCompounds = namesIn(watchWords.inCompounds);
const unreadLanguages = namesIn(watchWords.unreadLanguages);

/** Maps each start of an everyday gluten or milk word to whether it is the whole word. */
export const watchedStarts = once(() => {
  const starts = new Map();
  for (const { name } of everyday()) {
    for (let size = 1; size < name.length; size++) starts.set(name.slice(0, size), false);
  }
  for (const { name } of everyday()) starts.set(name, true);
  return starts;
});

/** The gluten and milk foods that an unlisted word may be a misspelling or the start of. */
export const foodsMisspelled = memoize((word) => {
  const letters = lettersOf(word);
  const isStartOf = (name) => word.length >= Math.min(3, name.length - 1) && name.startsWith(word);
  return foodsOf(
    everyday(),
    (each) =>
      hasFewOthers(letters, each.letters) && (isStartOf(each.name) || isNear(word, each.name)),
  );
});

/** The gluten and milk foods that are named inside an unknown word, in any language. */
export function foodsInside(word) {
  return [
    ...foodsOf(everyday(), ({ name }) => word.includes(name) && isNoAccident(word, name)),
    ...foodsOf(unreadLanguages(), ({ name }) => word.includes(name) && isNoAccident(word, name)),
    ...foodsOf(inCompounds(), ({ name }) => holdsMisspelled(word, name)),
  ];
}

/** The label words that are one slip away from a long word. A short word has too many. */
export function wordsOneSlipFrom(word) {
  if (word.length <= LONG_WORD) return [];
  const isOneOff = (other) => Math.abs(other.length - word.length) < 2 && distance(word, other) < 2;
  return wordsStartingLike(word).filter(isOneOff);
}

const foodsOf = (names, fits) => names.filter(fits).map(({ food }) => food);

function isNear(word, name, allowed = name.length >= LONG_WORD ? 2 : 1) {
  if (word.length < SHORT_WORD || Math.abs(word.length - name.length) > allowed) return false;
  const edits = distance(word, name);
  return edits <= allowed || (edits === 2 && lettersOf(word) === lettersOf(name));
}

// "Blé" is in "deblé", but not in "valable". Scripts without spaces have short words everywhere.
function isNoAccident(word, name) {
  if (name.length > SHORT_WORD || name[0] > "z" || word.startsWith(name)) return true;
  return lexicon().senses.has(word.slice(0, word.indexOf(name)));
}

// One slip leaves the first or the last two letters of a name as they were.
function holdsMisspelled(word, name) {
  const start = word.indexOf(name.slice(0, 2));
  const end = word.indexOf(name.slice(-2)) + 2;
  if (start < 0 && end < 2) return false;
  return [name.length - 1, name.length, name.length + 1].some(
    (size) =>
      (start >= 0 && isNear(word.slice(start, start + size), name, 1)) ||
      (end >= size && isNear(word.slice(end - size, end), name, 1)),
  );
}

// A word's letters as bits, which rule out most names without measuring a distance.
function lettersOf(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

function hasFewOthers(letters, known) {
  const withoutOne = (bits) => bits & (bits - 1);
  return withoutOne(withoutOne(letters & ~known)) === 0;
}
