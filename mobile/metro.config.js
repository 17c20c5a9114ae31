const { getDefaultConfig } = require("expo/metro-config");
const ensureArtwork = require("./scripts/ensureArtwork.js");

ensureArtwork();

const config = getDefaultConfig(__dirname);
// SQLite and the barcode reader are WebAssembly in the web build.
config.resolver.assetExts.push("wasm");
// These settings are compiled into the code, so a change must not reuse the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
);

module.exports = config;
