import { createMemoryStorage } from "../../test/memoryStorage";
import { checkFormatVersion } from "./formatVersion";
import { createJsonStorage } from "./jsonStorage";
import { loadLocalCopy } from "./localCopy";
import { indexById } from "./shardedCollection";

const openCopy = (storage) => loadLocalCopy(createJsonStorage(storage, "store"));
const buildRecords = (count, size) =>
  Array.from({ length: count }, (_, id) => ({ id, text: "字".repeat(size) }));

async function saveRecords(storage, name, records, metadata) {
  await (
    await openCopy(storage)
  ).commitChanges({ changes: { [name]: indexById(records) }, metadata });
}

test("reads back every record of a collection that spans shards", async () => {
  const storage = createMemoryStorage();
  await saveRecords(storage, "products", buildRecords(3000, 300));

  expect((await openCopy(storage)).state.collections.products.size).toBe(3000);
});

test("keeps every value under 1 MB when stored records grow", async () => {
  const storage = createMemoryStorage();
  await saveRecords(storage, "products", buildRecords(1000, 10));

  await saveRecords(storage, "products", buildRecords(1000, 2000));

  expect(
    Math.max(...Array.from(storage.values.values(), (text) => Buffer.byteLength(text))),
  ).toBeLessThan(2 ** 20);
});

test("rewrites one shard for one changed record", async () => {
  const storage = createMemoryStorage();
  await saveRecords(storage, "products", buildRecords(3000, 300));
  const setMany = jest.spyOn(storage, "setMany");

  await saveRecords(storage, "products", buildRecords(1, 5));

  expect(Object.keys(setMany.mock.lastCall[0])).toEqual(["store/syncMetadata", "store/products/0"]);
});

test("leaves memory unchanged when a write fails", async () => {
  const storage = Object.assign(createMemoryStorage(), { isFull: true });
  const copy = await openCopy(storage);

  await expect(
    copy.commitChanges({ changes: { products: indexById([{ id: 1 }]) } }),
  ).rejects.toThrow("setMany failed");

  expect(copy.state.collections.products.size).toBe(0);
});

test("drops sales from more than 15 days before the last sync", async () => {
  const storage = createMemoryStorage();
  const sales = [
    { id: "old", createdAt: "2026-12-30T12:00:00.000Z" },
    { id: "new", createdAt: "2027-01-01T12:00:00.000Z" },
  ];
  await saveRecords(storage, "sales", sales, { lastSyncedAt: "2027-01-15T12:00:00.000Z" });

  const copy = await openCopy(storage);
  await copy.loadHistory();

  expect([...copy.state.collections.sales.keys()]).toEqual(["new"]);
});

test("refuses storage that a newer app wrote", async () => {
  await expect(
    checkFormatVersion(createMemoryStorage({ formatVersion: "99" })),
  ).rejects.toMatchObject({ code: "storage_too_new" });
});
