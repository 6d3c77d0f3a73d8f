import { screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Share } from "react-native";

import { buildProduct, buildStockLevel, buildVariant } from "../../../test/builders";
import { fillField, pressButton, renderApp, renderDevice } from "../../../test/renderApp";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const BARCODE = "725272730706";
const TEA = buildProduct();
const TEA_IDS = { productId: TEA.id, variantId: TEA.variants[0].id };

function renderStock(path, { api, records, ...options } = {}) {
  return renderApp({
    path,
    records: { products: [TEA], stockLevels: [buildStockLevel(TEA, 4)], ...records },
    api: {
      products: { listCosts: async () => [{ id: TEA.id, cost: 100 }] },
      images: { getImageSource: (uri) => ({ uri }) },
      ...api,
    },
    ...options,
  });
}

function renderReview(fields, endpoints) {
  const intake = {
    id: "note",
    status: "review",
    supplierId: null,
    imageIds: [],
    unreadPageNumbers: [],
    ...fields,
  };
  const intakes = { getIntake: async () => intake, ...endpoints };
  return renderStock("intake-review?intakeId=note", { api: { intakes } });
}

async function renderScanned(path, options) {
  const app = await renderStock(path, options);
  await screen.findByRole("button", { name: "Search products" });
  await app.scanCode(BARCODE);
  return app;
}

function expectStock({ server }, expected) {
  return waitFor(() =>
    expect(server.listRecords("stockLevels").map(({ qty }) => qty)).toEqual(expected),
  );
}

test("offers the gallery when the camera is denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///note.jpg" }] });
  await renderStock("note-capture");

  await pressButton("Take a photo");
  await screen.findByText("Awning can't use the camera");
  await pressButton("Choose from gallery");

  expect(await screen.findByText("Page 1")).toBeOnTheScreen();
});

test("refuses a photo above the size limit before uploading it", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///note.jpg", fileSize: 2 ** 24 }],
  });
  await renderStock("note-capture");

  await pressButton("Choose from gallery");

  expect(await screen.findByText("That's too large. The limit is 15 MB.")).toBeOnTheScreen();
});

test("retries a note that timed out", async () => {
  const retryRecognition = jest.fn();
  await renderReview({ status: "failed", errorCode: "recognition_timeout" }, { retryRecognition });

  await pressButton("Retry");

  expect(retryRecognition).toHaveBeenCalledWith("note");
});

test("corrects a misread quantity from the line amount", async () => {
  const figures = { qty: 9, unit: null, cost: 100, amount: 600 };
  const app = await renderReview({
    lines: [{ name: "TEA", ...TEA_IDS, ...figures, flags: ["amountMismatch"] }],
  });

  await pressButton("Use 6");
  await pressButton(/^Add to stock/);

  await expectStock(app, [10]);
});

test("creates the product for a line that matched none", async () => {
  const app = await renderReview({
    lines: [{ name: "Rye crackers", qty: 12, unit: "pack", cost: 110, flags: [] }],
  });

  await pressButton("Check 1 line");
  await pressButton("Create a product");
  await fillField("Selling price", "1.90");
  await pressButton("Save");
  await pressButton(/^Add to stock/);

  await expectStock(app, [4, 12]);
});

test("asks what is on the shelf at a product's first intake", async () => {
  const app = await renderScanned("intake-entry", { records: { stockLevels: [] } });

  await pressButton("Add to stock");
  await fillField("Tea", "7");
  await pressButton("Add to stock");

  await expectStock(app, [8]);
});

test("splits a quantity over sizes", async () => {
  const variants = ["S", "M"].map((size) => buildVariant({ attrs: { size } }));
  const records = {
    products: [buildProduct({ name: "Shirt", variants })],
    stockLevels: variants.map((variant) => buildStockLevel({ variants: [variant] }, 0)),
  };
  const app = await renderStock("intake-entry", { records });
  await pressButton("Search products");
  await pressButton(/^Shirt/);

  await fillField("Quantity", "5");
  await fillField("S", "2");
  await fillField("M", "3");
  await pressButton("Save");
  await pressButton("Add to stock");

  await expectStock(app, [2, 3]);
});

test("refuses part of a product that is stocked in whole units", async () => {
  await renderScanned("intake-entry");
  await pressButton(/^Tea/);

  await fillField("Quantity", "2.5");
  await pressButton("Save");

  expect(await screen.findByText("This product is stocked in whole units.")).toBeOnTheScreen();
});

test("keeps an unfinished intake across a restart", async () => {
  const app = await renderScanned("intake-entry");
  screen.unmount();

  await renderDevice(app, "intake-entry");

  expect(await screen.findByText("1 piece")).toBeOnTheScreen();
});

test("values a count's difference before it is confirmed", async () => {
  await renderScanned("stock-count");

  await pressButton("Review differences");

  expect(await screen.findAllByText("−$3.00")).toHaveLength(2);
});

test("sets stock to the counted quantity", async () => {
  const app = await renderScanned("stock-count");
  await app.scanCode(BARCODE);

  await pressButton("Review differences");
  await pressButton("Confirm count");

  await expectStock(app, [2]);
});

test("takes waste off stock", async () => {
  const api = { inventory: { listMoves: async () => [] } };
  const app = await renderStock(`stock-records?variantId=${TEA_IDS.variantId}`, { api });

  await pressButton("Adjust stock");
  await fillField("Take off stock", "3");
  await pressButton("Save");

  await expectStock(app, [1]);
});

test("puts accepted suggestions on their supplier's purchase list", async () => {
  const savePurchaseItems = jest.fn(async () => []);
  const restock = [{ ...TEA_IDS, stockQty: 4, suggestedQty: 24, supplierId: "northside" }];
  const alerts = { getStockAlerts: async () => ({ restock, slowMoving: [] }) };
  await renderStock("stock-alerts", {
    api: { alerts, intakes: { listPurchaseItems: async () => [], savePurchaseItems } },
  });

  await pressButton("Add all");

  expect(savePurchaseItems).toHaveBeenCalledWith([
    { id: TEA_IDS.variantId, supplierId: "northside", qty: 24 },
  ]);
});

test("hides Create promotion from a clerk", async () => {
  const slowMoving = [{ ...TEA_IDS, stockQty: 4, idleDays: 31, stockValue: 400 }];
  const alerts = { getStockAlerts: async () => ({ restock: [], slowMoving }) };

  await renderStock("stock-alerts", { role: "clerk", api: { alerts } });

  await screen.findByText("Money tied up");
  expect(screen.queryByRole("button", { name: "Create promotion" })).toBeNull();
});

test("shares a purchase list as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const items = [{ id: TEA_IDS.variantId, productId: TEA.id, supplierId: null, qty: 24 }];
  await renderStock("purchase-lists", {
    api: { intakes: { listPurchaseItems: async () => items } },
  });

  await pressButton("Share");
  await pressButton("Send to supplier");

  expect(share).toHaveBeenCalledWith({ message: "Order from Corner Shop\n\nTea: 24 pieces" });
});
