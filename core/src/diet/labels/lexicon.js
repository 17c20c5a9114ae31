import de from "../../../data/labels/de.json" with { type: "json" };
import en from "../../../data/labels/en.json" with { type: "json" };
import es from "../../../data/labels/es.json" with { type: "json" };
import fr from "../../../data/labels/fr.json" with { type: "json" };
import it from "../../../data/labels/it.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { createPhraseMatcher } from "../../foods/phraseMatcher.js";
import { tokenize } from "../../foods/tokenize.js";
import { once } from "../../memo.js";

export const LANGUAGES = { en, fr, de, es, it };

/**
 * What each label word or phrase can mean. `senses` maps its words to one sense per language,
 * `{ language, role, food, form, plants, isAllergen }`; `phrases` matches those of several words.
 * The role is "food" (with no `food` when it is harmless), "filler" or the name of a cue.
 */
export const lexicon = once(() => {
  const senses = new Map();
  for (const language of Object.keys(LANGUAGES)) addLanguage(senses, language);
  const phrases = [];
  senses.forEach((value, key) => key.includes(" ") && phrases.push([key, value]));
  return { senses, phrases: createPhraseMatcher(phrases) };
});

function addLanguage(senses, language) {
  const { fillers, harmless, allergens, plants, foods, forms, cues } = LANGUAGES[language];
  const define = (lines, role) =>
    keysOf(lines).map((key) => {
      const sense = senseFor(senses, key, language);
      sense.role = role;
      return sense;
    });
  const defineFoods = (groups, mark) =>
    Object.entries(groups).forEach(([name, lines]) =>
      define(lines, "food").forEach((sense) => mark(sense, name)),
    );

  define(fillers, "filler");
  define(harmless, "food");
  defineFoods({ allergens }, (sense) => (sense.isAllergen = true));
  defineFoods(plants, (sense, kind) => (sense.plants ??= []).push(kind));
  defineFoods(foods, (sense, id) => (sense.food = foodById(id)));
  defineFoods(forms, (sense, form) => (sense.form = form));
  for (const [cue, lines] of Object.entries(cues)) define(lines, cue);
}

function senseFor(senses, key, language) {
  let known = senses.get(key);
  if (!known) senses.set(key, (known = []));
  if (known[known.length - 1]?.language !== language) known.push({ language, role: "filler" });
  return known[known.length - 1];
}

/** The phrases in lines of comma-separated vocabulary, each as its tokens joined by spaces. */
export function keysOf(lines) {
  const keys = [];
  for (const { word, pause } of tokenize(`,${lines.join(",")}`)) {
    keys.push(pause ? word : `${keys.pop()} ${word}`);
  }
  return keys;
}
