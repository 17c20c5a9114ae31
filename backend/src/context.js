import { openDatabase } from "./config/database.js";

/** Opens everything that lives as long as the server does; `close` releases it. */
export async function openContext(settings, logger) {
  const db = await openDatabase(settings);
  return {
    settings,
    logger,
    db,
    async close() {
      await db.destroy();
    },
  };
}
