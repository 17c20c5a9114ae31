const path = require("node:path");
const preset = require("jest-expo/jest-preset");

const modules = path.join(__dirname, "../node_modules");
const [untransformed, ...alsoUntransformed] = preset.transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  globalSetup: "./scripts/ensureArtwork.js",
  setupFilesAfterEnv: ["./test/support/setup.js"],
  testMatch: ["<rootDir>/test/**/*.test.js"],
  // The first test of a file also waits for Babel.
  testTimeout: 180_000,
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$": `${modules}/lucide-react-native/dist/cjs/icons/$1.js`,
    "^axios$": `${modules}/axios/dist/node/axios.cjs`,
  },
  transformIgnorePatterns: [
    untransformed.replace("(?!(", "(?!(@shopify/flash-list|@notifee|"),
    ...alsoUntransformed,
  ],
};
