import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../../../../test/renderApp";
import {
  BARCODE,
  buildShirtRecords,
  expectStock,
  renderScanned,
  renderStock,
} from "../../../../test/renderStock";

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

describe("a count of one of two sizes", () => {
  async function renderCountReview() {
    const app = await renderStock("stock-count", { records: buildShirtRecords(4) });
    await pressButton("Search products");
    await pressButton(/^Shirt/);
    await fillField("S", "3");
    await pressButton("Save");
    await pressButton("Review differences");
    return app;
  }

  test("leaves the other size unchanged", async () => {
    const app = await renderCountReview();

    await pressButton("Confirm count");

    await expectStock(app, [3, 4]);
  });

  test("can count the other size as 0", async () => {
    const app = await renderCountReview();

    await pressButton("Count as 0");
    await pressButton("Confirm count");

    await expectStock(app, [3, 0]);
  });
});
