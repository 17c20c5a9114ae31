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

  app.use(logRequests(logger));
  app.use(securityHeaders());
  app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ["Retry-After"], maxAge: 7200 }));
  app.use(compression());
  app.use(express.json({ limit: "16kb" }));

  app.use(healthRoutes(context));
  app.use(authRoutes(context));
  app.use(importRoutes(context));
  app.use(productRoutes(context));
  app.use(mediaRoutes(context));

  app.use(serveWebApp(settings.webDir));
  app.use(refuseUnknownPath);
  app.use(answerErrors(logger));
  return app;
}
