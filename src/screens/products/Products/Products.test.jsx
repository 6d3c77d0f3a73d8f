import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { fillField, pressButton } from "../../../../test/renderApp";
import { BUN, listPayloads, renderProducts, TEE } from "../../../../test/renderProducts";

const listNames = () => screen.getAllByText(/^(Tea|Bun|Tee)$/).map((text) => text.props.children);

async function chooseBulkAction(name) {
  await pressButton("Select");
  await pressButton(/^Bun/, "checkbox");
  await pressButton("Edit 1 product");
  await pressButton(name);
}

test.each([
  ["Drinks", ["Tea"]],
  ["Slow 1", ["Bun"]],
])("filters by %s", async (chip, expectedNames) => {
  await renderProducts();

  await pressButton(chip, "radio");

  expect(listNames()).toEqual(expectedNames);
});

test.each([
  ["slowMoving", [45], "1 of 2 slow"],
  ["slowMoving", [31, 45], "No sale in 31 days"],
  ["restock", [0], "Restock 1 of 2"],
])("summarises %s alerts with idle days %j as %s", async (kind, dayCounts, expectedText) => {
  const alerts = dayCounts.map((idleDays) => ({ productId: TEE.id, idleDays }));

  await renderProducts({ alertsByKind: { [kind]: alerts } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("leaves selection mode on Android's back button", async () => {
  await renderProducts();
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await pressButton("Select");
  platform.restore();

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.queryByRole("checkbox")).toBeNull();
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
