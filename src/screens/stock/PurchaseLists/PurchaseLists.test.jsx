import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { fillField, pressButton } from "../../../../test/renderApp";
import { buildShirtRecords, renderStock, TEA, TEA_IDS } from "../../../../test/renderStock";

test("orders several sizes at once", async () => {
  const savePurchaseItems = jest.fn(async () => []);
  await renderStock("purchase-lists", {
    records: buildShirtRecords(0),
    api: { intakes: { listPurchaseItems: async () => [], savePurchaseItems } },
  });
  await screen.findByText("Nothing to order");
  await pressButton("Add a product");
  await pressButton(/^Shirt/);

  await fillField("S", "2");
  await fillField("M", "3");
  await pressButton("Save");

  expect(savePurchaseItems.mock.lastCall[0].map(({ qty }) => qty)).toEqual([2, 3]);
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
