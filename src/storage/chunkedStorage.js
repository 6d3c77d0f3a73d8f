// Android cannot read a row above about 2 MB, and a character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
// No JSON text starts with it, and no key contains it.
const MARKER = "#";

const listChunkKeys = (key, chunkCount) =>
  Array.from({ length: chunkCount }, (_, index) => `${key}${MARKER}${index}`);

/**
 * Wraps the AsyncStorage instance `storage` so that it holds JSON text of any length. A long text
 * is stored under the keys `<key>#<index>`, and `<key>` itself holds `#<chunkCount>`.
 */
export function createChunkedStorage(storage) {
  const chunkCounts = new Map();

  async function getMany(keys) {
    const texts = await storage.getMany(keys);
    for (const key of keys.filter((name) => texts[name]?.startsWith(MARKER))) {
      chunkCounts.set(key, Number(texts[key].slice(MARKER.length)));
      const chunkKeys = listChunkKeys(key, chunkCounts.get(key));
      const chunks = await storage.getMany(chunkKeys);
      texts[key] = chunkKeys.map((chunkKey) => chunks[chunkKey]).join("");
    }
    return texts;
  }

  function setMany(texts) {
    const entries = Object.entries(texts).flatMap(([key, text]) => {
      const chunks = text.length > MAX_CHUNK_LENGTH ? splitText(text) : [];
      // The chunks of an earlier, longer text are emptied in the same transaction.
      const keyCount = Math.max(chunks.length, chunkCounts.get(key) ?? 0);
      chunkCounts.set(key, keyCount);
      return [
        [key, chunks.length > 0 ? `${MARKER}${chunks.length}` : text],
        ...listChunkKeys(key, keyCount).map((chunkKey, index) => [chunkKey, chunks[index] ?? ""]),
      ];
    });
    return storage.setMany(Object.fromEntries(entries));
  }

  async function getAllKeys() {
    return (await storage.getAllKeys()).filter((key) => !key.includes(MARKER));
  }

  async function removeMany(keys) {
    const removedKeys = new Set(keys);
    const storedKeys = await storage.getAllKeys();
    await storage.removeMany(storedKeys.filter((key) => removedKeys.has(key.split(MARKER)[0])));
  }

  return { getMany, setMany, getAllKeys, removeMany };
}

/** Never splits a surrogate pair, whose halves would not survive the conversion to UTF-8. */
function splitText(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const end = start + MAX_CHUNK_LENGTH;
    const isInsidePair = text.codePointAt(end - 1) > 0xffff;
    chunks.push(text.slice(start, isInsidePair ? end - 1 : end));
    start += chunks.at(-1).length;
  }
  return chunks;
}
