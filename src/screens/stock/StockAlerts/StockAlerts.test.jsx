import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../test/renderApp";
import { renderStock, TEA_IDS } from "../../../../test/renderStock";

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
