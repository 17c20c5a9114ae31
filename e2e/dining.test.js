import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";

async function openChipotle(app) {
  await app.type("Search chains", "chipotle");
  await app.tap(/^Chipotle/);
}

async function openSpots(app) {
  await app.tap("Eat out", "tab");
  await app.tap(/^Safe spots/);
}

test("acceptance 6, strictness: Relaxed to Strict turns a Safer item into Ask", async (t) => {
  const app = await openApp(t, {
    profile: { strictness: "relaxed" },
    browser: { timezoneId: "America/Los_Angeles" },
  });
  const badge = (text) =>
    app.page.getByTestId("menu-item Barbacoa").getByText(text, { exact: true });
  await app.tap("Eat out", "tab");
  await openChipotle(app);
  await badge("Safer").waitFor();
  await app.see("US menu · July 2026");
  await app.switchDiet({ level: "Strict" });
  await badge("Ask").waitFor();
  await app.seeNo("Safer");
});

test("acceptance 9, free limit: a sixth safe spot opens the paywall and saves nothing", async (t) => {
  const app = await openApp(t, { browser: { permissions: ["clipboard-read", "clipboard-write"] } });
  await openSpots(app);
  for (const number of [1, 2, 3, 4, 5]) {
    await app.tap("Add a place");
    await app.type("Name", `Place ${number}`);
    await app.tap(`${number} out of 5`, "radio");
    await app.tap("Save");
    await app.see(`Saved Place ${number}`);
  }
  await app.tap("Back");
  await openChipotle(app);
  await app.tap("Save as safe spot");
  await app.control("Premium", "heading").waitFor();

  await app.restart();
  await openSpots(app);
  await app.see("5 saved places");
  await app.tap("Share all safe spots");
  await app.see(/^Copied/);
  const shared = await app.page.evaluate(() => navigator.clipboard.readText());
  assert.match(shared, /Place 3\nRated 3 out of 5 at Strict/);
  assert.doesNotMatch(shared, /Chipotle/);
});
