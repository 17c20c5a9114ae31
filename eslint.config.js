import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});
const layers = (...names) => ({
  regex: `^\\.\\.?/(.*/)?(${names.join("|")})/`,
  message: "Imports run one way; see docs/architecture.md.",
});
const sql = { group: ["expo-sqlite"], message: "SQL lives in src/db." };
const http = { group: ["axios"], message: "HTTP lives in src/api." };
const wholeLibraries = {
  regex: "^(lucide-react-native|date-fns|zod)$",
  message: "Import a single icon, a single date function or zod/v3, to keep the bundle small.",
};
const wholeCore = {
  regex: "^@companion/core$",
  message: "Import one area of core, so that the first screen loads only what it needs.",
};
const appLayer = (folders, ...patterns) =>
  forbid(
    folders.map((folder) => `mobile/src/${folder}/**`),
    layers("backend", "core"),
    wholeLibraries,
    wholeCore,
    ...patterns,
  );

const notInHermes = "The phone's engine, Hermes, lacks this.";
const hermesRules = {
  "no-restricted-properties": [
    "error",
    { property: "toSorted", message: notInHermes },
    { object: "Object", property: "groupBy", message: notInHermes },
    { object: "Map", property: "groupBy", message: notInHermes },
  ],
  "no-restricted-syntax": [
    "error",
    { selector: "Literal[regex.flags=/v/]", message: notInHermes },
    {
      selector:
        "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]" +
        "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])",
      message: notInHermes,
    },
  ],
};

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/", "mobile/assets/"]),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { ignores: ["core/src/**", "mobile/src/**"], languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["core/src/**"], languageOptions: { globals: { URL: "readonly" } } },
  {
    files: ["mobile/**"],
    extends: [expo],
    // These parse every imported package, which is slow; the bundle exports catch the same faults.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": ["error", { ignore: ["/assets/artwork/"] }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  { languageOptions: { ecmaVersion: "latest" } },
  { files: ["core/src/**", "mobile/src/**"], rules: hermesRules },

  forbid(["core/src/**"], layers("mobile", "backend"), wholeLibraries, {
    regex: "^(node:|react|expo|axios)",
    message: "Core is pure: no I/O and no UI.",
  }),
  forbid(["backend/**"], layers("mobile")),
  appLayer(["navigation"], layers("db", "api"), sql, http),
  appLayer(["screens"], layers("navigation", "db", "api"), sql, http),
  appLayer(["components"], layers("navigation", "screens", "db", "api"), sql, http),
  appLayer(["state"], layers("navigation", "screens", "components"), sql, http),
  appLayer(["db"], layers("navigation", "screens", "components", "state", "api"), http),
  appLayer(["api"], layers("navigation", "screens", "components", "state", "db"), sql),
  appLayer(
    ["services", "theme", "i18n"],
    layers("navigation", "screens", "components", "state"),
    sql,
    http,
  ),
);
