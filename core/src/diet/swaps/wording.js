import words from "../../../data/swaps/words.json" with { type: "json" };
import { lineageOf } from "../../foods/dictionary.js";
import { createPhraseMatcher } from "../../foods/phraseMatcher.js";
import { tokenize } from "../../foods/tokenize.js";
import { once } from "../../memo.js";
import { inflectPhrase } from "../../recipes/lines/inflect.js";
import { adviseIngredient } from "../advise.js";
import { suits, wordsOf } from "./mentions.js";

const CLAIMS = ["", "gluten-free ", "dairy-free ", "gluten-free dairy-free "];

const brands = once(() => createPhraseMatcher(words.brands.map((brand) => [brand, true])));
const inUsualOrder = (name) => name.replace("dairy-free gluten-free", "gluten-free dairy-free");

/** The name with the fewest free-from claims that make it suit the whole profile, or null. */
export function suitableForm(name, profile) {
  const form = CLAIMS.map((claim) => claim + name).find((claimed) => suits(claimed, profile));
  return form ? inUsualOrder(form) : null;
}

/** The name as this profile should buy it. */
export const nameToBuy = (name, profile) => inUsualOrder(adviseIngredient(name, profile).shownName);

/** We can't say that a brand has a free-from line, so a swap never keeps one. */
export const isBrand = (written) => brands().findAll(tokenize(written)).length > 0;

function unbranded(food) {
  const name =
    lineageOf(food)
      .flatMap(({ names }) => names)
      .find((each) => !isBrand(each)) ?? "";
  return food.group === "sweet-bakes" ? inflectPhrase(name, true) : name;
}

/** The author's words for a food, as they would stand inside a sentence, unless a brand or misspelled. */
export function genericName({ food, written }) {
  const isMisspelled = wordsOf(written).some((word) => words.misspellings.includes(word));
  const name =
    isBrand(written) || isMisspelled ? unbranded(food.plain ?? food) : written.toLowerCase();
  return words.notKept
    .reduce((kept, phrase) => kept.replace(`${phrase} `, ""), name)
    .split(" ")
    .map((word) => words.properNames.find((name) => name.toLowerCase() === word) ?? word)
    .join(" ");
}

/** Applies `{ start, end, words }` edits, keeping a sentence's capital. Of two that overlap the first wins. */
export function applyEdits(text, edits) {
  let edited = "";
  let copied = 0;
  for (const { start, end, words } of [...edits].sort((a, b) => a.start - b.start)) {
    if (start < copied) continue;
    const opensSentence =
      /^$|[.!?:]\s?$/.test(text.slice(Math.max(0, start - 2), start)) &&
      text[start] !== text[start].toLowerCase();
    edited += text.slice(copied, start);
    edited += opensSentence ? words[0].toUpperCase() + words.slice(1) : words;
    copied = end;
  }
  return edited + text.slice(copied);
}
