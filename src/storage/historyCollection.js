import { indexById } from "./shardedCollection";

export const HISTORY_DAYS = 14;

const DAY_MS = 24 * 60 * 60 * 1000;
const HOUR_PREFIX_LENGTH = "2027-01-31T23".length;
const SHARDS_PER_HOUR = 4;

/**
 * A collection that is read on demand and expires. Its shards are keyed by the hour of
 * `record[timeField]`, so that a write needs no index in memory and expiry removes whole keys.
 */
export function createHistoryCollection(storage, name, timeField) {
  const getHourKey = (instant) => `${name}/${instant.slice(0, HOUR_PREFIX_LENGTH)}`;
  const getShardKey = (record) =>
    `${getHourKey(record[timeField])}/${record.id.charCodeAt(0) % SHARDS_PER_HOUR}`;

  async function readRecords() {
    const keys = await storage.listKeys(`${name}/`);
    const shards = await storage.readValues(keys);
    return shards.flat();
  }

  /** Returns the values that erase `removedRecords` and then store `savedRecords`. */
  async function prepareWrite(savedRecords, removedRecords = []) {
    const keys = [...new Set([...savedRecords, ...removedRecords].map(getShardKey))];
    if (keys.length === 0) return {};
    const storedShards = await storage.readValues(keys);
    const shards = new Map(keys.map((key, index) => [key, indexById(storedShards[index] ?? [])]));
    for (const record of removedRecords) shards.get(getShardKey(record)).delete(record.id);
    for (const record of savedRecords) shards.get(getShardKey(record)).set(record.id, record);
    return Object.fromEntries(keys.map((key) => [key, [...shards.get(key).values()]]));
  }

  function selectExpiredKeys(storedKeys, now) {
    // The extra day keeps 14 whole days in every time zone.
    const cutoffKey = getHourKey(new Date(now - (HISTORY_DAYS + 1) * DAY_MS).toISOString());
    return storedKeys.filter((key) => key.startsWith(`${name}/`) && key < cutoffKey);
  }

  return { readRecords, prepareWrite, selectExpiredKeys };
}
