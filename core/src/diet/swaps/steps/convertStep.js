import { tokenize } from "../../../foods/tokenize.js";
import { inNumberOf } from "../../../recipes/lines/inflect.js";
import { adviseIngredient } from "../../advise.js";
import { whyRuledOut } from "../convertLine.js";
import { concernWith, joinNeighbors } from "../mentions.js";
import { swapForRoles } from "../rolesOf.js";
import { swapsForTarget } from "../swapsFor.js";
import { applyEdits } from "../wording.js";
import { followChange } from "./followChange.js";
import { readStep } from "./readStep.js";
import { verbEdit } from "./verbEdit.js";

/** "An ale" becomes "a gluten-free ale". */
function withArticle(edit, step) {
  const [article] = /\ban? $/i.exec(step.slice(Math.max(0, edit.start - 4), edit.start)) ?? [];
  if (!article) return edit;
  const noun = tokenize(edit.words).at(-1);
  const one = noun.isPlural ? edit.words.slice(0, noun.start) + noun.word : edit.words;
  const words = `${/^[aeiou]/.test(one) ? "an" : "a"} ${one}`;
  return { ...edit, start: edit.start - article.length, words };
}

/** A food that no line lists gets its general swap, or else a warning beside it. */
function editUnlisted(mention, { step, tokens, profile }) {
  // Less the "regular" of "regular pasta".
  const written = step.slice(tokens[mention.from].start, mention.end);
  const { name, prepare } = swapForRoles(swapsForTarget({ ...mention, written }, profile), []);
  if (name) {
    const words = inNumberOf(written, name).replace("certified ", "");
    return withArticle({ ...mention, words: prepare ? `${words} (${prepare})` : words }, step);
  }
  const advice = adviseIngredient(written, profile);
  const warning = ` (${whyRuledOut(advice)})`;
  const isNeeded = advice.conflicts.length > 0 && !step.startsWith(warning, mention.end);
  return isNeeded ? { ...mention, words: mention.written + warning } : [];
}

function editOther(mention, place) {
  const { isVerb, changed, standIn, written } = mention;
  if (changed) return followChange(mention, changed, place);
  if (standIn) return { ...mention, words: inNumberOf(written, standIn) };
  return isVerb && mention.isOutside ? verbEdit(mention, place) : [];
}

/**
 * A step's `text` naming the swapped foods. A ruled-out food that no line lists is swapped too, or
 * has a warning beside it. `followsLine` says that it names a line which this conversion swapped.
 */
export function convertStep(step, listing, profile) {
  const { tokens, foods } = readStep(step, listing, profile);
  const place = { step, tokens, profile };
  const ruledOut = foods.filter(({ evidence }) => concernWith(evidence, profile));
  const unlisted = ruledOut.filter(
    ({ isOutside, isVerb, standIn }) => isOutside && !isVerb && !standIn,
  );
  const edits = [
    ...joinNeighbors(unlisted, step).flatMap((mention) => editUnlisted(mention, place)),
    ...ruledOut.flatMap((mention) => editOther(mention, place)),
  ];
  return {
    text: applyEdits(step, edits),
    followsLine: ruledOut.some(({ changed }) => changed),
  };
}
