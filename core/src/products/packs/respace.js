import cues from "../../../data/packs.json" with { type: "json" };
import descriptors from "../../../data/words/descriptors.json" with { type: "json" };
import { allFoods } from "../../foods/dictionary.js";
import { identifyFood } from "../../foods/readFoodName.js";
import { wordsKey } from "../../foods/tokenize.js";
import { once } from "../../memo.js";

const SHORTEST_PIECE = 3;
const MAX_PIECES = 4;

const knownWords = once(() => {
  const lists = [...Object.values(cues), ...Object.values(descriptors)];
  const phrases = [...lists, ...allFoods().map((food) => food.names)].flat();
  return new Set(wordsKey(phrases.join(" ")).split(" "));
});

// Short words turn up inside any name, as "cap" does in "Caprice", so only foods count.
const isKnown = (word) =>
  knownWords().has(wordsKey(word)) && (word.length > SHORTEST_PIECE || identifyFood(word));

function splitInto(count, letters) {
  if (count === 1) return isKnown(letters) ? letters : null;
  for (let cut = letters.length - SHORTEST_PIECE; cut >= SHORTEST_PIECE; cut--) {
    const rest = isKnown(letters.slice(0, cut)) && splitInto(count - 1, letters.slice(cut));
    if (rest) return `${letters.slice(0, cut)} ${rest}`;
  }
  return null;
}

function fewestWords(letters) {
  let words = null;
  for (let count = 1; count <= MAX_PIECES && !words; count++) words = splitInto(count, letters);
  return words ?? letters;
}

/** Puts back the spaces that text recognition loses in capitals: "18EGGS", "PEANUTBUTTER". */
export function respace(text) {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(\d)([a-z]{3})/g, "$1 $2")
    .replace(/[a-z]{6,32}/g, fewestWords);
}
