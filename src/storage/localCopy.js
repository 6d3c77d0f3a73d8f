import { createEmptyRecords, HISTORY_COLLECTIONS, RESIDENT_COLLECTIONS } from "./collections";
import { createHistoryCollection } from "./historyCollection";
import { applyChange, indexById, loadShardedCollection } from "./shardedCollection";

const METADATA_KEY = "syncMetadata";

const INITIAL_METADATA = {
  cursor: "",
  isDownloaded: false,
  hasPaymentGateway: false,
  // The server's time at the last pull, and its lead over the device clock.
  lastSyncedAt: null,
  clockOffsetMs: 0,
  // The `occurredAt` of the newest operation, in milliseconds.
  lastOperationTime: 0,
};

/**
 * Loads the device's copy of one store. `collections` holds an immutable map by id for each synced
 * collection, for `outbox` and for `rejections`. Memory changes only after a successful write.
 * Call the asynchronous methods inside `storage.runExclusive`.
 */
export async function loadLocalCopy(storage) {
  const storedKeys = await storage.listKeys();
  const state = {
    metadata: (await storage.readValue(METADATA_KEY)) ?? INITIAL_METADATA,
    collections: createEmptyRecords(),
    isHistoryLoaded: false,
  };
  const residents = {};
  for (const name of [...RESIDENT_COLLECTIONS, "outbox", "rejections"]) {
    residents[name] = await loadShardedCollection(storage, name, storedKeys);
    state.collections[name] = indexById(residents[name].listRecords());
  }
  const histories = Object.fromEntries(
    HISTORY_COLLECTIONS.map((name) => [name, createHistoryCollection(storage, name, "createdAt")]),
  );
  const acknowledged = createHistoryCollection(storage, "acknowledged", "occurredAt");

  /**
   * Writes everything in one transaction. `changes` maps a collection name to a map from id to
   * record, or to null for a removal. `values` are further keys of the store's storage.
   */
  async function commitChanges({ changes = {}, metadata = {}, values = {} }) {
    const nextMetadata = { ...state.metadata, ...metadata };
    const allValues = { ...values, [METADATA_KEY]: nextMetadata };
    const residentWrites = [];
    const changedEntries = Object.entries(changes).filter(
      ([name, records]) => name in state.collections && records.size > 0,
    );
    for (const [name, records] of changedEntries) {
      if (name in residents) residentWrites.push(residents[name].prepareWrite(records));
      else Object.assign(allValues, await prepareHistoryWrite(name, records));
    }
    await storage.writeValues(
      Object.assign(allValues, ...residentWrites.map((write) => write.values)),
    );

    residentWrites.forEach((write) => write.commit());
    state.metadata = nextMetadata;
    state.collections = { ...state.collections };
    for (const [name, records] of changedEntries) {
      const recordsById = new Map(state.collections[name]);
      records.forEach((record, id) => applyChange(recordsById, id, record));
      state.collections[name] = recordsById;
    }
  }

  /** Only a loaded record can be removed, or moved to the shard of another hour. */
  function prepareHistoryWrite(name, changes) {
    const previousRecords = Array.from(changes.keys(), (id) => state.collections[name].get(id));
    const savedRecords = [...changes.values()].filter(Boolean);
    return histories[name].prepareWrite(savedRecords, previousRecords.filter(Boolean));
  }

  async function loadHistory() {
    const loadedCollections = {};
    for (const name of HISTORY_COLLECTIONS) {
      loadedCollections[name] = indexById(await histories[name].readRecords());
    }
    state.collections = { ...state.collections, ...loadedCollections };
    state.isHistoryLoaded = true;
  }

  // Age is measured against the server's time, so that a wrong device clock erases nothing.
  const lastSyncTime = Date.parse(state.metadata.lastSyncedAt) || 0;
  const expiredKeys = [acknowledged, ...Object.values(histories)].flatMap((history) =>
    history.selectExpiredKeys(storedKeys, lastSyncTime),
  );
  if (expiredKeys.length > 0) await storage.removeKeys(expiredKeys);

  return { state, acknowledged, commitChanges, loadHistory };
}
