import { adviseLine } from "../../diet/advise.js";
import { STRICTNESS_LEVELS, strictnessRank } from "../../diet/strictness.js";
import { memoize, memoizeByIdentity } from "../../memo.js";

const NO_LEVEL = -1;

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

const flagsByWording = memoize(
  (line) => {
    let isDairyFree;
    const level = STRICTNESS_LEVELS.find((strictness) => {
      const profile = { strictness, dairyFree: true };
      const blocks = lineBlocks(line, adviseLine(line, profile), profile);
      isDairyFree = !blocks.includes("dairy");
      return !blocks.includes("gluten");
    });
    return { level: level ?? null, rank: level ? strictnessRank(level) : NO_LEVEL, isDairyFree };
  },
  ({ name, note, optional, answers }) =>
    `${name}\n${note}\n${optional}\n${answers?.glutenFree}\n${answers?.dairyFree}`,
);

const lineFlags = memoizeByIdentity(flagsByWording);

function dietFlags({ ingredients }) {
  // Nothing was checked, which is no better than an unrecognised line.
  if (!ingredients.length) return { minStrictness: "moderate", isDairyFree: false };
  const lines = ingredients.map(lineFlags);
  const worst = lines.reduce((a, b) => (b.rank < a.rank ? b : a));
  return { minStrictness: worst.level, isDairyFree: lines.every((line) => line.isDairyFree) };
}

// Many pages state a total and nothing else.
function totalMinutesOf({ prepMinutes, cookMinutes, restMinutes, totalMinutes }) {
  const active = (prepMinutes ?? 0) + (cookMinutes ?? 0);
  return active > 0 ? active + (restMinutes ?? 0) : totalMinutes || null;
}

/**
 * The recipe with `minStrictness` (null if it suits no level), `isDairyFree` and `totalMinutes`
 * (null if unknown) computed from its lines and times. Flags that it already has are ignored.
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
