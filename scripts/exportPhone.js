import { EXPO, EXPO_ENV, MOBILE, run } from "./support/run.js";

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const platforms = ["--platform", "android", "--platform", "ios"];

run(
  "Exporting the Android and iOS bundles",
  [EXPO, "export", ...platforms, "--output-dir", ".expo/bundles", ...bytecode],
  { cwd: MOBILE, env: EXPO_ENV },
);
