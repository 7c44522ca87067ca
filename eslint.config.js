const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");

const APP_FILES = ["index.tsx", "app/**", "src/**"];
const TEST_FILES = ["test/**", "**/__tests__/**"];

/** The first matching pattern decides a file's layer. */
const LAYERS = [
  { type: "entry", pattern: "index.tsx" },
  { type: "root", pattern: ["src/AppRoot.tsx", "src/startup/**"] },
  { type: "layout", pattern: "app/**/_layout.tsx" },
  { type: "route", pattern: "app/**" },
  { type: "feature-service", pattern: "src/features/*/services/**", capture: ["feature"] },
  { type: "feature-helper", pattern: "src/features/*/helpers/**", capture: ["feature"] },
  { type: "feature-ui", pattern: "src/features/*/**", capture: ["feature"] },
  { type: "shared", pattern: "src/shared/**" },
  { type: "native", pattern: "src/services/native/**" },
  { type: "database", pattern: "src/services/db/**" },
  { type: "service", pattern: "src/services/*" },
  { type: "i18n", pattern: "src/i18n/**" },
  { type: "domain", pattern: "src/domain/**" },
  { type: "tooling", pattern: ["dev/**", "test/**", "scripts/**"] },
].map((layer) => ({ ...layer, mode: "full" }));

const inSameFeature = (type) => ({ type, captured: { feature: "{{ from.captured.feature }}" } });

/** What each layer may import. Nothing may import "tooling", and only the entry imports "native". */
const ALLOWED_IMPORTS = {
  entry: ["root", "native"],
  root: ["root", "feature-ui", "shared", "service"],
  layout: ["feature-ui", "shared"],
  route: ["feature-ui", "shared"],
  "feature-ui": [
    inSameFeature("feature-ui"),
    inSameFeature("feature-helper"),
    "feature-service",
    "shared",
    "service",
    "domain",
  ],
  "feature-service": [inSameFeature("feature-helper"), "feature-service", "service", "domain"],
  "feature-helper": [inSameFeature("feature-helper"), "shared", "service", "domain"],
  shared: ["shared", "service", "i18n", "domain"],
  native: ["native", "database", "service", "domain"],
  database: ["database", "service", "domain"],
  service: ["service", "domain"],
  i18n: ["i18n", "domain"],
  domain: ["domain"],
};

const forbidGlobals = (names, message) => names.map((name) => ({ name, message }));

const FORBIDDEN_GLOBALS = [
  ...forbidGlobals(
    ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator", "global", "globalThis"],
    "The app has no network code.",
  ),
  ...forbidGlobals(["window", "document", "localStorage"], "Browser APIs belong in dev/."),
];

const FORBIDDEN_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
].map((api) => ({ ...api, message: "Hermes does not have it." }));

const FORBIDDEN_SYNTAX = [
  {
    selector: "CallExpression[callee.property.name='transaction'] > :function[async=true]",
    message: "An async transaction callback does not roll back. Use a synchronous one.",
  },
  {
    selector: "Identifier[name=/^(download|upload)(File)?Async$|^create(Download|Upload)Task$/]",
    message: "The app has no network code.",
  },
  { selector: "Literal[value='web']", message: "Code for the browser belongs in dev/." },
];

const CLOCK_READ = {
  selector: [
    "NewExpression[callee.name='Date'][arguments.length=0]",
    "CallExpression[callee.name='dayjs'][arguments.length=0]",
    "MemberExpression[object.name='Date'][property.name='now']",
  ].join(", "),
  message: "Take the current time as a parameter, or read it from the Clock service.",
};

const NETWORK_IMPORT = { group: ["expo/fetch"], message: "The app has no network code." };

module.exports = defineConfig([
  {
    ignores: [
      "**/dist/",
      "**/.expo/",
      "android/",
      "ios/",
      "expo-env.d.ts",
      "src/services/db/migrations/",
    ],
  },
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],

          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // The type check covers these, and they parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: { "boundaries/elements": LAYERS },
    rules: {
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          rules: Object.entries(ALLOWED_IMPORTS).map(([type, targets]) => ({
            from: { type },
            allow: {
              to: targets.map((target) => (typeof target === "string" ? { type: target } : target)),
            },
          })),
        },
      ],
      "no-restricted-globals": ["error", ...FORBIDDEN_GLOBALS],
      "no-restricted-imports": ["error", { patterns: [NETWORK_IMPORT] }],
      "no-restricted-properties": ["error", ...FORBIDDEN_PROPERTIES],
      "no-restricted-syntax": ["error", ...FORBIDDEN_SYNTAX, CLOCK_READ],
    },
  },
  {
    files: ["src/services/native/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", ...FORBIDDEN_SYNTAX] },
  },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@react|@expo|zustand|i18next)",
              message: "The domain layer is pure.",
            },
          ],
        },
      ],
    },
  },
]);
