import { jsonrepair } from "jsonrepair";
import { flattenPage } from "../flattenPage.js";

const SCRIPT_START = /<script\b[^<>]{0,500}?ld(?:\+|&#x2b;|&#43;)json[^<>]{0,500}>/gi;
const SCRIPT_END = /<\/script/gi;
const MAX_REPAIR_LENGTH = 200_000;
const MAX_SCRIPTS = 50;
const MAX_DEPTH = 12;
// UN/CEFACT codes, which schema.org allows in place of a unit's name.
const UNIT_CODES = new Map(
  Object.entries({
    GRM: "g",
    KGM: "kg",
    MLT: "ml",
    LTR: "l",
    ONZ: "oz",
    LBR: "lb",
    G21: "cup",
    G24: "tbsp",
    G25: "tsp",
  }),
);

function scriptsIn(html) {
  const scripts = [];
  SCRIPT_START.lastIndex = 0;
  while (scripts.length < MAX_SCRIPTS && SCRIPT_START.test(html)) {
    SCRIPT_END.lastIndex = SCRIPT_START.lastIndex;
    const end = SCRIPT_END.exec(html)?.index;
    if (end === undefined) break;
    const script = html.slice(SCRIPT_START.lastIndex, end);
    if (/ingredient/i.test(script)) scripts.push(script);
    SCRIPT_START.lastIndex = end;
  }
  return scripts;
}

function attempt(parse) {
  try {
    return parse();
  } catch {
    return null;
  }
}

function parseScript(script) {
  // Ending at a closing bracket means that a list cut off halfway is never mended into a whole one.
  const end = Math.max(script.lastIndexOf("}"), script.lastIndexOf("]")) + 1;
  const json = script.slice(0, end).replace(/<!\[CDATA\[|<!--|(\/\/|\/\*) ?\]\]$/g, "");
  return (
    attempt(() => JSON.parse(script)) ??
    (json.length > MAX_REPAIR_LENGTH ? null : attempt(() => JSON.parse(jsonrepair(json))))
  );
}

const isObject = (value) => typeof value === "object" && value !== null;
const isRecipeType = (type) => typeof type === "string" && /(^|[/:])recipe$/i.test(type);

function recipesIn(value, depth = 0) {
  if (!isObject(value) || depth > MAX_DEPTH) return [];
  if ([value["@type"]].flat().some(isRecipeType)) return [value];
  return Object.values(value).flatMap((child) => recipesIn(child, depth + 1));
}

function plainText(value) {
  if (typeof value === "number") return String(value);
  if (typeof value !== "string") return "";
  const decode = (text) => (/[<&]/.test(text) ? flattenPage(text).text : text);
  // Twice, because publishing tools often escape what is already escaped.
  return decode(decode(value)).trim();
}

/** The texts in a value of any schema.org shape, in order; `describe` reads an innermost object. */
function textsIn(value, describe = (node) => node["@value"] ?? node.name, depth = 0) {
  if (depth > MAX_DEPTH) return [];
  if (!isObject(value)) return [plainText(value)].filter(Boolean);
  const children = Array.isArray(value)
    ? value
    : [value.itemListElement ?? value.item ?? describe(value)];
  return children.flatMap((child) => textsIn(child, describe, depth + 1));
}

function describeAmount(node) {
  const amount = isObject(node.value) ? node.value : node;
  const parts = [
    amount.value ?? node.amount ?? node.quantity,
    amount.unitText ?? UNIT_CODES.get(amount.unitCode) ?? amount.unitCode ?? node.unit,
    node.name ?? node.ingredient,
  ];
  const line = node.text ?? parts.map(plainText).filter(Boolean).join(" ");
  // An unknown shape still holds food, so its values are kept.
  return line || Object.entries(node).flatMap(([key, value]) => (key === "@type" ? [] : [value]));
}

const describeStep = (node) => node.text || node.description || node.name;
const describeDuration = (node) => node.maxValue ?? node.value ?? node["@value"];

function readRecipe(node) {
  const fields = new Map(Object.entries(node).map(([key, value]) => [key.toLowerCase(), value]));
  const texts = (name, describe) => textsIn(fields.get(name.toLowerCase()), describe);
  const ingredients = texts("recipeIngredient", describeAmount);
  return {
    title: texts("name")[0] ?? texts("headline")[0],
    ingredients: ingredients.length ? ingredients : texts("ingredients", describeAmount),
    steps: texts("recipeInstructions", describeStep),
    yields: texts("recipeYield", describeAmount),
    prepTime: texts("prepTime", describeDuration)[0],
    cookTime: texts("cookTime", describeDuration)[0],
    totalTime: texts("totalTime", describeDuration)[0],
  };
}

/** Reads schema.org JSON-LD without parsing the page around it. */
export function readJsonLd({ html }) {
  const recipes = scriptsIn(html)
    .flatMap((script) => recipesIn(parseScript(script)))
    .map(readRecipe)
    .filter((recipe) => recipe.ingredients.length > 0);
  return recipes.find((recipe) => recipe.steps.length > 0) ?? recipes[0] ?? null;
}
