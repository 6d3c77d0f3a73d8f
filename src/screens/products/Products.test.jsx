import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildProduct, buildStockLevel, buildUnit, buildVariant } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const DRINKS = { id: "drinks", name: "Drinks", icon: "water", color: "info" };
const TEA = buildProduct({ categoryId: DRINKS.id, unitConversions: [buildUnit()] });
const BUN = buildProduct({ name: "Bun", price: 100, variants: [buildVariant()] });
const TEE = buildProduct({
  name: "Tee",
  price: 1400,
  variants: ["S", "M"].map((size) => buildVariant({ attrs: { size } })),
});

function renderProducts({ path = "products", records, ...options } = {}) {
  const alerts = { restock: [], slowMoving: [{ productId: BUN.id, idleDays: 41 }] };
  return renderApp({
    path,
    records: { categories: [DRINKS], products: [TEA, BUN, TEE], ...records },
    api: {
      alerts: { getStockAlerts: async () => alerts },
      products: { listCosts: async ([id]) => [{ id, cost: 150 }] },
    },
    ...options,
  });
}

const renderForm = (product, options) =>
  renderProducts({ path: `product-edit?productId=${product.id}`, ...options });
const listNames = () => screen.getAllByText(/^(Tea|Bun|Tee)$/).map((text) => text.props.children);
const listPayloads = ({ server }) => server.appliedOperations.map(({ payload }) => payload);

async function chooseBulkAction(name) {
  await pressButton("Select");
  await pressButton(/^Bun/, "checkbox");
  await pressButton("Edit 1 product");
  await pressButton(name);
}

describe("the list", () => {
  test.each([
    ["Drinks", ["Tea"]],
    ["Slow 1", ["Bun"]],
  ])("filters by %s", async (chip, expectedNames) => {
    await renderProducts();

    await pressButton(chip, "radio");

    expect(listNames()).toEqual(expectedNames);
  });

  test("sorts by price", async () => {
    await renderProducts();

    await pressButton("Name A–Z");
    await pressButton("Highest price", "radio");

    expect(listNames()).toEqual(["Tee", "Tea", "Bun"]);
  });

  test("offers a cashier no way to edit", async () => {
    await renderProducts({ role: "cashier" });

    await pressButton(/^Tea/);

    expect(screen.getByText("725272730706")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Add product|Edit product|Select/ })).toBeNull();
  });

  test("starts a new product from an unknown barcode", async () => {
    const app = await renderProducts();

    await app.scanCode("6901234567892");

    expect(await screen.findByLabelText("Barcode")).toHaveDisplayValue("6901234567892");
  });

  test("suggests the catalog's name and price for a scanned barcode", async () => {
    const app = await renderProducts();
    app.server.catalogItems = [
      { barcode: "6901234567892", name: "Cola", brand: "", spec: "", refPrice: 130 },
    ];

    await app.scanCode("6901234567892");

    expect(await screen.findByDisplayValue("Cola")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("1.30");
  });

  test("moves the selection to a category", async () => {
    const app = await renderProducts();

    await chooseBulkAction("Change category");
    await pressButton("Drinks", "radio");

    expect(listPayloads(app)).toEqual([{ id: BUN.id, categoryId: "drinks" }]);
  });

  test("raises the prices of the selection", async () => {
    await renderProducts();

    await chooseBulkAction("Change prices");
    await fillField("Percentage", "15");
    await pressButton("Save prices");

    expect(screen.getByText("$1.15")).toBeOnTheScreen();
  });

  test("hides an archived product", async () => {
    await renderProducts();

    await chooseBulkAction("Archive");
    await pressButton("Archive");

    expect(listNames()).toEqual(["Tea", "Tee"]);
  });
});

describe("the form", () => {
  test("sends only the edited field, even with negative stock", async () => {
    const app = await renderForm(TEA, { records: { stockLevels: [buildStockLevel(TEA, -2)] } });
    await screen.findByDisplayValue("1.50");

    await fillField("Name", "Green tea");
    await pressButton("Save product");

    expect(listPayloads(app)).toEqual([
      { id: TEA.id, name: "Green tea", variants: [], unitConversions: [] },
    ]);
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

  test("archives the variant of a removed size", async () => {
    const app = await renderForm(TEE);

    await pressButton("Remove S");
    await pressButton("Save product");

    expect(listPayloads(app)[0].variants).toEqual([{ id: TEE.variants[0].id, isArchived: true }]);
  });

  test("prices a weighed product by the kilogram", async () => {
    const app = await renderForm(BUN);

    await act(async () => fireEvent(screen.getByLabelText("Sold by weight"), "valueChange", true));
    await fillField("Scale item code", "42");
    await pressButton("Save product");

    expect(listPayloads(app)).toMatchObject([
      { weighed: true, mainUnit: "kg", scaleItemCode: "42" },
    ]);
  });

  test("asks before losing a removed size", async () => {
    await renderForm(TEE);

    await pressButton("Remove M");
    await pressButton("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});

test("a category is saved with its icon and colour", async () => {
  const app = await renderProducts({ path: "categories" });

  await pressButton("New category");
  await fillField("Category name", "Fruit");
  await pressButton("Green", "radio");
  await pressButton("Apple", "radio");
  await pressButton("Save category");

  expect(listPayloads(app)).toMatchObject([{ name: "Fruit", color: "success", icon: "nutrition" }]);
});

test("the scale label layout is chosen by how it reads a label", async () => {
  const app = await renderProducts({ path: "scale-label-settings" });

  await app.scanCode("2100123007509");
  await pressButton(/Item 123 · 0\.750 kg/, "radio");

  expect(listPayloads(app)).toEqual([{ scaleLabelLayout: "FFWWWWWNNNNNC" }]);
});
