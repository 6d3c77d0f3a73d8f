import { screen, waitFor } from "@testing-library/react-native";

import { buildProduct, buildStockLevel, buildVariant } from "./builders";
import { renderApp } from "./renderApp";

export const BARCODE = "725272730706";
export const TEA = buildProduct();
export const TEA_IDS = { productId: TEA.id, variantId: TEA.variants[0].id };

export const SHIRT = buildProduct({
  name: "Shirt",
  variants: ["S", "M"].map((size) => buildVariant({ attrs: { size } })),
});

export function buildShirtRecords(qty) {
  const stockLevels = SHIRT.variants.map((variant) =>
    buildStockLevel({ variants: [variant] }, qty),
  );
  return { products: [SHIRT], stockLevels };
}

export function buildSizeLines(quantitiesBySize, fields) {
  const line = { name: "Shirt", unit: null, cost: 500, flags: [], ...fields };
  return Object.entries(quantitiesBySize).map(([size, qty]) => ({ ...line, size, qty }));
}

export function renderStock(path, { api, records, ...options } = {}) {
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

export function renderReview(fields, { endpoints, records } = {}) {
  const intake = {
    id: "note",
    status: "review",
    supplierId: null,
    imageIds: [],
    unreadPageNumbers: [],
    ...fields,
  };
  const intakes = { getIntake: async () => intake, ...endpoints };
  return renderStock("intake-review?intakeId=note", { api: { intakes }, records });
}

export async function renderScanned(path, options) {
  const app = await renderStock(path, options);
  await screen.findByRole("button", { name: "Search products" });
  await app.scanCode(BARCODE);
  return app;
}

export function expectStock({ server }, expected) {
  return waitFor(() =>
    expect(server.listRecords("stockLevels").map(({ qty }) => qty)).toEqual(expected),
  );
}
