const { defineConfig } = require("@playwright/test");

const { API_PORT, API_URL, WEB_PORT, WEB_URL } = require("./e2e/support/addresses");
const { launchOptions } = require("./e2e/support/chromium");

const bundleDirectory = `dist/${WEB_PORT}`;
const serverOptions = {
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
};

module.exports = defineConfig({
  outputDir: `test-results/${WEB_PORT}`,
  // Tests that use the demo store share its sign-in codes.
  workers: 1,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      command: `poetry -C server run python -m dev --temporary-database --host 127.0.0.1 --port ${API_PORT}`,
      url: `${API_URL}/sync`,
    },
    {
      ...serverOptions,
      command:
        `expo export --platform web --output-dir ${bundleDirectory} dev && ` +
        `sirv dev/${bundleDirectory} --single --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
      url: WEB_URL,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ],
});
