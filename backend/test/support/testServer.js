import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import supertest from "supertest";
import { createApp } from "../../src/app.js";
import { createLogger } from "../../src/config/logger.js";
import { readSettings } from "../../src/config/settings.js";
import { openContext } from "../../src/context.js";

const { TEST_DATABASE_URL } = process.env;
const cleanups = new WeakMap();

/** Options for a test of something that only PostgreSQL does. */
export const postgresOnly = { skip: !TEST_DATABASE_URL && "needs TEST_DATABASE_URL" };

/** Like `t.after`, but last in, first out: a server closes before its database is dropped. */
export function onEnd(t, cleanup) {
  if (!cleanups.has(t)) {
    cleanups.set(t, []);
    t.after(async () => {
      for (const step of cleanups.get(t)) await step();
    });
  }
  cleanups.get(t).unshift(cleanup);
}

export function scratchDir(t) {
  const dir = mkdtempSync(path.join(tmpdir(), "companion-"));
  onEnd(t, () => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

async function runSql(sql) {
  const client = new pg.Client(TEST_DATABASE_URL);
  if (!/(^|[_-])test($|[_-])/.test(client.database)) {
    throw new Error('TEST_DATABASE_URL must name a test database, such as "companion_test".');
  }
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** The environment for an empty database of this test's own: a SQLite folder or a schema. */
export async function freshDatabase(t) {
  const env = { DATA_DIR: scratchDir(t), DATABASE_URL: "" };
  if (!TEST_DATABASE_URL) return env;
  const schema = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(`create schema ${schema}`);
  onEnd(t, () => runSql(`drop schema ${schema} cascade`));
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set("options", `--search_path=${schema}`);
  return { ...env, DATABASE_URL: url.href };
}

/**
 * Starts the app on a free loopback port until the test ends.
 * Pass another server's `env` to share its database; `settings` overrides checked settings.
 */
export async function startServer(t, { env: given = {}, settings: overrides } = {}) {
  const env = given.DATA_DIR ? given : { ...(await freshDatabase(t)), ...given };
  const settings = { ...readSettings(env), ...overrides };
  const logs = [];
  const logger = createLogger(settings, { write: (line) => logs.push(line) });
  const context = await openContext(settings, logger);
  const server = createApp(context).listen(0, "127.0.0.1");
  await once(server, "listening");
  onEnd(t, async () => {
    server.close();
    server.closeAllConnections();
    await context.close();
  });
  return { api: supertest(server), db: context.db, context, env, logs };
}
