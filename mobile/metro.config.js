const { getDefaultConfig } = require("expo/metro-config");
const ensureArtwork = require("./scripts/ensureArtwork.js");

ensureArtwork();

const config = getDefaultConfig(__dirname);
// SQLite and the barcode reader are WebAssembly in the web build.
config.resolver.assetExts.push("wasm");

module.exports = config;
