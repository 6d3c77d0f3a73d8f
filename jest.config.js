const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Packages that React Native's export conditions resolve to ES modules.
const ESM_PACKAGES = ["uuid", "@shopify/flash-list", "@gorhom"];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.jsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setUpScreens.js"],
    // A real timer can fire between two `act` scopes, or outlive its test and block the worker's exit.
    fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      roots: ["<rootDir>/src", "<rootDir>/dev/fakes"],
      testMatch: ["**/*.test.js"],
    },
    createScreenProject("android"),
    createScreenProject("ios"),
  ],
};
