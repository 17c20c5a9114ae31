import { rateLimit } from "express-rate-limit";
import { ApiError } from "../ApiError.js";
import { isPostgres } from "../config/database.js";
import { sharedCounters } from "../models/rateLimits.js";

/**
 * Allows each client address `limit` requests in `minutes`. Other options go to express-rate-limit.
 * SQLite serves one instance, which counts in memory. `perInstance` does so on PostgreSQL too,
 * for a request that costs no more than a shared count would.
 */
export function limitRequests({ db, settings }, { name, limit, minutes, perInstance, ...options }) {
  const windowMs = minutes * 60_000;
  return rateLimit({
    windowMs,
    limit: limit * settings.rateLimitScale,
    store: isPostgres(db) && !perInstance ? sharedCounters(db, name, windowMs) : undefined,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_req, _res, next) =>
      next(new ApiError(429, "rate_limited", "Too many requests. Wait a while and try again.")),
    ...options,
  });
}
