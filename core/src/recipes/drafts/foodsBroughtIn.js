import { conflictsIn } from "../../diet/swaps/mentions.js";
import { tokenize } from "../../foods/tokenize.js";
import { vocabulary } from "./vocabulary.js";

export const wordsIn = (text) => tokenize(text).map(({ word }) => word);

/** False for "roll it up", "a cake tin" and "the batter"; true for "serve with gravy". */
function isFoodToAdd({ start, end }, tokens) {
  const { openers, articles, madeInSteps, beforeNonFoods, afterNonFoods } = vocabulary();
  const first = tokens.findIndex((token) => token.start >= start);
  const last = tokens.findLastIndex((token) => token.end <= end);
  const before = tokens.slice(Math.max(0, first - 2), first).map(({ word }) => word);
  const next = tokens[last + 1]?.pause ? null : tokens[last + 1]?.word;
  if (beforeNonFoods.has(before.at(-1)) || afterNonFoods.has(next)) return false;
  if (before.includes("with") && !before.includes("the") && !tokens[first].pause) return true;
  if (madeInSteps.has(tokens[last].word)) return first < last && !before.includes("the");
  const verb = first === last && openers.matchAt(tokens, first)?.value;
  return verb !== "verb" && !(verb === "verbBeforeArticle" && articles.has(next));
}

/**
 * The foods that a step adds by itself and the profile rules out. A word that a line or the title
 * has (`listed`) means that line or the dish: "the flour" is the almond flour, unless just typed.
 */
export function foodsBroughtIn({ text, known }, listed, profile) {
  const mentions = conflictsIn(text, profile);
  if (mentions.length === 0) return [];
  const tokens = tokenize(text);
  const earlier = known?.text === text ? mentions : conflictsIn(known?.text ?? "", profile);
  const countIn = (list, { food }) => list.filter((other) => other.food.id === food.id).length;
  const isTyped = (mention) => countIn(mentions, mention) > countIn(earlier, mention);
  return mentions.filter((mention) => {
    const noun = wordsIn(mention.written).at(-1);
    const isNew = listed.lines.includes(noun) ? isTyped(mention) : !listed.title.includes(noun);
    return isNew && isFoodToAdd(mention, tokens);
  });
}
