import { adviseLine } from "../diet/advise.js";
import { STRICTNESS_LEVELS } from "../diet/strictness.js";
import { readFoodName } from "../foods/readFoodName.js";
import { memoizeByIdentity } from "../memo.js";
import { describePantryItem } from "../pantry/pantryItem.js";

/** Whether a line's note changes its advice for anyone: "breaded" does, "chopped" does not. */
export function noteMatters({ name, note }) {
  const differsAt = (strictness) => {
    const [bare, noted] = [{ name }, { name, note }].map((line) =>
      adviseLine(line, { strictness }),
    );
    return bare.gluten !== noted.gluten || bare.dairy !== noted.dairy;
  };
  return Boolean(note) && STRICTNESS_LEVELS.some(differsAt);
}

const fullName = (row) => (noteMatters(row) ? `${row.name} (${row.note})` : row.name);

/** The key of each food that would do for a row: two for "honey or maple syrup". */
export const choicesOf = memoizeByIdentity((row) =>
  readFoodName(fullName(row)).alternatives.map(({ key }) => key || row.name),
);

/** The pantry item for a row that was bought. It makes no claim about the pack's label. */
export function pantryFoodOf(row) {
  return { ...describePantryItem(fullName(row)), answers: row.answers };
}
