import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderDevice } from "../../../../test/renderApp";
import {
  buildShirtRecords,
  buildSizeLines,
  expectStock,
  renderReview,
  renderScanned,
  renderStock,
  SHIRT,
  TEA_IDS,
} from "../../../../test/renderStock";

test("retries a note that timed out", async () => {
  const retryRecognition = jest.fn();
  await renderReview(
    { status: "failed", errorCode: "recognition_timeout" },
    { endpoints: { retryRecognition } },
  );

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

test("receives the sum of the sizes that are typed", async () => {
  const app = await renderStock("intake-entry", { records: buildShirtRecords(0) });
  await pressButton("Search products");
  await pressButton(/^Shirt/);

  await fillField("S", "2");
  await fillField("M", "3");
  await pressButton("Save");
  await pressButton("Add to stock");

  await expectStock(app, [2, 3]);
});

test("refuses sizes that do not sum to a note's quantity", async () => {
  const lines = buildSizeLines({ "": 5 }, { productId: SHIRT.id });
  await renderReview({ lines }, { records: buildShirtRecords(0) });

  await fillField("S", "2");
  await pressButton("Looks right");

  expect(screen.getByText("The sizes and colours must add up to the quantity.")).toBeOnTheScreen();
});

test("accepts a similar name once for all the sizes of a style", async () => {
  const lines = buildSizeLines({ S: 2, M: 3 }, { productId: SHIRT.id, flags: ["similarName"] });
  const app = await renderReview({ lines }, { records: buildShirtRecords(0) });

  await pressButton("Looks right");
  await pressButton(/^Add to stock/);

  await expectStock(app, [2, 3]);
});

test("creates a new style in all the sizes on its note", async () => {
  const app = await renderReview({ lines: buildSizeLines({ S: 2, M: 3 }) });

  await pressButton("Check 2 lines");
  await pressButton("Create a product");
  await fillField("Selling price", "12");
  await pressButton("Save");
  await pressButton(/^Add to stock/);

  await expectStock(app, [4, 2, 3]);
});

test("adds a delivered size that the product lacks", async () => {
  const lines = buildSizeLines({ XL: 2 }, { productId: SHIRT.id });
  await renderReview({ lines }, { records: buildShirtRecords(0) });

  await pressButton("New size or colour");
  await pressButton("Add to product");
  await pressButton("Looks right");

  expect(await screen.findByText("2 pieces × $5.00 XL")).toBeOnTheScreen();
});

test("discards a note that could not be read", async () => {
  const discardIntake = jest.fn();
  await renderReview(
    { status: "failed", errorCode: "note_blurred" },
    { endpoints: { discardIntake } },
  );

  await pressButton("Discard delivery");
  await pressButton("Discard delivery");

  expect(discardIntake).toHaveBeenCalledWith("note");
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
