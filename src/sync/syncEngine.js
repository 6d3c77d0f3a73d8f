import { v4 as generateId } from "uuid";

import { AppError } from "../domain/errors";
import { loadLocalCopy } from "../storage/localCopy";
import { indexById } from "../storage/shardedCollection";
import { needsHistory, projectOperations } from "./projections";
import { createScheduler } from "./scheduler";
import { runSyncCycle, sortOperations } from "./syncCycle";

/**
 * Keeps one store's local copy in step with the server.
 *
 * `getToken(staffId)` resolves to that staff member's token, or without an argument to the current
 * one's. `onCommit` receives a snapshot after every write, and `onStatus` the changed fields of
 * `{isSyncing, error, downloadProgress}`.
 */
export async function createSyncEngine({
  api,
  storage,
  clock,
  registerId,
  getToken,
  onCommit,
  onStatus,
  onUnauthorized,
}) {
  const localCopy = await loadLocalCopy(storage);
  const { state } = localCopy;
  const scheduler = createScheduler(runCycle);
  const results = new Map();
  let records = null;
  let isStopped = false;

  const getTime = () => clock.now() + state.metadata.clockOffsetMs;

  /** With `newOperations`, only those are projected, on top of the previous projection. */
  function publishSnapshot(newOperations) {
    const { outbox, rejections, ...confirmedRecords } = state.collections;
    const operations = sortOperations(outbox.values());
    // A direct operation may still be refused, and a replayed one is already in the records.
    const projected = (newOperations ?? operations).filter(
      ({ isDirect, isReplay }) => !isDirect && !isReplay,
    );
    records = projectOperations(newOperations ? records : confirmedRecords, projected, registerId);
    onCommit({
      ...state.metadata,
      isHistoryLoaded: state.isHistoryLoaded,
      records,
      outbox: operations,
      rejections,
    });
  }

  function runWrite(task) {
    return storage.runExclusive(() => {
      if (isStopped) throw new AppError("unauthorized", "the sync engine is stopped");
      return task();
    });
  }

  function commit(buildWrite) {
    return runWrite(async () => {
      await localCopy.commitChanges(await buildWrite());
      publishSnapshot();
    });
  }

  async function runCycle() {
    const onProgress = (downloadProgress) => onStatus({ downloadProgress });
    onStatus({ isSyncing: true });
    try {
      await runSyncCycle({
        api,
        getToken,
        clock,
        localCopy,
        commit,
        loadHistory,
        results,
        onProgress,
      });
      onStatus({ isSyncing: false, error: null });
      return true;
    } catch (error) {
      onStatus({ isSyncing: false, error });
      if (error.status === 401 && !isStopped) onUnauthorized();
      return false;
    }
  }

  /**
   * Saves `drafts`, each `{type, payload, staffId}` with an optional `id` and `isDirect`, and the
   * storage `values` in one transaction. `onSaved` runs before any later write.
   */
  async function enqueueOperations(drafts, { values, onSaved } = {}) {
    await runWrite(async () => {
      // Strictly increasing times keep the operations in order, whatever the device clock does.
      const firstTime = Math.max(getTime(), state.metadata.lastOperationTime + 1);
      const operations = drafts.map((draft, index) => ({
        id: generateId(),
        ...draft,
        occurredAt: new Date(firstTime + index).toISOString(),
      }));
      await localCopy.commitChanges({
        changes: { outbox: indexById(operations) },
        metadata: { lastOperationTime: firstTime + operations.length - 1 },
        values,
      });
      publishSnapshot(operations);
      onSaved?.();
    });
    scheduler.requestRun();
  }

  function loadHistory() {
    return storage.runExclusive(async () => {
      if (state.isHistoryLoaded) return;
      await localCopy.loadHistory();
      publishSnapshot();
    });
  }

  if ([...state.collections.outbox.values()].some(needsHistory)) await localCopy.loadHistory();
  publishSnapshot();

  return {
    getTime,
    enqueueOperations,
    loadHistory,
    requestSync: scheduler.requestRun,
    /** Removes the rejection, in one transaction with the storage values from `getValues`. */
    dismissRejection: (id, getValues) =>
      commit(() => ({ changes: { rejections: new Map([[id, null]]) }, values: getValues?.() })),
    isStopped: () => isStopped,
    stopSync() {
      isStopped = true;
      scheduler.stopRuns();
    },
  };
}
