import { IMPORT_TIMEOUT_MS, importJobSchema } from "@companion/core/recipes/drafts";
import { callApi } from "./client.js";

const callForJob = (options) =>
  callApi({ ...options, timeout: IMPORT_TIMEOUT_MS, reply: importJobSchema });

export const startImportJob = (data, signal) =>
  callForJob({ method: "post", url: "/import", data, signal });

export const fetchImportJob = (id, signal) =>
  callForJob({ url: `/import/${encodeURIComponent(id)}`, signal });
