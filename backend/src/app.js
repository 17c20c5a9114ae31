import compression from "compression";
import cors from "cors";
import express from "express";
import { answerErrors, refuseUnknownPath } from "./middleware/answerErrors.js";
import { logRequests } from "./middleware/logRequests.js";
import { securityHeaders, serveWebApp } from "./middleware/webApp.js";
import { authRoutes } from "./routes/auth.routes.js";
import { healthRoutes } from "./routes/health.routes.js";
import { importRoutes } from "./routes/import.routes.js";
import { mediaRoutes } from "./routes/media.routes.js";
import { productRoutes } from "./routes/products.routes.js";

/** Builds the Express app from what `openContext` gives. Each route declares its own rate limit. */
export function createApp(context) {
  const { settings, logger } = context;
  const app = express();
  app.set("trust proxy", settings.trustProxy);
  // API answers are too small for a hash of each to pay. The web build's files keep their tags.
  app.disable("etag");

  app.use(logRequests(logger));
  app.use(securityHeaders());
  app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ["Retry-After"], maxAge: 7200 }));
  app.use(compression());
  app.use(express.json({ limit: "16kb" }));

  // The busiest comes first: each router that a request passes costs a turn of the event loop.
  app.use(productRoutes(context));
  app.use(healthRoutes(context));
  app.use(authRoutes(context));
  app.use(importRoutes(context));
  app.use(mediaRoutes(context));

  app.use(serveWebApp(settings.webDir));
  app.use(refuseUnknownPath);
  app.use(answerErrors(logger));
  return app;
}
