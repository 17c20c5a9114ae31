import { vocabulary } from "../../foods/vocabulary.js";
import { lexicon } from "./lexicon.js";

const LINKS = ["", "s", "n", "e", "en", "er", "es", "em"];
const LONGEST_PART = 22;
const SHORTEST_LOOSE_PART = 5;
const UNKNOWN_LETTER_COST = 10;

/**
 * Splits a word such as "Weizenvollkornmehl" into `{ word, senses }` pieces, leaving as few letters
 * unknown, and then as few pieces, as it can. An unknown stretch has no senses.
 */
export function splitCompound(word) {
  const best = [{ cost: 0 }];
  const offer = (end, step) => {
    if (!(best[end]?.cost <= step.cost)) best[end] = step;
  };
  for (let start = 0; start < word.length; start++) {
    const { cost } = best[start];
    offer(start + 1, { cost: cost + UNKNOWN_LETTER_COST, start, word: word[start] });
    for (const part of partsAt(word, start)) {
      const end = start + part.word.length;
      for (const link of LINKS.filter((letters) => word.startsWith(letters, end))) {
        offer(end + link.length, { ...part, cost: cost + (link ? 3 : 2), start });
      }
    }
  }
  return piecesAlong(best);
}

function partsAt(word, start) {
  const parts = [];
  for (let end = start + 2; end <= Math.min(word.length, start + LONGEST_PART); end++) {
    const part = word.slice(start, end);
    const senses = sensesOfPart(part);
    if (senses?.length > 0) parts.push({ word: part, senses });
  }
  return parts;
}

function sensesOfPart(word) {
  const { senses } = lexicon();
  const own = senses.get(word)?.filter(canBePart);
  if (own?.length > 0 || word.length < SHORTEST_LOOSE_PART) return own;
  // A part can drop its last "e" ("Erdbeersaft"), or be a loanword ("Mascarponecreme").
  const clipped = senses.get(`${word}e`)?.filter(({ language }) => language === "de");
  if (clipped?.length > 0) return clipped.filter(canBePart);
  const food = vocabulary().matchAt([{ word }], 0)?.value.food;
  return food && [{ language: "de", role: "food", food }];
}

// Only German makes compounds. Elsewhere a lost space hides only the foods that matter.
function canBePart({ language, role, food, isAllergen }) {
  if (role === "free") return true;
  return language === "de" ? role === "food" || role === "filler" : food && isAllergen;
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
