import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { opensClause } from "./verbs.js";

const CUE_REACH = 4;
const SENTENCE_REACH = 20;
const SERVED = /\b(?:serv\w+|enjoy|garnish)\b.*\b(?:with|over|on|in|alongside)\b/i;
const TOPPED = /\btop(?:ped)? (?:\w+ ){0,2}with\b/i;

/** Up to `reach` words before a token, as far back as punctuation. */
function wordsBefore(tokens, from, reach = CUE_REACH) {
  let start = from;
  while (start > 0 && from - start < reach && !tokens[start].pause) start -= 1;
  return tokens.slice(start, from).map(({ word }) => word);
}

function follows(tokens, { from }, phrases) {
  const before = ` ${wordsBefore(tokens, from).join(" ")}`;
  return phrases.some((phrase) => before.endsWith(` ${phrase}`));
}

function isLikeness({ from, end }, tokens, step) {
  const before = wordsBefore(tokens, from);
  const link = before.findLastIndex((word) => cues.links.includes(word) || word === "add");
  const phrase = ` ${before.slice(link + 1).join(" ")} `;
  return (
    step.startsWith("-like", end) || cues.likenesses.some((cue) => phrase.includes(` ${cue} `))
  );
}

/** "The dough" and "a golden crust" are what the cook has made so far. */
function isStage(mention, tokens, step) {
  const { word } = tokens[mention.from];
  if (mention.to - mention.from > 1 || !cues.stages.includes(word)) return false;
  return cues.servedStages.includes(word)
    ? !isBroughtIn(mention, tokens, step)
    : !follows(tokens, mention, cues.bought);
}

/** Whether a food's name puts none of it in the dish: "a pastry brush", "like breadcrumbs", "the dough". */
export function isFigurative(mention, tokens, step) {
  const { to } = mention;
  const next = tokens[to]?.pause ? null : tokens[to]?.word;
  return (
    cues.notFoodBefore.includes(next) ||
    cues.notFoods.includes(`${tokens[to - 1].word} ${next}`) ||
    follows(tokens, mention, cues.notFoodAfter) ||
    isLikeness(mention, tokens, step) ||
    isStage(mention, tokens, step)
  );
}

/** Whether a mention points back to something: "the cooked noodles", "each tortilla". */
export function isDefinite({ from }, tokens) {
  const before = wordsBefore(tokens, from);
  const last = before.findLast((word) => cues.definite.includes(word) || cues.links.includes(word));
  return cues.definite.includes(last);
}

/** "Dust with flour" could mean any flour, where "combine flour and sugar" means the recipe's. */
export const couldBeAny = (mention, tokens) => follows(tokens, mention, cues.prepositions);

/** Whether a step brings a food in from outside the recipe: "serve with crusty bread". */
export function isBroughtIn(mention, tokens, step) {
  if (follows(tokens, mention, cues.bought)) return true;
  if (isDefinite(mention, tokens)) return false;
  const first = tokens[Math.max(0, mention.from - SENTENCE_REACH)];
  const sentence = step.slice(first.start, mention.start).split(/[.!?]/).at(-1);
  return SERVED.test(sentence) || TOPPED.test(sentence);
}

/** "Toast", "roll" and "wrap" are things to do, unless they are served or something goes on them. */
export function isAction(mention, tokens, step) {
  const { word } = tokens[mention.from];
  const next = tokens[mention.to];
  const hasObject = next && !next.pause && cues.objects.includes(next.word);
  // "Mash butter and garlic" and "crumble feta on top" name one food each.
  if (cues.stages.includes(word))
    return opensClause(tokens, mention.from) || follows(tokens, mention, ["and"]);
  if (!cues.actions.includes(word)) return word === "stuffing" && hasObject;
  if (hasObject) return true;
  const isTopped = follows(tokens, mention, [
    "on",
    "onto",
    "over",
    word === "toast" ? "the" : "on a",
  ]);
  return !isTopped && !isBroughtIn(mention, tokens, step);
}
