import { fillField, pressButton } from "../../../../test/renderApp";
import { expectStock, renderStock, TEA_IDS } from "../../../../test/renderStock";

test("takes waste off stock", async () => {
  const api = { inventory: { listMoves: async () => [] } };
  const app = await renderStock(`stock-records?variantId=${TEA_IDS.variantId}`, { api });

  await pressButton("Adjust stock");
  await fillField("Take off stock", "3");
  await pressButton("Save");

  await expectStock(app, [1]);
});
