import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { createApp } from "../app.js";
import { loadEnvironment } from "../config/envFile.js";
import { createLogger } from "../config/logger.js";
import { readSettings } from "../config/settings.js";
import { openContext } from "../context.js";
import { hasProducts } from "../models/products/index.js";
import { LOAD_ALL_PRODUCTS } from "./usage.js";

const SHUTDOWN_GRACE_MS = 8000;

async function warnOfGaps({ db, settings }) {
  if (!existsSync(path.join(settings.webDir, "index.html"))) {
    console.log(`No web build in ${settings.webDir}, so only the API is served.`);
  }
  if (!(await hasProducts(db))) console.log(`No products are loaded. Run: ${LOAD_ALL_PRODUCTS}`);
}

/** Lets requests under way finish, then closes every connection. */
async function drain(server) {
  server.close();
  // A keep-alive connection turns idle only once its last answer is sent.
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server, "close");
  clearInterval(idle);
  clearTimeout(deadline);
}

export async function serve() {
  const settings = readSettings(loadEnvironment());
  const context = await openContext(settings, createLogger(settings));
  await warnOfGaps(context);

  const server = createApp(context).listen(settings.port, settings.host);
  // Longer than a proxy's usual 60 s, so that it never reuses a connection we are closing.
  server.keepAliveTimeout = 65_000;
  server.requestTimeout = 120_000;
  await once(server, "listening");
  // The listeners stay on, because npm passes on a Ctrl-C that the terminal has already sent.
  const stopAsked = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  console.log(`Gluten-Free Companion is running at http://localhost:${server.address().port}`);

  await stopAsked;
  await drain(server);
  await context.close();
}
