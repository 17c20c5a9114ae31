import singulars from "../../data/words/singulars.json" with { type: "json" };
import { once } from "../memo.js";

const PAUSES = ",;:.!?()[]{}/|+\n\r•·—";
const APOSTROPHES = "'’‘`´";
const LIGATURES = { ß: "ss", œ: "oe", æ: "ae", ø: "o", ł: "l", ı: "i" };

const irregularSingulars = once(() => new Map(Object.entries(singulars)));
const foldedCharacters = new Map();

/**
 * Splits text into lower-case, unaccented, singular words. `start` and `end` index the original
 * text; `pause` says that punctuation parts the word from the one before. "&" reads as "and".
 * @returns {{ word: string, start: number, end: number, pause: boolean, isPlural: boolean }[]}
 */
export function tokenize(text) {
  const tokens = [];
  let pause = false;
  let at = 0;
  while (at < text.length) {
    const token = text[at] === " " ? null : readWord(text, at, pause);
    if (token) tokens.push(token);
    pause = !token && (pause || isPause(text, at));
    at = token ? token.end : at + 1;
  }
  return tokens;
}

/** The text's words joined by spaces: equal for two spellings that `tokenize` reads alike. */
export function wordsKey(text) {
  return tokenize(text)
    .map((token) => token.word)
    .join(" ");
}

function readWord(text, start, pause) {
  if (text[start] === "&") return { word: "and", start, end: start + 1, pause, isPlural: false };
  if (text.charCodeAt(start) > 127 && !fold(text[start])) return null;
  let end = start;
  let isAscii = true;
  for (; end < text.length; end++) {
    const code = text.charCodeAt(end);
    if ((code > 96 && code < 123) || (code > 64 && code < 91) || (code > 47 && code < 58)) continue;
    if (code < 128 || fold(text[end]) === null) break;
    isAscii = false;
  }
  const written = text.slice(start, end);
  const word = isAscii ? written.toLowerCase() : written.split("").map(fold).join("");
  if (!word) return null;
  const one = singular(word);
  if (isPossessive(text, end)) end += 2;
  return { word: one, start, end, pause, isPlural: one !== word };
}

/** A character's plain form: "" for an accent or invisible mark, null if it is no part of a word. */
function fold(character) {
  if (!foldedCharacters.has(character)) {
    const lower = character.toLowerCase();
    const plain = LIGATURES[lower] ?? lower.normalize("NFKD").replace(/[\p{M}\p{Cf}]/gu, "");
    foldedCharacters.set(character, /[\p{L}\p{Nd}\p{M}\p{Cf}]/u.test(character) ? plain : null);
  }
  return foldedCharacters.get(character);
}

function isPossessive(text, at) {
  const next = text[at + 1];
  return (
    (next === "s" || next === "S") && APOSTROPHES.includes(text[at]) && !fold(text[at + 2] ?? " ")
  );
}

function isPause(text, at) {
  if (text[at] === "-") return text[at - 1] === " " && text[at + 1] === " ";
  // An en dash with no space beside it is a hyphen: "gluten–free".
  if (text[at] === "–") return text[at - 1] === " " || text[at + 1] === " ";
  return PAUSES.includes(text[at]);
}

// Inflection libraries try dozens of regexes per word, which is too slow for labels on Hermes.
function singular(word) {
  if (word.length < 4 || word[word.length - 1] !== "s") return word;
  const irregular = irregularSingulars().get(word);
  if (irregular) return irregular;
  if (word.endsWith("ss") || word.endsWith("us")) return word;
  if (!word.endsWith("es")) return word.slice(0, -1);
  if (word.endsWith("ies")) return `${word.slice(0, -3)}y`;
  const addsEs = ["oes", "ches", "shes", "sses", "xes"].some((ending) => word.endsWith(ending));
  return word.slice(0, addsEs ? -2 : -1);
}
