import { buildProduct, buildVariant } from "../../test/builders";
import { openTestRegister, startRegister } from "../../test/openTestRegister";
import { isValidGtin } from "../domain/barcodes/gtin";
import { parseScaleLabel, SCALE_LABEL_LAYOUTS } from "../domain/barcodes/scaleLabels";
import { generateMissingBarcodes, reserveBarcodes, restoreProducts } from "./products";

test("generated barcodes are valid EAN-13 codes", async () => {
  const { register } = await openTestRegister();

  const barcodes = await reserveBarcodes(register, 200);

  expect(barcodes.filter((code) => code.length === 13 && isValidGtin(code))).toHaveLength(200);
});

test.each(SCALE_LABEL_LAYOUTS)("a generated barcode is not a %s scale label", async (layout) => {
  const { register } = await openTestRegister();

  const [barcode] = await reserveBarcodes(register, 1);

  expect(parseScaleLabel(barcode, layout)).toBeNull();
});

test("two offline registers generate different barcodes", async () => {
  const first = await openTestRegister();
  const second = await openTestRegister({ server: first.server });
  first.setOnline(false);

  const batches = await Promise.all(
    [first, second].map(({ register }) => reserveBarcodes(register, 50)),
  );

  expect(new Set(batches.flat()).size).toBe(100);
});

test("a restart does not repeat a generated barcode", async () => {
  const device = await openTestRegister();
  await reserveBarcodes(device.register, 1);

  const register = await startRegister(device);

  expect(await reserveBarcodes(register, 1)).toEqual(["0400010000029"]);
});

test("generation fills only the gaps and skips a barcode in use", async () => {
  const variants = [buildVariant({ barcodes: ["0400010000012"] }), buildVariant()];
  const product = buildProduct({ variants });
  const { register } = await openTestRegister({ records: { products: [product] } });

  await generateMissingBarcodes(register, [product]);

  expect(register.getRecords().products.get(product.id).variants).toMatchObject([
    { barcodes: ["0400010000012"] },
    { barcodes: ["0400010000029"] },
  ]);
});

test("restoring names the product that has taken the barcode", async () => {
  const products = [buildProduct({ isArchived: true }), buildProduct({ name: "Coffee" })];
  const { register } = await openTestRegister({ records: { products } });

  await expect(restoreProducts(register, [products[0]])).rejects.toMatchObject({
    details: { productName: "Coffee" },
  });
});
