import assert from "node:assert/strict";
import { test } from "node:test";
import { findLink } from "../../src/index.js";

const LINK = "https://www.recipes.example/soup?id=1";

test("finds the address in shared text", () => {
  const texts = [
    ` ${LINK} `,
    `Leek soup\n${LINK}`,
    `Try this (${LINK}).`,
    `“${LINK}”`,
    `${LINK}😍`,
    `[${LINK}](${LINK})`,
    LINK.replace("https", "Https"),
    LINK.replace("https://", ""),
  ];
  for (const text of texts) assert.equal(findLink(text), LINK, text);
});

test("keeps brackets, ports and accents that are part of the address", () => {
  for (const link of [
    "https://recipes.example/Roux_(base)",
    "http://127.0.0.1:8080/a",
    "https://crêpe.example/é",
  ]) {
    assert.equal(findLink(link), link);
  }
});

test("anything else is null", () => {
  const texts = [
    "abc",
    "",
    "https://",
    "http://...",
    "ftp://www.recipes.example",
    "javascript:alert(1)",
    "https://me:secret@recipes.example",
    LINK + "a".repeat(2048),
    null,
    7,
  ];
  for (const text of texts) assert.equal(findLink(text), null, text);
});
