import { createMemoryStorage } from "../../test/memoryStorage";
import { createJsonStorage } from "./jsonStorage";

// After the opening quote, every chunk boundary falls inside a surrogate pair.
const LONG_TEXT = "🍎".repeat(600_000);

async function saveLongText() {
  const storage = createMemoryStorage();
  await createJsonStorage(storage, "store").writeValues({ cart: LONG_TEXT });
  return { storedTexts: storage.values, reopenedStorage: createJsonStorage(storage, "store") };
}

test("reads a long value back after a restart", async () => {
  const { reopenedStorage } = await saveLongText();

  expect((await reopenedStorage.readValue("cart")) === LONG_TEXT).toBe(true);
});

test("keeps every row under Android's 2 MB", async () => {
  const { storedTexts } = await saveLongText();

  const byteLengths = Array.from(storedTexts.values(), (text) => Buffer.byteLength(text));

  expect(Math.max(...byteLengths)).toBeLessThan(2_000_000);
});

test("splits no surrogate pair", async () => {
  const { storedTexts } = await saveLongText();

  expect([...storedTexts.values()].every((text) => text.isWellFormed())).toBe(true);
});

test("lists a long value as one key", async () => {
  const { reopenedStorage } = await saveLongText();

  expect(await reopenedStorage.listKeys()).toEqual(["cart"]);
});

test("erases a long value that a short one replaces", async () => {
  const { storedTexts, reopenedStorage } = await saveLongText();
  await reopenedStorage.readValue("cart");

  await reopenedStorage.writeValues({ cart: 1 });

  expect([...storedTexts.values()].join("")).toBe("1");
});

test("removes the chunks with their key", async () => {
  const { storedTexts, reopenedStorage } = await saveLongText();

  await reopenedStorage.removeKeys(["cart"]);

  expect(storedTexts.size).toBe(0);
});
