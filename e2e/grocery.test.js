import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";

const rowsOf = async (app) => (await app.control(/./, "checkbox").allInnerTexts()).sort();

async function dragLeft(app, name, distance) {
  const { x, y, width, height } = await app.control(name, "checkbox").boundingBox();
  const [start, middle] = [x + width - 10, y + height / 2];
  await app.page.mouse.move(start, middle);
  await app.page.mouse.down();
  await app.page.mouse.move(start - distance, middle, { steps: 10 });
  const backing = app.page.getByText("Delete", { exact: true });
  await backing.waitFor();
  await app.page.mouse.up();
  await backing.waitFor({ state: "hidden" });
}

test("acceptance 3, add missing: with only eggs, rice and butter are added and tagged", async (t) => {
  const app = await openApp(t);
  await app.addToPantry("eggs");
  await app.openRecipe("Buttered egg rice");
  await app.tap("Add missing to list");
  await app.see("2 added");
  await app.tap("Back");
  await app.tap("List", "tab");
  await app.see("¾ cup rice");
  assert.deepEqual(await rowsOf(app), [
    "2 tbsp butter\nButtered egg rice",
    "¾ cup rice\nButtered egg rice",
  ]);
});

test("acceptance 10, offline list: adding, checking and deleting outlast a restart", async (t) => {
  const app = await openApp(t);
  await app.tap("List", "tab");
  await app.see("Your list is empty");
  await app.context.setOffline(true);
  await app.type("Add to the list", "2 kg potatoes, eggs, honey");
  await app.page.keyboard.press("Enter");
  await app.see("3 added");
  await app.tap("honey", "checkbox");
  // A swipe that stops short neither deletes nor checks.
  await dragLeft(app, "2 kg potatoes", 60);
  await dragLeft(app, "eggs", 220);
  await app.see("Deleted eggs");

  // A browser, unlike a phone, needs the server for the app's own files, so only the API is cut.
  await app.restart(() =>
    app.context.route(/:\d+\/(auth|health|import|media|products)\b/, (route) => route.abort()),
  );
  await app.tap("List", "tab");
  await app.see("honey");
  assert.deepEqual(await rowsOf(app), ["2 kg potatoes", "honey"]);
  assert.equal(await app.control("honey", "checkbox").isChecked(), true);
  assert.equal(await app.control("2 kg potatoes", "checkbox").isChecked(), false);
});

test("a long list under another screen draws few rows, and keeps its place", async (t) => {
  const app = await openApp(t);
  await app.tap("List", "tab");
  const letter = (at) => String.fromCharCode(97 + at);
  const names = Array.from({ length: 200 }, (_, at) => `zorb${letter(at % 20)}${letter(at / 20)}x`);
  await app.type("Add to the list", names.join("\n"));
  await app.tap("Add");
  await app.text(names[0]).hover();
  await app.page.mouse.wheel(0, 2400);
  const pencil = app.control(`Edit ${names[30]}`);
  await pencil.hover();
  const place = await pencil.boundingBox();
  await pencil.click();
  await app.type("Amount", "2");
  const drawn = await app.page.locator("[role=checkbox]").count();
  assert.ok(drawn < 60, `${drawn} rows are drawn`);
  await app.tap("Save");
  await app.see(`2 ${names[30]}`);
  await pencil.hover();
  assert.deepEqual(await pencil.boundingBox(), place);
});
