import { once } from "node:events";
import { Worker } from "node:worker_threads";

const WORKER = new URL("./exportWorker.js", import.meta.url);

/**
 * Each row of an export as `{ line, product, skip }`. Reading costs as much as saving, so another
 * thread reads while this one saves.
 */
export async function* exportRows(source) {
  const worker = new Worker(WORKER, {
    workerData: source,
    resourceLimits: { maxYoungGenerationSizeMb: 16 },
  });
  try {
    const [groups] = await once(worker, "message");
    for await (const group of groups) yield* group;
  } finally {
    await worker.terminate();
  }
}
