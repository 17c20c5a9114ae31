import { vocabulary } from "../../foods/vocabulary.js";
import { once } from "../../memo.js";
import { LANGUAGES, lexicon } from "./lexicon.js";

const COMPOUNDING = Object.keys(LANGUAGES).filter((code) => LANGUAGES[code].makesCompounds);
const LINKS = ["", "s", "n", "e", "en", "er", "es", "em", "r"];
const LONGEST_PART = 22;
const SHORTEST_LOOSE_PART = 4;
const UNKNOWN_LETTER_COST = 10;

// Inside an unknown stretch, a part is looked for only where a label word begins.
const wordStarts = once(() => new Set([...lexicon().senses.keys()].map((key) => key.slice(0, 4))));

/**
 * Splits a word such as "Weizenvollkornmehl" into `{ word, senses }` pieces, leaving as few letters
 * unknown, and then as few pieces, as it can. An unknown stretch has no senses.
 */
export function splitCompound(word) {
  const splits = COMPOUNDING.map((language) => cheapestSteps(word, language));
  return piecesAlong(splits.reduce((a, b) => (b.at(-1).cost < a.at(-1).cost ? b : a)));
}

function cheapestSteps(word, language) {
  const best = [{ cost: 0 }];
  const offer = (end, step) => {
    if (!(best[end]?.cost <= step.cost)) best[end] = step;
  };
  for (let start = 0; start < word.length; start++) {
    const { cost } = best[start];
    offer(start + 1, { cost: cost + UNKNOWN_LETTER_COST, start, word: word[start] });
    const isAfterPart = start === 0 || best[start].senses;
    if (!isAfterPart && !wordStarts().has(word.slice(start, start + 4))) continue;
    for (const part of partsAt(word, start, language)) {
      const end = start + part.word.length;
      for (const link of LINKS.filter((letters) => word.startsWith(letters, end))) {
        offer(end + link.length, { ...part, cost: cost + (link ? 3 : 2), start });
      }
    }
  }
  return best;
}

function partsAt(word, start, language) {
  const parts = [];
  for (let end = start + 2; end <= Math.min(word.length, start + LONGEST_PART); end++) {
    const part = word.slice(start, end);
    const senses = sensesOfPart(part, language);
    if (senses?.length > 0) parts.push({ word: part, senses });
  }
  return parts;
}

function sensesOfPart(word, language) {
  const { senses } = lexicon();
  const own = senses.get(word)?.filter((sense) => canBePart(sense, language));
  // The Norwegian "øl" is beer, and looks like the end of "Olivenöl".
  if (word.length === 2) return own?.filter((sense) => !sense.food);
  if (own?.length > 0 || word.length < SHORTEST_LOOSE_PART) return own;
  // A part can drop its last "e" ("Erdbeersaft"), or be a loanword ("Mascarponecreme").
  const clipped = senses.get(`${word}e`)?.filter((sense) => sense.language === language);
  if (clipped?.length > 0) return clipped.filter((sense) => canBePart(sense, language));
  const food = word.length > SHORTEST_LOOSE_PART && vocabulary().matchAt([{ word }], 0)?.value.food;
  return food ? [{ language, role: "food", food }] : null;
}

// In other languages a lost space hides only the foods that matter.
function canBePart({ language, role, food, isAllergen }, compounding) {
  if (role === "free") return true;
  return language === compounding ? role === "food" || role === "filler" : food && isAllergen;
}

function piecesAlong(best) {
  const pieces = [];
  for (let end = best.length - 1; end > 0; end = best[end].start) {
    const { word, senses } = best[end];
    if (senses || !pieces[0] || pieces[0].senses) pieces.unshift({ word, senses });
    else pieces[0].word = word + pieces[0].word;
  }
  return pieces;
}
