import { screen } from "@testing-library/react-native";

import { buildStockLevel } from "../../../../test/builders";
import { fillField, pressButton, turnOnSwitch } from "../../../../test/renderApp";
import { BUN, listPayloads, renderProducts, TEA, TEE } from "../../../../test/renderProducts";

const renderForm = (product, options) =>
  renderProducts({ path: `product-edit?productId=${product.id}`, ...options });

test("sends only the edited field, even with negative stock", async () => {
  const app = await renderForm(TEA, { records: { stockLevels: [buildStockLevel(TEA, -2)] } });
  await screen.findByDisplayValue("1.50");

  await fillField("Name", "Green tea");
  await pressButton("Save product");

  expect(listPayloads(app)).toEqual([
    { id: TEA.id, name: "Green tea", variants: [], unitConversions: [] },
  ]);
});

test("does not save the rounded form of an average cost", async () => {
  const products = { listCosts: async ([id]) => [{ id, cost: 55.7143 }] };
  const app = await renderForm(TEA, { api: { products } });
  await screen.findByDisplayValue("0.5571");

  await pressButton("Save product");

  expect(listPayloads(app)[0]).not.toHaveProperty("cost");
});

test("shows the margin while the price is typed", async () => {
  await renderForm(TEA);

  await fillField("Price", "3");

  expect(await screen.findByText("50% margin · you make $1.50 on each")).toBeOnTheScreen();
});

test.each([
  ["0725272730706", "Tea already has the barcode 0725272730706."],
  ["6901234567890", /isn't a valid barcode/],
])("refuses the barcode %s", async (barcode, expectedMessage) => {
  await renderForm(BUN);

  await fillField("Barcode", barcode);
  await pressButton("Save product");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("refuses one barcode for both the piece and the box", async () => {
  await renderForm(TEA);

  await fillField("Barcode of this unit", "725272730706");
  await pressButton("Save product");

  expect(screen.getAllByText("This barcode is used twice on this product.")).toHaveLength(2);
});

test("adds a scanned barcode to those it has", async () => {
  const app = await renderForm(TEA);

  await app.scanCode("6901234567892");
  await pressButton("Save product");

  expect(listPayloads(app)[0].variants[0].barcodes).toEqual(["725272730706", "6901234567892"]);
});

test("counts the stock of one variant", async () => {
  const app = await renderForm(TEE);

  await pressButton("M, Not counted");
  await fillField("In stock", "7");
  await pressButton("Done");
  await pressButton("Save product");

  expect(listPayloads(app).at(-1)).toEqual({
    lines: [{ variantId: TEE.variants[1].id, qty: 7 }],
  });
});

test("counts the stock of several variants in one grid", async () => {
  const app = await renderForm(TEE);

  await pressButton("Enter stock");
  await fillField("S", "2");
  await fillField("M", "0");
  await pressButton("Done");
  await pressButton("Save product");

  expect(
    listPayloads(app)
      .at(-1)
      .lines.map(({ qty }) => qty),
  ).toEqual([2, 0]);
});

test("saves sizes that are still being typed", async () => {
  const app = await renderForm(TEE);

  await fillField("Sizes", "L, XL");
  await pressButton("Save product");

  expect(listPayloads(app)[0].variants.map(({ attrs }) => attrs.size)).toEqual(["L", "XL"]);
});

test("gives one price to a size in every colour", async () => {
  const app = await renderForm(TEE);
  await fillField("Colours", "Red, Blue");
  await pressButton("Add a colour");

  await pressButton(/^M \/ Red/);
  await fillField("Own price", "16");
  await turnOnSwitch("Use this price for every M");
  await pressButton("Done");
  await pressButton("Save product");

  const prices = listPayloads(app)[0].variants.map(({ price }) => price ?? null);
  expect(prices).toEqual([null, 1600, null, 1600]);
});

test("saves generated barcodes before their labels are printed", async () => {
  const app = await renderForm(TEE);
  await pressButton("Generate barcodes");

  await pressButton(/^Print labels/);

  expect(listPayloads(app)[0].variants).toMatchObject([
    { barcodes: ["0400010000012"] },
    { barcodes: ["0400010000029"] },
  ]);
});

test("offers a label for each item in stock", async () => {
  await renderForm(TEE, { records: { stockLevels: [buildStockLevel(TEE, 7)] } });

  await pressButton("Label every item in stock");

  expect(await screen.findByRole("button", { name: "Print 7 labels" })).toBeOnTheScreen();
});

test("archives the variant of a removed size", async () => {
  const app = await renderForm(TEE);

  await pressButton("Remove S");
  await pressButton("Save product");

  expect(listPayloads(app)[0].variants).toEqual([{ id: TEE.variants[0].id, isArchived: true }]);
});

test("prices a weighed product by the kilogram", async () => {
  const app = await renderForm(BUN);

  await turnOnSwitch("Sold by weight");
  await fillField("Scale item code", "42");
  await pressButton("Save product");

  expect(listPayloads(app)).toMatchObject([{ weighed: true, mainUnit: "kg", scaleItemCode: "42" }]);
});

test("prices a weighed product by the pound", async () => {
  const app = await renderForm(BUN);

  await turnOnSwitch("Sold by weight");
  await pressButton("Per lb", "radio");
  await fillField("Price per lb", "2.99");
  await pressButton("Save product");

  expect(listPayloads(app)).toMatchObject([{ weighed: true, mainUnit: "lb", price: 299 }]);
});

test("asks before losing a removed size", async () => {
  await renderForm(TEE);

  await pressButton("Remove M");
  await pressButton("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});
