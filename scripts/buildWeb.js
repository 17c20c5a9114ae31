// Also npm's "prepare" step, so that a packed or git install carries the built app.
import { join } from "node:path";
import { precompress } from "./support/precompress.js";
import { EXPO, EXPO_ENV, MOBILE, run, TO_STDERR } from "./support/run.js";
import { whenChanged } from "./support/whenChanged.js";

const APP_FILES = [
  "src",
  "scripts",
  "App.js",
  "index.js",
  "app.config.js",
  "metro.config.js",
  "assets/icon.png",
];

const build = {
  inputs: [
    "package-lock.json",
    "core/src",
    "core/data",
    ...APP_FILES.map((file) => `mobile/${file}`),
  ],
  settings: Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
  stamp: "mobile/dist/.built",
};

if (!process.env.SKIP_WEB_BUILD) {
  whenChanged(build, () => {
    run(
      "Building the web app (about a minute the first time)",
      [EXPO, "export", "--platform", "web"],
      { cwd: MOBILE, env: EXPO_ENV, stdio: TO_STDERR },
    );
    precompress(join(MOBILE, "dist"));
  });
}
