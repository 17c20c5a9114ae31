import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { isAdded, isBought, isBroughtIn, isDefinite, isMeasured, linkBefore } from "./sources.js";
import { opensClause } from "./verbs.js";
import { follows, hasPhrase, sentenceHas, wordsBefore } from "./wordsBefore.js";

const isWeighedIn = (mention, tokens) => isMeasured(mention, tokens) && isAdded(mention, tokens);

/** The word for what the cook has made so far, such as "dough" or "crust", if a mention is only that. */
export function stageOf({ from, to }, tokens) {
  return to - from === 1 && cues.stages.includes(tokens[from].word) ? tokens[from].word : null;
}

/** Whether a stage is used as a food that must come from somewhere: "dip in batter", "pour into the crust". */
function isUsed(stage, mention, tokens, step) {
  if (isBought(mention, tokens, step)) return true;
  // "Add ¼ cup batter" shares out what was made.
  if (!["batter", "dough"].includes(stage) && isWeighedIn(mention, tokens)) return true;
  if (cues.servedStages.includes(stage) && isBroughtIn(mention, tokens, step)) return true;
  if (cues.addedStages.includes(stage)) return isAdded(mention, tokens);
  if (cues.bases[stage]) return hasPhrase(wordsBefore(tokens, mention, 3), cues.bases[stage]);
  const isTaken =
    ["in", "into", "with", "then"].includes(linkBefore(mention, tokens)) ||
    isDefinite(mention, tokens);
  return (
    cues.coatings.includes(stage) && isTaken && sentenceHas(tokens, mention, step, cues.coating)
  );
}

export function isMereStage(mention, tokens, step) {
  const stage = stageOf(mention, tokens);
  return stage !== null && !isUsed(stage, mention, tokens, step);
}

/** "Toast", "roll" and "wrap" are things to do, unless they are served or something is done to them. */
export function isAction(mention, tokens, step) {
  const { word, isPlural } = tokens[mention.from];
  const next = tokens[mention.to];
  const hasObject = next && !next.pause && cues.objects.includes(next.word);
  // "Mash butter and garlic" and "crumble feta on top" name one food each.
  if (cues.stages.includes(word))
    return !isPlural && (opensClause(tokens, mention.from) || follows(tokens, mention, ["and"]));
  if (!cues.actions.includes(word)) return word === "stuffing" && hasObject;
  if (hasObject) return true;
  const isHandled = isPlural && hasPhrase(wordsBefore(tokens, mention, 3), cues.beforeBreads);
  const isTopped =
    follows(tokens, mention, cues.beforeNouns) ||
    (word === "toast" && follows(tokens, mention, ["the"]));
  return (
    !isHandled && !isTopped && !isWeighedIn(mention, tokens) && !isBroughtIn(mention, tokens, step)
  );
}
