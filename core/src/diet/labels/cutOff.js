import { wordsStartingLike } from "./lexicon.js";

// Some product databases keep only this many characters of a list.
const TRUNCATED_LENGTHS = [254, 255, 256];
const OPEN_ENDINGS = ":,;-";
const OPEN_ROLES = ["and", "or", "of", "with", "contains", "precaution"];
const GAP = /…|\. ?\. ?\.|\?\?\?/;
// A comma comes first, or a bracket closes before any has opened, and not as in "1) rice".
const LOST_START = /^\s*[,;]|^[^([{]*[^([{\d][)\]]/;

/** Whether a part of the ingredient list seems to be missing. */
export function isCutOff(text, items, isRecord) {
  if (TRUNCATED_LENGTHS.includes(text.length)) return true;
  if (GAP.test(text) || LOST_START.test(text)) return true;
  if (items.some(({ terms }) => terms.some(({ role }) => role === "more"))) return true;
  if (isWordFor(["and", "or"], items[0].terms[0]) || isOnePart(items)) return true;
  const ending = text.trimEnd().at(-1);
  if (ending === ".") return false;
  if (items.some((item) => !item.isClosed)) return true;
  // Product databases hold many whole lists with a comma in place of the full stop.
  if (OPEN_ENDINGS.includes(ending) && !(isRecord && ending === ",")) return true;
  return isUnfinished(items.at(-1).terms);
}

// "Filling: apples, sugar" leaves out what is filled.
function isOnePart([first, ...rest]) {
  const isPart = ({ role, sense }) => role === "amount" || sense.alone?.id === "unnamed-part";
  const isHeading = first.terms.every(isPart) && first.terms.some(({ sense }) => sense.alone);
  return isHeading && rest[0]?.isAnswer && rest.filter((item) => item.isAnswer).length === 1;
}

function isUnfinished(terms) {
  const term = terms.at(-1);
  // "Made in a nut-free facility"
  if (term?.role === "precaution" && terms.at(-2)?.role === "free") return false;
  if (term?.role === "unknown") {
    const [word] = term.words;
    return word.length === 1 || wordsStartingLike(word).some((whole) => whole.startsWith(word));
  }
  return isWordFor(OPEN_ROLES, term);
}

// A single letter is more likely a vitamin than the Italian "e" or the French "d'".
const isWordFor = (roles, term) => roles.includes(term?.role) && term.end - term.start > 1;
