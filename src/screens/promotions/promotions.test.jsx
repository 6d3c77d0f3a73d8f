import { screen } from "@testing-library/react-native";

import { buildProduct, buildPromotion, NOW } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const product = buildProduct({ price: 1000, categoryId: "drinks" });
const api = { products: { listCosts: async (ids) => ids.map((id) => ({ id, cost: 700 })) } };

function renderEditor(query = `?productIds=${product.id}`) {
  const categories = [{ id: "drinks", name: "Drinks", icon: "water", color: "info" }];
  const records = {
    products: [product, buildProduct({ name: "Soap", barcode: "S1" })],
    categories,
  };
  return renderApp({
    path: `promotion-edit${query}`,
    api,
    records,
    store: { timeZone: "America/Chicago" },
  });
}

async function openPromotion(fields) {
  const promotions = [buildPromotion({ productIds: [product.id], ...fields })];
  const app = await renderApp({
    path: "promotions",
    api,
    records: { products: [product], promotions },
  });
  await pressButton(/Buy 2 get 1/);
  return app;
}

test("shows a live example price", async () => {
  await renderEditor();

  await fillField("Percent off", "25");

  expect(await screen.findByText("Tea, 1 piece: $7.50 instead of $10.00")).toBeOnTheScreen();
});

test("warns when the offer sells below cost", async () => {
  await renderEditor();

  await fillField("Percent off", "31");

  expect(await screen.findByText("Tea would sell below cost.")).toBeOnTheScreen();
});

test("publishes a week that follows the store's midnights", async () => {
  const { server } = await renderEditor();

  await pressButton("Publish");

  expect(server.listRecords("promotions")).toMatchObject([
    { status: "active", startsAt: "2027-01-15T06:00:00.000Z", endsAt: "2027-01-22T06:00:00.000Z" },
  ]);
});

test("saves only the parameters of the chosen type", async () => {
  const { server } = await renderEditor();

  await pressButton(/^Kind of offer/);
  await pressButton(/^Buy some/, "radio");
  await pressButton("Save draft");

  expect(server.listRecords("promotions")[0].params).toEqual({ buyQty: 2, freeQty: 1 });
});

test("selects the products of a category", async () => {
  const { server } = await renderEditor("");

  await pressButton("Choose products");
  await pressButton("Drinks", "radio");
  for (const name of ["Select these", "Done", "Publish"]) await pressButton(name);

  expect(server.listRecords("promotions")[0].productIds).toEqual([product.id]);
});

test("refuses a discount without products", async () => {
  await renderEditor("");

  await pressButton("Publish");

  expect(screen.getByText("Choose at least one product.")).toBeOnTheScreen();
});

test("asks before leaving an edited form", async () => {
  await renderEditor("");
  await fillField("Percent off", "25");

  await pressButton("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("ends a running promotion at the current time", async () => {
  const { server } = await openPromotion();

  for (const name of ["End now", "End promotion"]) await pressButton(name);

  expect(server.listRecords("promotions")[0].endsAt).toBe(NOW);
});

test("duplicates an ended promotion into a new window", async () => {
  const { server } = await openPromotion({ endsAt: "2027-01-02T00:00:00.000Z" });

  for (const name of ["Duplicate", "Publish"]) await pressButton(name);

  expect(server.listRecords("promotions")[1]).toMatchObject({
    type: "buy_x_get_y",
    endsAt: "2027-01-22T00:00:00.000Z",
  });
});
