import { decodeHTMLStrict } from "entities";
import { normalizeBarcode } from "../../core.js";

const translated = (field) => [
  field,
  ...["en", "fr", "de", "es", "it"].map((language) => `${field}_${language}`),
];

/** Where the exports keep each value. The first field that is filled in is taken. */
export const FIELDS = {
  barcode: ["code"],
  name: [...translated("product_name"), "abbreviated_product_name", "generic_name"],
  brand: ["brands"],
  ingredients: translated("ingredients_text"),
  allergens: ["allergens_tags", "allergens"],
  traces: ["traces_tags", "traces"],
  labels: ["labels_tags"],
  countries: ["countries_tags"],
  modifiedAt: ["last_modified_t"],
  scans: ["unique_scans_n"],
};
const FIELD_ENTRIES = Object.entries(FIELDS);

const MAX_NAME_LENGTH = 300;
const MAX_EVIDENCE_LENGTH = 50_000;
// Some sources cut their lists here, and the verdict knows such a text by its length.
const CUT_LENGTHS = [254, 255, 256];

const isFilled = (value) =>
  typeof value === "string" ? value.trim() !== "" : value != null && value.length !== 0;
const isScalar = (value) => typeof value === "string" || typeof value === "number";
const isReadable = (value) => (Array.isArray(value) ? value.every(isScalar) : isScalar(value));

/** Every value as text that both databases can store, or null if one is of an unknown shape. */
function textsOf(fields) {
  const texts = {};
  for (const [key, names] of FIELD_ENTRIES) {
    const source = names.find((name) => isFilled(fields[name]));
    const value = source ? fields[source] : "";
    if (!isReadable(value)) return null;
    texts[key] = String(value).replaceAll("\0", " ").toWellFormed();
  }
  return texts;
}

const tagsIn = (text) =>
  decodeHTMLStrict(text)
    .split(",")
    .map((tag) => tag.trim())
    .filter(Boolean);
const countIn = (text) => (/^\s*\d{1,15}(\.0+)?\s*$/.test(text) ? Number(text) : null);
const nameIn = (text) =>
  decodeHTMLStrict(text).replace(/\s+/g, " ").trim().slice(0, MAX_NAME_LENGTH).toWellFormed();

function ingredientsIn(text) {
  const mayBeCut = CUT_LENGTHS.includes(text.length) || CUT_LENGTHS.includes(text.trim().length);
  return mayBeCut ? text : decodeHTMLStrict(text).trim();
}

/**
 * One export row as `{ product }`, or `{ skip }` with the reason. Evidence is kept whole or the row
 * is left out: an unknown product is harmless, and one that lost a warning is not.
 */
export function productFrom(fields) {
  const texts = textsOf(fields);
  if (!texts) return { skip: "a field that is neither text nor a list of texts" };
  const barcode = normalizeBarcode(texts.barcode);
  if (!barcode) return { skip: "no barcode of up to 14 digits" };

  const evidence = texts.ingredients + texts.allergens + texts.traces;
  if (!evidence && !texts.name) return { skip: "no name, ingredients or allergens" };
  if (evidence.includes("\uFFFD")) return { skip: "damaged letters (the file must be UTF-8)" };
  if (evidence.length + texts.labels.length > MAX_EVIDENCE_LENGTH) {
    return { skip: "over 50,000 characters of ingredients and tags" };
  }

  const product = {
    barcode,
    name: nameIn(texts.name),
    brand: nameIn(texts.brand),
    ingredientsText: ingredientsIn(texts.ingredients),
    allergenTags: tagsIn(texts.allergens),
    tracesTags: tagsIn(texts.traces),
    labelTags: tagsIn(texts.labels),
    countryTags: tagsIn(texts.countries.toLowerCase()),
    modifiedAt: countIn(texts.modifiedAt),
    scans: countIn(texts.scans) ?? 0,
  };
  return { product };
}
