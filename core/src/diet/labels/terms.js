import { vocabulary } from "../../foods/vocabulary.js";
import { lexicon } from "./lexicon.js";
import { readUnlistedWord } from "./unlistedWords.js";

const DICTIONARY_ROLES = { food: "food", carrier: "food", descriptor: "filler" };

/**
 * Gives each item of a sentence its `terms`: the longest known phrases, each
 * `{ start, end, words, role, food, sense }`. The role of an unlisted word is "unknown".
 */
export function addTerms(sentence) {
  for (const item of sentence) item.terms = matchTerms(item.tokens);
  const terms = sentence.flatMap((item) => item.terms);
  const languages = likeliestLanguages(terms);
  for (const term of terms) {
    term.sense = chooseSense(term.senses, languages);
    term.language = languages.includes(term.sense.language) ? term.sense.language : languages[0];
    term.role = term.sense.role;
    term.food = term.sense.food;
  }
}

function matchTerms(tokens) {
  const terms = [];
  for (let from = 0; from < tokens.length;) {
    const { to, senses } = longestMatch(tokens, from);
    if (senses.length > 0) {
      const words = tokens.slice(from, to).map((token) => token.word);
      terms.push({ start: tokens[from].start, end: tokens[to - 1].end, words, senses });
    } else terms.push(...readUnlistedWord(tokens[from]));
    from = to;
  }
  return terms;
}

// The food dictionary is the larger part of the English vocabulary.
function longestMatch(tokens, from) {
  const phrase = lexicon().phrases.matchAt(tokens, from);
  const senses = phrase?.value ?? lexicon().senses.get(tokens[from].word) ?? [];
  const to = phrase?.to ?? from + 1;
  const entry = vocabulary().matchAt(tokens, from);
  const role = entry && DICTIONARY_ROLES[entry.value.kind];
  if (!role || entry.to < to || (role === "filler" && entry.to > to)) return { to, senses };

  const listed = { language: "en", role, food: entry.value.food };
  if (entry.to > to) return { to: entry.to, senses: [listed] };
  const english = senses.find((sense) => sense.language === "en");
  if (english && english.role !== "food") return { to, senses };
  return { to, senses: [{ ...listed, ...english }, ...senses.filter((each) => each !== english)] };
}

// Packs repeat their list in several languages, so each sentence has its own.
function likeliestLanguages(terms) {
  const votes = {};
  for (const { senses } of terms) {
    for (const { language } of senses) if (language) votes[language] = (votes[language] ?? 0) + 1;
  }
  const most = Math.max(...Object.values(votes));
  return Object.keys(votes).filter((language) => votes[language] === most);
}

// "Grano" is any grain in Spanish and wheat in Italian. When in doubt, take the worse meaning.
function chooseSense(senses, languages) {
  if (senses.length === 1) return senses[0];
  const native = senses.filter((sense) => languages.includes(sense.language));
  const choices = native.length > 0 ? native : senses;
  return choices.reduce((worst, sense) => (gravity(sense) > gravity(worst) ? sense : worst));
}

function gravity({ role, food, form }) {
  if (form) return 4;
  if (food) return food.gluten === "contains" || food.dairy === "contains" ? 3 : 2;
  return role === "precaution" ? 1 : 0;
}
