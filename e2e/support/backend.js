import { spawn } from "node:child_process";
import { once } from "node:events";
import { ROOT } from "../../scripts/support/run.js";

/** Starts the real server on a free loopback port. */
export async function startBackend(dataDir, env) {
  const server = spawn(process.execPath, ["backend/server.js"], {
    cwd: ROOT,
    env: {
      ...process.env,
      PORT: "0",
      DATA_DIR: dataDir,
      DATABASE_URL: "",
      LOG_LEVEL: "error",
      RATE_LIMIT_SCALE: "1000",
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const ended = once(server, "exit");
  const url = await new Promise((resolve, reject) => {
    server.stdout.on("data", (output) => {
      const [address] = /http:\/\/localhost:\d+/.exec(output) ?? [];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error("The server stopped before it listened.")));
  });
  return {
    url,
    dataDir,
    async stop() {
      server.kill("SIGKILL");
      await ended;
    },
  };
}
