import { findCue } from "./cues.js";

// Gaps and sizes are in line heights, so that the camera's distance doesn't matter.
const MAX_GAP_BELOW = 1;
const MAX_GAP_BESIDE = 0.5;
const CLEARLY_LARGER = 1.5;

const gapAcross = (a, b) => Math.max(a.x, b.x) - Math.min(a.x + a.width, b.x + b.width);
const gapDown = (a, b) => Math.max(a.y, b.y) - Math.min(a.y + a.height, b.y + b.height);
const shareRow = (a, b) => gapDown(a, b) < -0.6 * Math.min(a.height, b.height);
const readingOrder = (a, b) => (shareRow(a, b) ? a.x - b.x : a.y - b.y);

export const isClearlyLarger = (line, other) => line.size > other.size * CLEARLY_LARGER;

function areNeighbours(a, b) {
  const size = Math.min(a.size, b.size);
  if (shareRow(a, b)) return gapAcross(a, b) < size * MAX_GAP_BESIDE;
  return gapAcross(a, b) < 0 && gapDown(a, b) < size * MAX_GAP_BELOW;
}

/** Groups lines that are printed together, each group in reading order. */
export function panelsOf(lines) {
  let panels = [];
  for (const line of lines) {
    const near = panels.filter((panel) => panel.some((other) => areNeighbours(line, other)));
    panels = [...panels.filter((panel) => !near.includes(panel)), [line, ...near.flat()]];
  }
  return panels.map((panel) => panel.sort(readingOrder)).sort(([a], [b]) => readingOrder(a, b));
}

/** Leaves out ingredient lists and the like: print under a heading, and print full of commas. */
export function withoutLists(panel) {
  const isUnderHeading = (line, at) =>
    panel
      .slice(0, at + 1)
      .some((above) => findCue("headings", above.tokens) && !isClearlyLarger(line, above));
  const isInList = (line) => {
    const print = panel.filter((other) => !isClearlyLarger(line, other));
    const marks = print.flatMap(({ text }) => text.match(/[,;](?!\d)|%/g) ?? []);
    return marks.length > 1 && marks.some((mark) => mark !== "%");
  };
  return panel.filter((line, at) => !isUnderHeading(line, at) && !isInList(line));
}
