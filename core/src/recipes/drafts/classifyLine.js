import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { tokenize } from "../../foods/tokenize.js";
import { readAmount, tidySpaces } from "../lines/parseAmount.js";
import { LINK } from "./findLink.js";
import { vocabulary, wordsBesideNumbers } from "./vocabulary.js";

export const PICTURES =
  /(?:[\u200e\u200f\u2060-\u2064\u2190-\u2bff\ud800-\udfff]|\ufe0f|\u200d|\u20e3)+/g;
const BULLET = /^(?:[-–—•·+>▢□☐▪◦●‣]+|\*(?!\*)) ?(?:\[[ x]?\] ?)?/;
const STEP_NUMBER = /^(?:step ?\d{1,2}\b ?[.):–-]?|\d{1,2}[.)](?!\d)|\d\ufe0f?\u20e3)\s*/i;
const HASHTAG = /#[^\s\d#][^\s#]*/g;
const LONGEST_PHRASE = 9;

export const withoutStepNumber = (text) => text.replace(STEP_NUMBER, "");

function undecorate(written) {
  const line = tidySpaces(written);
  const title = /^#{1,6} /.exec(line)?.[0] ?? "";
  const bullet = BULLET.exec(line)?.[0] ?? "";
  const unmarked = line.slice(title.length + bullet.length).replaceAll("**", "");
  const bare = withoutStepNumber(unmarked);
  const unlinked = bare.replace(LINK, " ");
  return {
    text: tidySpaces(unlinked.replace(HASHTAG, " ").replace(PICTURES, " ")),
    titled: Boolean(title),
    bulleted: Boolean(bullet),
    numbered: bare !== unmarked,
    linked: unlinked !== bare,
  };
}

/** "Ingredients", "Ingredients (makes 5):" or "Method: whisk…", but not "Ingredients matter". */
function readHeading({ text, tokens, titled, bulleted, numbered }) {
  const match = vocabulary().headings.matchAt(tokens, 0);
  if (!match || numbered) return null;
  const after = text.slice(match.end);
  const colon = /^[^:.]{0,90}:|^ ?[-–—=] /.exec(after)?.[0];
  const rest = colon ? after.slice(colon.length).trim() : "";
  const isAlone = match.to === tokens.length;
  if (match.value === "aside" || match.value === "end") {
    return !rest && !bulleted && (isAlone || colon || titled || /^ (?:&|and) /.test(after))
      ? { section: match.value, rest }
      : null;
  }
  const isQualified = tokens.length <= 8 && /^ ?(?:\(|for |per |\dx)/i.test(after);
  const statesTime = /^(?: time|:? \d+ ?(?:min|h))/i.test(after);
  return (isAlone || colon || titled || isQualified) && !statesTime
    ? { section: match.value, rest }
    : null;
}

function isNutrition({ text, tokens }) {
  const { nutrients, nutritionFillers } = vocabulary();
  const words = wordsBesideNumbers(tokens).filter((word) => !nutritionFillers.has(word));
  const named = words.filter((word) => nutrients.has(word));
  if (!named.length || !/\d/.test(text)) return false;
  return words.every((word) => nutrients.has(word) || (word === "sugar" && named.length > 1));
}

const isFact = ({ text, tokens }) =>
  tokens.length <= 2 * LONGEST_PHRASE &&
  /^\(?(?:(?:serves|servings?|feeds|makes|yields?)(?::?$|[ :–-]+(?:about )?\d)|(?:prep|preparation|cook|cooking|bake|baking|total|active|rest)(?: time| ?: ?\d+ ?[mh])|ready in\b|[\d -]+(?:servings?|portions?)$)/i.test(
    text,
  );

function readLeadingAmount(text) {
  const read = readAmount(text.replace(/^[x×](?=\d)/i, ""));
  if (!read) return null;
  const [next] = tokenize(read.rest.slice(0, 30));
  return !read.amount.unit && vocabulary().notCounted.has(next?.word)
    ? null
    : { ...read.amount, isBare: !next };
}

/** "step" for a sure instruction; "hint" for one that may be a list's line, like "Serve with naan". */
function instructionKind({ text, tokens, foods }, opener) {
  const next = opener && tokens[opener.to]?.word;
  if (!next || next === "of" || opener.value === "group") return null;
  if (vocabulary().articles.has(next) && !tokens[opener.to].pause) return "step";
  if (opener.value === "verbBeforeArticle") return null;
  const startsWithFood = foods[0]?.start === opener.start;
  return !startsWithFood && (tokens.length > 7 || /[.!]$|\d ?(?:min|°)/.test(text))
    ? "step"
    : "hint";
}

function kindOf(line) {
  const { text, tokens, foods, amount } = line;
  const { openers, chatter, controls } = vocabulary();
  if (isNutrition(line)) return "nutrition";
  if (isFact(line) || controls.has(tokens.map(({ word }) => word).join(" "))) return "noise";
  const opener = openers.matchAt(tokens, 0);
  const instruction = instructionKind(line, opener);
  const isChatter = () => line.linked || chatter.findAll(tokens).length > 0;
  // "Recipe by…" and "Loaf pan: https://…" only look as if they opened with a unit.
  const isMeasured = amount && (/[\d¼-¾]/.test(text) || !isChatter());
  if (isMeasured && instruction !== "step" && !(line.titled && !amount.unit)) return "amount";
  if (isChatter()) return "chatter";
  const isShort = tokens.length <= LONGEST_PHRASE;
  const opensGroup =
    opener?.value === "group" && !(foods.length && !/^for the [^:,]+$/i.test(text));
  if (line.titled || (text.endsWith(":") && (isShort || !foods.length)) || (isShort && opensGroup))
    return "label";
  if (instruction) return instruction;
  return isShort && !(tokens.length > 4 && /[.!?]$/.test(text)) ? "phrase" : "prose";
}

/**
 * What one line of a recipe looks like on its own. `kind` is blank, heading (with `section` and the
 * `rest` after its colon), label, amount, phrase, hint, step, prose, chatter, nutrition or noise.
 * `text` has lost its bullet, number, emoji, hashtags and links.
 */
export function classifyLine(written) {
  const line = undecorate(written);
  const tokens = tokenize(line.text);
  const amount = readLeadingAmount(line.text);
  if (!tokens.length && !amount) return { ...line, tokens, foods: [], kind: "blank" };
  const heading = readHeading({ ...line, tokens });
  if (heading) return { ...line, ...heading, tokens, foods: [], kind: "heading" };
  const read = { ...line, tokens, amount, foods: foodsMentioned(line.text) };
  return { ...read, kind: kindOf(read) };
}

/** A line that could only be an ingredient: "200 g freekeh" or "2 eggs", but not "12 High Street". */
export const isMeasuredFood = ({ kind, amount, foods }) =>
  kind === "amount" && (foods.length > 0 || (Boolean(amount.unit) && !amount.isBare));
