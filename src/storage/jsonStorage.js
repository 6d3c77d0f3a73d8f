import { AppError } from "../domain/errors";
import { createChunkedStorage } from "./chunkedStorage";
import { createTaskQueue } from "./taskQueue";

// Bounds the text in memory and the variables in one SQLite statement.
const READ_BATCH_SIZE = 64;

/**
 * JSON values under the key prefix `namespace` of an AsyncStorage instance.
 * Call `writeValues` inside `runExclusive`, so that writes cannot overtake each other.
 */
export function createJsonStorage(asyncStorage, namespace) {
  const storage = createChunkedStorage(asyncStorage);
  const prefix = `${namespace}/`;
  const addPrefix = (key) => `${prefix}${key}`;

  async function readValues(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const batch = keys.slice(start, start + READ_BATCH_SIZE).map(addPrefix);
      const texts = await storage.getMany(batch);
      values.push(...batch.map((key) => JSON.parse(texts[key] ?? "null")));
    }
    return values;
  }

  /** Writes all of `values`, an object from key to value, in one transaction. */
  async function writeValues(values) {
    const entries = Object.entries(values).map(([key, value]) => [
      addPrefix(key),
      JSON.stringify(value),
    ]);
    try {
      await storage.setMany(Object.fromEntries(entries));
    } catch (cause) {
      const message = `setMany failed for keys=${Object.keys(values)}`;
      throw new AppError("storage_write_failed", message, { cause });
    }
  }

  async function listKeys(keyPrefix = "") {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(addPrefix(keyPrefix)))
      .map((key) => key.slice(prefix.length));
  }

  return {
    readValue: async (key) => (await readValues([key]))[0],
    readValues,
    writeValues,
    listKeys,
    removeKeys: (keys) => storage.removeMany(keys.map(addPrefix)),
    runExclusive: createTaskQueue(),
  };
}
