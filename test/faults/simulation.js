import { setTimeout as wait } from "node:timers/promises";

import { ACTIONS_BY_ROLE } from "./actions";
import { checkGuarantees } from "./checks";
import { createFaultyDevice } from "./device";
import { createRandom } from "./random";
import { startServer } from "./server";

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, 5 * HOUR_MS, -7 * HOUR_MS];
const OPERATIONS_PER_SERVER_KILL = 1500;
// About an hour of three busy registers.
const MAX_OPERATIONS_LOST_BY_RESTORE = 500;
const MAX_ONLINE_BACKLOG = 20;
const MAX_FINAL_CYCLES = 20;

/** Runs three faulty registers against the real server, then checks what must hold. */
export async function runSimulation(operationCount, seed) {
  const counts = { operations: 0 };
  const countEvent = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const journal = {
    attemptedTotals: new Map(),
    completedSaleIds: new Set(),
    refundIds: new Set(),
    topUpIds: new Set(),
  };
  const isRunning = () => counts.operations < operationCount;
  const server = await startServer();

  async function runDevice(grant, index) {
    const random = createRandom(`${seed}:${index}`);
    const injectFault = (name, probability) =>
      isRunning() && random.drawChance(probability) && countEvent(name) > 0;
    const device = await createFaultyDevice({
      serverUrl: server.url,
      grant,
      clockOffsetMs: CLOCK_OFFSETS_MS[index],
      injectFault,
      onSaleCompleted: (saleId) => journal.completedSaleIds.add(saleId),
    });
    while (isRunning()) {
      device.isOffline = device.isOffline ? random.drawChance(0.95) : injectFault("outages", 0.02);
      if (injectFault("clockJumps", 0.005))
        device.clockOffsetMs = random.drawInteger(-9, 9) * HOUR_MS;
      const { register, exit } = await device.launchApp();
      await Promise.race([exit, runAction(device, { register, random, journal }, countEvent)]);
    }
    device.isOffline = false;
    return (await device.launchApp()).register;
  }

  try {
    const serverFaults = runServerFaults(server, operationCount, counts, countEvent);
    const [registers] = await Promise.all([
      Promise.all(server.grants.map(runDevice)),
      serverFaults,
    ]);
    await drainOutboxes(registers);
    const checks = await checkGuarantees({ server, registers, journal });
    registers.forEach((register) => register.closeRegister());
    const totals = {
      sales: journal.completedSaleIds.size,
      refunds: journal.refundIds.size,
      topUps: journal.topUpIds.size,
    };
    return { counts: { ...totals, ...counts }, checks };
  } finally {
    await server.stopServer();
  }
}

async function runAction(device, context, countEvent) {
  const { data, engine } = context.register;
  await wait(2);
  // Without this, devices would queue the whole run before the server had applied much of it.
  const isBehind = !device.isOffline && data.getState().outbox.length > MAX_ONLINE_BACKLOG;
  if (isBehind || !data.getState().isDownloaded) {
    await Promise.all([engine.requestSync(), wait(50)]);
    return;
  }
  countEvent("operations");
  try {
    await context.random.drawItem(ACTIONS_BY_ROLE[device.role])(context);
  } catch (error) {
    if (error.name !== "AppError") throw error;
    countEvent(`shown:${error.code}`);
  }
}

async function runServerFaults(server, operationCount, counts, countEvent) {
  const backupIndex = operationCount / 2;
  const events = [
    [backupIndex, "saveBackup"],
    [backupIndex + Math.min(operationCount / 4, MAX_OPERATIONS_LOST_BY_RESTORE), "restoreBackup"],
  ];
  for (let index = 150; index < operationCount; index += OPERATIONS_PER_SERVER_KILL)
    events.push([index, "killAndRestart"]);
  for (const [index, name] of events.sort(([a], [b]) => a - b)) {
    while (counts.operations < index) await wait(10);
    await server[name]();
    countEvent(name);
  }
}

async function drainOutboxes(registers) {
  const isSettled = ({ data, status }) =>
    data.getState().outbox.length === 0 && !status.getState().error;
  const syncAll = () => Promise.all(registers.map(({ engine }) => engine.requestSync()));
  for (let count = 0; count < MAX_FINAL_CYCLES; count += 1) {
    await syncAll();
    if (registers.every(isSettled)) break;
  }
  await syncAll();
  await Promise.all(registers.map(({ engine }) => engine.loadHistory()));
}
