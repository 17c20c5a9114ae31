import cues from "../../data/words/notes.json" with { type: "json" };
import { mentionsIn } from "../foods/foodsMentioned.js";
import { createPhraseMatcher } from "../foods/phraseMatcher.js";
import { tokenize } from "../foods/tokenize.js";
import { once } from "../memo.js";

const denials = once(() => createPhraseMatcher(cues.denials.map((each) => [each, each])));

/** A note without the foods that it rules out: "no wheat, barley or rye", "instead of flour". */
export function withoutDenials(note) {
  const tokens = tokenize(note);
  const found = denials().findAll(tokens);
  if (found.length === 0) return note;
  const mentions = new Map(mentionsIn(tokens).map((mention) => [mention.from, mention]));
  let kept = "";
  let copied = 0;
  found.forEach((cue, at) => {
    const first = mentions.get(cue.to);
    // "Not free from wheat" denies nothing.
    if (!first || tokens[cue.to].pause || found[at - 1]?.to === cue.from) return;
    kept += `${note.slice(copied, cue.start)};`;
    copied = lastDenied(first, cue, mentions, tokens).end;
  });
  return kept + note.slice(copied);
}

// Only a list of allergens runs past a comma: "not haddock, breaded or battered" is still coated.
function lastDenied(first, cue, mentions, tokens) {
  const isAllergen = ({ from, to }) =>
    to - from === 1 && cues.allergens.includes(tokens[from].word);
  const takesAnd = cue.to - cue.from > 1;
  let denied = first;
  let areAllergens = isAllergen(first);
  for (let last = first; last.to < tokens.length;) {
    const { word, pause } = tokens[last.to];
    const isJoined = word === "or" || word === "nor" || (word === "and" && takesAnd);
    const next = mentions.get(isJoined ? last.to + 1 : last.to);
    // "Not barley, or couscous" offers couscous.
    if (!next || (isJoined ? pause && last === denied : !pause)) break;
    areAllergens &&= isAllergen(next);
    if (!areAllergens && (last !== denied || word === "and")) break;
    if (isJoined) denied = next;
    last = next;
  }
  return denied;
}
