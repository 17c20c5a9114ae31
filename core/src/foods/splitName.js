import { isClaim } from "./claims.js";
import { tokenize } from "./tokenize.js";
import { readTerms } from "./vocabulary.js";

const isFood = ({ kind }) => kind === "food";
const namesSomething = ({ terms }) => terms.some((term) => isFood(term) || term.kind === "unknown");

/**
 * Splits a name into parts that each name one thing: `{ terms, joint, start, sharesNoun }`.
 * `joint` ties a part to the one before it: "or", "and", or "pause" for bare punctuation.
 */
export function splitName(name) {
  const parts = splitAtJoints(name);
  for (let at = parts.length - 2; at >= 0; at--) {
    const [part, next] = [parts[at], parts[at + 1]];
    if (next.joint !== "or") continue;
    // In "a, b or c" the comma is an "or" too.
    if (part.afterComma && namesSomething(part)) part.joint = "or";
    shareNoun(part, next);
  }
  return attachLooseWords(parts);
}

function splitAtJoints(name) {
  const parts = [];
  let joint = "or";
  let end = 0;
  for (const term of readTerms(tokenize(name))) {
    const { start, pause } = term.tokens[0];
    const gap = name.slice(end, start);
    end = term.tokens.at(-1).end;
    if (term.kind === "or" || term.kind === "and") {
      joint = term.kind;
      continue;
    }
    const afterComma = !joint && gap.includes(",");
    if (pause) joint ??= gap.includes("/") ? "or" : "pause";
    if (joint) parts.push({ terms: [], joint, start, afterComma, sharesNoun: false });
    parts.at(-1).terms.push(term);
    joint = null;
  }
  return parts;
}

// "Soy or fish sauce" offers soy sauce, and "regular or gluten-free pasta" offers regular pasta.
function shareNoun(part, next) {
  const noun = next.terms.findLast(isFood);
  if (!noun) return;
  const isBare = !namesSomething(part);
  // In "light or full-fat coconut milk" the whole noun is shared, not just "milk".
  const completed = isBare && next.terms[0] !== noun ? null : completedBy(noun, part, next);
  if (isBare) {
    part.terms = completed ?? [...part.terms, noun];
  } else if (completed) {
    part.terms = completed;
    next.sharesNoun = true;
    const isPackDependent = noun.food.gluten !== "contains" && noun.food.dairy !== "contains";
    if (isPackDependent) next.terms.unshift(...part.terms.filter(isClaim));
  }
}

/** The part's terms with the longest ending of `noun` that makes a known name with them. */
function completedBy(noun, part, next) {
  const own = part.terms.flatMap((term) => term.tokens);
  // A noun that stands alone has nothing to lend: "rice or noodles" does not offer rice noodles.
  const first = next.terms.filter(isFood).length > 1 ? 0 : 1;
  for (let from = first; from < noun.tokens.length; from++) {
    const ending = noun.tokens.slice(from);
    const terms = readTerms([...own, ...ending]);
    const last = terms.at(-1);
    if (isFood(last) && last.tokens.length > ending.length && !hidesConcern(last, part))
      return terms;
  }
  return null;
}

// "Butter or green beans" must not lose its butter to "butter beans".
function hidesConcern({ food }, { terms }) {
  return ["gluten", "dairy"].some(
    (concern) =>
      food[concern] !== "contains" && terms.some((term) => term.food?.[concern] === "contains"),
  );
}

// Words with no noun belong to a neighbor: "boneless, skinless chicken", "pasta (gluten-free)".
function attachLooseWords(parts) {
  const whole = [];
  let leading = [];
  let isOffered = false;
  for (const part of parts) {
    if (namesSomething(part)) {
      const opening = whole.length === 0 && { joint: "or", start: 0 };
      whole.push({ ...part, ...opening, terms: [...leading, ...part.terms] });
      leading = [];
      isOffered = false;
    } else if (whole.length === 0) {
      leading.push(...part.terms);
    } else {
      // "Pasta (or gluten-free)" and "pasta (gluten-free or regular)" only offer the claim.
      const last = whole.at(-1);
      isOffered ||= part.joint === "or";
      last.terms.push(...part.terms.map((term) => ({ ...term, isLoose: true })));
      if (isOffered) last.terms = last.terms.filter((term) => !(term.isLoose && isClaim(term)));
    }
  }
  return whole.length > 0 ? whole : [{ terms: leading, joint: "or", start: 0, sharesNoun: false }];
}
