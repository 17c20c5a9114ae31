import cues from "../../../data/packs.json" with { type: "json" };
import { createPhraseMatcher } from "../../foods/phraseMatcher.js";
import { memoize } from "../../memo.js";

const matcherFor = memoize((kind) => createPhraseMatcher(cues[kind].map((cue) => [cue, kind])));

/** The first match, as token indexes `{ from, to }`, of one of the lists in packs.json. */
export const findCue = (kind, tokens) => matcherFor(kind).findAll(tokens)[0];
