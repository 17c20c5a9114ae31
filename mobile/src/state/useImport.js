import { IMPORT_TIMEOUT_MS } from "@companion/core/recipes/drafts";
import { useEffect, useRef, useState } from "react";
import { fetchImportJob, startImportJob } from "../api/imports.js";
import { isOnline } from "../services/connectivity.js";
import { profileSetting } from "./profile.js";

const POLL_EVERY_MS = 300;

const failed = (error) => ({ status: "failed", error });
const pause = () => new Promise((resolve) => setTimeout(resolve, POLL_EVERY_MS));

async function followJob(url, signal, onProgress) {
  if (!(await isOnline())) return failed("offline");
  const { strictness, dairyFree } = profileSetting.value();
  let job = await startImportJob({ url, strictness, dairyFree }, signal);
  while (job.status !== "ready" && job.status !== "failed" && !signal.aborted) {
    onProgress(job);
    await pause();
    job = await fetchImportJob(job.id, signal);
  }
  return job;
}

/**
 * One screen's import. `job` is null until it starts and after `cancel`. `run(url)` resolves to
 * the draft, or to null if there is none within the time limit.
 */
export function useImport() {
  const [job, setJob] = useState(null);
  const endWith = useRef(null);
  useEffect(() => () => endWith.current?.(null), []);

  async function run(url) {
    const requests = new AbortController();
    let deadline;
    setJob({ status: "queued" });
    // The first of reply, deadline and cancelling settles it, so a late reply changes nothing.
    const ended = await new Promise((end) => {
      endWith.current = end;
      deadline = setTimeout(() => end(failed("timeout")), IMPORT_TIMEOUT_MS);
      followJob(url, requests.signal, setJob).then(end, ({ code }) => end(failed(code)));
    });
    clearTimeout(deadline);
    requests.abort();
    setJob(ended);
    const draft = ended?.draftRecipe;
    return draft ? { ...draft, source: "imported", sourceUrl: draft.sourceUrl ?? url } : null;
  }

  return { job, run, cancel: () => endWith.current(null) };
}
