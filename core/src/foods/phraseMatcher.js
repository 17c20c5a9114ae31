import { tokenize } from "./tokenize.js";

/**
 * Builds a longest-phrase matcher over tokens from `[phrase, value]` pairs. Of two equal phrases
 * the later wins. No phrase spans punctuation, so "rice, flour" is never "rice flour".
 *
 * A match is `{ value, from, to, start, end }`: token indexes (`to` exclusive), then text offsets.
 * `matchAt(tokens, from)` gives the longest one there, or null; `findAll(tokens)` gives every
 * match from left to right, without overlaps.
 */
export function createPhraseMatcher(entries) {
  const root = emptyNode();
  for (const [phrase, value] of entries) tokenize(phrase).reduce(childFor, root).value = value;

  function matchAt(tokens, from) {
    let node = root;
    let value;
    let to = from;
    for (let at = from; at < tokens.length && (at === from || !tokens[at].pause); at++) {
      node = node.next?.get(tokens[at].word);
      if (!node) break;
      if (node.value === undefined) continue;
      value = node.value;
      to = at + 1;
    }
    if (to === from) return null;
    return { value, from, to, start: tokens[from].start, end: tokens[to - 1].end };
  }

  function findAll(tokens) {
    const matches = [];
    let at = 0;
    while (at < tokens.length) {
      const match = matchAt(tokens, at);
      if (match) matches.push(match);
      at = match ? match.to : at + 1;
    }
    return matches;
  }

  return { matchAt, findAll };
}

function emptyNode() {
  return { value: undefined, next: null };
}

function childFor(node, { word }) {
  node.next ??= new Map();
  if (!node.next.has(word)) node.next.set(word, emptyNode());
  return node.next.get(word);
}
