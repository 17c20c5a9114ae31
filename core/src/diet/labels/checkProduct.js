import { worstBy } from "../../foods/severity.js";
import { isGlutenFreeClaim } from "./claims.js";
import { assessLegibility } from "./legibility.js";
import { readLabel } from "./readLabel.js";
import { signsIn, toHighlights } from "./signs.js";
import { hasGlutenFreeTag, signsInTags } from "./tags.js";

/** The longest ingredient text that is read, in characters. */
export const MAX_LABEL_LENGTH = 20000;

const VERDICTS = {
  contains: "likely_gluten",
  oats_uncertified: "may_contain",
  may_contain: "may_contain",
  unrecognised: "unknown",
};

/**
 * Judges a packaged food by its ingredient text and its tags; any of them may be missing.
 * Text that comes without `allergenTags` is taken as pasted, and not as a database record.
 * Highlights index the given text; a gluten and a dairy highlight may cover the same words.
 * @returns {{ verdict: "likely_gluten" | "may_contain" | "unknown" | "none_found",
 *   dairy: "contains" | "may_contain" | "unknown" | "none_found", evidence: string, dairyAdvice: string,
 *   highlights: { start, end, concern, level, reason, foodId }[],
 *   findings: { concern, level, reason }[], unrecognised: string[],
 *   unknownBecause: string | null, labelConflict: boolean }}
 */
export function checkProduct({ ingredientsText, allergenTags, tracesTags, labelTags }) {
  const isLabelled = hasGlutenFreeTag(labelTags ?? []);
  const text = checkText(ingredientsText ?? "", { isLabelled, isRecord: Boolean(allergenTags) });
  const tagSigns = [
    ...signsInTags(allergenTags ?? [], "allergens", isLabelled),
    ...signsInTags(tracesTags ?? [], "traces", isLabelled),
  ];
  const evidenceAbout = (concern) =>
    [...text.signs, ...tagSigns]
      .filter((sign) => sign.concern === concern)
      .map((sign) => sign.evidence)
      .concat(text.unknownBecause ? "unrecognised" : "none");

  const evidence = worstBy(
    "gluten",
    evidenceAbout("gluten").map((gluten) => ({ gluten })),
  ).gluten;
  const verdict = VERDICTS[evidence] ?? "none_found";
  const isLabelledOrClaimed = isLabelled || text.claimsGlutenFree;
  // No gluten was found, but an ingredient that could be anything must not be advised as fine.
  const isUnchecked = verdict === "none_found" && text.hasUnreadIngredient && !isLabelledOrClaimed;
  const dairy = dairyVerdict(evidenceAbout("dairy"));
  return {
    verdict,
    dairy,
    evidence: isUnchecked ? "unrecognised" : evidence,
    dairyAdvice: dairy === "none_found" && text.hasUnreadIngredient ? "unknown" : dairy,
    highlights: toHighlights(text.signs),
    findings: toFindings(tagSigns),
    unrecognised: text.unrecognised,
    unknownBecause: text.unknownBecause ?? (verdict === "unknown" ? "unrecognised" : null),
    labelConflict: isLabelledOrClaimed && ["contains", "may_contain"].includes(evidence),
  };
}

function checkText(text, { isLabelled, isRecord }) {
  if (text.length > MAX_LABEL_LENGTH) {
    return { signs: [], claimsGlutenFree: false, unknownBecause: "too_long", unrecognised: [] };
  }
  const label = readLabel(text);
  const claimsGlutenFree = label.sentences.some(isGlutenFreeClaim);
  const signs = signsIn(label.terms, isLabelled || claimsGlutenFree);
  return { signs, claimsGlutenFree, ...assessLegibility(text, label, isRecord) };
}

function dairyVerdict(evidence) {
  const found = ["contains", "may_contain"].find((level) => evidence.includes(level));
  return found ?? (evidence.includes("unrecognised") ? "unknown" : "none_found");
}

function toFindings(signs) {
  const byReason = new Map(signs.map(({ evidence, ...finding }) => [finding.reason, finding]));
  return [...byReason.values()];
}
