import { openDatabase, readThroughMemoryMap } from "./config/database.js";
import { openPasswords } from "./services/accounts/passwords.js";
import { openTokens } from "./services/accounts/tokens.js";
import { openImporter } from "./services/import/importer.js";
import { openPhotos } from "./services/photos/photos.js";

/** Opens everything that lives as long as the server does; `close` releases it. */
export async function openContext(settings, logger) {
  const db = await openDatabase(settings);
  await readThroughMemoryMap(db);
  const tokens = await openTokens(db, settings);
  const passwords = openPasswords();
  const photos = openPhotos();
  const importer = await openImporter(db, settings, logger);
  return {
    settings,
    logger,
    db,
    tokens,
    passwords,
    photos,
    importer,
    async close() {
      await importer.close();
      await photos.close();
      await passwords.close();
      await db.destroy();
    },
  };
}
