const INTERMEDIATE = [
  "roux",
  "custard",
  "emulsion",
  "whipped-whites",
  "shallow-frying",
  "rolling-dough",
  "risotto",
  "thin-crepes",
  "wrapping",
  "water-bath",
  "yeast",
];
const ADVANCED = [
  "deep-frying",
  "pastry",
  "caramel",
  "fresh-pasta",
  "layer-cake",
  "piping",
  "shaped-dough",
];

export const SKILLS = [...INTERMEDIATE, ...ADVANCED];

/** The difficulty that the rubric in docs/recipes.md gives a catalog entry. */
export function rubricDifficulty({ skills, steps, ingredients, prep }) {
  const forSkills = skills.reduce((sum, skill) => sum + (ADVANCED.includes(skill) ? 2 : 1), 0);
  const forSize = [steps.length > 8, ingredients.length > 12, prep > 20].filter(Boolean).length;
  const score = forSkills + forSize;
  if (score === 0) return "easy";
  return score <= 2 ? "medium" : "hard";
}
