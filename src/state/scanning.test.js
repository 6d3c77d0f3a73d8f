import { buildProduct, buildUnit } from "../../test/builders";
import { getTotals, openTestRegister, payCart } from "../../test/openTestRegister";
import { getCart } from "./cart";
import { scanIntoCart } from "./scanning";

const CATALOG_ITEM = {
  barcode: "6901234567892",
  name: "Green tea",
  brand: "Harbour",
  spec: "500 ml",
  source: "usda",
  refPrice: 350,
};

const openWithProduct = async (product, store) =>
  (await openTestRegister({ store, records: { products: [product] } })).register;
const listStock = (register) =>
  Array.from(register.getRecords().stockLevels.values(), (level) => level.qty);

async function openWithCatalogItem(fields) {
  const device = await openTestRegister();
  device.server.catalogItems.push({ ...CATALOG_ITEM, ...fields });
  return device;
}

test("counts the UPC-A and EAN-13 forms of a barcode as one product", async () => {
  const register = await openWithProduct(buildProduct({ barcode: "725272730706" }));

  await scanIntoCart(register, "725272730706");
  await scanIntoCart(register, "0725272730706");

  expect(getCart(register).lines).toMatchObject([{ qty: 2 }]);
});

test("creates one product from two scans made before the lookup returns", async () => {
  const { register } = await openWithCatalogItem();

  await Promise.all([1, 2].map(() => scanIntoCart(register, CATALOG_ITEM.barcode)));

  expect(getCart(register).lines).toMatchObject([
    { name: "Harbour Green tea 500 ml", unitPrice: 350, qty: 2 },
  ]);
});

test("asks for the price of a catalog item that has none", async () => {
  const { register } = await openWithCatalogItem({ refPrice: null });

  await scanIntoCart(register, CATALOG_ITEM.barcode);

  expect(register.scans.getState().prompts).toMatchObject([
    { type: "quickAdd", name: "Harbour Green tea 500 ml" },
  ]);
});

test("asks once for an unknown barcode that is scanned twice", async () => {
  const { register } = await openTestRegister();

  await Promise.all([1, 2].map(() => scanIntoCart(register, CATALOG_ITEM.barcode)));

  expect(register.scans.getState().prompts).toMatchObject([{ qty: 2 }]);
});

test("falls back to quick-add when the server is down", async () => {
  const { register, server } = await openWithCatalogItem();
  server.isReachable = false;

  await scanIntoCart(register, CATALOG_ITEM.barcode);

  expect(register.scans.getState().prompts).toMatchObject([
    { type: "quickAdd", isLookupSkipped: true },
  ]);
});

test.each([
  {
    name: "a box barcode",
    product: {
      price: 100,
      unitConversions: [buildUnit({ factor: 12, price: 1000, barcode: "BOX-12" })],
    },
    code: "BOX-12",
    expected: { total: 1000, stock: [-12] },
  },
  {
    name: "a weight label",
    product: { price: 400, weighed: true, mainUnit: "kg", scaleItemCode: "00001" },
    scaleLabelLayout: "FFWWWWWNNNNNC",
    code: "2100001027506",
    expected: { total: 1100, stock: [-2.75] },
  },
  {
    name: "a weight label of a product priced per 斤",
    product: { price: 400, weighed: true, mainUnit: "斤", scaleItemCode: "00001" },
    scaleLabelLayout: "FFWWWWWNNNNNC",
    code: "2100001027506",
    expected: { total: 2200, stock: [-5.5] },
  },
  {
    name: "a price label",
    product: { price: 150, weighed: true, mainUnit: "kg", scaleItemCode: "12345" },
    scaleLabelLayout: "FFWWWWWEEEEEC",
    code: "0212345002650",
    expected: { total: 265, stock: [-1.767] },
  },
  {
    name: "a GS1 code with a weight",
    product: { price: 1200, weighed: true, mainUnit: "kg", barcode: "6901234567892" },
    code: "01069012345678923103000750",
    expected: { total: 900, stock: [-0.75] },
  },
])(
  "sells the amount and quantity that $name stands for",
  async ({ product, scaleLabelLayout, code, expected }) => {
    const register = await openWithProduct(buildProduct(product), { scaleLabelLayout });
    await scanIntoCart(register, code);
    const { total } = getTotals(register);

    await payCart(register);

    expect({ total, stock: listStock(register) }).toEqual(expected);
  },
);
