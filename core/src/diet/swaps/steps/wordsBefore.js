const CUE_REACH = 4;
const SENTENCE_REACH = 20;

/** Up to `reach` words before a mention, as far back as punctuation. */
export function wordsBefore(tokens, { from }, reach = CUE_REACH) {
  let start = from;
  while (start > 0 && from - start < reach && !tokens[start].pause) start -= 1;
  return tokens.slice(start, from).map(({ word }) => word);
}

/** The longest of the one- and two-word `phrases` that comes just before a mention, if any. */
export function phraseBefore(tokens, { from }, phrases) {
  if (from === 0 || tokens[from].pause) return null;
  const { word, pause } = tokens[from - 1];
  const pair = from > 1 && !pause && `${tokens[from - 2].word} ${word}`;
  if (phrases.includes(pair)) return pair;
  return phrases.includes(word) ? word : null;
}

export const follows = (tokens, mention, phrases) =>
  phraseBefore(tokens, mention, phrases) !== null;

/** Whether `words` hold one of the one- and two-word `phrases`. */
export const hasPhrase = (words, phrases) =>
  words.some((word, at) => phrases.includes(word) || phrases.includes(`${word} ${words[at + 1]}`));

/** The text of a mention's sentence, up to the mention. */
export function sentenceBefore(tokens, mention, step) {
  const first = tokens[Math.max(0, mention.from - SENTENCE_REACH)];
  return step.slice(first.start, mention.start).split(/[.!?]/).at(-1);
}

export const sentenceHas = (tokens, mention, step, words) =>
  hasPhrase(sentenceBefore(tokens, mention, step).toLowerCase().split(/\W+/), words);
