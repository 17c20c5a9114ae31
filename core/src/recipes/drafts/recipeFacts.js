import { tokenize } from "../../foods/tokenize.js";
import { parseAmount } from "../lines/parseAmount.js";
import { MAX_STATED_SERVINGS } from "./limits.js";
import { vocabulary, wordsBesideNumbers } from "./vocabulary.js";

const MAX_FACT_LENGTH = 200;
const MAX_MINUTES = 60 * 24 * 60;
const MINUTES_IN = { d: 1440, h: 60, m: 1, s: 1 / 60 };

const COUNT = /(\d+(?:[.,/]\d+)?)(?: ?(?:-|–|to|or) ?\d+)?/;
const NUMBER = "(?:\\d{1,4} ?[¼-¾]|[¼-¾]|(?:\\d{1,4} )?\\d/\\d|\\d{1,7}(?:[.,]\\d{1,4})?)";
const SPAN = `(${NUMBER}) ?(days?|d|hours?|hrs?|h|minutes?|mins?|m|seconds?|secs?|s)(?![a-z])`;
const DURATION = `(?:${NUMBER} ?(?:-|–|to) ?)?(?:${SPAN}(?:,? and | ?[-–] ?| to |,? )?){1,4}(?:\\d\\d$)?`;
const timeAfter = (label) =>
  new RegExp(
    `\\b(?:${label})(?: time[\\s:–-]{1,4}| ?[:\\n–-]\\s{0,3})(?:about )?(${DURATION})`,
    "im",
  );
const STATED_YIELD =
  /\b(?:serves|servings|portions|feeds|makes|yields?)[\s:–-]{1,4}(?:about )?\d[^\n()|•:;!,]{0,40}|\b\d{1,3}(?: ?(?:-|–|to) ?\d{1,3})? (?:servings|portions)(?! [a-z])/i;

/** Minutes in "PT1H30M" or "1 hr 30 mins", taking the upper end of a range; null if unclear. */
export function readMinutes(written) {
  if (!written || written.length > MAX_FACT_LENGTH || /^P?T?-/.test(written)) return null;
  const text = written
    .replace(/^P(?:0Y)?(?:0M)?(\d+D)?T?(?=\d|$)/i, "$1 ")
    .replace(/^\d+$|\d ?h ?\d\d$/i, "$&m")
    .split(/[-–](?= ?\d)| to (?=\d)/)
    .pop();
  const spans = [...text.matchAll(new RegExp(SPAN, "gi"))];
  const minutes = spans.reduce(
    (sum, [, count, unit]) => sum + parseAmount(count).quantity * MINUTES_IN[unit[0].toLowerCase()],
    0,
  );
  return spans.length > 0 && minutes <= MAX_MINUTES ? Math.round(minutes) : null;
}

/** A recipe's minutes from its written times. What a total has beyond the other two is resting. */
export function readTimes({ prepTime, cookTime, totalTime }) {
  const [prep, cook, total] = [prepTime, cookTime, totalTime].map(readMinutes);
  const active = (prep ?? 0) + (cook ?? 0);
  // Sites write zeros where the author gave no times.
  if (active === 0)
    return { prepMinutes: null, cookMinutes: null, restMinutes: null, totalMinutes: total || null };
  const hasBoth = prep !== null && cook !== null;
  return {
    prepMinutes: prep,
    cookMinutes: cook,
    restMinutes: total > active ? total - active : null,
    totalMinutes: total || hasBoth ? Math.max(total ?? 0, active) : null,
  };
}

function servingsInClause(clause, isWholeText) {
  const { servingWords, yieldFillers } = vocabulary();
  const count = COUNT.exec(clause);
  if (!count || !/^\d+(?:\.00?)?$/.test(count[1])) return null;
  const wordsOf = (text) =>
    wordsBesideNumbers(tokenize(text)).filter((word) => !yieldFillers.has(word));
  const before = wordsOf(clause.slice(0, count.index));
  const after = wordsOf(clause.slice(count.index + count[0].length));
  const namesServings = (list) => list.some((word) => servingWords.has(word));
  const { unit } = parseAmount(clause.slice(count.index));
  const isMeasured = after.includes("dozen") || (unit && !servingWords.has(unit));
  const countsPeople = after.length
    ? !isMeasured && (namesServings(after.slice(0, 3)) || before.includes("serve"))
    : namesServings(before) || (isWholeText && !before.length && !/make/i.test(clause));
  const servings = Number(count[1]);
  return countsPeople && servings <= MAX_STATED_SERVINGS ? servings : null;
}

/** How many people a yield feeds. "24 cookies" and "1 loaf" don't say, so they give null. */
export function readServings(yieldText) {
  if (!yieldText || yieldText.length > MAX_FACT_LENGTH) return null;
  const clauses = yieldText.split(/[();]|[,.] /);
  return (
    clauses.map((clause) => servingsInClause(clause, clauses.length === 1)).find(Boolean) ?? null
  );
}

/** The yield and times that a text states under a label, as written. */
export function findRecipeFacts(text) {
  return {
    yieldText: STATED_YIELD.exec(text)?.[0].replace(/\s+/g, " ").trim() ?? null,
    prepTime: timeAfter("prep|preparation").exec(text)?.[1].trim() ?? null,
    cookTime: timeAfter("cook|cooking|bake|baking").exec(text)?.[1].trim() ?? null,
    totalTime:
      timeAfter("total|ready in")
        .exec(text.replace(/ready in /i, "total: "))?.[1]
        .trim() ?? null,
  };
}
