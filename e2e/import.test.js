import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { recipePage, startSite } from "../backend/test/support/recipeSite.js";
import { openApp } from "./support/app.js";

const env = { IMPORT_ALLOWED_ADDRESSES: "127.0.0.1" };

async function openImport(t, options) {
  const app = await openApp(t, { env, ...options });
  await app.tap("Recipes", "tab");
  await app.tap("My recipes");
  await app.tap("Import from a link");
  return app;
}

async function importLink(app, link) {
  await app.type("Recipe link", link);
  await app.tap("Import");
}

test("acceptance 7, import: abc starts no job; a real page is converted, edited and saved", async (t) => {
  const site = await startSite(t, (_req, res) => res.end(recipePage({ recipeYield: "4" })));
  const app = await openImport(t);
  let jobs = 0;
  app.page.on("request", (request) => (jobs += request.method() === "POST"));
  await importLink(app, "abc");
  await app.see("Enter a link that starts with http:// or https://.");
  assert.equal(jobs, 0);

  await importLink(app, `Weekend pancakes\n${site.url}pancakes`);
  await app.see("Instead of plain flour");
  await app.type("Ingredient 2", "2 tbsp soy sauce");
  await app.see("Avoid at Strict");
  await app.tap("Swap Ingredient 2");
  await app.control("Save").dblclick();
  await app.see("Open the original");
  assert.deepEqual([jobs, site.paths], [1, ["/pancakes"]]);

  await app.restart();
  await app.tap("Recipes", "tab");
  await app.tap("My recipes");
  await app.text("Weekend pancakes").click();
  await app.see("Instead of soy sauce");
});

test("acceptance 8, import timeout: a silent server fails at 30 s and offers manual entry", async (t) => {
  const [site, app] = [await startSite(t), await openImport(t)];
  await app.page.clock.install();
  await app.page.route("**/import", () => {});
  await importLink(app, site.url);
  await app.see("Fetching the page");
  await app.page.clock.fastForward(15_000);
  await app.see("Fetching the page");
  await app.page.clock.fastForward(15_000);
  await app.text(/^The import failed/).waitFor({ timeout: 5000 });
  await app.tap("Enter manually");
  await app.see("Recipe or caption");
});

test("a backend that stops mid-import leaves manual entry, which works without it", async (t) => {
  const site = await startSite(t, () => {});
  const app = await openImport(t, { expectedProblems: /net::ERR_/ });
  const asked = once(site.server, "request");
  await importLink(app, site.url);
  await asked;
  await app.backend.stop();
  await app.see("Couldn't reach the server");
  await app.tap("Enter manually");
  await app.type("Recipe or caption", "Quick supper\nServes 2\n200 g spaghetti\n2 eggs");
  await app.tap("Convert recipe");
  await app.tap("Save");
  await app.see("Open the original");
  await app.see("Instead of spaghetti");
});
