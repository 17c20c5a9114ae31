import de from "../../../data/labels/de.json" with { type: "json" };
import en from "../../../data/labels/en.json" with { type: "json" };
import es from "../../../data/labels/es.json" with { type: "json" };
import fr from "../../../data/labels/fr.json" with { type: "json" };
import it from "../../../data/labels/it.json" with { type: "json" };
import nb from "../../../data/labels/nb.json" with { type: "json" };
import properNames from "../../../data/labels/proper-names.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { createPhraseMatcher } from "../../foods/phraseMatcher.js";
import { wordsKey } from "../../foods/tokenize.js";
import { once } from "../../memo.js";

export const LANGUAGES = { en, fr, de, es, it, nb };

const ACCENTS = /[\u0300-\u036f]/g;
const NEEDS_TOKENIZER = /[^a-z]|s$/;

/**
 * What each label word or phrase can mean. `senses` maps its words to one sense per language,
 * `{ language, role, food, form, plants, alone, slipFor }` and flags; `phrases` matches
 * those of several words. The role is "food" (with no `food` when it is harmless), "filler" or the
 * name of a cue.
 */
export const lexicon = once(() => {
  const senses = new Map();
  for (const language of Object.keys(LANGUAGES)) addLanguage(senses, language);
  const inAnyLanguage = [{ role: "filler" }];
  for (const key of keysOf(Object.values(properNames).flat())) {
    if (!senses.has(key)) senses.set(key, inAnyLanguage);
  }
  const phrases = [];
  senses.forEach((value, key) => key.includes(" ") && phrases.push([key, value]));
  return { senses, phrases: createPhraseMatcher(phrases) };
});

const wordsByStart = once(() => {
  const groups = new Map();
  for (const word of lexicon().senses.keys()) {
    const start = word.slice(0, 2);
    if (!groups.has(start)) groups.set(start, []);
    groups.get(start).push(word);
  }
  return groups;
});

/** The label words with the same first two letters as this one. */
export function wordsStartingLike(word) {
  return wordsByStart().get(word.slice(0, 2)) ?? [];
}

function addLanguage(senses, language) {
  const words = LANGUAGES[language];
  const define = (lines, meaning) =>
    keysOf(lines).map((key) => Object.assign(senseFor(senses, key, language), meaning));
  const defineGroups = (groups, meaningOf) =>
    Object.entries(groups ?? {}).forEach(([name, lines]) => define(lines, meaningOf(name)));

  define(words.fillers, { role: "filler" });
  defineGroups(words.vague, (id) => ({ alone: foodById(id) }));
  define(words.harmless, { role: "food" });
  defineGroups(words.slips, (id) => ({ slipFor: foodById(id) }));
  define(words.generic, { role: "food", isGeneric: true });
  define(words.nutrients, { role: "food", isNutrient: true });
  define(words.colorings, { role: "food", isColoring: true });
  define(words.allergens, { role: "food", isAllergen: true });
  for (const [kind, lines] of Object.entries(words.plants)) {
    define(lines, { role: "food" }).forEach((sense) => (sense.plants ??= []).push(kind));
  }
  defineGroups(words.foods, (id) => ({ role: "food", food: foodById(id) }));
  defineGroups(words.forms, (form) => ({ role: "food", form }));
  defineGroups(words.cues, (role) => ({ role }));
}

function senseFor(senses, key, language) {
  let known = senses.get(key);
  if (!known) senses.set(key, (known = []));
  if (known[known.length - 1]?.language !== language) known.push({ language, role: "filler" });
  return known[known.length - 1];
}

/** The phrases in lines of comma-separated vocabulary, each as its tokens joined by spaces. */
export function keysOf(lines) {
  // Most entries are one plain singular word, and skipping the tokenizer for those halves the time.
  const text = lines.join(", ").toLowerCase().normalize("NFD").replace(ACCENTS, "");
  return text.split(", ").map((entry) => (NEEDS_TOKENIZER.test(entry) ? wordsKey(entry) : entry));
}
