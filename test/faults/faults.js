import { setTimeout as wait } from "node:timers/promises";

import { AppError } from "../../src/domain/errors";

// `injectFault(name, probability)` decides whether one fault happens now.

/** Wraps the request function `send` in a network that drops, delays and repeats. */
export function addNetworkFaults(send, { injectFault, isOffline }) {
  const buildError = () => new AppError("network_error", "injected network fault");
  return async (...args) => {
    if (isOffline() || injectFault("droppedRequests", 0.08)) throw buildError();
    if (injectFault("repeatedRequests", 0.05)) {
      // The copy arrives alongside the original or well after it, and its reply goes nowhere.
      const delayMs = injectFault("lateCopies", 0.5) ? 300 : 0;
      Promise.allSettled([wait(delayMs).then(() => send(...args))]);
    }
    if (injectFault("delayedRequests", 0.05)) await wait(100);
    const reply = await send(...args);
    if (injectFault("delayedReplies", 0.05)) await wait(100);
    if (injectFault("droppedReplies", 0.08)) throw buildError();
    return reply;
  };
}

/**
 * One app process's view of `storage`. A write may fail, or the process may die just before or
 * after it; nothing that a dead process awaits ever resolves.
 */
export function addStorageFaults(storage, { injectFault, isAlive, killProcess }) {
  async function exitIfKilled(faultName) {
    if (isAlive() && injectFault(faultName, 0.002)) killProcess();
    if (!isAlive()) await new Promise(() => {});
  }
  return {
    ...storage,
    async setMany(entries) {
      await exitIfKilled("killsBeforeWrite");
      if (injectFault("failedWrites", 0.02)) throw new Error("injected storage fault");
      await storage.setMany(entries);
      await exitIfKilled("killsAfterWrite");
    },
  };
}
