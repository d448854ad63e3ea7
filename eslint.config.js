import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const LOCATION_PACKAGES = ["expo-location", "expo-task-manager"].map((name) => ({
  name,
  message: "Only services/location may use the device's location.",
}));

/** Imports run one way: files under `folder` may not import the `above` layers. */
function layer(folder, above, paths = []) {
  const patterns = [{ regex: `^\\..*/(${above.join("|")})/`, message: "Imports run one way." }];
  return {
    files: [`${folder}/**`],
    rules: { "no-restricted-imports": ["error", { paths, patterns }] },
  };
}

const APP_LAYERS_ABOVE_SERVICES = ["navigation", "screens", "components", "hooks", "store"];

// Node has these, so only a phone would show that Hermes does not.
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "supportedValuesOf" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "RelativeTimeFormat" },
].map((entry) => ({ ...entry, message: "Hermes does not have this." }));

export default defineConfig([
  globalIgnores(["frontend/dist", "frontend/ios", "frontend/android", ".cache", "test-results"]),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["backend/**", "scripts/**", "bench/**", "e2e/**", "domain/tests/**", "*.js"],
    languageOptions: { globals: globals.node },
  },
  // Callbacks given to Playwright run in the page.
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["frontend/**"],
    extends: [expo],
    rules: {
      "no-restricted-imports": ["error", { paths: LOCATION_PACKAGES }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["domain/**", "frontend/src/**", "frontend/App.js"],
    ignores: ["**/tests/**"],
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  {
    files: ["frontend/src/**"],
    ignores: ["frontend/src/theme/**", "**/tests/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours come from theme/tokens.js.",
        },
      ],
    },
  },
  layer("frontend/src/screens", ["navigation"], LOCATION_PACKAGES),
  layer("frontend/src/components", ["navigation", "screens"], LOCATION_PACKAGES),
  layer("frontend/src/hooks", ["navigation", "screens", "components"], LOCATION_PACKAGES),
  layer("frontend/src/store", ["navigation", "screens", "components", "hooks"], LOCATION_PACKAGES),
  layer("frontend/src/services", APP_LAYERS_ABOVE_SERVICES, LOCATION_PACKAGES),
  layer("frontend/src/services/location", APP_LAYERS_ABOVE_SERVICES),
  layer("backend/app/api/routes", ["db"]),
  layer("backend/app/services", ["api"]),
  layer("backend/app/db", ["api", "services"]),
  {
    files: ["domain/**"],
    ignores: ["domain/tests/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(node:|react|expo)|/(frontend|backend)/", message: "The domain is pure." },
          ],
        },
      ],
    },
  },
  {
    files: ["frontend/src/tests/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { "no-restricted-imports": "off" },
  },
]);
