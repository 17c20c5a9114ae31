import { ApiError } from "../../ApiError.js";
import { importJobs } from "../../models/importJobs.js";
import { createWorkerPool } from "../workerPool.js";
import { createPageFetcher } from "./fetchPage.js";
import { ImportFailure } from "./ImportFailure.js";
import { importRecipe } from "./importRecipe.js";

export const MAX_RUNNING_JOBS = 32;
const THREADS = 2;
const SWEEP_EVERY_MS = 5 * 60_000;

/** Runs this instance's import jobs. Pages are read on worker threads, which the deadline ends. */
export async function openImporter(db, settings, logger) {
  const jobs = importJobs(db);
  const fetchPage = createPageFetcher(settings.importAllowedAddresses);
  const workers = createWorkerPool(new URL("./importWorker.js", import.meta.url), {
    threads: THREADS,
    maxWaiting: MAX_RUNNING_JOBS,
  });
  const running = new Map();
  const logFault = (err) => logger.error({ err }, "Import fault");

  await jobs.deleteExpired();
  const sweep = setInterval(() => jobs.deleteExpired().catch(logFault), SWEEP_EVERY_MS).unref();

  async function run({ id, url }, profile, controller) {
    const { signal } = controller;
    const giveUp = () => controller.abort(new ImportFailure("timeout"));
    const deadline = setTimeout(giveUp, settings.importTimeoutMs);
    try {
      const draftRecipe = await importRecipe(url, {
        fetchPage: (address) => fetchPage(address, signal),
        readPage: (page) => workers.run("readPage", page, { signal }),
        convert: (extracted) => workers.run("convert", { extracted, profile }, { signal }),
        onStage: (stage) => jobs.advance(id, stage),
      });
      await jobs.advance(id, "ready", { draftRecipe });
    } catch (thrown) {
      const cause = signal.reason ?? thrown;
      const isExpected = cause instanceof ImportFailure;
      if (!isExpected) logFault(cause);
      await jobs.advance(id, "failed", { error: isExpected ? cause.code : "unreadable" });
    } finally {
      clearTimeout(deadline);
    }
  }

  return {
    find: jobs.find,

    /** Stores a queued job and gives it back at once; the work goes on after the reply. */
    start(url, profile) {
      if (running.size >= MAX_RUNNING_JOBS) {
        throw new ApiError(503, "busy", "Too many imports are under way. Try again in a moment.");
      }
      const controller = new AbortController();
      const created = jobs.create(url, settings.importTimeoutMs);
      const finished = created
        .then((job) => run(job, profile, controller))
        .catch(logFault)
        .finally(() => running.delete(controller));
      running.set(controller, finished);
      return created;
    },

    async close() {
      clearInterval(sweep);
      for (const controller of running.keys()) controller.abort(new ImportFailure("timeout"));
      await Promise.all(running.values());
      await workers.close();
    },
  };
}
