const { execFileSync } = require("node:child_process");

/** Metro and jest both call this first, so no command can miss the generated pictures. */
module.exports = function ensureArtwork() {
  execFileSync(process.execPath, [require.resolve("./drawArtwork.mjs")], { stdio: "inherit" });
};
