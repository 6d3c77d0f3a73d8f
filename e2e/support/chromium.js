const which = require("which");

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`none of ${COMMANDS} is on PATH, and CHROMIUM_PATH is unset`);
  return path;
}

module.exports = { launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] } };
