import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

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
            { target: ["index.js", "startApp.js"], from: TOOLING },
          ],
        },
      ],
    },
  },
  {
    files: ["{server,dev,test,bench,scripts}/**", "*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/screens/**"], languageOptions: { globals: globals.jest } },
]);
