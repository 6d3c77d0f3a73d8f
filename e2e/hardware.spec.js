import { readFileSync } from "node:fs";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import { encodeReceipt } from "../src/hardware/printers/escPos";
import { getButton, getText, payInCash, pressButton, scanCode, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  connectBluetoothDevice,
  leaveHardwareSettings,
  openHardwareSettings,
  setPeripherals,
  waitForPrintouts,
} from "./support/hardware";

const TEA = { name: "Tea 绿茶", price: 250, barcode: "6901234567892" };

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm")) },
});

async function readBarcodeTexts(image) {
  return (await readBarcodes(image)).map(({ text }) => text);
}

async function signInWithPrinters(page, store) {
  await signIn(page, store.phone);
  await openHardwareSettings(page);
  await connectBluetoothDevice(page, "Receipt printer", "Counter printer");
  await connectBluetoothDevice(page, "Label printer", "Shelf label printer");
}

async function printTeaLabel(page) {
  await pressButton(page, /^Price labels/);
  await expect(getText(page, "No labels to print")).toBeVisible();
  await scanCode(page, TEA.barcode);
  await pressButton(page, "Print 1 label");
}

test("acceptance 3: the scale's 0.750 kg at 12.00 a kg costs 9.00", async ({ page, store }) => {
  await store.createProduct({ ...TEA, price: 1200, weighed: true, mainUnit: "kg" });
  await signIn(page, store.phone);
  await openHardwareSettings(page);
  await connectBluetoothDevice(page, "Scale", "Counter scale");
  await leaveHardwareSettings(page);

  await setPeripherals(page, { kg: 0.75 });
  await scanCode(page, TEA.barcode);
  await pressButton(page, "Add to cart $9.00");

  await expect(getButton(page, "Pay $9.00")).toBeVisible();
});

test("acceptance 11: the receipt and label printers both print", async ({ page, store }) => {
  await store.createProduct(TEA);
  await signInWithPrinters(page, store);
  await leaveHardwareSettings(page);

  await scanCode(page, TEA.barcode);
  await payInCash(page);
  await pressButton(page, "New sale");
  await openHardwareSettings(page);
  await printTeaLabel(page);

  await pressButton(page, "Device panel");
  await expect(page.getByLabel("Printed receipt")).toContainText(/Tea 绿茶.*Total +\$2\.50/s);
  await expect(page.getByLabel("Printed label")).toContainText(/Tea 绿茶.*\$2\.50.*EAN13/s);
});

test("a receipt waits for an unplugged printer and survives a restart", async ({ page, store }) => {
  await store.createProduct(TEA);
  await signInWithPrinters(page, store);
  await leaveHardwareSettings(page);
  await setPeripherals(page, { unpluggedKinds: ["receipt"] });
  await scanCode(page, TEA.barcode);
  await payInCash(page);
  await expect(getText(page, "Waiting")).toBeVisible();

  await page.goto("/");

  await pressButton(page, "Device panel");
  await expect(page.getByLabel("Printed receipt")).toContainText("Sale 02-000001");
});

test("a price that changes after its label is listed for a new one", async ({ page, store }) => {
  const { id } = await store.createProduct(TEA);
  await signInWithPrinters(page, store);
  await printTeaLabel(page);
  await waitForPrintouts(page, 1);
  await page.goto("/products");
  await store.applyOperation("product.save", { id, price: 300 });
  await expect(getText(page, "$3.00")).toBeVisible();

  await page.goto("/labels");

  await expect(getText(page, "$3.00 · was $2.50")).toBeVisible();
});

test("a barcode reader reads a label on the printed A4 sheet", async ({ page, store }) => {
  const { id } = await store.createProduct(TEA);
  await signIn(page, store.phone);
  await page.addInitScript(() => {
    globalThis.print = () => (globalThis.top.printedHtml = document.documentElement.outerHTML);
  });
  await page.goto(`/labels?productIds=${id}`);

  await pressButton(page, "Print 1 label");

  const printedHtml = await page.waitForFunction(() => globalThis.printedHtml);
  const sheet = await page.context().newPage();
  await sheet.setContent(await printedHtml.jsonValue());
  // Doubling 96 dpi comes close to the coarsest printer's resolution.
  await sheet.addStyleTag({ content: "html { zoom: 2 }" });
  expect(await readBarcodeTexts(await sheet.screenshot({ fullPage: true }))).toEqual([TEA.barcode]);
});

test("a barcode reader reads the raster in the ESC/POS bytes", async () => {
  const rows = [{ type: "barcode", text: "02-000148" }];
  const bytes = Buffer.from(encodeReceipt(rows, { columnCount: 32 }));
  const raster = bytes.subarray(bytes.indexOf("\x1dv0"));
  const [width, height] = [raster.readUInt16LE(4) * 8, raster.readUInt16LE(6)];
  const margin = 40;
  const data = new Uint8ClampedArray((width + 2 * margin) * height * 4).fill(255);
  for (let dot = 0; dot < width * height; dot += 1) {
    const offset = (dot + margin + Math.floor(dot / width) * 2 * margin) * 4;
    if (raster[8 + (dot >> 3)] & (0x80 >> (dot % 8))) data.fill(0, offset, offset + 3);
  }

  const texts = await readBarcodeTexts({ data, width: width + 2 * margin, height });

  expect(texts).toEqual(["02-000148"]);
});
