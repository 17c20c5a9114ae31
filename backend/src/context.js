import { openDatabase } from "./config/database.js";
import { openPasswords } from "./services/accounts/passwords.js";
import { openTokens } from "./services/accounts/tokens.js";

/** Opens everything that lives as long as the server does; `close` releases it. */
export async function openContext(settings, logger) {
  const db = await openDatabase(settings);
  const tokens = await openTokens(db, settings);
  const passwords = openPasswords();
  return {
    settings,
    logger,
    db,
    tokens,
    passwords,
    async close() {
      await passwords.close();
      await db.destroy();
    },
  };
}
