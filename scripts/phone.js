import { spawn } from "node:child_process";
import { EXPO, EXPO_ENV, MOBILE, ROOT, run } from "./support/run.js";

const PORT = process.env.PORT ?? "4000";

// The phone reaches the API over the local network, on the host that serves it the app.
const backend = spawn(process.execPath, ["backend/server.js"], {
  cwd: ROOT,
  env: { HOST: "0.0.0.0", ...process.env, PORT },
  stdio: ["ignore", "inherit", "inherit"],
});
backend.unref();
process.on("exit", () => backend.kill());

run(
  "Starting Expo: scan the code with a phone on the same network",
  [EXPO, "start", ...process.argv.slice(2)],
  {
    cwd: MOBILE,
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_PORT: PORT },
  },
);
