import { pipeline } from "node:stream";
import { parse } from "csv-parse";
import { FIELDS } from "./productFrom.js";

// Without the tag columns, a product with a warning would look the same as one without.
const REQUIRED = [FIELDS.barcode, FIELDS.name, FIELDS.ingredients, FIELDS.allergens, FIELDS.traces];

// These stand on both sides of the ingredients and tags. Other content in one means that the row
// has slipped sideways, even if it has the right number of cells.
const isTagList = (cell) => /^[a-z]{2,3}:/i.test(cell) || !/[\sA-Z]/.test(cell);
const LANDMARKS = Object.entries({
  countries_tags: isTagList,
  ingredients_tags: isTagList,
  additives_n: (cell) => !/[:\s]/.test(cell),
});
const USED = new Set([...Object.values(FIELDS).flat(), ...LANDMARKS.map(([name]) => name)]);

const isQuoted = (cell) => cell.startsWith('"') && /^"[^"]*(""[^"]*)*"$/.test(cell);
const unquote = (cell) => (isQuoted(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell);
const columnName = (cell) =>
  unquote(cell.trim())
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, "_");

/** The `{ delimiter, names }` of a header line; undefined for any other line. */
export function readHeader(text) {
  return ["\t", ",", ";"]
    .map((delimiter) => ({ delimiter, names: text.split(delimiter).map(columnName) }))
    .find(({ names }) => names.includes("code"));
}

function usedColumns(names) {
  const missing = REQUIRED.filter((choices) => !choices.some((name) => names.includes(name)));
  if (missing.length > 0) {
    throw new Error(`The header lacks these columns: ${missing.map(([name]) => name).join(", ")}.`);
  }
  const columns = [...names.entries()].filter(([, name]) => USED.has(name));
  const repeated = columns.find(([index, name]) => names.indexOf(name) !== index);
  if (repeated) throw new Error(`The header has two columns named ${repeated[1]}.`);
  return columns;
}

/** The published export quotes nothing, so a CSV parser would run on past a stray quote mark. */
async function* tabbedRows(lines) {
  let line = 0;
  for await (const text of lines) {
    const cells = text.split("\t");
    const runsOn = cells.at(-1).startsWith('"') && !isQuoted(cells.at(-1));
    yield { line: ++line, cells: runsOn ? cells.slice(0, -1) : cells };
  }
}

/** As a spreadsheet saves it. Broken quoting stops the load, since later cells can't be trusted. */
async function* quotedRows(lines, delimiter) {
  async function* withLineEnds() {
    for await (const text of lines) yield `${text}\n`;
  }
  const options = { relax_column_count: true, trim: true, info: true, max_record_size: 5_000_000 };
  const rows = pipeline(withLineEnds, parse({ delimiter, ...options }), () => {});
  for await (const { record, info } of rows) yield { line: info.lines, cells: record };
}

function readRow(cells, width, columns) {
  const fields = {};
  for (const [index, name] of columns) fields[name] = unquote(cells[index] ?? "");
  if (cells.length !== width) return { fields, skip: "more or fewer cells than the header" };
  const isInPlace = LANDMARKS.every(([name, fits]) => fits(fields[name]?.trim() ?? ""));
  return isInPlace ? { fields } : { fields, skip: "cells in the wrong columns" };
}

export async function* tableRecords(lines, { delimiter, names }, headerLine) {
  const columns = usedColumns(names);
  const rows = delimiter === "\t" ? tabbedRows(lines) : quotedRows(lines, delimiter);
  for await (const { line, cells } of rows) {
    if (cells.every((cell) => !cell.trim())) continue;
    yield { line: headerLine + line, ...readRow(cells, names.length, columns) };
  }
}
