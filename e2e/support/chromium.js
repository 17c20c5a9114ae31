import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];
const PHONE = { width: 390, height: 844 };

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM_PATH to its program.");
  return found;
}

/** A phone-sized browser that keeps its storage in `folder`. */
export function launchChromium(folder, { args = [], ...options }) {
  return chromium.launchPersistentContext(folder, {
    executablePath: findChromium(),
    args: ["--disable-gpu", "--disable-quic", ...args],
    viewport: PHONE,
    reducedMotion: "reduce",
    ...options,
  });
}
