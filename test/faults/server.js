import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as wait } from "node:timers/promises";
import { promisify } from "node:util";

const runCommand = promisify(execFile);
const START_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

async function waitUntilListening(url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))) {
    if (Date.now() > deadline) throw new Error(`url=${url} did not answer`);
    await wait(100);
  }
}

/** The production entry under gunicorn, on a temporary database that holds one store. */
export async function startServer() {
  const python = execFileSync("poetry", ["-C", "server", "env", "info", "--executable"], {
    encoding: "utf8",
  }).trim();
  const databaseHolder = spawn(python, ["-m", "dev.simulation"], {
    cwd: "server",
    stdio: ["pipe", "pipe", "inherit"],
  });
  const { databaseUrl, grants } = JSON.parse(
    await once(createInterface(databaseHolder.stdout), "line"),
  );
  const address = `127.0.0.1:${await findFreePort()}`;
  const backupDirectory = mkdtempSync(join(tmpdir(), "awning-"));
  const backupPath = join(backupDirectory, "backup.dump");
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: "simulation",
    SMTP_URL: "smtp://smtp.invalid",
    SMTP_SENDER: "codes@awning.invalid",
    SMS_GATEWAY_DOMAIN: "sms.invalid",
  };
  const runFlask = (...args) =>
    runCommand(python, ["-m", "flask", ...args], { cwd: "server", env });
  let gunicorn;

  async function startProcesses() {
    const args = [
      "-m",
      "gunicorn",
      `--bind=${address}`,
      "--workers=2",
      "--threads=4",
      "--preload",
      "wsgi:app",
    ];
    gunicorn = spawn(python, args, { cwd: "server", env, detached: true, stdio: "ignore" });
    await waitUntilListening(`http://${address}`);
  }

  function killProcesses() {
    process.kill(-gunicorn.pid, "SIGKILL");
    return once(gunicorn, "exit");
  }

  await startProcesses();
  return {
    url: `http://${address}`,
    grants,
    killAndRestart: () => killProcesses().then(startProcesses),
    saveBackup: () =>
      runCommand("pg_dump", ["--format=custom", `--file=${backupPath}`, databaseUrl]),
    async restoreBackup() {
      await killProcesses();
      await runCommand("pg_restore", [
        "--clean",
        "--single-transaction",
        `--dbname=${databaseUrl}`,
        backupPath,
      ]);
      await runFlask("sync", "rotate-epoch");
      await startProcesses();
    },
    listDiscrepancies: () =>
      runFlask("sync", "audit").then(
        () => [],
        (error) => (error.stdout || error.message).split("\n"),
      ),
    async stopServer() {
      await killProcesses();
      rmSync(backupDirectory, { recursive: true });
      databaseHolder.stdin.end();
      await once(databaseHolder, "exit");
    },
  };
}
