// expo-sqlite's interface over a real SQLite, so that tests run the app's own SQL.
import Database from "better-sqlite3";

let database = new Database(":memory:");

export const storage = {
  /** Awaited before each write: a test makes it slow, or makes it throw. */
  beforeWrite: null,
  /** Starts again, empty or from the bytes of a database file. */
  reset(bytes = ":memory:") {
    database = new Database(bytes);
    storage.beforeWrite = null;
  },
  rows: (sql) => JSON.parse(JSON.stringify(database.prepare(sql).all())),
  exec: (sql) => database.exec(sql),
  bytes: () => database.serialize(),
};

const connection = {
  execAsync: async (sql) => storage.exec(sql),
  getAllAsync: async (sql) => storage.rows(sql),
  getFirstAsync: async (sql) => storage.rows(sql)[0],
  async runAsync(sql, ...parameters) {
    await storage.beforeWrite?.(sql);
    database.prepare(sql).run(...parameters);
  },
  async withTransactionAsync(work) {
    database.exec("BEGIN");
    try {
      await work();
      database.exec("COMMIT");
    } catch (error) {
      database.exec("ROLLBACK");
      throw new Error(error.message);
    }
  },
};

export const openDatabaseAsync = async () => connection;
