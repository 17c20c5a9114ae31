import roles from "../../../data/swaps/roles.json" with { type: "json" };
import { isSmall, says } from "./context.js";
import { wordsOf } from "./mentions.js";

const { cues } = roles;
const STATED_ROLES = ["dusting", "coating", "frying", "greasing", "thickener"];

/** Oil can stand in for a fat that is named once, in a hot pan, and that nothing waits on to foam. */
function isOnlyFried(noun, { sentences, title, ids }) {
  const at = sentences.findIndex((words) => words.includes(noun));
  if (at < 0 || sentences.findLastIndex((words) => words.includes(noun)) > at) return false;
  const after = [...sentences[at].slice(sentences[at].indexOf(noun)), ...(sentences[at + 1] ?? [])];
  return (
    says(sentences[at], cues.frying) &&
    !says(sentences[at], cues.finishing) &&
    !says(after, cues.melting) &&
    !title.includes(noun) &&
    !ids.includes("flour")
  );
}

/** The roles whose swap is another food, which the steps must then name. */
function specialRoles(line, { noun, stated, uses }, context) {
  const used = uses.flat();
  const isBake = context.isSweet || context.hasRaisingAgent || context.isYeasted;
  const isRoux = says(used, cues.roux);
  const isCoating =
    uses.slice(0, 2).some((words) => says(words, cues.coating)) && !says(uses[0], cues.roux);
  const isOnStove = says(context.isSweet ? used : context.method, cues.stovetop);
  const isForSauce = isSmall(line) && !context.hasRaisingAgent && isOnStove;
  return [
    ...STATED_ROLES.filter((role) => says(stated, cues[role])),
    !isBake && isCoating && "coating",
    isSmall(line) && !isRoux && says(used, cues.thickener) && "thickener",
    isForSauce && !context.method.includes("batter") && "roux",
    !isBake && context.isSavory && isOnlyFried(noun, context) && "frying",
  ];
}

/** The roles that a food may play in its line, likeliest first. It takes the first with a swap. */
export function rolesOf({ food, written }, line, context) {
  const [purpose, extra] = (line.note ?? "").split(/\b(?:plus|more|extra)\b|\+/);
  const stated = wordsOf(line.quantity ? purpose : `${purpose} ${extra ?? ""}`);
  const noun = wordsOf(written).at(-1);
  const uses = context.sentences.filter((words) => words.includes(noun));
  const said = [...stated, ...uses.flat()];
  // Steps don't say which of two flour lines they mean, so both get the same swap.
  const isRepeated = context.ids.indexOf(food.id) !== context.ids.lastIndexOf(food.id);
  return [
    context.dough,
    ...(isRepeated ? [] : specialRoles(line, { noun, stated, uses }, context)),
    says(context.method, cues.curdling) && says(context.method, cues.straining) && "curdling",
    ...["whipping", "crumbling"].filter((role) => says(said, cues[role])),
    !context.isSweet &&
      !context.method.includes("bake") &&
      context.method.includes("batter") &&
      "batter",
    (context.isSweet || context.hasRaisingAgent || context.dough) && "baking",
  ].filter(Boolean);
}

/** The swap for the likeliest role, or else the general one. */
export function swapForRoles(swaps, likely) {
  return (
    [...likely, null].map((role) => swaps.find((swap) => swap.role === role)).find(Boolean) ??
    swaps[0]
  );
}
