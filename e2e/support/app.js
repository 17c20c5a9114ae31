import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { accessFindings, doubleFontSizes } from "./audit.js";
import { startBackend } from "./backend.js";
import { launchChromium } from "./chromium.js";

/** The web build in its own browser, with its own backend, driven by what a user sees. */
export class App {
  #folder = mkdtempSync(join(tmpdir(), "companion-"));
  #browserOptions;
  /** Console errors, crashes and requests to another host. */
  problems = [];

  /** `profile: null` is a fresh install. `env` is for the backend, `browser` for Playwright. */
  async open({ profile = {}, env, browser = {} } = {}) {
    this.#browserOptions = browser;
    this.backend = await startBackend(join(this.#folder, "data"), env);
    await this.#launch();
    if (profile) {
      await this.page.goto(`${this.backend.url}/health`);
      await this.page.evaluate(
        (value) => localStorage.setItem("profile", value),
        JSON.stringify({ id: "test", ...profile }),
      );
    }
    await this.#load();
    return this;
  }

  async #launch() {
    this.context = await launchChromium(join(this.#folder, "browser"), this.#browserOptions);
    [this.page] = this.context.pages();
    this.page.setDefaultTimeout(20_000);
    this.page.on("pageerror", (error) => this.problems.push(error.stack));
    this.page.on("console", (message) => {
      if (message.type() === "error") this.problems.push(message.text());
    });
    this.context.on("request", (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith("http") && origin !== this.backend.url)
        this.problems.push(`Request to ${origin}`);
    });
  }

  async #load() {
    await this.page.goto(this.backend.url);
    await this.page.getByRole("heading").first().waitFor();
  }

  /** Quits the browser and starts it again. `prepare` runs before the app loads. */
  async restart(prepare) {
    await this.context.close();
    await this.#launch();
    await prepare?.();
    await this.#load();
  }

  /** Ends the browser's processes with no chance to finish their work. */
  async kill() {
    const session = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  }

  async close() {
    await this.context?.close();
    await this.backend?.stop();
    rmSync(this.#folder, { recursive: true, force: true, maxRetries: 5 });
  }

  /** A string must match whole; use a pattern for a part. */
  control = (name, role = "button") =>
    this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  // Screens under the current one stay in the page, hidden from assistive technology.
  text = (text) =>
    this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true });

  tap = (name, role) => this.control(name, role).first().click();
  type = (label, text) => this.control(label, "textbox").fill(text);
  see = (text) => this.text(text).first().waitFor();
  seeNo = (text) => this.text(text).first().waitFor({ state: "hidden" });

  async pickFile(button, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(button)]);
    await chooser.setFiles(file);
  }

  /** Waits for deferred rows and results to be drawn. */
  settle = () =>
    this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
    );

  audit = async () => assert.deepEqual(await accessFindings(this.page), []);
  doubleTextSize = () => this.page.evaluate(doubleFontSizes);

  async addToPantry(list) {
    await this.tap("Home", "tab");
    await this.tap(/^(Add pantry items|Pantry)/);
    await this.type("What do you have?", list);
    await this.tap("Add");
    await this.see(/^Added/);
    await this.tap("Back");
  }

  async openRecipe(title) {
    await this.tap("Recipes", "tab");
    await this.type("Search recipes", title);
    await this.tap(new RegExp(`^${title} (\\d|Time)`));
  }

  /** Starts from Settings. */
  async restore(text) {
    const file = { name: "export.json", mimeType: "application/json", buffer: Buffer.from(text) };
    await this.pickFile("Restore from a file", file);
    await this.tap("Replace");
    await this.see("Your data is restored");
  }

  async switchDiet({ level, toggleDairy }) {
    await this.tap(/Change diet/);
    if (level) await this.tap(new RegExp(`^${level}`), "radio");
    if (toggleDairy) await this.tap(/^Dairy-free/, "switch");
    await this.tap("Done");
  }
}

/** Opens the app for one test, which fails on any problem that `expectedProblems` doesn't match. */
export async function openApp(t, { expectedProblems, ...options } = {}) {
  const app = new App();
  t.after(async () => {
    await app.close();
    assert.deepEqual(
      app.problems.filter((problem) => !expectedProblems?.test(problem)),
      [],
    );
  });
  return app.open(options);
}
