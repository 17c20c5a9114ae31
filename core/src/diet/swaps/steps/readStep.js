import makings from "../../../../data/swaps/makings.json" with { type: "json" };
import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { foodById } from "../../../foods/dictionary.js";
import { tokenize } from "../../../foods/tokenize.js";
import { concernWith, joinMentions, joinNeighbors, openMentions, STRICTEST } from "../mentions.js";
import { isFigurative } from "./isFigurative.js";
import { mayNameConcern } from "./mayNameConcern.js";
import { originOf } from "./originOf.js";
import { isAction } from "./senses.js";
import { isDefinite } from "./sources.js";
import { foodOfVerb, hasObject, isVerb } from "./verbs.js";
import { follows } from "./wordsBefore.js";

const concernOf = ({ food }) => concernWith(food, STRICTEST);

function verbsIn({ step, tokens }) {
  const verbs = [];
  tokens.forEach(({ start, end }, at) => {
    const id = foodOfVerb(tokens, at, step);
    const food = id && foodById(id);
    if (food)
      verbs.push({ food, written: food.name, from: at, to: at + 1, start, end, isVerb: true });
  });
  return verbs;
}

/** Foods that get their gluten or dairy from how they were prepared: "buttered rice". */
function preparedIn(mentions, { step, tokens }) {
  return mentions.flatMap((mention, at) => {
    const { kind, food, end } = mention;
    const next = mentions[at + 1];
    const prepares = kind === "carrier" && food.name in makings.preparations && concernOf(mention);
    if (!prepares || next?.kind !== "food" || next.start !== end + 1 || isDefinite(mention, tokens))
      return [];
    return { ...joinMentions([mention, next], step), preparation: food.name, evidence: food };
  });
}

/** "A splash of soy" is the sauce. */
const isSoySauce = (mention, tokens) =>
  tokens[mention.from].word === "soy" &&
  follows(tokens, mention, cues.beforeSoy) &&
  !hasObject(tokens, mention.from) &&
  tokens[mention.to]?.word !== "or";

function nounsIn(mentions, { step, tokens }) {
  const nouns = mentions
    .map((mention) =>
      isSoySauce(mention, tokens) ? { ...mention, food: foodById("soy-sauce") } : mention,
    )
    .filter((mention) => {
      if (mention.kind !== "food" || !concernOf(mention)) return false;
      const isOneWord = mention.to - mention.from === 1;
      return !isOneWord || !(isVerb(tokens, mention.from, step) || isAction(mention, tokens, step));
    });
  return joinNeighbors(nouns, step, concernOf);
}

/**
 * The gluten and dairy `foods` that a step uses, each with what `originOf` gives and the `evidence` to judge
 * it by. Conversion, the editor and the gate all read steps with this. A step means the same for
 * every profile: the profile only says which steps needn't be read.
 */
export function readStep(step, listing, profile) {
  if (!mayNameConcern(step, profile)) return { tokens: [], foods: [] };
  const tokens = tokenize(step);
  const place = { step, tokens };
  const mentions = openMentions(tokens, step, STRICTEST);
  const named = [...preparedIn(mentions, place), ...nounsIn(mentions, place)].filter(
    (mention) => !isFigurative(mention, tokens, step),
  );
  const foods = [...verbsIn(place), ...named].map((found) => {
    const words = tokens.slice(found.from, found.to).map(({ word }) => word);
    const mention = { evidence: found.food, words, ...found };
    return Object.assign(mention, originOf(mention, listing(), place));
  });
  return { tokens, foods: foods.sort((a, b) => a.start - b.start) };
}
