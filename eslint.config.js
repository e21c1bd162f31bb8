import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";
import { hermesRules } from "./eslint.hermes.js";

// Each folder, with the folders that it may import.
const BASE = ["rules", "design", "constants"];
const LAYERS = {
  rules: [],
  design: [],
  constants: ["rules"],
  services: BASE,
  storage: [...BASE, "services"],
  context: [...BASE, "services", "storage"],
  hooks: [...BASE, "services", "storage", "context"],
  components: [...BASE, "services", "storage", "context", "hooks"],
  app: [...BASE, "services", "storage", "context", "hooks", "components"],
  server: ["rules"],
};
const TOOLING = ["dev", "test", "bench", "scripts"];
const FOLDERS = [...Object.keys(LAYERS), ...TOOLING];
const ENTRIES = ["index.js", "startApp.js"];
const APP_FOLDERS = Object.keys(LAYERS).filter((layer) => layer !== "server");

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: layer,
  from: FOLDERS.filter(
    (folder) => folder !== layer && !allowed.includes(folder),
  ),
}));

export default defineConfig([
  globalIgnores(["dist", "**/.expo", "test-results", "playwright-report"]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...zones,
            { target: ENTRIES, from: [...TOOLING, "server"] },
            {
              target: [...ENTRIES, ...APP_FOLDERS],
              from: "rules/zones.js",
              message:
                "Hermes has refused valid zones, so only the server works in them.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{server,dev,test,bench,scripts}/**", "*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...ENTRIES, `{${APP_FOLDERS}}/**/*.js`],
    ignores: ["**/*.web.js"],
    rules: hermesRules,
  },
  { files: ["test/screens/**"], languageOptions: { globals: globals.jest } },
]);
