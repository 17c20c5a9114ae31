import { ApiError } from "../ApiError.js";

export function reportHealth({ db, logger }) {
  return async (_req, res) => {
    res.set("Cache-Control", "no-store");
    try {
      await db.raw("select 1");
    } catch (error) {
      logger.error({ err: error }, "The database did not answer");
      throw new ApiError(503, "database_unavailable", "The server can't reach its database.");
    }
    res.json({ status: "ok" });
  };
}
