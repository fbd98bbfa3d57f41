import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

/** Forbids imports by pattern in some files. Later entries replace earlier ones for a file. */
const forbid = (files, regex, message) => ({
  files,
  ignores: ["**/test/**"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

const layers = (...names) => `^(@|(\\.\\./)*\\.\\.)/(${names.join("|")})(/|$)`;
const AXIOS = "^axios$";

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/", "test-results/"] },
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/resolver": { typescript: { project: "mobile/jsconfig.json" } } },
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // These two mistake CommonJS packages for ES modules with named exports.
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["backend/**", "bench/**", "e2e/**", "scripts/**", "**/test/**", "**/*.config.*js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/test/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright's fixtures call a function named `use`, which is not React's.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },

  {
    // Node and browsers have these, so nothing but a phone would show the crash.
    files: ["rules/src/**", "mobile/**"],
    ignores: ["**/test/**", "**/*.web.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy"].map((property) => ({ property, message: "Hermes lacks it." })),
      ],
    },
  },

  forbid(
    ["rules/src/**"],
    "^(?!\\.|joi$|papaparse$|date-fns(/|$))",
    "Rules are pure: they take the time, the zone and ids as arguments.",
  ),

  forbid(
    ["backend/src/{routes,controllers}/**"],
    layers("repositories", "database"),
    "Reach the database through a service.",
  ),
  forbid(
    ["backend/src/services/**"],
    `${layers("routes", "controllers", "middlewares")}|^express$`,
    "Services know nothing of HTTP.",
  ),
  forbid(
    ["backend/src/repositories/**"],
    layers("routes", "controllers", "middlewares", "services"),
    "Repositories hold SQL only.",
  ),

  forbid(["mobile/**"], AXIOS, "Only api/ talks HTTP."),
  forbid(
    ["mobile/{screens,navigation}/**"],
    `${AXIOS}|${layers("sync", "api", "runtime")}`,
    "Screens reach data through hooks.",
  ),
  forbid(
    ["mobile/components/**"],
    `${AXIOS}|${layers("sync", "api", "runtime", "screens", "hooks/queries")}`,
    "Components take their data as props.",
  ),
  forbid(
    ["mobile/hooks/**"],
    `${AXIOS}|${layers("api", "screens", "navigation")}`,
    "Hooks sit between the screens and the runtime.",
  ),
  forbid(
    ["mobile/{runtime,utils}/**"],
    `${AXIOS}|${layers("api", "hooks", "components", "screens", "navigation", "contexts")}`,
    "This also runs with no screen, so it imports nothing from the layers that draw one.",
  ),
  forbid(
    ["mobile/platform/**"],
    `${AXIOS}|${layers("api", "runtime", "hooks", "components", "screens", "navigation")}`,
    "platform/ wraps device libraries for the layers above it.",
  ),
  forbid(
    ["mobile/sync/**"],
    `${AXIOS}|^(react|expo|@/)|${layers("platform", "runtime", "hooks", "screens", "components")}`,
    "sync/ has no React, and is handed what it needs from the platform.",
  ),
  forbid(
    ["mobile/api/**"],
    `^(react|expo|@/)|${layers("sync", "platform", "runtime", "hooks", "screens", "components")}`,
    "api/ is the lowest layer.",
  ),
]);
