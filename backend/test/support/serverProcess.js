import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const SERVER = path.resolve(import.meta.dirname, "../../server.js");

/** Runs server.js on a free port. `stop` sends SIGTERM and gives the exit code. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [SERVER], {
    env: { ...process.env, PORT: "0", HOST: "127.0.0.1", DATABASE_URL: "", ...env },
  });
  const closed = once(child, "close");
  let startLog = "";
  let port;

  await new Promise((resolve, reject) => {
    const read = (chunk) => {
      if (port) return;
      startLog += chunk;
      port = /http:\/\/localhost:(\d+)/.exec(startLog)?.[1];
      if (port) resolve();
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    closed.then(([code]) => reject(new Error(`Exit ${code}: ${startLog}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    startLog,
    async stop() {
      child.kill("SIGTERM");
      return (await closed)[0];
    },
  };
}
