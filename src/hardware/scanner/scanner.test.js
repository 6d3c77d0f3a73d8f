import { createKeyBurstDetector } from "./keyBurstDetector";
import { createRepeatFilter } from "./repeatFilter";
import { createScanBuffer } from "./scanBuffer";

const BARCODE = "725272730706";

test.each([
  [10, BARCODE],
  [200, null],
])("keys %i ms apart give the scan %p", (keyGapMs, expected) => {
  const detectScan = createKeyBurstDetector();

  const results = [...BARCODE, "Enter"].map((key, index) => detectScan(key, index * keyGapMs));

  expect(results.at(-1)).toBe(expected);
});

test("a code counts again only after it has left the camera's view", () => {
  const isNewScan = createRepeatFilter();

  const results = [0, 1000, 2000, 3200].map((timestamp) => isNewScan(BARCODE, timestamp));

  expect(results).toEqual([true, false, false, true]);
});

test("a pack's 2D code repeats its linear code", () => {
  const isNewScan = createRepeatFilter();
  isNewScan(BARCODE, 0);

  expect(isNewScan(`https://example.com/01/00${BARCODE}`, 100)).toBe(false);
});

test.each([
  ["was cleared", BARCODE],
  ["still holds the first", BARCODE + BARCODE],
])("reads a second scan from an input that %s", (_title, inputText) => {
  const buffer = createScanBuffer();
  buffer.consumeText(BARCODE);
  buffer.observeText(inputText);

  expect(buffer.consumeText(inputText)).toBe(BARCODE);
});
