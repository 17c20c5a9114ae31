import { isClaim } from "../../foods/claims.js";
import { readTerms } from "../../foods/vocabulary.js";
import { findCue } from "./cues.js";
import { isClearlyLarger } from "./panels.js";

/** A cue holds to the end of its line. One that ends a line, as in "made with", takes the next. */
function markFromCue(kind, panel, roles) {
  panel.forEach((line, at) => {
    const cue = findCue(kind, line.tokens);
    if (!cue) return;
    const next = panel[at + 1];
    const runsOn = next && cue.to === line.tokens.length && !isClearlyLarger(next, line);
    const marked = line.tokens.slice(cue.from).concat(runsOn ? next.tokens : []);
    for (const token of marked) roles.set(token, kind);
  });
}

/** "Wheat and egg free" names neither, and a lone "gluten" has most likely lost its "free". */
function markFreeOf(terms) {
  terms.forEach(({ text }, at) => {
    if (text === "gluten") terms[at].role = "remarks";
    if (text !== "free" || at === 0) return;
    const from = terms.findIndex((term) => term.line === terms[at - 1].line);
    for (const term of terms.slice(from, at + 1)) term.role = "remarks";
  });
}

/** A claim counts alone on its line or in a line that is all name, and never within a sentence. */
function markLooseClaims(terms) {
  terms.forEach((claim, at) => {
    if (!isClaim(claim)) return;
    const beside = terms.filter((term) => term !== claim && term.line === claim.line);
    const isAllName =
      beside.some(({ food }) => food) && beside.every(({ kind }) => kind !== "unknown");
    const isLedInto = at > 0 && findCue("leadIns", terms[at - 1].tokens);
    if (isLedInto || (beside.length > 0 && !isAllName)) claim.role = "remarks";
  });
}

/**
 * A panel's words as the dictionary's terms, each with its `text`, its `line` and a `role`:
 * "name", "additions" ("with barley") or "remarks" ("no added sugar").
 */
export function packTerms(panel) {
  const roles = new Map();
  markFromCue("additions", panel, roles);
  markFromCue("remarks", panel, roles);
  const lineOf = (token) => panel.find((line) => line.tokens.includes(token));
  const textOf = (token) => lineOf(token).text.slice(token.start, token.end);

  const terms = readTerms(panel.flatMap((line) => line.tokens)).map((term) => ({
    ...term,
    text: term.tokens.map(textOf).join(" "),
    line: lineOf(term.tokens.at(-1)),
    role: roles.get(term.tokens[0]) ?? "name",
  }));
  markFreeOf(terms);
  markLooseClaims(terms);
  return terms;
}
