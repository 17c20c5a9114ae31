import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { isMereStage } from "./senses.js";
import { isDefinite, linkBefore } from "./sources.js";
import { follows, hasPhrase, sentenceBefore, sentenceHas, wordsBefore } from "./wordsBefore.js";

const CLAUSE_REACH = 8;
const NEGATED_LIST =
  /\b(?:(?:has|have|needs?|contains?|uses?|with) no|without) (?:\w+, ){0,4}(\w+,? n?or )?$/i;

function isLikeness(mention, tokens, step) {
  const before = wordsBefore(tokens, mention);
  const link = before.findLastIndex((word) => cues.links.includes(word) || word === "add");
  return (
    (follows(tokens, mention, ["like a"]) && sentenceHas(tokens, mention, step, cues.beforeLike)) ||
    step.startsWith("-like", mention.end) ||
    hasPhrase(before.slice(link + 1), cues.likenesses) ||
    (before.includes("until") && tokens[mention.to]?.word === "form")
  );
}

/** "It has no flour, milk or cream" rules out all three. "If you have no cream, milk or yogurt…" doesn't. */
function isNegated(mention, tokens, step) {
  if (follows(tokens, mention, cues.negations)) return true;
  const sentence = sentenceBefore(tokens, mention, step);
  const list = NEGATED_LIST.exec(sentence);
  if (!list || /\b(?:if|when)\b|^\W*without/i.test(sentence)) return false;
  return Boolean(list[1]) || /^(?:, \w+){0,3},? n?or /.test(step.slice(mention.end));
}

/** "Shape into 8 cakes". */
function isShape(mention, tokens) {
  if (linkBefore(mention, tokens) !== "into" || isDefinite(mention, tokens)) return false;
  const before = wordsBefore(tokens, mention, CLAUSE_REACH);
  const clause = before.slice(before.findLastIndex((word) => ["and", "then"].includes(word)) + 1);
  return hasPhrase(clause, cues.shaping);
}

/** Whether a food's name puts none of it in the dish: "a pastry brush", "like breadcrumbs", "a golden crust". */
export function isFigurative(mention, tokens, step) {
  const { to } = mention;
  const next = tokens[to]?.pause ? null : tokens[to]?.word;
  return (
    isMereStage(mention, tokens, step) ||
    cues.notFoodBefore.includes(next) ||
    cues.notFoods.includes(`${tokens[to - 1].word} ${next}`) ||
    follows(tokens, mention, cues.notFoodAfter) ||
    isNegated(mention, tokens, step) ||
    isLikeness(mention, tokens, step) ||
    isShape(mention, tokens)
  );
}
