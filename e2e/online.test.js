import assert from "node:assert/strict";
import { test } from "node:test";
import { drawPacks } from "../backend/test/support/drawPacks.js";
import { openApp } from "./support/app.js";
import { cameraShowing, drawBarcode } from "./support/fakeCamera.js";
import { loadProducts, MALT_CRUNCH } from "./support/products.js";

test("acceptance 5, product verdict: barley malt is Likely gluten, and highlighted", async (t) => {
  const app = await openApp(t, { expectedProblems: /ERR_INTERNET_DISCONNECTED/ });
  await loadProducts(app.backend);
  await app.tap("Check", "tab");
  await app.type("Ingredient, product or barcode", "test crunch");
  await app.tap(/^Test Malt Crunch/);
  await app.control("Likely gluten", "heading").waitFor();
  assert.deepEqual(await app.page.getByTestId("flagged-words").allInnerTexts(), ["barley malt"]);

  await app.tap("Close");
  await app.context.setOffline(true);
  await app.type("Ingredient, product or barcode", MALT_CRUNCH.code);
  await app.see("Product lookup needs a connection");
});

test("a barcode in front of the camera leads to a verdict", async (t) => {
  const app = await openApp(t, {
    browser: await cameraShowing(t, await drawBarcode(MALT_CRUNCH.code)),
  });
  await loadProducts(app.backend);
  await app.tap("Check", "tab");
  await app.tap("Scan a barcode");
  await app.see(MALT_CRUNCH.product_name);
  await app.see("Likely gluten");
});

test("acceptance 11, camera denied: Snap pantry explains, and offers manual add", async (t) => {
  const app = await openApp(t, { browser: { permissions: [] } });
  await app.tap(/^Add pantry items/);
  await app.tap("Snap pantry");
  await app.see(/needs the camera to read the packs/);
  await app.tap("Add manually");
  await app.see("What do you have?");
});

test("a photo's foods reach the pantry once they are confirmed", async (t) => {
  const picture = await drawPacks(["Basmati Rice", "Honey", "Black Beans"]);
  const app = await openApp(t, { browser: await cameraShowing(t, picture) });
  app.page.setDefaultTimeout(40_000);
  await app.addToPantry("honey");
  await app.tap(/^Pantry/);
  await app.tap("Snap pantry");
  await app.tap("Start free trial");
  await app.tap("Snap pantry");
  await app.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await app.tap("Take photo");
  assert.equal(await app.control(/^honey/, "checkbox").isChecked(), false);
  await app.tap("Add 2 items");
  await app.see("basmati rice");
  await app.see("black beans");

  await app.tap("Snap pantry");
  await app.pickFile("Choose a photo", {
    name: "shelf.jpg",
    mimeType: "image/jpeg",
    buffer: await drawPacks(["Quinoa"]),
  });
  await app.tap("Add 1 item");
  await app.see("Added quinoa");
});

test("an account is made, signed out of, signed in to and deleted", async (t) => {
  const app = await openApp(t, { expectedProblems: /401/ });
  async function submit(mode, password) {
    await app.tap(mode, "radio");
    await app.type("Email", "cook@example.com");
    await app.type("Password", password);
    await app.tap(mode);
  }
  await app.tap("Settings");
  await app.tap(/^Sign in/);
  await submit("Create account", "long enough");
  await app.tap("Sign out");
  await app.tap(/^Sign in/);
  await submit("Sign in", "not that one");
  await app.see("Couldn't sign in");
  await submit("Sign in", "long enough");
  await app.see("Signed in");

  await app.restart();
  await app.tap("Settings");
  await app.tap("Delete account");
  await app.tap("Delete");
  await app.see("Account deleted");
});
