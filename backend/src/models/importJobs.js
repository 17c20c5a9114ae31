import { randomUUID } from "node:crypto";

const LIFETIME_MS = 60 * 60_000;
const FINISHED = ["ready", "failed"];

const asJob = ({ id, url, status, error = null, draft_recipe = null }) => ({
  id,
  url,
  status,
  error,
  draftRecipe: JSON.parse(draft_recipe),
});

export function importJobs(db) {
  const unfinished = (id) => db("import_jobs").where({ id }).whereNotIn("status", FINISHED);

  async function find(id) {
    const row = await db("import_jobs").where({ id }).where("expires_at", ">", Date.now()).first();
    if (!row) return null;
    if (FINISHED.includes(row.status) || Number(row.deadline) > Date.now()) return asJob(row);
    // Whoever reads an overdue job fails it, since the instance that ran it may be gone.
    await unfinished(id).update({ status: "failed", error: "timeout" });
    return find(id);
  }

  return {
    find,

    async create(url, timeoutMs) {
      const now = Date.now();
      const row = {
        id: randomUUID(),
        url,
        status: "queued",
        deadline: now + timeoutMs,
        expires_at: now + LIFETIME_MS,
      };
      await db("import_jobs").insert(row);
      return asJob(row);
    },

    /** Does nothing to a finished or overdue job, so a late result is ignored. */
    async advance(id, status, { error = null, draftRecipe = null } = {}) {
      await unfinished(id)
        .where("deadline", ">", Date.now())
        .update({ status, error, draft_recipe: draftRecipe && JSON.stringify(draftRecipe) });
    },

    deleteExpired: () => db("import_jobs").where("expires_at", "<=", Date.now()).delete(),
  };
}
