import { createHash } from "node:crypto";

const COUNT_HIT = `
  insert into rate_limits as counter (key, hits, resets_at)
  values (?, 1, now() + ? * interval '1 millisecond')
  on conflict (key) do update set
    hits = case when counter.resets_at > now() then counter.hits + 1 else 1 end,
    resets_at = case when counter.resets_at > now() then counter.resets_at else excluded.resets_at end
  returning hits, resets_at`;

/** A store for express-rate-limit in PostgreSQL, so that all instances count together. */
export function sharedCounters(db, name, windowMs) {
  const rowKey = (key) => createHash("sha256").update(`${name} ${key}`).digest("base64url");
  const row = (key) => db("rate_limits").where({ key: rowKey(key) });
  let nextSweep = 0;

  async function sweepWhenDue() {
    if (Date.now() < nextSweep) return;
    nextSweep = Date.now() + windowMs;
    await db("rate_limits").where("resets_at", "<", db.fn.now()).delete();
  }

  return {
    prefix: name,
    async increment(key) {
      await sweepWhenDue();
      const { rows } = await db.raw(COUNT_HIT, [rowKey(key), windowMs]);
      return { totalHits: rows[0].hits, resetTime: rows[0].resets_at };
    },
    async decrement(key) {
      await row(key).where("hits", ">", 0).decrement("hits");
    },
    async resetKey(key) {
      await row(key).delete();
    },
  };
}
