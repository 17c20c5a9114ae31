import serveCompressed from "express-static-gzip";
import helmet from "helmet";

// Expo names a built file after its content: index-HASH.js, font.HASH.ttf, icon.HASH@2x.png.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.gz)?$/;

/** Helmet's headers, loosened only for the web build's wasm, worker and in-memory pictures. */
export function securityHeaders() {
  const ownOrInMemory = ["'self'", "data:", "blob:"];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        imgSrc: ownOrInMemory,
        connectSrc: ownOrInMemory,
        upgradeInsecureRequests: null,
      },
    },
  });
}

export function serveWebApp(webDir) {
  return serveCompressed(webDir, {
    serveStatic: {
      setHeaders(res, file) {
        const forever = "public, max-age=31536000, immutable";
        res.setHeader("Cache-Control", HASHED_NAME.test(file) ? forever : "no-cache");
      },
    },
  });
}
