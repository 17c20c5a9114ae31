import { tokenizeWholeWords } from "./brokenWords.js";

const MARKUP = /&#?\w{2,8};|<\/?(?:b|i|u|p|br|em|strong|span)\b[^<>]{0,40}>/g;
const ACCENT_ENTITY = /&([a-z])(?:acute|grave|uml|circ|tilde|cedil);/gi;
// The bold and italic letters that social sites use.
const STYLED_LETTER = /\ud835[\udc00-\udfff]/g;
// "Soja- Milch- und Eiprodukte" has no soy milk.
const SHORTENED_COMPOUND = /- (?=[A-Z]\w+-[ ,])/g;
const SOFT_HYPHEN = "\u00ad";
const NEW_NAME_ON_NEW_LINE = /(\b[a-z]{4,}\r?)\n(?=[A-Z][a-z])/g;
const LONE_LINE_BREAK = /([^\r\n])(\r?\n)(?![\r\n])/g;
// What parts the ingredients of a list that was copied from a table or from bullet points.
const COLUMN_GAP = /\t| {2}| [*>~●○▪■◦‣✓✔] /g;
const CROSS = /[✗✘✕✖❌❎☒☐]/;
const OPENERS = "([{";
const CLOSERS = ")]}";
const SENTENCE_ENDS = ".!?\n";

/**
 * Splits a label at its punctuation into items, `{ tokens, sentence, head, list, next }`.
 * An item in brackets has the item before them as its `head`, and is in that item's `list`,
 * as are the items after its colon. `isClosed` says that its brackets, if any, were closed,
 * `isAnswer` that it follows a colon or a question mark, and `isCrossed` that a cross stands by it.
 */
export function splitItems(original) {
  const text = blankOutLayout(original);
  const state = { items: [], heads: [], last: null, heading: null, sentence: 0 };
  let end = 0;
  for (const token of tokenizeWholeWords(text)) {
    const marks = text.slice(end, token.start);
    markCross(marks, state);
    const isPause = token.pause && !isDecimalMark(text, end);
    if (!state.last || isPause || hasLostComma(state.last.tokens.at(-1), token)) {
      readPunctuation(marks, state);
      startItem(state);
      state.last.isAnswer = marks.includes(":") || marks.includes("?");
      markCross(marks, state);
      listUnderHeading(state);
    }
    state.last.tokens.push(token);
    end = token.end;
  }
  markCross(text.slice(end), state);
  readPunctuation(text.slice(end), state);
  return state.items;
}

function markCross(marks, { last }) {
  if (last && marks !== " " && CROSS.test(marks)) last.isCrossed = true;
}

// Blanks keep the offsets. Where commas part the ingredients, a line break only wraps the line.
function blankOutLayout(original) {
  const text = original
    .replace(ACCENT_ENTITY, (entity, letter) => letter.padEnd(entity.length, SOFT_HYPHEN))
    .replace(STYLED_LETTER, (letter) => letter.normalize("NFKD").padEnd(2, SOFT_HYPHEN))
    .replace(SHORTENED_COMPOUND, ", ")
    .replace(MARKUP, (markup) => (markup === "&amp;" ? "&" : "").padEnd(markup.length));
  const isInColumns = !text.includes(",") && text.match(COLUMN_GAP)?.length > 1;
  if (isInColumns) return text.replace(COLUMN_GAP, (gap) => "•".padEnd(gap.length));
  if (!text.includes("\n") || text.split(",").length < text.split("\n").length) return text;
  return text
    .replace(NEW_NAME_ON_NEW_LINE, (match, word) => `${word.trim()},`.padEnd(match.length))
    .replace(LONE_LINE_BREAK, (match, before) => before.padEnd(match.length));
}

// "Hazelnut milk" is one food, but "hazelnuts milk" are two.
const hasLostComma = (before, { word }) => word === "milk" && before.isPlural;

function isDecimalMark(text, at) {
  const isDigit = (character) => character >= "0" && character <= "9";
  return isDigit(text[at - 1]) && isDigit(text[at + 1]) && ".,".includes(text[at]);
}

function readPunctuation(marks, state) {
  for (const mark of marks) {
    if (SENTENCE_ENDS.includes(mark)) state.sentence++;
    else if (mark === ":") state.heading = state.last;
    else if (OPENERS.includes(mark)) openBracket(state);
    else if (CLOSERS.includes(mark) && state.heads.length > 0) closeBracket(state);
  }
}

function openBracket(state) {
  if (!state.last?.isClosed) startItem(state);
  state.last.isClosed = false;
  state.heads.push(state.last);
}

function closeBracket(state) {
  state.last = state.heads.pop();
  state.last.isClosed = true;
}

function startItem(state) {
  const head = state.heads.at(-1) ?? null;
  state.last = { tokens: [], sentence: state.sentence, head, list: [], isClosed: true };
  if (state.items.length > 0) state.items.at(-1).next = state.last;
  state.items.push(state.last);
  head?.list.push(state.last);
}

function listUnderHeading({ heading, last }) {
  if (heading?.sentence === last.sentence && heading.head === last.head) heading.list.push(last);
}

/** The items of each sentence. */
export function sentencesOf(items) {
  const sentences = [];
  items.forEach((item, at) => {
    if (item.sentence !== items[at - 1]?.sentence) sentences.push([]);
    sentences.at(-1).push(item);
  });
  return sentences;
}
