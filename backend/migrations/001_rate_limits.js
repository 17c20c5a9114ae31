import { isPostgres } from "../src/config/database.js";

export async function up(db) {
  if (!isPostgres(db)) return;
  // Unlogged: counters aren't worth a disk flush on every request.
  await db.raw(`create unlogged table rate_limits (
    key text primary key,
    hits integer not null,
    resets_at timestamptz not null
  )`);
}

export const down = (db) => db.schema.dropTableIfExists("rate_limits");
