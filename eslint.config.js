const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import only the layers after it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["state"],
  ["sync", "hardware"],
  ["storage"],
  ["domain"],
];

const getPaths = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getPaths(layer),
    from: getPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: "./src/components", from: getPaths(["state", "hooks"]) },
  { target: getPaths(LAYERS.flat()), from: "./src/api" },
  { target: ["./src", "./index.js"], from: ["./dev", "./test"] },
];

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/", "**/.expo/", "server/.venv/", "test-results/", "src/api/schema.d.ts"] },
  {
    rules: {
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["src/domain/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
  {
    files: ["**/*.test.*", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { "import/no-restricted-paths": "off" },
  },
  {
    files: ["**/*.config.js", "e2e/**", "benchmarks/**"],
    languageOptions: { globals: globals.node },
  },
]);
