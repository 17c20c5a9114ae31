import roles from "../../../data/swaps/roles.json" with { type: "json" };
import { lineageOf } from "../../foods/dictionary.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { unitsPer } from "../../recipes/lines/units.js";
import { wordsOf } from "./mentions.js";

const { cues } = roles;
// Up to this much flour goes into a sauce; more is the body of a bake.
const SAUCE_AMOUNTS = [
  [0.5, "cup"],
  [75, "g"],
  [2.5, "oz"],
  [125, "ml"],
];

export const says = (words, cue) => cue.some((word) => words.includes(word));

export const isSmall = ({ quantity, unit }) =>
  SAUCE_AMOUNTS.some(([most, of]) => unitsPer(unit, of) && quantity * unitsPer(unit, of) <= most);

/** The kind of dough whose structure comes from gluten, if the recipe makes one. */
function doughOf({ title, sentences, method, isYeasted, isSweet, hasRaisingAgent }) {
  if (isYeasted) return "yeast-dough";
  const isRolled = says(method, cues.rolling);
  const folds = sentences.filter((words) => words.includes("fold") && words.includes("dough"));
  const isLayered = says([...title, ...method], cues.layering) || says(folds.flat(), cues.thirds);
  if (isRolled && !hasRaisingAgent && isLayered) return "layered-pastry";
  if (isRolled && (says(title, cues.pastry) || (!hasRaisingAgent && method.includes("pastry"))))
    return "pastry";
  if (isSweet || !isRolled || !says(method, cues.kneading)) return null;
  if (says(title, cues.pasta)) return "pasta";
  const afterRolling = sentences.slice(sentences.findIndex((words) => says(words, cues.rolling)));
  const baked = afterRolling.findIndex((words) => words.includes("bake"));
  const cooking = afterRolling.slice(0, baked < 0 ? undefined : baked).flat();
  return says(cooking, cues.griddle) && says(cooking, cues.flipping) ? "flatbread" : null;
}

/** What a recipe says about how its ingredients are used. */
export function contextOf({ title, ingredients, steps }) {
  // A swapped line counts as its original, so that converting again finds the same roles.
  const foods = ingredients.map(({ name, substitutedFrom }) =>
    readFoodName(substitutedFrom ?? name).foods.flatMap(lineageOf),
  );
  const ids = foods.flatMap((own) => [...new Set(own.map(({ id }) => id))]);
  const sentences = steps.flatMap((step) => step.split(/[.!?] /)).map(wordsOf);
  const method = [...new Set(sentences.flat())];
  const hasRaisingAgent = says(ids, roles.raisingAgents);
  const hasSweetener = foods.flat().some(({ group }) => group === "sweeteners");
  const isSavory = says(ids, roles.savoryFoods);
  const context = {
    ids,
    title: wordsOf(title),
    sentences,
    method,
    hasRaisingAgent,
    isYeasted:
      ids.includes("yeast") || (ids.includes("sourdough-starter") && says(method, cues.rising)),
    isSavory,
    isSweet: hasSweetener && !isSavory,
  };
  const hasWheatBody = ingredients.some(
    (line, at) =>
      !isSmall(line) &&
      (line.quantity || !line.note) &&
      roles.doughGroups.includes(foods[at][0]?.group) &&
      foods[at][0].gluten === "contains",
  );
  return { ...context, dough: hasWheatBody ? doughOf(context) : null };
}
