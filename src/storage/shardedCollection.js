import { memoizeByRecord } from "../domain/memoize";

// JSON characters. A change to one record rewrites its whole shard.
const MAX_SHARD_LENGTH = 256 * 1024;
const SPLIT_SHARD_LENGTH = 128 * 1024;

const getJsonLength = memoizeByRecord((record) => JSON.stringify(record).length);

/**
 * Loads a collection that is stored as `<name>/<index>` shards. A record stays in the shard that
 * first received it and new records join the last shard, so a write costs only the shards it
 * touches and a first download is linear.
 */
export async function loadShardedCollection(storage, name, storedKeys) {
  const shardCount = storedKeys.filter((key) => key.startsWith(`${name}/`)).length;
  const keys = Array.from({ length: shardCount }, (_, index) => `${name}/${index}`);
  const shards = await storage.readValues(keys);
  const shardIndexById = new Map();
  const indexShard = (records, index) => records.forEach(({ id }) => shardIndexById.set(id, index));
  shards.forEach(indexShard);

  /**
   * `changes` maps an id to its record, or to null for a removal. Returns the `values` to write,
   * and `commit`, to call once they are written.
   */
  function prepareWrite(changes) {
    const changedShards = new Map();
    for (const [id, record] of changes) {
      const index = shardIndexById.get(id) ?? Math.max(shards.length - 1, 0);
      if (!changedShards.has(index)) changedShards.set(index, indexById(shards[index] ?? []));
      applyChange(changedShards.get(index), id, record);
    }

    const writtenShards = [];
    let nextIndex = Math.max(shards.length, 1);
    for (const [index, records] of changedShards) {
      const [firstPart, ...otherParts] = splitIfOversized([...records.values()]);
      writtenShards.push([index, firstPart], ...otherParts.map((part) => [nextIndex++, part]));
    }

    return {
      values: Object.fromEntries(writtenShards.map(([index, part]) => [`${name}/${index}`, part])),
      commit() {
        for (const id of changes.keys()) shardIndexById.delete(id);
        for (const [index, records] of writtenShards) {
          shards[index] = records;
          indexShard(records, index);
        }
      },
    };
  }

  return { listRecords: () => shards.flat(), prepareWrite };
}

export function indexById(records) {
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

export function applyChange(recordsById, id, record) {
  if (record === null) recordsById.delete(id);
  else recordsById.set(id, record);
}

/** Splits `items` into runs whose JSON length is at most `maxLength`, or that hold one item. */
export function splitByJsonLength(items, maxLength) {
  const parts = [[]];
  let partLength = 0;
  for (const item of items) {
    const length = getJsonLength(item);
    if (partLength > 0 && partLength + length > maxLength) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1).push(item);
    partLength += length;
  }
  return parts;
}

function splitIfOversized(records) {
  const parts = splitByJsonLength(records, SPLIT_SHARD_LENGTH);
  return parts.length * SPLIT_SHARD_LENGTH > MAX_SHARD_LENGTH ? parts : [records];
}
