import { adviseLine } from "../../diet/advise.js";
import { STRICTNESS_LEVELS, strictnessRank } from "../../diet/strictness.js";
import { misfitsAmong } from "../../diet/swaps/steps/misfitsAmong.js";
import { memoize, memoizeByIdentity } from "../../memo.js";
import { stepFoodsOf } from "./stepFoodsOf.js";

const NO_LEVEL = -1;
// A recipe with no lines is no better than one with an unrecognised line.
const NOT_CHECKED = { level: "moderate", rank: strictnessRank("moderate"), isDairyFree: false };

/** The needs of the profile for which a line, given its advice, keeps its recipe from showing. */
export function lineBlocks(line, { gluten, dairy }, profile) {
  const isStrict = strictnessRank(profile.strictness) === strictnessRank("strict");
  const blocks = [];
  if (!line.optional && (gluten === "avoid" || (isStrict && gluten === "not_checked"))) {
    blocks.push("gluten");
  }
  // Optional lines count too: a recipe that lists parmesan must not be called dairy-free.
  if (profile.dairyFree && (dairy === "contains" || dairy === "unknown")) blocks.push("dairy");
  return blocks;
}

/** The flags of a line or of the steps, from what `blocksFor` gives for a profile. */
function flagsOf(blocksFor) {
  let isDairyFree;
  const level = STRICTNESS_LEVELS.find((strictness) => {
    const blocks = blocksFor({ strictness, dairyFree: true });
    isDairyFree = !blocks.includes("dairy");
    return !blocks.includes("gluten");
  });
  return { level: level ?? null, rank: level ? strictnessRank(level) : NO_LEVEL, isDairyFree };
}

const flagsByWording = memoize(
  (line) => flagsOf((profile) => lineBlocks(line, adviseLine(line, profile), profile)),
  ({ name, note, optional, answers }) =>
    `${name}\n${note}\n${optional}\n${answers?.glutenFree}\n${answers?.dairyFree}`,
);

const lineFlags = memoizeByIdentity(flagsByWording);

const allDairyFree = (parts) => parts.every((part) => part.isDairyFree);

const dietFlags = memoizeByIdentity((recipe) => {
  const parts = recipe.ingredients.length ? recipe.ingredients.map(lineFlags) : [NOT_CHECKED];
  // Once a line has dairy, the steps need reading only for gluten.
  const foods = stepFoodsOf(recipe, { dairyFree: allDairyFree(parts) }).flat();
  if (foods.length)
    parts.push(
      flagsOf((profile) => misfitsAmong(foods, profile).flatMap((food) => food.conflicts)),
    );
  const worst = parts.reduce((a, b) => (b.rank < a.rank ? b : a));
  return { minStrictness: worst.level, isDairyFree: allDairyFree(parts) };
});

// Many pages state only a total, or only one of its parts, which says nothing of the whole.
function totalMinutesOf({ prepMinutes, cookMinutes, restMinutes, totalMinutes }) {
  const sum = (prepMinutes ?? 0) + (cookMinutes ?? 0) + (restMinutes ?? 0);
  if (prepMinutes != null && cookMinutes != null && sum > 0) return sum;
  return totalMinutes ? Math.max(totalMinutes, sum) : null;
}

/**
 * The recipe with `minStrictness` (null if it suits no level), `isDairyFree` and `totalMinutes`
 * (null if unknown) computed from its lines, steps and times. Flags that it already has are ignored.
 */
export function withFlags(recipe) {
  return { ...recipe, ...dietFlags(recipe), totalMinutes: totalMinutesOf(recipe) };
}

/** `recipeFits` for a recipe that has just come from `withFlags`. */
export function flagsFit({ minStrictness, isDairyFree }, profile) {
  if (minStrictness === null || (profile.dairyFree && !isDairyFree)) return false;
  return strictnessRank(profile.strictness) <= strictnessRank(minStrictness);
}

/** The one gate: whether a recipe may be offered to this profile. */
export function recipeFits(recipe, profile) {
  return flagsFit(dietFlags(recipe), profile);
}
