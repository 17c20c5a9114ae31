import { availableParallelism } from "node:os";
import { createWorkerPool } from "../workerPool.js";

/** bcryptjs is plain JavaScript: on the event loop, each sign-in would stall every lookup. */
export function openPasswords() {
  const threads = Math.min(4, Math.ceil(availableParallelism() / 2));
  const pool = createWorkerPool(new URL("./passwordWorker.js", import.meta.url), {
    threads,
    maxWaiting: threads * 50,
  });
  return {
    hash: (password) => pool.run("hash", { password }),
    matches: (password, passwordHash) => pool.run("matches", { password, passwordHash }),
    close: pool.close,
  };
}
