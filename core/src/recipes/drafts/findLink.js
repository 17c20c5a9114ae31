import { MAX_LINK_LENGTH, MAX_RECIPE_TEXT_LENGTH } from "./limits.js";

export const LINK =
  /(?:\bhttps?:\/\/|(?<![\w./@:-])www\.)[^\s<>"“”‘’\u200b\u2190-\u2bff\u3000-\u303f\ud800-\udfff]+/gi;
// React Native's URL accepts almost anything, so the form and the server share this check instead.
const HOST =
  /^https?:\/\/(?:[\w\u00a1-\uffff][\w\u00a1-\uffff.-]*|\[[\da-f:.]+\])(?::\d{1,5})?(?:[/?#]|$)/i;
const OPENERS = new Map([
  [")", "("],
  ["]", "["],
]);

/** Punctuation after an address belongs to the sentence, unless it closes a bracket inside it. */
function endsInPunctuation(link) {
  const last = link[link.length - 1];
  if (!OPENERS.has(last)) return ".,;:!?'*…".includes(last);
  return link.split(last).length > link.split(OPENERS.get(last)).length;
}

function tidy(written) {
  let link = written.split("](")[0].replace(/^www\./i, "https://www.");
  while (endsInPunctuation(link)) link = link.slice(0, -1);
  return link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

/** The first http(s) or "www." address in pasted text, or null. */
export function findLink(text) {
  if (typeof text !== "string" || text.length > MAX_RECIPE_TEXT_LENGTH) return null;
  const links = (text.match(LINK) ?? []).filter((link) => link.length <= MAX_LINK_LENGTH);
  return links.map(tidy).find((link) => HOST.test(link)) ?? null;
}
