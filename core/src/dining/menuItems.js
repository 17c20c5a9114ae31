import FINDINGS from "../../data/dining/findings.json" with { type: "json" };
import { STRICTNESS_LEVELS } from "../diet/strictness.js";
import { MENU_RATINGS, menuRatingFor } from "../diet/menuRatings.js";

const byLevel = (valueAt) =>
  Object.fromEntries(STRICTNESS_LEVELS.map((level) => [level, valueAt(level)]));

const harshness = ({ evidence }, level) => MENU_RATINGS.indexOf(menuRatingFor(evidence, level));

const harshestRating = (findings, level) =>
  MENU_RATINGS[Math.max(...findings.map((finding) => harshness(finding, level)))];

// Worst first: someone who reads only the opening words of an Avoid must not be reassured.
const reasonsOf = (findings) =>
  [...findings]
    .sort((a, b) => harshness(b, "strict") - harshness(a, "strict"))
    .map(({ reason }) => reason);

// A finding that the level tolerates is not worth a question.
function questionsAt(findings, level) {
  return findings
    .filter(({ evidence, question }) => question && menuRatingFor(evidence, level) === "ask")
    .map(({ question }) => question);
}

/** The menu items of one group of a chain's file: dishes that share their gluten evidence. */
export function readMenuGroup(group) {
  const findings = group.findings.map((id) => FINDINGS[id]);
  const riskByStrictness = byLevel((level) => harshestRating(findings, level));
  const shared = {
    findings: group.findings,
    riskByStrictness,
    questionsByStrictness: byLevel((level) =>
      riskByStrictness[level] === "ask" ? questionsAt(findings, level) : [],
    ),
    note: [...reasonsOf(findings), group.note].filter(Boolean).join(" "),
  };
  return Object.entries(group.itemsByDairy).flatMap(([dairy, names]) =>
    names.map((name) => ({ name, dairy, ...shared })),
  );
}
