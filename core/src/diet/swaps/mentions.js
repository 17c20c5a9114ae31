import { lineageOf } from "../../foods/dictionary.js";
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { concernWith } from "./swapsFor.js";

export const isKindOf = (food, broader) => lineageOf(food).some(({ id }) => id === broader.id);

/** The foods in a text that the profile rules out. "Parmesan cheese" is one mention, not two. */
export function conflictsIn(text, profile) {
  const mentions = [];
  for (const mention of foodsMentioned(text)) {
    const last = mentions.at(-1);
    const continues =
      last && text.slice(last.end, mention.start) === " " && isKindOf(last.food, mention.food);
    if (continues) last.end = mention.end;
    else mentions.push({ ...mention });
  }
  return mentions
    .filter(({ food }) => concernWith(food, profile))
    .map((mention) => ({ ...mention, written: text.slice(mention.start, mention.end) }));
}

/** Applies `{ start, end, words }` edits, keeping a sentence's capital. Of two that overlap the first wins. */
export function applyEdits(text, edits) {
  let edited = "";
  let copied = 0;
  for (const { start, end, words } of [...edits].sort((a, b) => a.start - b.start)) {
    if (start < copied) continue;
    edited += text.slice(copied, start);
    const opensSentence =
      /^$|[.!?:]\s$/.test(edited.slice(-2)) && text[start] !== text[start].toLowerCase();
    edited += opensSentence ? words[0].toUpperCase() + words.slice(1) : words;
    copied = end;
  }
  return edited + text.slice(copied);
}
