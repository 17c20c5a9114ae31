import { tokenize } from "../foods/tokenize.js";
import { reviewRecipe } from "../recipes/guidance/reviewRecipe.js";
import { multiplyAmount } from "../recipes/lines/scale.js";
import { choicesOf } from "./foodOfRow.js";
import { noteForShop } from "./noteForShop.js";
import { sharesFor, sharesOf, sourcesOf, withShares } from "./shares.js";

// Forms that a cook can swap but a shopper can't add up: canned salmon and salmon fillets.
const FORMS = [["canned", "tinned", "can", "tin"], ["dried"], ["frozen"], ["cooked"]];

const wordsIn = (texts) => tokenize(texts.join(" ")).map(({ word }) => word);

/** Whether `row` names a form of its food, and `other` asks for an amount in another form. */
function namesOtherForm(row, other) {
  const shares = sharesOf(other);
  if (!shares.some((share) => share.quantity)) return false;
  const named = wordsIn([row.name]);
  const wanted = wordsIn([other.name, other.note, ...shares.map((share) => share.unit)]);
  const has = (words, form) => form.some((word) => words.includes(word));
  return FORMS.some((form) => has(named, form) && !has(wanted, form));
}

const serves = (row, wanted) =>
  choicesOf(row).every((key) => choicesOf(wanted).includes(key)) &&
  !namesOtherForm(row, wanted) &&
  !namesOtherForm(wanted, row);

function join(row, keptShares, wanted) {
  const shares = [...keptShares, ...sharesOf(wanted)];
  const sources = sourcesOf(shares);
  const keptAnswers = keptShares.length ? row.answers : null;
  return withShares(
    {
      ...row,
      note: row.note ?? (row.name === wanted.name ? wanted.note : null),
      answers: keptAnswers ? { ...keptAnswers, ...wanted.answers } : wanted.answers,
    },
    shares.filter((share) => share.quantity || sources.includes(share)),
  );
}

/** An unchecked row, in no store, for a parsed line. `source` tags it with a recipe. */
export function groceryRowFor({ name, note = null, answers, ...amount }, source) {
  // A "yes" was said of a pack at home, and clears nothing in the shop. A "no" still warns.
  const refusals = Object.entries(answers ?? {}).filter(([, isFree]) => isFree === false);
  const row = { name, note, answers: refusals.length ? Object.fromEntries(refusals) : null };
  return withShares({ ...row, storeId: null, checked: false }, sharesFor(amount, source));
}

/** A row for each required line that the pantry lacks, scaled to `servings`. */
export function missingGroceries(recipe, { servings, profile, pantry }) {
  const factor = servings && recipe.baseServings ? servings / recipe.baseServings : 1;
  return reviewRecipe(recipe, profile, pantry)
    .lines.filter(({ status }) => status === "missing")
    .map(({ ingredient: line }) =>
      groceryRowFor(
        { ...multiplyAmount(line, factor), note: noteForShop(line) },
        { recipeId: recipe.id, recipeTitle: recipe.title },
      ),
    );
}

/**
 * Puts `wantedRows` on the list, and gives the rows `added` and those `changed`. A food that is
 * there unchecked joins its row, where it replaces an earlier share of the same recipe.
 */
export function mergeIntoList(list, wantedRows) {
  const before = list.filter((row) => !row.checked);
  const after = [...before];
  for (const wanted of wantedRows) {
    const isReplaced = (share) => wanted.recipeId !== null && share.recipeId === wanted.recipeId;
    const candidates = after.filter((row) => serves(row, wanted));
    const row = candidates.find((each) => sharesOf(each).some(isReplaced)) ?? candidates[0];
    if (!row) {
      after.push(wanted);
      continue;
    }
    const at = after.indexOf(row);
    // A recipe's second line for one food adds to its first.
    const kept = sharesOf(row).filter((share) => row !== before[at] || !isReplaced(share));
    after[at] = join(row, kept, wanted);
  }
  return {
    added: after.slice(before.length),
    changed: after.filter((row, at) => at < before.length && row !== before[at]),
  };
}
