import { tokenize } from "../../foods/tokenize.js";
import { LONGEST_PHRASE, vocabulary } from "../../foods/vocabulary.js";
import { foodsMisspelled, watchedStarts } from "./nearMisses.js";
import { isListed, isReadable } from "./unlistedWords.js";

const LONGEST_GAP = 8;
const LONGEST_PAIR = 36;
// What text recognition, or a wrong encoding, leaves in place of a letter.
const MISREAD_LETTERS = "|!@$€?\ufffd";
const FOOTNOTE_MARKS = /[ºª]/g;

/** Tokenizes a label, and joins the words that a line end, a stray space or a misread letter broke. */
export function tokenizeWholeWords(text) {
  const tokens = tokenize(text.replace(FOOTNOTE_MARKS, " "));
  const words = [];
  for (let at = 0; at < tokens.length; at++) {
    const joined =
      at + 1 < tokens.length && (watchedWordAt(tokens, at) ?? pairAt(text, tokens, at));
    if (joined && !breaksPhrase(tokens, at, joined)) {
      words.push({ ...tokens[at], word: joined.word, end: tokens[joined.last].end });
      at = joined.last;
    } else words.push(tokens[at]);
  }
  return words;
}

// "King" is no word of ours, but "chicken à la king" is a dish.
function breaksPhrase(tokens, first, { word, last }) {
  if (watchedStarts().get(word)) return false;
  for (let from = Math.max(0, first - LONGEST_PHRASE); from <= last; from++) {
    const match = vocabulary().matchAt(tokens, from);
    if (match?.to > Math.max(first, from + 1)) return true;
  }
  return false;
}

// "Bar ley", "w h e a t"
function watchedWordAt(tokens, first) {
  let { word } = tokens[first];
  for (let last = first + 1; last < tokens.length && watchedStarts().get(word) === false; last++) {
    if (tokens[last].start - tokens[last - 1].end > LONGEST_GAP) break;
    word += tokens[last].word;
    if (watchedStarts().get(word)) return { word, last };
  }
  return null;
}

// "Buch-\nweizen", "zuc - chero", "mi|k"
function pairAt(text, tokens, at) {
  const left = tokens[at];
  const right = tokens[at + 1];
  const gap = text.slice(left.end, right.start);
  const mark = gap.trim();
  const isMisread = gap.length === 1 && MISREAD_LETTERS.includes(gap);
  if (mark !== "" && mark !== "-" && !isMisread) return null;
  const isLineEnd = mark === "-" && gap.length > 1 && (gap[0] === "-" || text[right.start] >= "a");
  const areWords = isReadable(left.word) && isReadable(right.word);
  if (areWords && !isMisread && !isLineEnd) return null;

  if (right.end - left.start > LONGEST_PAIR) return null;
  const halves = [left, right].map(({ start, end }) => text.slice(start, end));
  const [{ word }, ...rest] = tokenize(halves.join(isMisread ? "1" : ""));
  const isOneWord = areWords ? isListed(word) : isReadable(word);
  const isWatched = [left, right].some((half) => watchedStarts().get(half.word));
  const isSuspect = !isWatched && foodsMisspelled(word).length > 0;
  return rest.length === 0 && (isOneWord || isSuspect) ? { word, last: at + 1 } : null;
}
