import assert from "node:assert/strict";
import { test } from "node:test";
import { describePantryItem, readExport, writeExport } from "../src/index.js";

const NOW = new Date("2027-01-01T12:00:00Z");
const profile = {
  reason: "self",
  strictness: "strict",
  dairyFree: true,
  sundayReminder: true,
  checkInReminder: false,
};
const rice = {
  id: "1",
  createdAt: NOW.toISOString(),
  addedVia: "manual",
  ...describePantryItem("rice"),
};
const rows = {
  pantry: [rice],
  favourites: [],
  recipes: [],
  stores: [],
  groceryItems: [],
  safeSpots: [],
};
const text = writeExport(
  { profile: { ...profile, email: "cook@example.com" }, importsSaved: 2, rows },
  NOW,
);

const changed = (fields) => JSON.stringify({ ...JSON.parse(text), ...fields });

test("an export reads back as written, without the account", () => {
  assert.deepEqual(readExport(text).data, {
    exportedAt: NOW.toISOString(),
    profile,
    importsSaved: 2,
    rows,
  });
  assert.doesNotMatch(text, /example\.com/);
});

test("an export that an editor saved again reads the same", () => {
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n")}`;
  assert.deepEqual(readExport(resaved), readExport(text));
});

for (const [name, file, fault] of [
  ["an empty file", "", { code: "not_an_export" }],
  ["another program's JSON", '{"name":"rice"}', { code: "not_an_export" }],
  ["a cut-off file", text.slice(0, 200), { code: "not_an_export" }],
  ["a later format", changed({ version: 2 }), { code: "newer_version" }],
  [
    "an unknown level",
    changed({ profile: { ...profile, strictness: "lax" } }),
    { code: "damaged", place: "profile › strictness" },
  ],
  [
    "a missing table",
    changed({ rows: { pantry: [] } }),
    { code: "damaged", place: "rows › favourites" },
  ],
  [
    "a repeated id",
    changed({ rows: { ...rows, pantry: [rice, rice] } }),
    { code: "damaged", place: "rows › pantry" },
  ],
  [
    "a row with no name",
    changed({ rows: { ...rows, pantry: [{ ...rice, name: 5 }] } }),
    { code: "damaged", place: "rows › pantry › 1 › name" },
  ],
]) {
  test(`${name} is refused whole`, () => assert.deepEqual(readExport(file), { fault }));
}
