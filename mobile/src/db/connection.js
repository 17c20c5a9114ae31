import { openDatabaseAsync } from "expo-sqlite";
import { migrations } from "./migrations/index.js";

const FILE_NAME = "companion.db";

export class NewerDatabaseError extends Error {}

let database = null;
let queue = Promise.resolve();

async function open() {
  const opened = await openDatabaseAsync(FILE_NAME);
  await opened.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
  const { user_version: applied } = await opened.getFirstAsync("PRAGMA user_version");
  if (applied > migrations.length) throw new NewerDatabaseError();
  if (applied < migrations.length) {
    const steps = [...migrations.slice(applied), `PRAGMA user_version = ${migrations.length}`];
    await opened.withTransactionAsync(() => opened.execAsync(steps.join(";\n")));
  }
  return opened;
}

/** Runs `work(database)` after all earlier work: overlapping transactions corrupt each other. */
export function withDatabase(work) {
  const result = queue.then(async () => work((database ??= await open())));
  // The caller gets the failure; the queue only has to move on.
  queue = result.catch(() => {});
  return result;
}

/** Runs `work(database)` as one transaction: all of it is stored, or none. */
export function inTransaction(work) {
  return withDatabase((opened) => opened.withTransactionAsync(() => work(opened)));
}
