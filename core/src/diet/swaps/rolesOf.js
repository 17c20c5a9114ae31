import roles from "../../../data/swaps/roles.json" with { type: "json" };
import { lineageOf } from "../../foods/dictionary.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { tokenize } from "../../foods/tokenize.js";
import { unitsPer } from "../../recipes/lines/units.js";

const { cues } = roles;
// Up to this much flour goes into a sauce; more is the body of a bake.
const SAUCE_AMOUNTS = [
  [0.5, "cup"],
  [75, "g"],
  [2.5, "oz"],
  [125, "ml"],
];

const wordsOf = (text) => tokenize(text ?? "").map(({ word }) => word);
const says = (words, cue) => cue.some((word) => words.includes(word));

const isSmall = ({ quantity, unit }) =>
  SAUCE_AMOUNTS.some(([most, of]) => unitsPer(unit, of) && quantity * unitsPer(unit, of) <= most);

/** What a recipe says about how its ingredients are used. */
export function contextOf({ title, ingredients, steps }) {
  const ids = ingredients
    .flatMap(({ name }) => readFoodName(name).foods.flatMap(lineageOf))
    .map(({ id }) => id);
  const sentences = steps.flatMap((step) => step.split(/[.!?] /)).map(wordsOf);
  const hasRaisingAgent = says(ids, ["baking-powder", "baking-soda", "self-rising-flour"]);
  return {
    title: wordsOf(title),
    sentences,
    method: sentences.flat(),
    hasRaisingAgent,
    isYeasted:
      ids.includes("yeast") ||
      (ids.includes("sourdough-starter") && !hasRaisingAgent && !ids.includes("sugar")),
    isSweet:
      says(ids, ["sugar", "brown-sugar", "powdered-sugar"]) &&
      !says(ids, ["onion", "garlic", "black-pepper"]),
  };
}

/** The kind of dough whose structure comes from gluten, if the recipe makes one. */
function doughRole({ title, method, isYeasted, isSweet, hasRaisingAgent }) {
  if (isYeasted && says(title, cues.pizza)) return "pizza";
  if (isYeasted) return says(title, cues.sweetDough) ? "sweet-dough" : "bread";
  const isRolled = says(method, cues.rolling);
  if (isRolled && !hasRaisingAgent && says([...title, ...method], cues.layering))
    return "layered-pastry";
  if (isRolled && (says(title, cues.pastry) || (!hasRaisingAgent && method.includes("pastry"))))
    return "pastry";
  if (isSweet || !says(method, cues.kneading)) return null;
  return says(title, cues.pasta) ? "pasta" : isRolled && !method.includes("bake") && "flatbread";
}

/** The roles that a line may play, likeliest first. A food takes the first that it has a swap for. */
export function rolesOf(line, context) {
  const [purpose, extra] = (line.note ?? "").split(/\b(?:plus|more|extra)\b|\+/);
  const stated = wordsOf(line.quantity ? purpose : `${purpose} ${extra ?? ""}`);
  const noun = wordsOf(line.name).at(-1);
  const uses = context.sentences.filter((words) => words.includes(noun));
  const used = uses.flat();
  const isBake = context.isSweet || context.hasRaisingAgent || context.isYeasted;
  const isForSauce =
    isSmall(line) &&
    !context.hasRaisingAgent &&
    says(context.isSweet ? used : context.method, cues.stovetop);
  const isRoux = says(used, cues.roux);
  return [
    ...["dusting", "coating", "frying", "greasing"].filter((role) => says(stated, cues[role])),
    !isSmall(line) && doughRole(context),
    !isBake && says(uses[0] ?? [], cues.coating) && !isRoux && "coating",
    isSmall(line) && !isRoux && says([...stated, ...used], cues.thickener) && "thickener",
    isForSauce && "roux",
    !isBake &&
      uses.length > 0 &&
      uses.every((words) => says(words, cues.frying)) &&
      !says(used, cues.finishing) &&
      !context.title.includes(noun) &&
      "frying",
    says([...stated, ...used], cues.whipping) && "whipping",
    !context.isSweet && says(context.method, cues.batter) && "batter",
    isBake && "baking",
  ].filter(Boolean);
}

/** The swap for the likeliest role, or else the general one. */
export function swapForRoles(swaps, likely) {
  return (
    [...likely, null].map((role) => swaps.find((swap) => swap.role === role)).find(Boolean) ??
    swaps[0]
  );
}
