import { mkdirSync } from "node:fs";
import path from "node:path";
import knex from "knex";

const MIGRATIONS = path.resolve(import.meta.dirname, "../../migrations");

export const isPostgres = (db) => db.client.dialect === "postgresql";

function postgresConfig(connectionString) {
  return {
    client: "pg",
    connection: { connectionString },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 8000,
  };
}

/** Knex prepares its SQL anew for each query, which costs as much as a product lookup itself. */
function reuseStatements(connection) {
  const statements = new Map();
  const prepare = connection.prepare.bind(connection);
  connection.prepare = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
}

function sqliteConfig(dataDir) {
  // The folder holds password hashes and the signing secret.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return {
    client: "better-sqlite3",
    connection: { filename: path.join(dataDir, "companion.sqlite") },
    useNullAsDefault: true,
    pool: {
      afterCreate(connection, done) {
        // WAL lets the server read while the product loader writes.
        connection.pragma("journal_mode = WAL");
        connection.pragma("foreign_keys = ON");
        reuseStatements(connection);
        done();
      },
    },
  };
}

/** Speeds SQLite's searches. Not for the loader, whose memory would grow with the file. */
export async function readThroughMemoryMap(db) {
  if (!isPostgres(db)) await db.raw(`pragma mmap_size = ${2 ** 31}`);
}

async function migrate(db) {
  if (!isPostgres(db)) return db.migrate.latest();
  // Knex's own lock lives in a table, which instances starting together would race to create.
  return db.transaction(async (lock) => {
    await lock.raw("select pg_advisory_xact_lock(hashtext(current_schema() || ' migrations'))");
    await db.migrate.latest();
  });
}

/** Connects to PostgreSQL or the SQLite file, and brings its tables up to date. */
export async function openDatabase({ databaseUrl, dataDir }) {
  const db = knex({
    ...(databaseUrl ? postgresConfig(databaseUrl) : sqliteConfig(dataDir)),
    migrations: { directory: MIGRATIONS },
    // Keeps e-mail addresses and searches out of error messages, and so out of the logs.
    compileSqlOnError: false,
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
