import { assert, constantFrom, oneof, property, string, stringMatching } from "fast-check";

import { buildProduct } from "../../../test/builders";
import { createBarcodeIndex } from "./barcodeIndex";
import { parseScannedText } from "./gs1";
import { getBarcodeKey } from "./gtin";
import { parseScaleLabel, SCALE_LABEL_LAYOUTS } from "./scaleLabels";

test.each([
  "]d2010690123456789210AB1\x1d172712313103000750",
  "01069012345678923103000750",
  "https://example.com/01/06901234567892/10/AB1?17=271231&3103=000750",
])("reads the GTIN and weight of %j", (text) => {
  expect(parseScannedText(text)).toEqual({ barcode: "06901234567892", weight: 0.75 });
});

test("does not read a weight from inside a batch number", () => {
  expect(parseScannedText("0106901234567892103103000750").weight).toBeNull();
});

test.each([
  ["2100001027506", "FFWWWWWNNNNNC", { itemCode: 1, weight: 2.75, amount: null }],
  ["0212345002650", "FFWWWWWEEEEEC", { itemCode: 12345, weight: null, amount: 265 }],
  ["212345002650", "FFWWWWWEEEEEC", { itemCode: 12345, weight: null, amount: 265 }],
  ["210012300750009000", "FFWWWWWNNNNNEEEEEC", { itemCode: 123, weight: 0.75, amount: 900 }],
  ["210012300900007504", "FFWWWWWEEEEENNNNNC", { itemCode: 123, weight: 0.75, amount: 900 }],
  ["2100001027507", "FFWWWWWNNNNNC", null],
  ["6901234567892", "FFWWWWWNNNNNC", null],
])("parses the label %s in layout %s", (code, layout, expected) => {
  expect(parseScaleLabel(code, layout)).toEqual(expected);
});

const scannedText = oneof(string({ unit: "binary" }), stringMatching(/^(01|2|02)?[0-9]{6,24}$/));

test("gives any scanned text a key that is its own key", () => {
  const checkText = (text) => {
    const key = getBarcodeKey(parseScannedText(text).barcode);
    expect(getBarcodeKey(key)).toBe(key);
  };
  assert(property(scannedText, checkText), { seed: 1, numRuns: 3000 });
});

test("reads only finite numbers from any label", () => {
  const checkText = (text, layout) => {
    expect(Object.values(parseScaleLabel(text, layout) ?? {})).not.toContainEqual(NaN);
  };
  assert(property(scannedText, constantFrom(...SCALE_LABEL_LAYOUTS), checkText), {
    seed: 1,
    numRuns: 3000,
  });
});

test("finds the original holder after a duplicate of its barcode disappears", () => {
  const [original, duplicate] = [buildProduct(), buildProduct()];
  const findByBarcode = createBarcodeIndex();
  findByBarcode(new Map([original, duplicate].map((product) => [product.id, product])), "");

  expect(findByBarcode(new Map([[original.id, original]]), "725272730706").product).toBe(original);
});
