import { decodeHTMLStrict } from "entities";
import { normalizeBarcode } from "../../core.js";
import { ingredientsText } from "./ingredientsText.js";

const translated = (field) => [
  field,
  ...["en", "fr", "de", "es", "it"].map((language) => `${field}_${language}`),
];

/** Where the exports keep each value, best first. Warnings are gathered from all of them. */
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

const isScalar = (value) => typeof value === "string" || typeof value === "number";
const isReadable = (value) => (Array.isArray(value) ? value.every(isScalar) : isScalar(value));

/** Each value's filled-in fields, as texts that both databases can store. */
function textsOf(fields) {
  const texts = { hasOddField: false };
  for (const [key, names] of FIELD_ENTRIES) {
    texts[key] = [];
    for (const name of names) {
      const value = fields[name] ?? "";
      if (!isReadable(value)) texts.hasOddField = true;
      else if (String(value).trim()) texts[key].push(storable(String(value)));
    }
  }
  return texts;
}

const storable = (text) => text.replaceAll("\0", " ").toWellFormed();
const countIn = ([text]) => (/^\s*\d{1,15}(\.0+)?\s*$/.test(text) ? Number(text) : null);
const nameIn = ([text = ""]) =>
  decodeHTMLStrict(text).replace(/\s+/g, " ").trim().slice(0, MAX_NAME_LENGTH).toWellFormed();

function tagsIn(lists) {
  const tags = decodeHTMLStrict(lists.join()).split(",");
  return [...new Set(tags.map((tag) => tag.trim()))].filter(Boolean);
}

function faultIn({ hasOddField, name, ingredients, allergens, traces, labels, modifiedAt }) {
  const evidence = [...ingredients, ...allergens, ...traces].join("");
  if (hasOddField) return "a field that is neither text nor a list of texts";
  if (!evidence && name.length === 0) return "no name, ingredients or allergens";
  // Taken as undated, an old row would replace a newer record.
  if (modifiedAt.length > 0 && countIn(modifiedAt) === null) {
    return "a last_modified_t that is not plain digits";
  }
  if (evidence.includes("\uFFFD")) return "damaged letters (the file must be UTF-8)";
  if (evidence.length + labels.join().length > MAX_EVIDENCE_LENGTH) {
    return "over 50,000 characters of ingredients and tags";
  }
  return undefined;
}

/**
 * One export row as `{ product, skip }`, where `skip` is a reason to leave it out. Evidence is kept
 * whole or not at all: an unknown product is harmless, and one that lost a warning is not.
 */
export function productFrom(fields) {
  const texts = textsOf(fields);
  const barcode = normalizeBarcode(texts.barcode.join());
  if (!barcode) return { skip: "no barcode of up to 14 digits" };

  const skip = faultIn(texts);
  const product = {
    barcode,
    name: nameIn(texts.name),
    brand: nameIn(texts.brand),
    ingredientsText: skip ? "" : ingredientsText(texts.ingredients),
    allergenTags: tagsIn(texts.allergens),
    tracesTags: tagsIn(texts.traces),
    labelTags: tagsIn(texts.labels),
    countryTags: tagsIn(texts.countries).map((tag) => tag.toLowerCase()),
    modifiedAt: countIn(texts.modifiedAt),
    scans: countIn(texts.scans) ?? 0,
  };
  return { product, skip };
}
