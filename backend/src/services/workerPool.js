import { Piscina } from "piscina";
import { ApiError } from "../ApiError.js";

const IDLE_MS = 10 * 60_000;

/**
 * Runs a module's exports off the event loop. Threads start on first use and end when idle.
 * Work beyond `maxWaiting` is refused at once, since its caller would give up before its turn.
 */
export function createWorkerPool(moduleUrl, { threads, maxWaiting }) {
  const pool = new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_MS,
  });
  let unfinished = 0;

  return {
    async run(name, input, options) {
      if (unfinished >= threads + maxWaiting) {
        throw new ApiError(503, "busy", "The server is busy. Try again in a moment.");
      }
      unfinished += 1;
      try {
        return await pool.run(input, { name, ...options });
      } finally {
        unfinished -= 1;
      }
    },
    close: () => pool.destroy(),
  };
}
