import { existsSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run, TO_STDERR } from "./support/run.js";
import { whenChanged } from "./support/whenChanged.js";

const stamp = "node_modules/.installed";
const env = {
  // Sentry's upload tool is not used here, and its download fails behind a firewall.
  SENTRYCLI_SKIP_DOWNLOAD: "1",
  SKIP_WEB_BUILD: "1",
};

// What was installed by hand needs only a check, where `npm ci` would start over.
const exists = (path) => existsSync(join(ROOT, path));
const wasInstalledByHand = exists("node_modules/.package-lock.json") && !exists(stamp);
const command = wasInstalledByHand ? ["install", "--no-save"] : ["ci"];

whenChanged({ inputs: ["package-lock.json"], settings: process.versions.modules, stamp }, () =>
  run(
    "Installing dependencies (a few minutes, once)",
    // A dry run of `npm pack` still has to build.
    [process.env.npm_execpath, ...command, "--include=dev", "--no-dry-run"],
    { env, stdio: TO_STDERR },
  ),
);
