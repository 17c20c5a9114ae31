import { spawnSync } from "node:child_process";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "../..");
export const MOBILE = join(ROOT, "mobile");
export const EXPO = join(ROOT, "node_modules/expo/bin/cli");
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
/** For the steps of `npm pack`, which keeps standard output for the name of its file. */
export const TO_STDERR = ["ignore", process.stderr, process.stderr];

/** Runs a Node script under a heading, and ends this process if it fails. */
export function run(heading, args, { cwd = ROOT, env, stdio = "inherit" } = {}) {
  console.error(`\n▸ ${heading}`);
  const { status } = spawnSync(process.execPath, args, {
    cwd,
    stdio,
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
