import { classifyLine, isMeasuredFood, PICTURES } from "./classifyLine.js";

const INLINE_HEADING =
  / (?=(?:ingredients|you(?:['’]ll| will)? need|instructions|directions|method|steps|macros|notes) ?:)/gi;
const INLINE_BULLET = / ?[•▪●] ?|(?<!\d) [-–] ?(?=\S)/g;
const INLINE_STEP_NUMBER = / (?=\d{1,2}[.)] [A-Z])/g;
const SENTENCE_GAP = /(?<=[.!])(?<!\b(?:tsp|tbsp|oz|lbs?|c)\.) (?=[A-Z])/g;
const INLINE_AMOUNT =
  /(?<=[a-z)])(?<!\b(?:of|or|to|and|plus|about|x|into|in|for|at|with)) (?=[\d¼-¾])/gi;

/** Splits at `separator`, except inside brackets. */
function splitOutsideBrackets(text, separator) {
  const pieces = [];
  let start = 0;
  for (const { 0: gap, index } of text.matchAll(separator)) {
    const piece = text.slice(start, index);
    if (piece.lastIndexOf("(") > piece.lastIndexOf(")")) continue;
    pieces.push(piece);
    start = index + gap.length;
  }
  return [...pieces, text.slice(start)];
}

/** Several measured foods on one line become several lines; anything else stays whole. */
function splitMeasuredFoods(line, separator) {
  const pieces = splitOutsideBrackets(line.text, separator);
  if (pieces.length === 1) return [line];
  const lines = pieces.map((piece) => ({ ...classifyLine(piece), bulleted: line.bulleted }));
  return lines.every((piece) => isMeasuredFood(piece) && piece.foods.length) ? lines : [line];
}

/** What follows "Ingredients:" or "Method:" on the same line. */
function splitRest({ section, rest }) {
  if (section === "steps") return rest.split(INLINE_STEP_NUMBER).map(classifyLine);
  return splitOutsideBrackets(rest, SENTENCE_GAP).flatMap((sentence) => {
    const whole = classifyLine(sentence);
    if (whole.kind === "step" || whole.kind === "hint") return [whole];
    return splitOutsideBrackets(sentence.replace(/[.!]$/, ""), /[,;] |,(?!\d)| \| /g)
      .map((item) => classifyLine(`- ${item.replace(/^and /, "")}`))
      .flatMap((item) => splitMeasuredFoods(item, INLINE_AMOUNT));
  });
}

function unfold(line) {
  if (line.kind === "heading" && line.rest) return [line, ...splitRest(line)];
  return line.kind === "amount"
    ? splitMeasuredFoods(line, /(?:[,;]| [&+]| and) (?=[\d¼-¾])/g)
    : [line];
}

/** TikTok serves a caption with its line breaks turned into spaces. */
const restoreBreaks = (caption) =>
  caption
    .replace(/(\d)\ufe0f?\u20e3/g, "\n$1. ")
    .replace(PICTURES, "\n")
    .replace(/ {2,}/g, "\n")
    .replace(INLINE_HEADING, "\n")
    .replace(INLINE_BULLET, "\n- ")
    .replace(INLINE_STEP_NUMBER, "\n")
    .replace(/\n\s+/g, "\n");

const isBareAmount = (line) => line?.kind === "amount" && line.amount.isBare && !line.foods.length;
const isName = (line) =>
  line?.kind === "phrase" || (line?.kind === "label" && line.foods.length > 0);

/** Copying from a web page often leaves "200 g" and "flour" on lines of their own, in either order. */
function joinBareAmounts(lines) {
  const lastAmount = lines.map(isBareAmount).lastIndexOf(true);
  const [isFirst, isSecond] = isName(lines[lastAmount + 1])
    ? [isBareAmount, isName]
    : [isName, isBareAmount];
  const joined = [];
  for (const line of lines) {
    const last = joined[joined.length - 1];
    if (isFirst(last) && isSecond(line) && !line.bulleted) {
      const [amount, name] = isBareAmount(last) ? [last, line] : [line, last];
      const whole = classifyLine(`${amount.text} ${name.text.replace(/:$/, "")}`);
      joined[joined.length - 1] = { ...whole, bulleted: last.bulleted };
    } else joined.push(line);
  }
  return joined;
}

/** A blank after every line parts nothing. Headings, where there are any, do the parting anyway. */
function withoutDoubleSpacing(lines) {
  const isSpaced = lines.every(
    ({ kind }, at) => kind !== "heading" && (kind === "blank") === (at % 2 === 1),
  );
  return isSpaced ? lines.filter(({ kind }) => kind !== "blank") : lines;
}

/** A text's classified lines, with one ingredient or step on each. */
export function splitLines(text) {
  const written = text.trim().replace(/\r\n?|[\u2028\u2029]/g, "\n");
  const lines = (written.includes("\n") ? written : restoreBreaks(written)).split("\n");
  return joinBareAmounts(withoutDoubleSpacing(lines.map(classifyLine)).flatMap(unfold));
}
