import { isClaim } from "./claims.js";
import { lendNoun, namesSomething, shareNoun } from "./sharedNouns.js";
import { tokenize } from "./tokenize.js";
import { readTerms } from "./vocabulary.js";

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
    if (namesSomething(next)) shareNoun(part, next);
    else lendNoun(part, next);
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
    const isAsked = isClaim(term) && /^[\s)]*\?/.test(name.slice(end));
    parts.at(-1).terms.push(isAsked ? { ...term, kind: "hedge" } : term);
    joint = null;
  }
  return parts;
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
