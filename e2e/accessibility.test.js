import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { accessFindings, layoutFindings } from "./support/audit.js";

const SETTINGS = {
  light: { check: accessFindings },
  "dark, on a small phone": {
    check: accessFindings,
    browser: { colorScheme: "dark", viewport: { width: 320, height: 568 } },
  },
  "200% text": { check: layoutFindings, prepare: (app) => app.doubleTextSize() },
};

for (const file of readdirSync(new URL("tours", import.meta.url))) {
  const { default: tour, options } = await import(`./tours/${file}`);
  for (const [setting, { check, browser, prepare }] of Object.entries(SETTINGS)) {
    test(`every screen of tours/${file} is accessible: ${setting}`, async (t) => {
      const app = await openApp(t, { ...options, browser: { ...options?.browser, ...browser } });
      await prepare?.(app);
      const findings = [];
      await tour(app, async (screen) => {
        await app.settle();
        findings.push(...(await check(app.page)).map((finding) => `${screen}: ${finding}`));
      });
      assert.deepEqual(findings, []);
    });
  }
}

test("a focused field stays in sight when a keyboard takes half the screen", async (t) => {
  const app = await openApp(t);
  await app.tap("Eat out", "tab");
  await app.tap(/^Safe spots/);
  await app.tap("Add a place");
  await app.tap("Note", "textbox");
  await app.page.setViewportSize({ width: 390, height: 420 });
  const note = await app.control("Note", "textbox").elementHandle();
  await app.page.waitForFunction((field) => {
    const { left, bottom } = field.getBoundingClientRect();
    return document.elementFromPoint(left + 5, bottom - 5) === field;
  }, note);
});
